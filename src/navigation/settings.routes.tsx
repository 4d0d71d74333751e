import type { PathConfigMap } from '@react-navigation/native';

import { NotificationsScreen } from '@/features/notifications/screens/notifications.screen';
import { LinkedAccountsScreen } from '@/features/plugins/screens/linked-accounts.screen';
import { AppearanceScreen } from '@/features/settings/screens/appearance.screen';
import { ChangePasswordScreen } from '@/features/settings/screens/change-password.screen';
import { LanguageScreen } from '@/features/settings/screens/language.screen';
import { SecurityScreen } from '@/features/settings/screens/security.screen';

import { RootStack } from './root-stack';
import type { RootStackParamList } from './routes.types';

export const settingsPaths: PathConfigMap<RootStackParamList> = {
  Language: 'settings/language',
  Notifications: 'settings/notifications',
  Appearance: 'settings/appearance',
  LinkedAccounts: 'settings/drives-and-mail',
  Security: 'settings/security',
  ChangePassword: 'settings/security/password',
};

export const memberSettingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Notifications" component={NotificationsScreen} />
    <RootStack.Screen name="LinkedAccounts" component={LinkedAccountsScreen} />
  </RootStack.Group>
);

export const settingsScreens = (
  <RootStack.Group>
    <RootStack.Screen name="Language" component={LanguageScreen} />
    <RootStack.Screen name="Appearance" component={AppearanceScreen} />
    <RootStack.Screen name="Security" component={SecurityScreen} />
    <RootStack.Screen name="ChangePassword" component={ChangePasswordScreen} />
  </RootStack.Group>
);
