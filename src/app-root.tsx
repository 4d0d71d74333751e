import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmProvider } from '@/components/ui/confirm.provider';
import { KeyboardProvider } from '@/components/ui/keyboard/keyboard-controller';
import { ToastProvider } from '@/components/ui/toast.provider';
import { LanguageSync } from '@/domains/session/components/language-sync';
import { SessionProvider, useSessionState, useSignInState } from '@/domains/session/session.provider';
import { usePushSignOut } from '@/features/notifications/hooks/use-push-sign-out.hook';
import { AppearanceProvider } from '@/features/settings/appearance.provider';
import { DependenciesContext } from '@/infrastructure/dependencies/dependencies.context';
import type { AppDependencies } from '@/infrastructure/dependencies/dependencies.types';
import { LanguageProvider } from '@/infrastructure/i18n/language.provider';
import { RootNavigator } from '@/navigation/root.navigator';
import { useAppFonts } from '@/theme/use-app-fonts.hook';

export function AppRoot({ dependencies }: { dependencies: AppDependencies }): ReactElement {
  const areFontsReady = useAppFonts();
  return (
    <DependenciesContext value={dependencies}>
      <GestureHandlerRootView onTouchStart={() => dependencies.appActivity.recordInteraction()}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <SessionProvider>
              <InterfaceProviders>{areFontsReady && <RootNavigator />}</InterfaceProviders>
            </SessionProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </DependenciesContext>
  );
}

function InterfaceProviders({ children }: PropsWithChildren): ReactElement {
  const sessionState = useSessionState();
  const { server } = useSignInState();
  usePushSignOut();
  const session = sessionState.status === 'signedIn' ? sessionState.session : undefined;

  return (
    <AppearanceProvider>
      <LanguageProvider organisationLanguage={(session ?? server)?.organisation.defaultLanguage}>
        {session && <LanguageSync session={session} />}
        <ToastProvider>
          {/* The key discards every screen and open dialog when the session changes. */}
          <ConfirmProvider key={session?.deviceId}>{children}</ConfirmProvider>
        </ToastProvider>
      </LanguageProvider>
    </AppearanceProvider>
  );
}
