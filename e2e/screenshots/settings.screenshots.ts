import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

const SCREENS = [
  { name: 'settings', path: 'settings', heading: 'Settings' },
  { name: 'settings-language', path: 'settings/language', heading: 'Language' },
  { name: 'settings-appearance', path: 'settings/appearance', heading: 'Appearance' },
  { name: 'settings-password', path: 'settings/security/password', heading: 'Change password' },
];

for (const { name, path, heading } of SCREENS) {
  test(name, async ({ openApp }) => {
    const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path });
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
    await captureScreen(page, name);
  });
}

test('security and devices', async ({ organisation, openApp }) => {
  // Every other screenshot adds a device to SAMPLE_MEMBER_EMAIL's list.
  const email = 'samuel.adeyemi@halden.example';
  await organisation.signIn(email, { platform: 'ios', deviceName: 'iPad Air' });
  await organisation.signIn(email, { platform: 'android', deviceName: 'Pixel 10' });
  const page = await openApp({ email, path: 'settings/security' });
  await expect(page.getByText('Pixel 10')).toBeVisible();
  await captureScreen(page, 'settings-security');

  await patchResponse(page, '/auth/devices', ({ items }) => ({
    items: items.map((item) => ({ ...item, name: `iPhone of ${LONG_NAME}` })),
  }));
  await page.reload();
  await expect(page.getByText(LONG_NAME).first()).toBeVisible();
  await captureScreen(page, 'settings-security-long');

  await captureLoadStates(page, 'settings-security', '/auth/devices');
});

test('password change with empty fields', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings/security/password' });
  await getButton(page, 'Save').click();
  await expect(page.getByText('Enter your current password.')).toBeVisible();
  await captureScreen(page, 'settings-password-error');
});

test('sign out', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings' });
  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'sign-out');
});
