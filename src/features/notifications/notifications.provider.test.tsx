import { randomUUID } from 'node:crypto';

import { buildCall, buildParticipant, buildRingingParticipant } from '@test/calling/call.builders';
import {
  createMessagingFixture,
  elena,
  findThread,
  jonas,
  mei,
  type MessagingFixture,
} from '@test/messaging/screen.actions';
import { renderSignedInApp, restartApp } from '@test/render-app';
import { pressButton, pressByRole } from '@test/user-actions';
import { waitUntil } from '@test/wait-until';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

const MISSED_CALL = { kind: 'missedCall', callId: randomUUID(), callerId: jonas.id } as const;

let fixture: MessagingFixture;
let chatId: string;

beforeEach(async () => {
  fixture = await createMessagingFixture();
  chatId = fixture.backend.createDirectChat(elena.id, jonas.id);
  const participants = [buildParticipant(elena.id), buildRingingParticipant(jonas.id, elena.id)];
  fixture.server.handle('post', '/calls', ({ body }) => buildCall(participants, { kind: body.kind }));
  fixture.server.handle('post', '/calls/{id}/leave', () => buildCall(participants, { state: 'ended' }));
});

function getDisplayedMessages() {
  return [...fixture.dependencies.pushGateway.displayedMessages.values()];
}

function expectDisplayedMessages(expected: object[]) {
  return waitFor(() => expect(getDisplayedMessages()).toMatchObject(expected));
}

async function openSettings(rowName: RegExp) {
  await fixture.openChats();
  await pressByRole('tab', 'Settings');
  await pressButton(rowName);
}

async function setSwitch(name: string, isOn: boolean) {
  await fireEventAsync(await screen.findByLabelText(name), 'valueChange', isOn);
}

describe('a message', () => {
  it('notifies only outside the open chat', async () => {
    const groupId = fixture.backend.createGroup(mei.id, 'Project Atlas', [elena.id]);
    fixture.backend.sendText(elena.id, chatId, 'Any news?');
    await fixture.openConversation(/Jonas Weber/);
    const showNotification = jest.spyOn(fixture.dependencies.pushGateway, 'showNotification');

    fixture.backend.sendText(jonas.id, chatId, 'Draft ready');
    fixture.backend.sendText(mei.id, groupId, 'Signed');

    await findThread();
    await waitFor(() =>
      expect(showNotification.mock.calls).toMatchObject([
        [{ title: 'Project Atlas', body: 'Mei Tanaka: Signed' }],
      ]),
    );
  });

  it.each([
    ['read on another device', (id: string) => fixture.backend.markRead(elena.id, id)],
    ['deleted', (id: string) => fixture.backend.deleteMessage(jonas.id, id)],
  ])('loses its notification when it is %s', async (_description, changeMessage) => {
    await fixture.openChats();
    const message = fixture.backend.sendText(jonas.id, chatId, 'Draft ready');
    await expectDisplayedMessages([{ title: 'Jonas Weber', body: 'Draft ready' }]);

    changeMessage(message.id);

    await expectDisplayedMessages([]);
  });

  it('shows neither name nor text once the member hides them', async () => {
    await openSettings(/^Notifications/);
    await pressByRole('radio', 'No name or message');

    fixture.backend.sendText(jonas.id, chatId, 'Draft ready');

    await expectDisplayedMessages([{ title: 'Sotto', body: 'New message' }]);
  });

  it('opens its chat when its notification starts the app', async () => {
    const { sequence } = fixture.backend.sendText(jonas.id, chatId, 'Draft ready');
    const notification = { kind: 'message', conversationId: chatId, sequence } as const;
    fixture.dependencies.pushGateway.emitAction({ type: 'open', notification });

    await renderSignedInApp(fixture.server, { user: elena, dependencies: fixture.dependencies });

    expect((await findThread()).getByText(/Draft ready/)).toBeOnTheScreen();
  });

  it('loses its notification at sign-out', async () => {
    await openSettings(/^Sign out/);
    fixture.backend.sendText(jonas.id, chatId, 'Draft ready');
    await expectDisplayedMessages([{ body: 'Draft ready' }]);

    await pressButton('Sign out now');

    await expectDisplayedMessages([]);
  });
});

it('removes the notification of a call that stops ringing without an event', async () => {
  const { appActivity, pushGateway } = fixture.dependencies;
  const showNotification = jest.spyOn(pushGateway, 'showNotification');
  await fixture.openChats();
  await act(async () => appActivity.state.setState('background'));
  const callee = { ...buildRingingParticipant(elena.id, jonas.id), ringTimeoutMs: 1 };

  fixture.server.realtime.publish('call:ring', buildCall([buildParticipant(jonas.id), callee]));

  await waitFor(() => expect(showNotification.mock.calls).toMatchObject([[{ body: 'Incoming voice call' }]]));
  await expectDisplayedMessages([]);
});

describe('a missed call', () => {
  it('raises a notification with "Call back" and "Video call" in the background', async () => {
    await fixture.openChats();
    await act(async () => fixture.dependencies.appActivity.state.setState('background'));

    fixture.server.realtime.publish('call:ring-ended', {
      outcome: 'missed',
      callerId: jonas.id,
      call: buildCall([buildParticipant(jonas.id)], { state: 'missed' }),
    });

    await expectDisplayedMessages([
      {
        title: 'Jonas Weber',
        body: 'Missed voice call',
        buttons: [{ title: 'Call back' }, { title: 'Video call' }],
      },
    ]);
  });

  it("isolates the caller's name from a right-to-left title", async () => {
    await fixture.openChats();

    fixture.server.realtime.publish('call:ring-ended', {
      outcome: 'missed',
      callerId: jonas.id,
      call: buildCall([buildParticipant(jonas.id)], { state: 'missed', title: 'أطلس' }),
    });

    await expectDisplayedMessages([{ title: '\u200f\u2068Jonas Weber\u2069 · \u2068أطلس\u2069' }]);
  });

  it.each([
    ['callBack', 'voice'],
    ['videoCall', 'video'],
  ] as const)('is returned by %s at a cold start with the socket closed', async (type, kind) => {
    const { server, dependencies } = fixture;
    server.realtime.refuseConnections('service_unavailable');
    dependencies.pushGateway.emitAction({ type, notification: MISSED_CALL });

    await renderSignedInApp(server, { user: elena, dependencies });

    expect(await screen.findByRole('button', { name: 'End call' })).toBeOnTheScreen();
    expect(server.getRequests('post', '/calls')).toMatchObject([{ body: { kind, userId: jonas.id } }]);
  });

  it('is returned only after the app is unlocked', async () => {
    const { dependencies, server } = fixture;
    await openSettings(/^Security/);
    await setSwitch('App lock', true);
    dependencies.deviceSecurity.authenticateUser.mockResolvedValueOnce(false);
    server.realtime.refuseConnections('service_unavailable');
    await restartApp(dependencies);
    await act(async () =>
      dependencies.pushGateway.emitAction({ type: 'callBack', notification: MISSED_CALL }),
    );
    expect(dependencies.callMedia.openMicrophone).not.toHaveBeenCalled();

    await pressButton('Unlock');

    expect(await screen.findByRole('button', { name: 'End call' })).toBeOnTheScreen();
  });
});

describe('registration', () => {
  it('that is refused shows a banner in Chats, which opens the settings', async () => {
    fixture.dependencies.pushGateway.permission = 'denied';
    await fixture.openChats();

    await pressByRole('link', /Notifications are off/);

    expect(fixture.dependencies.permissions.openSettings).toHaveBeenCalled();
  });

  it('that is allowed later removes the banner', async () => {
    const { appActivity, pushGateway } = fixture.dependencies;
    pushGateway.permission = 'denied';
    await fixture.openChats();
    await screen.findByText('Notifications are off');

    await act(async () => appActivity.state.setState('background'));
    pushGateway.permission = 'granted';
    await act(async () => appActivity.state.setState('active'));

    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  it('that is refused after the banner was hidden shows the banner again', async () => {
    const { appActivity, pushGateway } = fixture.dependencies;
    const changePermission = async (permission: 'prompt' | 'denied') => {
      await act(async () => appActivity.state.setState('background'));
      pushGateway.permission = permission;
      await act(async () => appActivity.state.setState('active'));
    };
    const register = jest.spyOn(pushGateway, 'register');
    await fixture.openChats();
    // A start-up registration that ended later would grant the permission again.
    await waitUntil(() => register.mock.calls.some(([, options]) => options?.config !== undefined));
    await changePermission('prompt');
    await pressButton('Hide this notice');
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());

    await changePermission('denied');

    expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  });

  it('gives the relay the topics that the member keeps on', async () => {
    const { server } = fixture;
    server.handle('get', '/push/config', () => ({ hasRelay: true, webPushPublicKey: null }));
    server.handle('put', '/push/registration', () => undefined);
    await openSettings(/^Notifications/);

    await setSwitch('Group messages', false);

    await waitFor(() =>
      expect(server.getRequests('put', '/push/registration').at(-1)?.body).toEqual({
        pushEndpoint: expect.stringMatching(/^fake-token-/),
        topics: ['directMessages', 'mentions', 'calls', 'meetings'],
        hasSound: true,
      }),
    );
  });
});
