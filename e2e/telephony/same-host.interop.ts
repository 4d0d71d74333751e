import { answerCall, CALL_TEST_OPTIONS, expectMediaReleased } from '../support/call.actions';
import { getButton } from '../support/messaging.actions';
import { dialNumber, expectToneInBothDirections } from './telephony.actions';
import { test } from './telephony.fixtures';

test.use({ ...CALL_TEST_OPTIONS, deviceScaleFactor: 1, sipProfile: { isSecure: false, codec: 'pcmu' } });

test('a member calls a phone over UDP with PCMU', async ({ anna: { page }, phone }) => {
  await dialNumber(page, '3001');
  await phone.answerCall();

  await expectToneInBothDirections(page, phone);
  phone.sendCommand('hangup');
  await expectMediaReleased(page);
});

test('a phone calls a member over UDP with PCMU', async ({ anna: { page, user }, phone }) => {
  phone.sendCommand('dial', user.extension);
  await answerCall(page);

  await expectToneInBothDirections(page, phone);
  await getButton(page, 'End call').click();
  await phone.waitForEvent('CALL_CLOSED');
});
