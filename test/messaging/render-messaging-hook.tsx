import { renderHookAsync } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { DirectoryProvider } from '@/domains/directory/directory.provider';
import { MessagingProvider } from '@/domains/messaging/messaging.provider';
import { SessionProvider, useSessionState } from '@/domains/session/session.provider';
import { SessionRepository } from '@/domains/session/session.repository';
import { DependenciesContext } from '@/infrastructure/dependencies/dependencies.context';
import { LanguageProvider } from '@/infrastructure/i18n/language.provider';

import { buildUser } from '../account.builders';
import { createFakeDependencies } from '../fake-dependencies';
import type { StubServer } from '../stub-server';
import { type SessionOptions, stubAccount } from '../test-session';

function SignedInProviders({ children }: PropsWithChildren) {
  if (useSessionState().status !== 'signedIn') return null;
  return (
    <DirectoryProvider>
      <MessagingProvider>{children}</MessagingProvider>
    </DirectoryProvider>
  );
}

/** Renders a directory or messaging hook in a real session against `server`, without any screen. */
export async function renderMessagingHook<Result>(
  server: StubServer,
  useHook: () => Result,
  { user = buildUser(), dependencies = createFakeDependencies() }: SessionOptions = {},
) {
  const { credentials, profile } = stubAccount(server, user);
  await new SessionRepository(dependencies).saveSession(credentials, profile);
  return renderHookAsync(useHook, {
    wrapper: ({ children }: PropsWithChildren) => (
      <DependenciesContext value={dependencies}>
        <LanguageProvider>
          <SessionProvider>
            <SignedInProviders>{children}</SignedInProviders>
          </SessionProvider>
        </LanguageProvider>
      </DependenciesContext>
    ),
  });
}
