import { installSyntheticMedia, readTilePicture } from '../conferences/synthetic-media';
import {
  answerCall,
  CALL_TEST_OPTIONS,
  captureCallScreen,
  expectConnected,
  observeMedia,
} from '../support/call.actions';
import { captureScreen } from '../support/capture-screen';
import { expect, test } from '../support/fixtures';
import { LONG_NAME } from '../support/load-states';
import { getButton } from '../support/messaging.actions';
import { SAMPLE_ADMIN_EMAIL, SAMPLE_MEMBER_EMAIL } from '../support/sample-firm';
import { DESKTOP } from '../support/viewports';

// These calls add history and messages, which the other screenshots must not show.
test.use({ ...CALL_TEST_OPTIONS, organisationKey: 'call-screen' });

test('direct call', async ({ organisation, openApp }) => {
  const peer = await organisation.createMember(LONG_NAME, { title: 'Head of Structured Finance' });
  const peerPage = await openApp({ email: peer.user.email, path: 'calls/dial-pad' });
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL, path: 'calls', permissions: ['microphone'] });
  await observeMedia(peerPage);
  await peerPage.getByLabel('Extension').fill('2100');
  await getButton(peerPage, 'Call').click();
  await expect(page.getByText('Incoming voice call')).toBeVisible();
  await captureCallScreen(page, 'call-incoming-long');
  await captureCallScreen(peerPage, 'call-ringing');

  await getButton(page, 'Decline').click();
  await expect(peerPage.getByText('Call declined', { exact: true })).toBeVisible();
  await captureCallScreen(peerPage, 'call-declined');

  await getButton(peerPage, 'Call again').click();
  await answerCall(page);
  await getButton(peerPage, 'Turn camera on').click();
  await getButton(page, 'Turn camera on').click();
  await expect(page.getByText('Camera access is off')).toBeVisible();
  await captureCallScreen(peerPage, 'call-self-view');
  await captureScreen(page, 'call-camera-denied');
  await getButton(peerPage, 'Turn camera off').click();

  await getButton(page, 'Minimise call').click();
  await captureScreen(page, 'call-minimised');
  await getButton(page, 'Call Jonas Weber').first().click();
  await captureScreen(page, 'call-already-in-call');
  await page.getByRole('dialog').getByRole('button', { name: 'Return to call' }).click();

  await page.context().setOffline(true);
  await expect(page.getByText('Reconnecting…').last()).toBeVisible();
  await captureScreen(page, 'call-reconnecting');
  await getButton(peerPage, 'End call').click();
  await expect.poll(() => peer.api.get('/calls/running')).toMatchObject({ items: [] });
});

test('group call', async ({ openApp }) => {
  const page = await openApp({ email: SAMPLE_MEMBER_EMAIL });
  const amaraPage = await openApp({ email: SAMPLE_ADMIN_EMAIL });
  const jonasPage = await openApp({ email: 'jonas.weber@halden.example' });
  const priyaPage = await openApp({ email: 'priya.nair@halden.example' });
  await getButton(priyaPage, /Project Atlas/).click();
  await getButton(priyaPage, 'Video call').click();
  await getButton(priyaPage, 'Turn camera off').click();
  await expect(page.getByText('Priya Nair is calling')).toBeVisible();
  await captureScreen(page, 'call-incoming');

  for (const calleePage of [amaraPage, jonasPage, page]) {
    await getButton(calleePage, 'Voice only').click();
    await expectConnected(calleePage);
  }
  await getButton(jonasPage, 'Mute').click();
  await expect(page.getByRole('img', { name: 'Muted' })).toBeVisible();
  await expect(page.getByText('Connecting…')).toHaveCount(0);
  await expect(page.getByRole('img', { name: 'Speaking' })).toBeVisible();
  await captureScreen(page, 'call-grid');

  for (const participantPage of [amaraPage, jonasPage, priyaPage, page]) {
    await getButton(participantPage, 'End call').click();
  }
});

test('conference call with a shared screen', async ({ organisation, openApp }) => {
  const lucas = await organisation.signIn('lucas.moreau@halden.example');
  const page = await openApp({ email: 'mei.tanaka@halden.example' });
  const presenterPage = await openApp({ email: 'daniel.kim@halden.example', ...DESKTOP });
  await installSyntheticMedia(presenterPage, { greyLevel: 4, cameraSize: { width: 320, height: 180 } });
  await lucas.api.post('/calls', { body: { kind: 'extension', extension: '2308' } });
  await getButton(page, 'Answer').click();
  await getButton(page, 'Add participant').click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Treasury');
  await page.getByRole('dialog').getByText('Daniel Kim').click();
  await answerCall(presenterPage);
  await captureScreen(page, 'call-add-participant');

  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await captureCallScreen(page, 'call-roster');

  await getButton(presenterPage, 'Share screen').click();
  await expect.poll(() => readTilePicture(page, 'Daniel Kim')).toMatchObject({ greyLevel: 4 });
  await captureCallScreen(page, 'call-shared-screen');
});

test("a meeting's host", async ({ organisation, openApp }) => {
  const code = '730254819';
  const guest = await organisation.createMember(LONG_NAME);
  const page = await openApp({ email: organisation.admin.user.email, path: `meetings/join/${code}` });
  await getButton(page, 'Turn camera off').click();
  await getButton(page, 'Join now').click();
  await expect(page.getByText('Waiting for others to join')).toBeVisible();
  await captureCallScreen(page, 'call-waiting');

  await getButton(page, 'Speaker').click();
  await captureScreen(page, 'call-speaker');
  await page.keyboard.press('Escape');

  await guest.api.post('/meetings/join', { body: { code } });
  await getButton(page, '2 participants').click();
  await captureScreen(page, 'call-participants');
  await page.keyboard.press('Escape');

  await getButton(page, 'End call').click();
  await captureScreen(page, 'call-leave-meeting');
});
