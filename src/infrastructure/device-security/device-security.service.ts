import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { DeviceSecurity } from './device-security.types';

// Android hides the preview only through FLAG_SECURE, which also blocks screenshots.
const appSwitcherProtection =
  Platform.OS === 'ios'
    ? {
        enable: (): Promise<void> => ScreenCapture.enableAppSwitcherProtectionAsync(1),
        disable: ScreenCapture.disableAppSwitcherProtectionAsync,
      }
    : { enable: ScreenCapture.preventScreenCaptureAsync, disable: ScreenCapture.allowScreenCaptureAsync };

export const deviceSecurity: DeviceSecurity = {
  hasScreenLock: async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE,
  authenticateUser: async (promptMessage) => (await authenticateAsync({ promptMessage })).success,
  setAppSwitcherProtection: (isEnabled) =>
    isEnabled ? appSwitcherProtection.enable() : appSwitcherProtection.disable(),
};
