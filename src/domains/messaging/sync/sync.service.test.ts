import {
  advanceTime,
  flushPromises,
  PEER_ID,
  sendPeerMessages,
  setUpChat,
  setUpOpenChat,
  startDevice,
  USER_ID,
} from '@test/messaging/test-device';
import { range } from 'es-toolkit/math';

import { NetworkError } from '@/infrastructure/api/api.errors';

describe('live events', () => {
  it('updates the preview and the counts without a request', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    const callCount = device.network.calls.length;

    backend.sendText(PEER_ID, chatId, 'Hello');
    const lastMessage = backend.sendText(PEER_ID, chatId, '@Ada', {
      mentions: [{ userId: USER_ID, start: 0, length: 4 }],
    });
    await flushPromises();

    expect(device.getState().conversations[chatId]).toMatchObject({
      lastMessage,
      unreadCount: 2,
      unreadMentionCount: 1,
    });
    expect(device.network.calls).toHaveLength(callCount);
  });

  it('keeps the identity of the messages that did not change', async () => {
    const { backend, device, chatId } = await setUpOpenChat(1);
    const [firstMessage] = device.getMessages(chatId);

    backend.editMessage(PEER_ID, backend.sendText(PEER_ID, chatId, 'Second').id, 'Edited');

    expect(device.getMessages(chatId)).toMatchObject([{ sequence: 1 }, { body: 'Edited' }]);
    expect(device.getMessages(chatId)[0]).toBe(firstMessage);
  });

  it('orders by sequence when the server clock steps back', async () => {
    const { backend, device, chatId } = await setUpOpenChat();

    backend.sendText(PEER_ID, chatId, 'First', { createdAt: '2026-03-02T09:05:00.000Z' });
    backend.sendText(PEER_ID, chatId, 'Second', { createdAt: '2026-03-02T09:00:00.000Z' });

    expect(device.getMessages(chatId)).toMatchObject([{ body: 'First' }, { body: 'Second' }]);
    expect(device.getState().conversations[chatId]?.lastMessage?.body).toBe('Second');
  });
});

describe('catching up', () => {
  it('applies the edits and deletions made while offline to messages, quotes and the preview', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    const [firstId = '', secondId = '', thirdId = ''] = sendPeerMessages(backend, chatId, 3).map(
      ({ id }) => id,
    );
    backend.sendText(PEER_ID, chatId, 'Reply', { replyToId: secondId });
    backend.sendText(PEER_ID, chatId, 'Reply', { replyToId: firstId });
    await device.setOnline(false);

    backend.editMessage(PEER_ID, firstId, 'Edited');
    backend.deleteMessage(PEER_ID, secondId);
    backend.editMessage(PEER_ID, thirdId, 'Edited, then deleted');
    backend.deleteMessage(PEER_ID, thirdId);
    await device.setOnline(true);

    expect(device.getMessages(chatId)).toMatchObject([
      { body: 'Edited' },
      { body: null },
      { body: null },
      { quote: { body: null } },
      { quote: { body: 'Edited' } },
    ]);
    expect(device.getState().conversations[chatId]?.lastMessage?.quote?.body).toBe('Edited');
  });

  async function setUpLiveMessageAfterGap() {
    const { backend, device, chatId } = await setUpOpenChat(10);
    device.network.dropEventsOf(() => sendPeerMessages(backend, chatId, 120));
    device.network.isHoldingResponses = true;
    backend.sendText(PEER_ID, chatId, 'Live');
    await flushPromises();
    return { device, chatId };
  }

  it('fills the gap before a live message', async () => {
    const { device, chatId } = await setUpLiveMessageAfterGap();

    device.network.releaseResponses();
    await flushPromises();

    expect(device.getSequences(chatId)).toEqual(range(1, 132));
  });

  it('fills the gap before a live message after a restart', async () => {
    const { device, chatId } = await setUpLiveMessageAfterGap();
    await device.moveToBackground();

    const restarted = await device.restart();
    await restarted.openTimeline(chatId);

    expect(restarted.getSequences(chatId)).toEqual(range(1, 132));
  });

  it('keeps the earlier messages and pages on when the only change is a message sent and deleted', async () => {
    const { backend, device, chatId } = await setUpOpenChat(60);
    await device.moveToBackground();
    await device.setOnline(false);
    backend.deleteMessage(PEER_ID, backend.sendText(PEER_ID, chatId, 'Deleted').id);

    const restarted = await device.restart();
    await restarted.openTimeline(chatId);
    expect(restarted.getSequences(chatId)).toEqual(range(11, 62));

    await restarted.client.timelines.loadOlder(chatId);
    expect(restarted.getSequences(chatId)).toEqual(range(1, 62));
  });

  it('fetches several pages of changes', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    await device.setOnline(false);
    sendPeerMessages(backend, chatId, 450);

    await device.setOnline(true);

    expect(device.getSequences(chatId)).toEqual(range(1, 451));
  });

  it('reloads the newest page after a very large gap', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    await device.setOnline(false);
    sendPeerMessages(backend, chatId, 2000);
    backend.markRead(USER_ID, `${chatId}-message-2000`);

    await device.setOnline(true);

    expect(device.getSequences(chatId)).toEqual(range(1951, 2001));
  });
});

describe('sync triggers', () => {
  it('finds a lost event within 90 seconds', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    device.network.dropEventsOf(() => backend.sendText(PEER_ID, chatId, 'Lost'));

    await advanceTime(90_000);

    expect(device.getMessages(chatId)).toMatchObject([{ body: 'Lost' }]);
  });

  it('finds a lost event on returning to the foreground', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    await device.moveToBackground();
    device.network.dropEventsOf(() => backend.sendText(PEER_ID, chatId, 'Lost'));

    device.dependencies.appActivity.state.setState('active');
    await flushPromises();

    expect(device.getMessages(chatId)).toMatchObject([{ body: 'Lost' }]);
  });

  it('reports the error of a first start offline', async () => {
    const { backend } = await setUpChat();

    const device = await startDevice(backend, { isOnline: false });

    expect(device.getState()).toMatchObject({ listSource: null, syncError: expect.any(NetworkError) });
  });

  it('loads 500 conversations in five requests and later refetches only the changed one', async () => {
    const { backend, chatId } = await setUpChat();
    range(499).forEach(() => backend.createGroup(PEER_ID, 'Group', [USER_ID]));
    const device = await startDevice(backend);
    expect(Object.keys(device.getState().conversations)).toHaveLength(500);

    device.network.dropEventsOf(() => backend.sendText(PEER_ID, chatId, 'Lost'));
    await device.client.sync.synchronise();

    expect(device.network.getCalls('get /conversations').slice(5)).toMatchObject([
      { input: { query: { ids: chatId } } },
    ]);
  });
});

describe('membership changes and stale responses', () => {
  async function setUpOpenGroup() {
    const { backend, device } = await setUpChat();
    const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
    await device.openTimeline(groupId);
    return { backend, device, groupId };
  }

  async function setUpRefetchInFlight() {
    const { backend, device, groupId } = await setUpOpenGroup();
    device.network.isHoldingResponses = true;
    backend.renameGroup(PEER_ID, groupId, 'Renamed');
    await flushPromises();
    return { backend, device, groupId };
  }

  it('drops a group from which the user was removed while offline', async () => {
    const { backend, device, groupId } = await setUpOpenGroup();
    await device.setOnline(false);
    backend.removeMember(PEER_ID, groupId, USER_ID);

    await device.setOnline(true);

    expect(device.getState().conversations[groupId]).toBeUndefined();
    expect(device.getMessages(groupId)).toEqual([]);
  });

  it('discards the earlier history after being removed and added again', async () => {
    const { backend, device, groupId } = await setUpOpenGroup();
    await device.setOnline(false);
    backend.removeMember(PEER_ID, groupId, USER_ID);
    backend.addMembers(PEER_ID, groupId, [USER_ID]);

    await device.setOnline(true);

    expect(device.getMessages(groupId)).toMatchObject([{ systemEvent: { type: 'members_added' } }]);
  });

  it('does not restore a removed conversation from a response in flight', async () => {
    const { backend, device, groupId } = await setUpRefetchInFlight();
    backend.removeMember(PEER_ID, groupId, USER_ID);

    device.network.deliverResponse(0);
    await flushPromises();

    expect(device.getState().conversations[groupId]).toBeUndefined();
  });

  it('does not replace a live preview with that of a response in flight', async () => {
    const { backend, device, groupId } = await setUpRefetchInFlight();
    const lastMessage = backend.sendText(PEER_ID, groupId, 'Newer');

    device.network.deliverResponse(0);
    await flushPromises();

    expect(device.getState().conversations[groupId]).toMatchObject({ title: 'Renamed', lastMessage });
  });

  it('does not undo muting with a response in flight', async () => {
    const { device, groupId } = await setUpRefetchInFlight();
    device.network.isHoldingResponses = false;
    await device.client.conversations.setMuted(groupId, true);
    device.network.isHoldingResponses = true;

    device.network.deliverResponse(0);
    await flushPromises();

    expect(device.getState().conversations[groupId]?.membership.muted).toBe(true);
  });

  it('keeps a group that was created while a sync was in flight', async () => {
    const { device } = await setUpChat();
    device.network.isHoldingResponses = true;
    void device.client.sync.synchronise();
    await flushPromises();
    device.network.isHoldingResponses = false;
    const group = await device.client.conversations.createGroup('New', [PEER_ID]);
    device.network.isHoldingResponses = true;

    device.network.deliverResponse(0);
    await flushPromises();

    expect(device.getState().conversations[group.id]).toBeDefined();
  });
});

it('measures the offset of the server clock', async () => {
  const { device } = await setUpChat();
  const serverTime = new Date(Date.now() - 180_000).toISOString();
  device.network.host.handle('get', '/sync', () => ({ items: [], serverTime }));

  await device.client.sync.synchronise();

  expect(device.getState().serverClockOffsetMs).toBe(-180_000);
});
