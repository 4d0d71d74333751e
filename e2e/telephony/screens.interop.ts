import { installSyntheticMedia } from '../conferences/synthetic-media';
import {
  answerCall,
  CALL_TEST_OPTIONS,
  captureCallScreen,
  createMeeting,
  joinMeeting,
} from '../support/call.actions';
import { captureScreen } from '../support/capture-screen';
import { expect } from '../support/fixtures';
import { rejectRequests } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { addPhone, dialNumber, expectToneInBothDirections } from './telephony.actions';
import { test } from './telephony.fixtures';

const OUTSIDE_NUMBER = '+442079460958';

test.use(CALL_TEST_OPTIONS);

test('the screens of a phone call', async ({ anna: { page, user }, phone }) => {
  await captureScreen(page, 'phone-dial-pad');
  await dialNumber(page, OUTSIDE_NUMBER);
  await expect(page.getByText('Ringing…')).toBeVisible();
  await captureCallScreen(page, 'phone-ringback');
  await expect(page.getByText('No answer')).toBeVisible({ timeout: 60_000 });
  await phone.waitForEvent('CALL_CLOSED');
  await captureCallScreen(page, 'phone-no-answer');

  await getButton(page, 'Call again').click();
  await phone.waitForEvent('CALL_INCOMING');
  phone.sendCommand('hangup');
  await expect(page.getByText('Busy on another call')).toBeVisible();
  await captureCallScreen(page, 'phone-busy');
  await getButton(page, 'Close').click();

  await dialNumber(page, '3999');
  await expect(page.getByText('This number can’t be reached')).toBeVisible();
  await getButton(page, 'Close').click();

  await rejectRequests(page, '/calls', 409, 'exchange_unreachable');
  await dialNumber(page, OUTSIDE_NUMBER);
  await expect(page.getByText('The phone exchange can’t be reached')).toBeVisible();
  await captureScreen(page, 'phone-exchange-unreachable');
  await page.unrouteAll();
  await page.goBack();

  phone.sendCommand('dial', user.extension);
  await expect(page.getByText('Incoming phone call')).toBeVisible();
  await captureCallScreen(page, 'phone-incoming');
  await answerCall(page);
  await getButton(page, 'Keypad').click();
  await page.getByLabel('Keys pressed').fill('142#');
  await captureCallScreen(page, 'phone-keypad');

  phone.sendCommand('hangup');
  await expect(getButton(page, 'Call 3001')).toBeVisible();
  await captureScreen(page, 'phone-history');
});

test('the screens of a phone in a meeting', async ({ anna, openApp, phone }) => {
  const page = await openApp({ email: anna.user.email, path: (await createMeeting(anna)).path });
  await installSyntheticMedia(page);
  await getButton(page, 'Turn camera off').click();
  await joinMeeting(page);
  await addPhone(page, '3001');
  await phone.waitForEvent('CALL_INCOMING');
  await captureCallScreen(page, 'phone-add');
  await page.keyboard.press('Escape');

  await getButton(page, '1 participant').click();
  await getButton(page, 'Disconnect 3001').click();
  await phone.waitForEvent('CALL_CLOSED');
  await page.keyboard.press('Escape');
  await addPhone(page, OUTSIDE_NUMBER);
  await phone.answerCall();
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByText('Connecting…')).toHaveCount(0);
  await captureCallScreen(page, 'phone-in-meeting');

  await getButton(page, '2 participants').click();
  await captureCallScreen(page, 'phone-participants');
  phone.sendCommand('hangup');
  await expect(page.getByRole('dialog', { name: '1 participant' })).toBeVisible();
  await page.keyboard.press('Escape');
  await getButton(page, 'End call').click();
  await expect(page.getByText(/^Meeting · /)).toBeVisible();
});

test.describe('with a withheld number', () => {
  test.use({ sipUsername: 'anonymous' });

  test('the screens of a caller who waits for the host', async ({ anna, openApp, phone }) => {
    const { code, path } = await createMeeting(anna);
    const page = await openApp({ email: anna.user.email, path });
    await installSyntheticMedia(page);
    await getButton(page, 'Turn camera off').click();
    await joinMeeting(page);
    phone.sendCommand('dial', code);
    await phone.waitForEvent('CALL_ESTABLISHED');
    await getButton(page, '2 participants').click();
    await getButton(page, 'Remove Unknown number').click();
    await getButton(page, 'Remove from meeting').click();
    await phone.waitForEvent('CALL_CLOSED');

    phone.sendCommand('dial', code);
    await expect(getButton(page, 'Let in')).toBeVisible();
    await captureCallScreen(page, 'phone-waiting');
    await getButton(page, 'Let in').click();

    await phone.waitForEvent('CALL_ESTABLISHED');
    await expectToneInBothDirections(page, phone);
    await getButton(page, 'End call').click();
    await getButton(page, 'End meeting for all').click();
    await phone.waitForEvent('CALL_CLOSED');
  });
});
