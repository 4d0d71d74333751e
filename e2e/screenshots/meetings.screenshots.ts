import { CALL_TEST_OPTIONS } from '../support/call.actions';
import { captureScreen, SAMPLE_MEMBER_EMAIL } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';

test.use({ ...CALL_TEST_OPTIONS, permissions: ['notifications', ...CALL_TEST_OPTIONS.permissions] });

test('new meeting', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'meetings/new' });
  await page.getByLabel('Title').fill('Atlas closing call');
  await captureScreen(page, 'meeting-new');

  await getButton(page, /^Start time/).click();
  await page.getByLabel('Exact time').click();
  await captureScreen(page, 'meeting-time');
});

test('meeting details and device check', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls' });
  await getButton(page, /^Atlas signing call/).click();
  await expect(page.getByText('Host', { exact: true })).toBeVisible();
  await captureScreen(page, 'meeting');

  await getButton(page, 'Join meeting').click();
  await getButton(page, 'Turn camera off').click();
  await captureScreen(page, 'meeting-lobby');
});

test('notification settings', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings/notifications' });
  await expect(page.getByText('Notify me about')).toBeVisible();
  await captureScreen(page, 'settings-notifications');
});
