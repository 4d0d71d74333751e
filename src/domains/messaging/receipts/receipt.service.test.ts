import {
  advanceTime,
  flushPromises,
  PEER_ID,
  sendPeerMessages,
  setUpChat,
  setUpOpenChat,
  USER_ID,
} from '@test/messaging/test-device';

const SEND_INTERVAL_MS = 250;

describe('delivered receipts', () => {
  it('sends one for a burst of live messages', async () => {
    const { backend, device, chatId } = await setUpChat();

    sendPeerMessages(backend, chatId, 5);
    await advanceTime(10 * SEND_INTERVAL_MS);

    expect(backend.getConversation(PEER_ID, chatId)).toMatchObject({ deliveredSequence: 5, readSequence: 0 });
    expect(device.network.getCalls('message:delivered')).toHaveLength(1);
  });

  it('sends one for messages that a sync finds', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    sendPeerMessages(backend, chatId, 2);

    await device.setOnline(true);
    await advanceTime(SEND_INTERVAL_MS);

    expect(backend.getConversation(PEER_ID, chatId).deliveredSequence).toBe(2);
  });
});

describe('read receipts', () => {
  it('lowers the unread count before the server answers', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    const firstMessage = backend.sendText(PEER_ID, chatId, 'First');
    backend.sendText(PEER_ID, chatId, 'Second');

    device.client.receipts.markRead(firstMessage);

    expect(device.getState().conversations[chatId]?.unreadCount).toBe(1);
  });

  it('sends only the furthest of several positions', async () => {
    const { backend, device, chatId } = await setUpOpenChat();

    sendPeerMessages(backend, chatId, 5).forEach((message) => device.client.receipts.markRead(message));
    await advanceTime(10 * SEND_INTERVAL_MS);

    expect(backend.getConversation(PEER_ID, chatId).readSequence).toBe(5);
    expect(device.network.getCalls('message:read')).toHaveLength(1);
  });

  it('sends a position read offline after a restart', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    const message = backend.sendText(PEER_ID, chatId, 'Hello');
    await device.setOnline(false);
    device.client.receipts.markRead(message);

    const restarted = await device.restart();
    expect(restarted.getState().conversations[chatId]?.unreadCount).toBe(0);

    await advanceTime(SEND_INTERVAL_MS);
    expect(backend.getConversation(PEER_ID, chatId).readSequence).toBe(1);
  });

  it('follows a read on another device', async () => {
    const { backend, device, chatId } = await setUpChat();
    const firstMessage = backend.sendText(PEER_ID, chatId, 'First');
    backend.sendText(PEER_ID, chatId, 'Second');

    backend.markRead(USER_ID, firstMessage.id);
    await flushPromises();

    expect(device.getState().conversations[chatId]?.unreadCount).toBe(1);
  });

  it("follows the peer's watermarks", async () => {
    const { backend, device, chatId } = await setUpChat();

    backend.markRead(PEER_ID, backend.sendText(USER_ID, chatId, 'First').id);
    backend.markDelivered(PEER_ID, backend.sendText(USER_ID, chatId, 'Second').id);

    expect(device.getState().conversations[chatId]).toMatchObject({ readSequence: 1, deliveredSequence: 2 });
  });
});
