import type { PathConfigMap } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { SignInState } from '@/domains/session/sign-in.flow';
import { OneTimeCodeScreen } from '@/features/auth/screens/one-time-code.screen';
import { ServerScreen } from '@/features/auth/screens/server.screen';
import { SetPasswordScreen } from '@/features/auth/screens/set-password.screen';
import { SignInScreen } from '@/features/auth/screens/sign-in.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const authPaths: PathConfigMap<RootStackParamList> = {
  Server: 'server',
  SignIn: 'sign-in',
  OneTimeCode: 'sign-in/code',
  SetPassword: 'set-password',
};

/** Returns the screens that the state allows. The stack opens on the first of them. */
export function getAuthScreens({ server, passwordToken }: SignInState): ReactElement {
  if (passwordToken) return <RootStack.Screen name="SetPassword" component={SetPasswordScreen} />;
  if (!server) return <RootStack.Screen name="Server" navigationKey="initial" component={ServerScreen} />;
  return (
    <RootStack.Group>
      <RootStack.Screen name="SignIn" component={SignInScreen} />
      <RootStack.Screen name="OneTimeCode" component={OneTimeCodeScreen} />
      <RootStack.Screen name="Server" navigationKey="change" component={ServerScreen} />
    </RootStack.Group>
  );
}
