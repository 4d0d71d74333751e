import { installSyntheticMedia } from '../conferences/synthetic-media';
import {
  answerCall,
  CALL_TEST_OPTIONS,
  createMeeting,
  expectConnected,
  expectMediaReleased,
  getTiles,
  joinMeeting,
} from '../support/call.actions';
import { expect } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';
import {
  addPhone,
  dialNumber,
  expectRegistrationState,
  expectToneInBothDirections,
} from './telephony.actions';
import { test } from './telephony.fixtures';

/** One for each of the two nodes, and one for the registration. */
const IDLE_SESSION_COUNT = 3;

test.use({ ...CALL_TEST_OPTIONS, deviceScaleFactor: 1 });

test('a member calls a phone, presses a key and hangs up', async ({ anna: { page }, phone, services }) => {
  await dialNumber(page, '+44 (0)20 7946-0958');
  await expect(page.getByText('Ringing…')).toBeVisible();
  await phone.answerCall();
  await expectConnected(page);
  await expectToneInBothDirections(page, phone);

  await getButton(page, 'Keypad').click();
  await page.getByRole('dialog', { name: 'Keypad' }).getByRole('button', { name: '7' }).click();
  await expect.poll(() => phone.getOutput()).toMatch(/DTMF.*'7'/);
  await page.keyboard.press('Escape');
  await getButton(page, 'End call').click();

  await phone.waitForEvent('CALL_CLOSED');
  await expect.poll(() => services.janus.countSessions()).toBe(IDLE_SESSION_COUNT);
  await expect.poll(() => services.janus.listRoomIds('audiobridge')).toEqual([]);
});

test('a phone calls a member and hangs up, and the member calls back', async ({
  anna: { page, user },
  phone,
}) => {
  await page.goBack();
  phone.sendCommand('dial', user.extension);
  await expect(page.getByRole('heading', { name: '3001' })).toBeVisible();
  await answerCall(page);
  await expectToneInBothDirections(page, phone);

  phone.sendCommand('hangup');
  await expectMediaReleased(page);

  await getButton(page, 'Call 3001').click();
  await phone.waitForEvent('CALL_INCOMING');
  await getButton(page, 'End call').click();
  await phone.waitForEvent('CALL_CLOSED');
});

test('each side learns that the other is busy or does not exist', async ({ anna: { page, user }, phone }) => {
  await dialNumber(page, '3001');
  await phone.waitForEvent('CALL_INCOMING');
  phone.sendCommand('hangup');
  await expect(page.getByText('Busy on another call')).toBeVisible();
  await getButton(page, 'Close').click();

  await dialNumber(page, '3999');
  await expect(page.getByText('This number can’t be reached')).toBeVisible();
  await getButton(page, 'Close').click();

  phone.sendCommand('dial', user.extension);
  await phone.waitForEvent('CALL_RINGING');
  await getButton(page, 'Decline').click();
  expect(await phone.waitForEvent('CALL_CLOSED')).toContain('486');

  phone.sendCommand('dial', '4999');
  expect(await phone.waitForEvent('CALL_CLOSED')).toContain('404');
});

test('a phone that dials a meeting code joins once a member is in it', async ({ anna, openApp, phone }) => {
  const { code, path } = await createMeeting(anna);
  phone.sendCommand('dial', code);
  await phone.waitForEvent('CALL_RINGING');
  const page = await openApp({ email: anna.user.email, path });
  await installSyntheticMedia(page);

  await joinMeeting(page);

  await expect(getTiles(page, '3001')).toBeVisible();
  await expectToneInBothDirections(page, phone);
  await getButton(page, 'End call').click();
  await getButton(page, 'Leave meeting').click();
  await phone.waitForEvent('CALL_CLOSED');
});

test('an added phone stays when the member who added it leaves', async ({
  anna,
  organisation,
  openApp,
  phone,
}) => {
  const ben = await organisation.createMember('Ben Carter');
  const benPage = await openApp({ email: ben.user.email, path: 'calls' });
  await installSyntheticMedia(benPage, { greyLevel: 0 });
  await getButton(benPage, 'Dial pad').first().click();
  await dialNumber(benPage, anna.user.extension);
  await answerCall(anna.page);
  await addPhone(benPage, '30 01');
  await phone.answerCall();
  await benPage.keyboard.press('Escape');
  await expect(getTiles(anna.page, '3001')).toContainText('Phone');

  await getButton(benPage, 'End call').click();

  await expect(anna.page.getByRole('heading', { name: '3001' })).toBeVisible();
  await expectToneInBothDirections(anna.page, phone);
  phone.sendCommand('hangup');
  await expectMediaReleased(anna.page);
});

test.describe('with early media', () => {
  test.use({ answerMode: 'early' });

  test('a phone hears the meeting only once it answers, however long it rang', async ({
    anna,
    openApp,
    phone,
  }) => {
    const page = await openApp({ email: anna.user.email, path: (await createMeeting(anna)).path });
    await installSyntheticMedia(page);
    await joinMeeting(page);

    await addPhone(page, '3001');
    await page.keyboard.press('Escape');
    // Janus gives up an unanswered ICE check within this time.
    await expect(page.getByText(/^Connected · 0:2[5-9]/)).toBeVisible();
    expect(await phone.measureFrequencyHz()).toBe(0);
    phone.sendCommand('accept');

    await expectToneInBothDirections(page, phone);
    phone.sendCommand('hangup');
    await expect(page.getByText('Waiting for others to join')).toBeVisible();
  });
});

test('calls work again after an outage of Janus and the PBX', async ({
  anna: { page },
  phone,
  organisation,
  kamailio,
  services: { janus },
}) => {
  await Promise.all([janus.stop(), kamailio.stop()]);
  await expectRegistrationState(organisation, 'janus_unavailable');
  await janus.start();
  await expectRegistrationState(organisation, 'unreachable');
  await dialNumber(page, '3001');
  await expect(page.getByText('The phone exchange can’t be reached')).toBeVisible();

  await kamailio.start();

  await expectRegistrationState(organisation, 'registered');
  await dialNumber(page, '3001');
  await phone.answerCall();
  await expectToneInBothDirections(page, phone);
});

test('a phone is disconnected when the node that carries it freezes', async ({
  anna,
  openApp,
  phone,
  organisation: { server },
  secondNodeUrl,
}) => {
  const { code, path } = await createMeeting(anna);
  const page = await openApp({ email: anna.user.email, path, nodeUrl: secondNodeUrl });
  await installSyntheticMedia(page);
  await joinMeeting(page);
  phone.sendCommand('dial', code);
  await expectToneInBothDirections(page, phone);
  const firstNode = server.processesByUrl.get(server.url)!;

  firstNode.kill('SIGSTOP');

  try {
    // Janus itself would keep the frozen node's session for longer than this.
    await expect.poll(() => phone.getOutput(), { timeout: 30_000 }).toContain('terminated');
    await expect(page.getByText('Waiting for others to join')).toBeVisible();
  } finally {
    firstNode.kill('SIGCONT');
  }
});
