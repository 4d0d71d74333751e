import type { Page } from '@playwright/test';

import {
  answerCall,
  CALL_TEST_OPTIONS,
  createMeeting,
  expectConnected,
  expectMediaReleased,
  expectReceivedStreams,
  getTiles,
  joinMeeting,
} from '../support/call.actions';
import { createDirectChat, createGroup } from '../support/conversation.builders';
import { expect } from '../support/fixtures';
import { getButton } from '../support/messaging.actions';
import { DESKTOP } from '../support/viewports';
import { addParticipant, createGuests, expectTilePicture } from './conference.actions';
import { test } from './conference.fixtures';
import { joinScriptedParticipant, MUTED, ON_CAMERA, SPEAKING } from './scripted-participant';
import { installSyntheticMedia, isReceivingSound, readStats, readTilePicture } from './synthetic-media';

/** Each node keeps one Janus session of its own. */
const NODE_COUNT = 2;
/** Chromium encodes all three layers only from a large picture. */
const HD_SIZE = { width: 1280, height: 720 };

test.use({ ...CALL_TEST_OPTIONS, deviceScaleFactor: 1 });

test('five members on two nodes see and hear each other, and leave nothing in Janus', async ({
  organisation,
  openApp,
  secondNodeUrl,
  services: { janus },
}) => {
  const names = ['Anna Berg', 'Ben Carter', 'Cleo Diaz', 'Dora Evans', 'Emil Frey'];
  const members = await Promise.all(names.map((name) => organisation.createMember(name)));
  const { path } = await createGroup(organisation, 'Project Birch', members[0]!, members.slice(1));
  const pages: Page[] = [];
  for (const [index, { user }] of members.entries()) {
    const nodeUrl = index % 2 === 0 ? undefined : secondNodeUrl;
    const page = await openApp({ email: user.email, path, nodeUrl });
    await installSyntheticMedia(page, { greyLevel: index + 1 });
    pages.push(page);
  }

  await getButton(pages[0]!, 'Video call').click();
  await Promise.all(pages.slice(1).map((page) => getButton(page, 'Answer').click()));

  for (const page of pages) {
    for (const [index, name] of names.entries())
      await expectTilePicture(page, name, { greyLevel: index + 1 });
    await expectReceivedStreams(page, { video: 4, audio: 1 });
  }
  await expect.poll(() => janus.countSessions()).toBe(NODE_COUNT + 5);
  await expect.poll(() => janus.listRoomIds('audiobridge')).toHaveLength(1);

  for (const page of pages) {
    await getButton(page, 'End call').click();
    await expectMediaReleased(page);
  }
  await expect.poll(() => janus.countSessions()).toBe(NODE_COUNT);
  await expect.poll(() => janus.listRoomIds('audiobridge')).toEqual([]);
  await expect.poll(() => janus.listRoomIds('videoroom')).toEqual([]);
});

test('Janus mutes and removes a guest on another node whose client ignores the host', async ({
  organisation,
  openApp,
  mediaPage,
  secondNodeUrl,
  services: { janus },
}) => {
  const host = await organisation.createMember('Anna Berg');
  const guest = await organisation.createMember('Ben Carter');
  const { code, path } = await createMeeting(host);
  const hostPage = await openApp({ email: host.user.email, path });
  await installSyntheticMedia(hostPage);
  await joinMeeting(hostPage);
  await getButton(hostPage, 'Mute').click();
  const socket = await organisation.connectSocket(guest, secondNodeUrl);
  await (await joinScriptedParticipant(guest, socket, code, SPEAKING)).connectAudio(mediaPage);
  await expect(getTiles(hostPage, 'Ben Carter')).toBeVisible();
  await expect.poll(() => isReceivingSound(hostPage)).toBe(true);

  await getButton(hostPage, '2 participants').click();
  await getButton(hostPage, 'Mute Ben Carter').click();
  await expect.poll(() => isReceivingSound(hostPage)).toBe(false);
  await expect.poll(() => janus.countSessions()).toBe(NODE_COUNT + 2);

  await getButton(hostPage, 'Remove Ben Carter').click();
  await getButton(hostPage, 'Remove from meeting').click();
  await expect.poll(() => janus.countSessions()).toBe(NODE_COUNT + 1);
});

test('a two-person call moves from the mesh to Janus when someone is added', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben, path } = await createDirectChat(organisation);
  const nora = await organisation.createMember('Nora Quist');
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email });
  const noraPage = await openApp({ email: nora.user.email });
  const pages = [annaPage, benPage, noraPage];
  await Promise.all(pages.map((page, greyLevel) => installSyntheticMedia(page, { greyLevel })));
  const getConnectionStates = () =>
    benPage.evaluate(() => window.observedMedia.connections.map(({ connectionState }) => connectionState));
  await getButton(annaPage, 'Video call').click();
  await answerCall(benPage);
  expect(await getConnectionStates()).toEqual(['connected']);

  await addParticipant(annaPage, 'Nora Quist');
  await answerCall(noraPage);

  for (const page of pages) await expectReceivedStreams(page, { video: 2, audio: 1 });
  expect(await getConnectionStates()).toEqual(['closed', 'connected', 'connected', 'connected']);
});

test('devices that can use only the relay connect in a mesh and in a conference', async ({
  organisation,
  openApp,
}) => {
  const { anna, ben, path } = await createDirectChat(organisation);
  await organisation.createMember('Otto Roth');
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email });
  for (const page of [annaPage, benPage]) await installSyntheticMedia(page, { iceTransportPolicy: 'relay' });

  async function expectRelayedMedia(connectionCount: number) {
    for (const page of [annaPage, benPage]) {
      await expect.poll(() => readStats(page, 'transport')).toHaveLength(connectionCount);
      await expectReceivedStreams(page, { video: 1, audio: 1 });
      const candidates = await readStats<{ candidateType: string }>(page, 'local-candidate');
      expect(new Set(candidates.map(({ candidateType }) => candidateType))).toEqual(new Set(['relay']));
    }
  }

  await getButton(annaPage, 'Video call').click();
  await answerCall(benPage);
  await expectRelayedMedia(1);

  await addParticipant(annaPage, 'Otto Roth');
  await expectRelayedMedia(3);
});

test('each tile gets the simulcast layer that fits it', async ({ organisation, openApp }) => {
  const anna = await organisation.createMember('Anna Berg');
  const ben = await organisation.createMember('Ben Carter');
  const { path } = await createMeeting(anna);
  const annaPage = await openApp({ email: anna.user.email, path });
  const benPage = await openApp({ email: ben.user.email, path });
  await installSyntheticMedia(annaPage, { cameraSize: HD_SIZE });
  await installSyntheticMedia(benPage);
  await joinMeeting(annaPage);
  await joinMeeting(benPage);

  for (const [windowHeight, videoHeight] of [
    [320, 180],
    [500, 360],
    [844, 720],
  ] as const) {
    await benPage.setViewportSize({ width: 360, height: windowHeight });
    await expectTilePicture(benPage, 'Anna Berg', { height: videoHeight });
  }
});

test('a shared screen arrives at full size in a small tile, also after minimising', async ({
  organisation,
  openApp,
}) => {
  const [presenter, viewer] = await createGuests(organisation, 2);
  const { path } = await createMeeting(presenter!);
  const presenterPage = await openApp({ email: presenter!.user.email, path, ...DESKTOP });
  const viewerPage = await openApp({
    email: viewer!.user.email,
    path,
    viewport: { width: 360, height: 320 },
  });
  for (const page of [presenterPage, viewerPage]) {
    await installSyntheticMedia(page, page === presenterPage ? { cameraSize: HD_SIZE } : {});
    await joinMeeting(page);
  }
  await expectTilePicture(viewerPage, 'Guest 1', { height: 180 });
  await getButton(viewerPage, 'Minimise call').click();

  await getButton(presenterPage, 'Share screen').click();
  await getButton(viewerPage, 'Return to call').click();

  await expectTilePicture(viewerPage, 'Guest 1', { height: 720 });
});

test('tiles show the right people after their cameras turn off and on', async ({ organisation, openApp }) => {
  const members = await createGuests(organisation, 3);
  const { path } = await createMeeting(members[0]!);
  const pages: Page[] = [];
  for (const [index, { user }] of members.entries()) {
    const page = await openApp({ email: user.email, path });
    await installSyntheticMedia(page, { greyLevel: index + 1 });
    await joinMeeting(page);
    pages.push(page);
  }
  const [viewerPage, secondPage, thirdPage] = pages as [Page, Page, Page];
  await expectTilePicture(viewerPage, 'Guest 3', { greyLevel: 3 });
  for (const page of [secondPage, thirdPage]) await getButton(page, 'Turn camera off').click();
  await expect.poll(() => readTilePicture(viewerPage, 'Guest 3')).toBeNull();

  await getButton(thirdPage, 'Turn camera on').click();
  await expectTilePicture(viewerPage, 'Guest 3', { greyLevel: 3 });
  await getButton(secondPage, 'Turn camera on').click();
  await expectTilePicture(viewerPage, 'Guest 2', { greyLevel: 2 });
});

test('a conference reconnects after Janus restarts', async ({
  organisation,
  openApp,
  services: { janus },
}) => {
  const members = await createGuests(organisation, 2);
  const { path } = await createMeeting(members[0]!);
  const pages = await Promise.all(members.map(({ user }) => openApp({ email: user.email, path })));
  for (const page of pages) {
    await installSyntheticMedia(page);
    await joinMeeting(page);
  }

  await janus.stop();
  for (const page of pages) await expect(page.getByText('Trying again for up to 30 seconds')).toBeVisible();
  await janus.start();

  for (const page of pages) {
    await expectConnected(page);
    await expectReceivedStreams(page, { video: 1, audio: 1 });
  }
});

test('the 17th camera joins as audio, and takes a tile when one is free', async ({
  organisation,
  openApp,
}) => {
  const [viewer, excessParticipant, ...guests] = await createGuests(organisation, 17);
  const { code, path } = await createMeeting(viewer!);
  const viewerPage = await openApp({ email: viewer!.user.email, path });
  const excessParticipantPage = await openApp({ email: excessParticipant!.user.email, path });
  await installSyntheticMedia(viewerPage, { greyLevel: 1 });
  await installSyntheticMedia(excessParticipantPage, { greyLevel: 4 });
  await joinMeeting(viewerPage);
  const participants = await Promise.all(
    guests.map(async (guest) =>
      joinScriptedParticipant(guest, await organisation.connectSocket(guest), code, ON_CAMERA),
    ),
  );

  await joinMeeting(excessParticipantPage);
  await expect(excessParticipantPage.getByText('no room for more video')).toBeVisible();
  await expect.poll(() => isReceivingSound(viewerPage)).toBe(true);
  await expect(getTiles(viewerPage)).toHaveCount(16);

  await participants[0]!.setMedia(MUTED);
  await getButton(excessParticipantPage, 'Turn on').click();
  await expectTilePicture(viewerPage, 'Guest 2', { greyLevel: 4 });
});

test('a conference lists 100 participants and refuses the 101st', async ({ organisation, openApp }) => {
  const [host, excessParticipant, ...guests] = await createGuests(organisation, 101);
  const { code, path } = await createMeeting(host!);
  const hostPage = await openApp({ email: host!.user.email, path });
  const excessParticipantPage = await openApp({ email: excessParticipant!.user.email, path });
  await installSyntheticMedia(hostPage);
  for (const guest of guests)
    await joinScriptedParticipant(guest, await organisation.connectSocket(guest), code, MUTED);
  await joinMeeting(hostPage);

  await getButton(excessParticipantPage, 'Join now').click();

  await expect(
    excessParticipantPage.getByText('This conference is full. Up to 100 people can take part.'),
  ).toBeVisible();
  await getButton(hostPage, /\+84 on audio/).click();
  await hostPage.getByRole('searchbox', { name: 'Search participants' }).fill('guest 97');
  await expect(getButton(hostPage, 'Remove Guest 97')).toBeVisible();
});
