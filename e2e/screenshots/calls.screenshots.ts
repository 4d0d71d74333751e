import { CALL_TEST_OPTIONS } from '../support/call.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { captureLoadStates, LONG_NAME, patchResponse } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';

test.use(CALL_TEST_OPTIONS);

test('call history', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls' });
  await expect(getButton(page, 'Call Jonas Weber').first()).toBeVisible();
  await captureScreen(page, 'calls');

  await patchResponse(page, '/calls', ({ items }) => ({
    items: items.map((entry) => ({ ...entry, title: LONG_NAME, phoneNumbers: ['+442079460958', null] })),
  }));
  await patchResponse(page, '/meetings', ({ items }) => ({
    items: items.map((meeting) => ({ ...meeting, title: LONG_NAME })),
  }));
  await page.reload();
  await expect(page.getByText('Unknown number').first()).toBeVisible();
  await captureScreen(page, 'calls-long');

  await patchResponse(page, '/calls', () => ({ items: [] }));
  await patchResponse(page, '/meetings', () => ({ items: [] }));
  await page.reload();
  await expect(page.getByText('No calls yet')).toBeVisible();
  await captureScreen(page, 'calls-empty');

  await captureLoadStates(page, 'calls', '/calls');
});

test('calls without the microphone', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls', permissions: ['camera'] });
  await expect(page.getByText('Microphone access is off')).toBeVisible();
  await captureScreen(page, 'calls-microphone-denied');

  await getButton(page, 'Call Jonas Weber').first().click();
  await expect(page.getByText('Calls need the microphone')).toBeVisible();
  await captureScreen(page, 'calls-microphone-refusal');
});

test('dial pad', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls/dial-pad' });
  await page.getByLabel('Extension').fill('2140');
  await expect(page.getByText('Jonas Weber · M&A')).toBeVisible();
  await captureScreen(page, 'dial-pad');

  await page.getByLabel('Extension').fill('9999');
  await page.keyboard.press('Enter');
  await expect(page.getByText('No member with this extension')).toBeVisible();
  await captureScreen(page, 'dial-pad-unknown');

  await page.getByLabel('Extension').clear();
  await page.context().setOffline(true);
  await expect(page.getByText('Calls need a connection').last()).toBeVisible();
  await captureScreen(page, 'dial-pad-offline');
});
