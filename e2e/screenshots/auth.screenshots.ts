import { fillNewPassword, submitPassword } from '../support/auth.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';
import { PASSWORD } from '../support/test-organisation';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('Username').fill(SAMPLE_MEMBER_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await captureScreen(page, 'sign-in');

  await page.context().setOffline(true);
  await getButton(page, 'Continue').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-offline');
});

test('sign-in while the server loads', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/org', () => undefined);
  await page.reload();
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureScreen(page, 'sign-in-loading', { isLoading: true });
});

test('sign-in to an organisation with a long name', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByLabel('Username')).toBeVisible();
  await patchResponse(page, '/org', () => ({ name: `${LONG_NAME} & Partners` }));
  await page.reload();
  await getButton(page, 'Forgot your password?').click();
  await captureScreen(page, 'sign-in-long');
});

test('wrong password', async ({ openApp }) => {
  const page = await openApp();
  await submitPassword(page, SAMPLE_MEMBER_EMAIL, 'not the password');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'sign-in-error');
});

test('one-time code', async ({ organisation, openApp }) => {
  const page = await openApp();
  await submitPassword(page, SAMPLE_MEMBER_EMAIL);
  const code = await organisation.server.mailbox.readOneTimeCode(SAMPLE_MEMBER_EMAIL);
  await page.getByLabel('One-time code').fill(code.slice(0, 4));
  await captureScreen(page, 'one-time-code');

  await page.getByLabel('One-time code').fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'one-time-code-error');
});

test('unreachable server', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/org', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Server not reachable')).toBeVisible();
  await captureScreen(page, 'server-unreachable');
});

test('set password', async ({ openApp }) => {
  const page = await openApp({ path: 'set-password#token=sample' });
  await page.getByLabel('New password').fill(PASSWORD);
  await captureScreen(page, 'set-password');

  await fillNewPassword(page, PASSWORD);
  await getButton(page, 'Save password').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'set-password-error');
});
