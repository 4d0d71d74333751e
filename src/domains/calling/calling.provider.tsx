import { createContext, type PropsWithChildren, type ReactNode, use, useEffect, useMemo } from 'react';
import { I18nContext } from 'react-i18next';

import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import { CallManager } from './call.manager';
import type { CallingDependencies } from './calling.types';
import { RunningCallsService } from './running-calls.service';

interface Calling {
  calls: CallManager;
  runningCalls: RunningCallsService;
}

const CallingContext = createContext<Calling | null>(null);

/** Mounted inside a signed-in session, and only for an account with the member role. */
export function CallingProvider({ children }: PropsWithChildren): ReactNode {
  const { user, api, realtime, queryClient } = useSession();
  const { callMedia, permissions } = useDependencies();
  // `useTranslation` returns new objects for each language, which would end a call when it changes.
  const { i18n } = use(I18nContext);

  const calling = useMemo(() => {
    const dependencies: CallingDependencies = {
      userId: user.id,
      api,
      realtime,
      queryClient,
      callMedia,
      permissions,
      getNotificationText: () => ({
        title: i18n.t('calls.inProgress'),
        description: i18n.t('calls.returnToCall'),
      }),
    };
    const runningCalls = new RunningCallsService(dependencies);
    return { runningCalls, calls: new CallManager(dependencies, runningCalls) };
  }, [user.id, api, realtime, queryClient, callMedia, permissions, i18n]);

  useEffect(() => calling.runningCalls.start(), [calling]);
  useEffect(() => calling.calls.start(), [calling]);

  return <CallingContext value={calling}>{children}</CallingContext>;
}

export function useCalling(): Calling {
  return useRequiredContext(CallingContext, 'CallingProvider');
}
