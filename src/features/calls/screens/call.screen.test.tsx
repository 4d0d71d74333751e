import { CallBackend } from '@test/calling/call.backend';
import { buildCall, buildParticipant, buildRingingParticipant } from '@test/calling/call.builders';
import {
  createMessagingFixture,
  elena,
  jonas,
  mei,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { act, fireEventAsync, screen, within } from '@testing-library/react-native';

import type { Call } from '@/infrastructure/api/api.generated';
import { colorPalettes } from '@/theme/tokens';

let fixture: MessagingFixture;

beforeEach(async () => {
  fixture = await createMessagingFixture();
});

async function openChatWithJonas() {
  const conversationId = fixture.backend.createDirectChat(elena.id, jonas.id);
  fixture.backend.sendText(jonas.id, conversationId, 'Call me');
  await fixture.openConversation(/Jonas Weber/);
  const participants = [buildParticipant(elena.id), buildRingingParticipant(jonas.id, elena.id)];
  return new CallBackend(fixture.server, elena.id, buildCall(participants, { conversationId }));
}

/** Jonas and Mei are in a call that rings Elena. */
function createGroupCallBackend(overrides: Partial<Call>) {
  const participants = [
    buildParticipant(jonas.id, { generation: 2 }),
    buildParticipant(mei.id, { generation: 4 }),
    buildRingingParticipant(elena.id, jonas.id),
  ];
  const call = buildCall(participants, { kind: 'video', state: 'connected', title: 'Atlas', ...overrides });
  return new CallBackend(fixture.server, elena.id, call);
}

async function answerGroupCall(overrides: Partial<Call> = {}) {
  await fixture.openChats();
  const callBackend = createGroupCallBackend(overrides);
  callBackend.ring();
  await pressButton('Answer');
  await screen.findByText(/^Connected/);
  return callBackend;
}

async function openLockedApp() {
  await fixture.openChats();
  await pressByRole('tab', 'Settings');
  await pressButton(/^Security/);
  await fireEventAsync(await screen.findByLabelText('App lock'), 'valueChange', true);
  await act(async () => fixture.dependencies.appActivity.state.setState('background'));
  await screen.findByRole('button', { name: 'Unlock' });
}

it('rings for an incoming call until it is declined', async () => {
  await fixture.openChats();
  createGroupCallBackend({}).ring();
  await screen.findByText('Jonas Weber is calling');
  expect(fixture.dependencies.callMedia.getPlaybacks()).toEqual(['ringtone']);

  await pressButton('Decline');

  await waitUntil(() => fixture.server.getRequests('post', '/calls/{id}/decline').length === 1);
  expect(fixture.dependencies.callMedia.getPlaybacks()).toEqual([]);
});

it('hides an open sheet until the incoming call has ended', async () => {
  await fixture.openChats();
  await pressButton('New');
  await screen.findByText('New group');
  const callBackend = createGroupCallBackend({});

  callBackend.ring();
  await screen.findByText('Jonas Weber is calling');
  expect(screen.queryByText('New group', { includeHiddenElements: true })).toBeNull();

  callBackend.endCall('cancelled');
  expect(await screen.findByText('New group')).toBeOnTheScreen();
});

it('hides an open sheet only after the share sheet above it has closed', async () => {
  const { isShareSheetOpen } = fixture.dependencies.fileStore;
  await fixture.openChats();
  await pressButton('New');
  await act(async () => isShareSheetOpen.setState(true));
  createGroupCallBackend({}).ring();
  await screen.findByText('Jonas Weber is calling');
  expect(screen.getByText('New group', { includeHiddenElements: true })).toBeOnTheScreen();

  await act(async () => isShareSheetOpen.setState(false));

  expect(screen.queryByText('New group', { includeHiddenElements: true })).toBeNull();
});

it('hides an open confirmation while a call rings', async () => {
  await fixture.openChats();
  await pressByRole('tab', 'Settings');
  await pressButton('Sign out');
  await screen.findByRole('button', { name: 'Cancel' });

  createGroupCallBackend({}).ring();

  await screen.findByText('Jonas Weber is calling');
  expect(screen.queryByText('Cancel', { includeHiddenElements: true })).toBeNull();
});

it('rings above the app lock, which returns once the call is answered', async () => {
  await openLockedApp();

  createGroupCallBackend({}).ring();
  await pressButton('Answer');

  expect(await screen.findByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Add participant' })).toBeNull();
});

it('keeps the app lock above a ringing call while the share sheet is open', async () => {
  await openLockedApp();
  await act(async () => fixture.dependencies.fileStore.isShareSheetOpen.setState(true));

  createGroupCallBackend({}).ring();
  await screen.findByText('Jonas Weber is calling', { includeHiddenElements: true });

  expect(screen.getByRole('button', { name: 'Unlock' })).toBeOnTheScreen();
});

it('keeps a minimised call running above the chat', async () => {
  await openChatWithJonas();
  await pressButton('Voice call');
  await screen.findByText('Ringing…');

  await pressButton('Minimise call');

  expect(screen.getByLabelText('Message')).toBeOnTheScreen();
  expect(screen.getByLabelText('Return to call')).toHaveTextContent(/Jonas Weber.*Ringing…/);
});

it('says why a call ended', async () => {
  const callBackend = await openChatWithJonas();
  await pressButton('Video call');
  await screen.findByText('Ringing…');

  callBackend.endCall('no_answer');

  expect(await screen.findByText('No answer')).toBeOnTheScreen();
});

it('links to the settings when the microphone is denied', async () => {
  fixture.dependencies.permissions.setAllowed('microphone', false);
  await openChatWithJonas();

  await pressButton('Voice call');

  expect(await screen.findByText('Calls need the microphone')).toBeOnTheScreen();
  expect(screen.getAllByText('Open settings')).not.toHaveLength(0);
});

it('joins a running group call from its conversation', async () => {
  const conversationId = fixture.backend.createGroup(elena.id, 'Atlas', [jonas.id, mei.id]);
  await fixture.openConversation(/Atlas/);
  createGroupCallBackend({ conversationId }).updateParticipant(elena.id, {
    state: 'missed',
    ringTimeoutMs: null,
  });

  await pressButton('Join');

  expect(await screen.findByText(/^Connected/)).toBeOnTheScreen();
});

it('marks the tile of the active speaker', async () => {
  await answerGroupCall();

  fixture.dependencies.callMedia.getOpenConnections()[1]!.remoteAudioLevel = 0.3;

  expect(
    await within(await screen.findByLabelText('Mei Tanaka')).findByLabelText('Speaking'),
  ).toBeOnTheScreen();
});

it('turns the speaker of a video call off', async () => {
  await answerGroupCall();

  await pressButton('Turn speaker off');

  expect(fixture.dependencies.callMedia.setSpeakerOn).toHaveBeenCalledWith(false);
});

it('flips to the rear camera', async () => {
  await answerGroupCall();

  await pressButton('Flip camera');

  expect(fixture.dependencies.callMedia.getCaptures()).toEqual(['microphone', 'camera:environment']);
});

it('offers the camera again when a full conference has a free tile', async () => {
  const participants = [
    buildParticipant(jonas.id, { generation: 2, media: { isMicrophoneOn: true, videoSource: 'camera' } }),
    buildRingingParticipant(elena.id, jonas.id),
  ];
  const callBackend = await answerGroupCall({ transport: 'conference', maxVideoCount: 1, participants });
  await screen.findByText(/no room for more video/);

  callBackend.updateParticipant(jonas.id, { media: { isMicrophoneOn: true, videoSource: 'none' } });
  await pressButton('Turn on');

  expect(await screen.findByLabelText('Turn camera off')).toBeOnTheScreen();
});

it('lists a voice conference as a roster, which shows who is still connecting', async () => {
  const participants = [
    buildParticipant(jonas.id, { generation: 2 }),
    buildParticipant(mei.id),
    buildRingingParticipant(elena.id, jonas.id),
  ];

  await answerGroupCall({ kind: 'voice', participants });

  expect(await screen.findByLabelText('Mei Tanaka')).toHaveTextContent(/Mei TanakaConnecting…/);
});

it('rings the colleague who is chosen in Add participant', async () => {
  const inviteUser = jest.fn((_payload: object) => ({ ok: true }) as const);
  fixture.server.realtime.handle('call:invite', inviteUser);
  const participants = [
    buildParticipant(jonas.id, { generation: 2 }),
    buildRingingParticipant(elena.id, jonas.id),
  ];
  const { call } = await answerGroupCall({ participants });
  await pressButton('Add participant');

  await pressButton(/Mei Tanaka/);

  await waitUntil(() => inviteUser.mock.calls.length === 1);
  expect(inviteUser.mock.calls[0]?.[0]).toEqual({ callId: call.id, userId: mei.id });
});

describe("a meeting's host", () => {
  const MEETING_CALL = { hostId: elena.id, meetingId: 'meeting-1' };

  it.each([
    ['mute', ['Mute Jonas Weber']],
    ['remove', ['Remove Jonas Weber', 'Remove from meeting']],
  ] as const)('can %s a guest', async (action, buttonNames) => {
    const path = `/calls/{id}/participants/{participantId}/${action}` as const;
    const { call } = await answerGroupCall(MEETING_CALL);
    fixture.server.handle('post', path, () => call);
    await pressButton('3 participants');

    for (const name of buttonNames) await pressButton(name);

    await waitUntil(() => fixture.server.getRequests('post', path).length === 1);
    expect(fixture.server.getRequests('post', path)[0]?.path.participantId).toBe(call.participants[0]?.id);
  });

  it.each([
    ['a sheet', ['3 participants'], '3 participants'],
    ['a confirmation', ['3 participants', 'Remove Jonas Weber'], 'Remove Jonas Weber?'],
  ])('sees %s in the dark colours under the light theme', async (_description, buttonNames, title) => {
    await answerGroupCall(MEETING_CALL);

    for (const name of buttonNames) await pressButton(name);

    expect(await screen.findByRole('heading', { name: title })).toHaveStyle({
      color: colorPalettes.dark.foreground,
    });
  });

  it('ends the meeting for all', async () => {
    const callBackend = await answerGroupCall(MEETING_CALL);
    fixture.server.handle('post', '/calls/{id}/end', () => callBackend.endCall('ended_by_host'));
    await pressButton('End call');

    await pressButton('End meeting for all');

    expect(await screen.findByText('Call ended')).toBeOnTheScreen();
    expect(callBackend.call.endReason).toBe('ended_by_host');
  });
});
