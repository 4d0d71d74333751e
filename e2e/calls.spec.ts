import {
  answerCall,
  CALL_TEST_OPTIONS,
  createMeeting,
  expectConnected,
  expectMediaReleased,
  expectReceivedStreams,
  getTiles,
  joinMeeting,
  observeMedia,
} from './support/call.actions';
import { createDirectChat, createGroup } from './support/conversation.builders';
import { expect, test } from './support/fixtures';
import { activateByKeyboard } from './support/keyboard.actions';
import { getButton } from './support/messaging.actions';

test.use(CALL_TEST_OPTIONS);

test('four members see and hear each other, and see who is muted', async ({ organisation, openApp }) => {
  test.slow();
  const anna = await organisation.createMember('Anna Berg');
  const callees = await Promise.all(
    ['Ben Carter', 'Cleo Diaz', 'Dora Evans'].map((name) => organisation.createMember(name)),
  );
  const { path } = await createGroup(organisation, 'Project Birch', anna, callees);
  const annaPage = await openApp({ email: anna.user.email, path });
  const calleePages = await Promise.all(callees.map(({ user }) => openApp({ email: user.email })));
  const pages = [annaPage, ...calleePages];
  await Promise.all(pages.map(observeMedia));

  await getButton(annaPage, 'Video call').click();
  await Promise.all(calleePages.map(answerCall));

  for (const page of pages) {
    await expect(getTiles(page)).toHaveCount(4);
    await expectReceivedStreams(page, { video: 3, audio: 3 });
  }
  await getButton(annaPage, 'Mute').click();
  for (const page of calleePages) {
    await expect(getTiles(page, 'Anna Berg').getByRole('img', { name: 'Muted' })).toBeVisible();
  }
  for (const page of pages) {
    await getButton(page, 'End call').click();
    await expectMediaReleased(page);
  }
});

test('a call recovers from a dropped connection', async ({ organisation, openApp }) => {
  const { anna, ben, path } = await createDirectChat(organisation);
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email });
  await getButton(annaPage, 'Voice call').click();
  await answerCall(benPage);

  await benPage.context().setOffline(true);
  await expect(benPage.getByText('Trying again for up to 30 seconds')).toBeVisible();
  await Promise.all([annaPage, benPage].map(observeMedia));
  await benPage.context().setOffline(false);

  await expectConnected(benPage);
  await expectReceivedStreams(annaPage, { video: 0, audio: 1 });
  await expectReceivedStreams(benPage, { video: 0, audio: 1 });
});

test('a member who denied the camera joins a video call with audio', async ({ organisation, openApp }) => {
  const { anna, ben, path } = await createDirectChat(organisation);
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email, permissions: ['microphone'] });
  await Promise.all([annaPage, benPage].map(observeMedia));

  await getButton(annaPage, 'Video call').click();
  await answerCall(benPage);

  await expect(benPage.getByText('Camera access is off')).toBeVisible();
  await expectReceivedStreams(annaPage, { video: 0, audio: 1 });
  await expectReceivedStreams(benPage, { video: 1, audio: 1 });
});

test('a host mutes a guest, removes them, and ends the meeting for all', async ({
  organisation,
  openApp,
}) => {
  const anna = await organisation.createMember('Anna Berg');
  const ben = await organisation.createMember('Ben Carter');
  const { code, path } = await createMeeting(anna);
  const hostPage = await openApp({ email: anna.user.email, path });
  const guestPage = await openApp({ email: ben.user.email, path });
  await getButton(hostPage, 'Join now').click();
  await joinMeeting(guestPage);
  const { id } = await organisation.admin.api.post('/meetings/join', { body: { code } });

  await getButton(hostPage, '3 participants').click();
  await getButton(hostPage, 'Mute Ben Carter').click();
  await expect(getButton(guestPage, 'Unmute')).toBeVisible();

  await getButton(hostPage, 'Remove Ben Carter').click();
  await getButton(hostPage, 'Remove from meeting').click();
  await expect(guestPage.getByText('You were removed from the call')).toBeVisible();

  await getButton(hostPage, 'End call').click();
  await getButton(hostPage, 'End meeting for all').click();
  await expect
    .poll(() => organisation.admin.api.get('/calls/{id}', { path: { id } }))
    .toMatchObject({ endReason: 'ended_by_host' });
});

test('a member answers, mutes and hangs up by keyboard alone', async ({ organisation, openApp }) => {
  const { anna, ben } = await createDirectChat(organisation);
  const page = await openApp({ email: ben.user.email });
  await anna.api.post('/calls', { body: { kind: 'voice', userId: ben.user.id } });

  for (const name of ['Answer', 'Mute', 'Unmute', 'End call'])
    await activateByKeyboard(getButton(page, name));

  await expect.poll(() => anna.api.get('/calls')).toMatchObject({ items: [{ outcome: 'answered' }] });
});
