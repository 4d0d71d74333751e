import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { useControlKeys } from '@/components/ui/keyboard/use-control-keys.hook';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSessionState, useSignInState } from '@/domains/session/session.provider';
import { AppLockProvider } from '@/features/settings/app-lock.provider';
import { useLayoutDirection } from '@/theme/direction.context';
import { useTheme } from '@/theme/theme.provider';

import { getAuthScreens } from './auth.routes';
import { LayoutErrorBoundary } from './components/layout-error-boundary';
import { renderScreenLayout } from './components/render-screen-layout';
import { getSignedInLinking } from './linking.config';
import { PendingLink } from './pending-link';
import { RootStack } from './root-stack';
import { SignedInNavigator } from './signed-in.navigator';

// Outside the component, which remounts when a session begins.
const pendingLink = new PendingLink();

export function RootNavigator(): ReactElement | null {
  const { colorScheme, colors } = useTheme();
  const direction = useLayoutDirection();
  const sessionState = useSessionState();
  const signInState = useSignInState();
  useControlKeys();
  if (sessionState.status === 'restoring') return null;

  // A mailed link also opens in a browser where someone is signed in.
  const showsAuthScreens = sessionState.status === 'signedOut' || signInState.passwordToken !== null;
  const isMember = sessionState.status === 'signedIn' && hasMemberRole(sessionState.session.user);
  const signedInLinking = getSignedInLinking(isMember);
  const navigationTheme: Theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
  return (
    <NavigationContainer
      key={showsAuthScreens ? 'signedOut' : 'signedIn'}
      direction={direction}
      theme={navigationTheme}
      linking={showsAuthScreens ? pendingLink.signedOutLinking : signedInLinking}
      initialState={showsAuthScreens ? undefined : pendingLink.getTargetState(signedInLinking)}
      documentTitle={{ enabled: false }}
      onReady={() => {
        pendingLink.handleNavigatorReady(showsAuthScreens);
        hideSplashScreen();
      }}
    >
      {showsAuthScreens ? (
        <RootStack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderScreenLayout}>
          {getAuthScreens(signInState)}
        </RootStack.Navigator>
      ) : (
        <AppLockProvider>
          <LayoutErrorBoundary>
            <SignedInNavigator />
          </LayoutErrorBoundary>
        </AppLockProvider>
      )}
    </NavigationContainer>
  );
}
