import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceSecurity } from './device-security.service';

const mockProtections = new Set<'blur' | 'secureFlag'>();

jest.mock('expo-local-authentication', () => ({
  SecurityLevel: { NONE: 0, SECRET: 1, BIOMETRIC_WEAK: 2, BIOMETRIC_STRONG: 3 },
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
}));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: async () => mockProtections.add('blur'),
  disableAppSwitcherProtectionAsync: async () => mockProtections.delete('blur'),
  preventScreenCaptureAsync: async () => mockProtections.add('secureFlag'),
  allowScreenCaptureAsync: async () => mockProtections.delete('secureFlag'),
}));

beforeEach(() => mockProtections.clear());

it.each([
  ['NONE', false],
  ['SECRET', true],
  ['BIOMETRIC_STRONG', true],
] as const)('reports the security level %s as a screen lock: %s', async (levelName, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel[levelName]);

  expect(await deviceSecurity.hasScreenLock()).toBe(expected);
});

it.each([[{ success: true }], [{ success: false, error: 'user_cancel' }]] as const)(
  'resolves with the success of the prompt result %j',
  async (result) => {
    jest.mocked(authenticateAsync).mockResolvedValue(result);

    expect(await deviceSecurity.authenticateUser('Unlock Sotto')).toBe(result.success);
  },
);

it('protects the app switcher with a blur on iOS and FLAG_SECURE on Android', async () => {
  await deviceSecurity.setAppSwitcherProtection(true);

  expect([...mockProtections]).toEqual([Platform.OS === 'ios' ? 'blur' : 'secureFlag']);
});

it('removes the protection again', async () => {
  await deviceSecurity.setAppSwitcherProtection(true);

  await deviceSecurity.setAppSwitcherProtection(false);

  expect([...mockProtections]).toEqual([]);
});
