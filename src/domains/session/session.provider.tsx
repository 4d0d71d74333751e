import { QueryClientProvider } from '@tanstack/react-query';
import { createContext, type PropsWithChildren, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createQueryClient } from '@/infrastructure/api/query.client';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import { SessionManager } from './session.manager';
import type { Session, SessionState } from './session.types';
import { SignInFlow, type SignInState } from './sign-in.flow';

const SessionStateContext = createContext<SessionState | null>(null);
const SignInFlowContext = createContext<SignInFlow | null>(null);

export function SessionProvider({ children }: PropsWithChildren): ReactNode {
  const dependencies = useDependencies();
  const [manager] = useState(() => new SessionManager(dependencies));
  const [signInFlow] = useState(() => new SignInFlow(dependencies, manager));
  const [signedOutQueryClient] = useState(createQueryClient);
  const state = useStore(manager.state);

  useEffect(() => {
    void manager.start();
    return () => void manager.stop();
  }, [manager]);

  const queryClient = state.status === 'signedIn' ? state.session.queryClient : signedOutQueryClient;
  return (
    <SessionStateContext value={state}>
      <SignInFlowContext value={signInFlow}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </SignInFlowContext>
    </SessionStateContext>
  );
}

export function useSessionState(): SessionState {
  return useRequiredContext(SessionStateContext, 'SessionProvider');
}

/** For components that are mounted only while signed in. */
export function useSession(): Session {
  const state = useSessionState();
  if (state.status !== 'signedIn')
    throw new Error(`useSession was called with session status ${state.status}`);
  return state.session;
}

export function useSignInState(): SignInState {
  return useStore(useSignInFlow().state);
}

export function useSignInFlow(): SignInFlow {
  return useRequiredContext(SignInFlowContext, 'SessionProvider');
}
