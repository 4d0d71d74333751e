import { CALL_TEST_OPTIONS } from '../support/call.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

test.use({ ...CALL_TEST_OPTIONS, permissions: ['notifications', ...CALL_TEST_OPTIONS.permissions] });

const LOBBY_PATH = 'meetings/join/482913067';

test('new meeting', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'meetings/new' });
  await getButton(page, 'Schedule').click();
  await expect(page.getByText('Give the meeting a title.')).toBeVisible();
  await captureScreen(page, 'meeting-new-invalid');

  await page.getByLabel('Title').fill('Atlas closing call');
  for (const [name, buttonName] of Object.entries({
    date: /^Date/,
    time: /^Start time/,
    duration: /^Duration/,
  })) {
    await getButton(page, buttonName).click();
    await captureScreen(page, `meeting-${name}`);
    await page.keyboard.press('Escape');
  }

  await getButton(page, 'Invite people').click();
  await page.getByRole('checkbox', { name: /Amara Okafor/ }).click();
  await captureScreen(page, 'meeting-invitees');
  await getButton(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureScreen(page, 'meeting-new');
});

test('meeting list', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'meetings' });
  await expect(page.getByText('Investor meeting rehearsal')).toBeVisible();
  await captureScreen(page, 'meeting-list');

  await patchResponse(page, '/meetings', () => ({ items: [] }));
  await page.reload();
  await expect(page.getByText('No upcoming meetings')).toBeVisible();
  await captureScreen(page, 'meeting-list-empty');

  await captureLoadStates(page, 'meeting-list', '/meetings');
});

test('meeting details', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls' });
  await getButton(page, /^Atlas signing call/).click();
  await expect(page.getByText('Host', { exact: true })).toBeVisible();
  await captureScreen(page, 'meeting');

  await getButton(page, 'Edit meeting').click();
  await captureScreen(page, 'meeting-edit');
  await page.goBack();
  await getButton(page, 'Cancel meeting').click();
  await captureScreen(page, 'meeting-cancel');

  await patchResponse(page, '/meetings/{id}', ({ startAt }) => ({ title: LONG_NAME, cancelledAt: startAt }));
  await page.reload();
  await expect(page.getByText('Cancelled', { exact: true })).toBeVisible();
  await captureScreen(page, 'meeting-cancelled-long');

  await captureLoadStates(page, 'meeting', '/meetings/{id}');
});

test('join by code', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'meetings/join/000000000' });
  await expect(page.getByText('Meeting unavailable')).toBeVisible();
  await captureScreen(page, 'meeting-unavailable');

  await getButton(page, 'Enter a code').click();
  await captureScreen(page, 'meeting-join');
  await page.getByLabel('Meeting code').fill('000 000 001');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('alert').filter({ hasText: 'No meeting has this code' })).toBeVisible();
  await captureScreen(page, 'meeting-join-unknown');
});

test('device check', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: LOBBY_PATH });
  await getButton(page, 'Turn camera off').click();
  await captureScreen(page, 'meeting-lobby');

  const deniedPage = await openApp({
    email: SAMPLE_MEMBER_EMAIL,
    path: LOBBY_PATH,
    permissions: ['notifications'],
  });
  await expect(deniedPage.getByText('you can’t join a meeting')).toBeVisible();
  await captureScreen(deniedPage, 'meeting-lobby-denied');
});

test('notification settings', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'settings/notifications' });
  await expect(page.getByText('Notify me about')).toBeVisible();
  await captureScreen(page, 'settings-notifications');
});
