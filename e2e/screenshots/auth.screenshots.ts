import { submitPassword } from '../support/auth.actions';
import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { PASSWORD } from '../support/test-organisation';

test('sign-in', async ({ openApp }) => {
  const page = await openApp();
  await page.getByLabel('Username').fill(SAMPLE_MEMBER_EMAIL);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await captureScreen(page, 'sign-in');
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
});

test('unreachable server', async ({ openApp }) => {
  const page = await openApp();
  await page.route('**/org', (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Server not reachable')).toBeVisible();
  await captureScreen(page, 'server');
});

test('set password', async ({ openApp }) => {
  const page = await openApp({ path: 'set-password#token=sample' });
  await page.getByLabel('New password').fill(PASSWORD);
  await captureScreen(page, 'set-password');
});
