import { buildApiError } from '@test/account.builders';
import { getSentBodies, getVisibleBodies, rejectNextSend } from '@test/messaging/outbox.actions';
import {
  advanceTime,
  flushPromises,
  PEER_ID,
  setUpChat,
  setUpOpenChat,
  startDevice,
} from '@test/messaging/test-device';

import { createQuote } from '../message.rules';

describe('sending', () => {
  it('replaces the entry with its message on acknowledgement', async () => {
    const { device, chatId } = await setUpOpenChat();

    await device.sendText(chatId, 'Draft ready');

    expect(device.getMessages(chatId)).toMatchObject([{ body: 'Draft ready' }]);
    expect(device.getState().outbox).toEqual([]);
    expect([...device.storage.values.keys()]).not.toContainEqual(expect.stringContaining('outbox:'));
  });

  it('rejects and shows nothing when the entry cannot be stored', async () => {
    const { device, chatId } = await setUpOpenChat();
    jest.spyOn(device.storage, 'setItem').mockRejectedValueOnce(new Error('Storage is full'));

    await expect(device.sendText(chatId, 'Draft ready')).rejects.toThrow('Storage is full');

    expect(getVisibleBodies(device, chatId)).toEqual([]);
  });

  it('shows one bubble and stores one message when the acknowledgement is lost', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    device.network.isHoldingResponses = true;
    await device.sendText(chatId, 'Draft ready');

    device.network.dropResponse(0);
    device.network.releaseResponses();
    await advanceTime(2000);

    expect(device.network.getCalls('message:send')).toHaveLength(2);
    expect(getSentBodies(backend, chatId)).toEqual(['Draft ready']);
    expect(getVisibleBodies(device, chatId)).toEqual(['Draft ready']);
  });

  it('keeps an acknowledged entry visible until the timeline has caught up with it', async () => {
    const { backend, device, chatId } = await setUpOpenChat();
    device.network.dropEventsOf(() => backend.sendText(PEER_ID, chatId, 'Missed'));
    device.network.isHoldingResponses = true;
    await device.sendText(chatId, 'Draft ready');

    device.network.deliverResponse(0);
    await flushPromises();
    expect(getVisibleBodies(device, chatId)).toEqual(['Draft ready']);

    device.network.releaseResponses();
    await flushPromises();
    expect(getVisibleBodies(device, chatId)).toEqual(['Missed', 'Draft ready']);
  });

  it('releases the entry of a conversation that has no timeline, as after forwarding', async () => {
    const { device, chatId } = await setUpChat();

    await device.sendText(chatId, 'Forwarded');

    expect(device.getState().outbox).toEqual([]);
    expect(device.getState().conversations[chatId]?.lastMessage?.body).toBe('Forwarded');
  });
});

describe('a message written offline', () => {
  async function setUpPendingReply() {
    const chat = await setUpOpenChat(1);
    const { device, chatId } = chat;
    const original = device.getMessages(chatId)[0]!;
    await device.setOnline(false);
    await device.client.outbox.enqueueMessage({
      conversationId: chatId,
      body: 'Sell',
      quote: createQuote(original),
    });
    await flushPromises();
    return { ...chat, original, clientId: device.getState().outbox[0]!.clientId };
  }

  it('is not sent while it is paused', async () => {
    const { backend, device, chatId, clientId } = await setUpPendingReply();
    const resumeSending = device.client.outbox.pauseMessage(clientId);

    await device.setOnline(true);
    expect(getSentBodies(backend, chatId)).not.toContain('Sell');
    resumeSending();
    await flushPromises();

    expect(getSentBodies(backend, chatId)).toContain('Sell');
  });

  it('cannot be discarded while it is in flight', async () => {
    const { device, clientId } = await setUpPendingReply();
    device.network.isHoldingResponses = true;

    await device.setOnline(true);

    expect(await device.client.outbox.discardMessage(clientId)).toBe(false);
  });

  it('is dropped at its next attempt when another tab has discarded it', async () => {
    const { backend, device, clientId } = await setUpPendingReply();
    const otherTab = await startDevice(backend, { storage: device.storage, isOnline: false });

    await otherTab.client.outbox.discardMessage(clientId);
    await advanceTime(2000);

    expect(device.getState().outbox).toEqual([]);
  });

  it('loses the text of its quote when the original is deleted', async () => {
    const { backend, device, original } = await setUpPendingReply();
    backend.deleteMessage(PEER_ID, original.id);
    rejectNextSend(backend, buildApiError('member_unavailable'));

    await device.setOnline(true);

    expect(device.getState().outbox).toMatchObject([{ state: 'failed', quote: { body: null } }]);
  });
});
