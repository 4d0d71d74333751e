import { buildApiError } from '@test/account.builders';
import type { MessagingBackend } from '@test/messaging/messaging.backend';
import {
  advanceTime,
  flushPromises,
  PEER_ID,
  setUpChat,
  setUpOpenChat,
  startDevice,
  type TestDevice,
  USER_ID,
} from '@test/messaging/test-device';

import { createQuote } from '../message.rules';

const DAY_MS = 24 * 60 * 60 * 1000;

const getSentBodies = (backend: MessagingBackend, id: string) =>
  backend.listMessages(PEER_ID, id).map(({ body }) => body);

/** The bodies that the conversation screen shows: the timeline, then the outbox. */
const getVisibleBodies = (device: TestDevice, id: string) =>
  [...device.getMessages(id), ...device.getState().outbox].map(({ body }) => body);

function rejectNextSend(backend: MessagingBackend, error: Error) {
  jest.spyOn(backend, 'sendMessage').mockImplementationOnce(() => {
    throw error;
  });
}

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

describe('retrying', () => {
  it('waits 2, 4, 8, 16 and 32 seconds, then 60 seconds each time', async () => {
    const { device, chatId } = await setUpChat();
    await device.setOnline(false);
    const startTimeMs = Date.now();

    await device.sendText(chatId, 'Draft ready');
    await advanceTime(200_000);

    const attemptSeconds = device.network
      .getCalls('message:send')
      .map(({ timeMs }) => (timeMs - startTimeMs) / 1000);
    expect(attemptSeconds).toEqual([0, 2, 6, 14, 30, 62, 122, 182]);
  });

  it('resets the backoff after a successful send', async () => {
    const { backend, device, chatId } = await setUpChat();
    const sendMessage = backend.sendMessage.bind(backend);
    jest
      .spyOn(console, 'warn')
      .mockImplementationOnce(() => {})
      .mockImplementationOnce(() => {});
    rejectNextSend(backend, buildApiError('service_unavailable'));
    jest.spyOn(backend, 'sendMessage').mockImplementationOnce(sendMessage);
    rejectNextSend(backend, buildApiError('service_unavailable'));
    await device.sendText(chatId, 'First');
    await device.sendText(chatId, 'Second');

    await advanceTime(4000);

    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  it('sends on reconnect without waiting for the backoff', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');
    await advanceTime(70_000);

    await device.setOnline(true);

    expect(getSentBodies(backend, chatId)).toEqual(['Draft ready']);
  });

  it('holds back later messages of that conversation only', async () => {
    const { backend, device, chatId } = await setUpChat();
    const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    rejectNextSend(backend, buildApiError('service_unavailable'));

    await device.sendText(chatId, 'First');
    await device.sendText(chatId, 'Second');
    await device.sendText(groupId, 'Elsewhere');
    expect(getSentBodies(backend, chatId)).toEqual([]);
    expect(getSentBodies(backend, groupId)).toContain('Elsewhere');

    await advanceTime(2000);
    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  it('leaves an entry pending when the access token has expired', async () => {
    const { backend, device, chatId } = await setUpChat();
    rejectNextSend(backend, buildApiError('token_expired'));

    await device.sendText(chatId, 'Draft ready');

    expect(device.getState().outbox).toMatchObject([{ state: 'pending' }]);
  });
});

describe('failure', () => {
  it('fails an entry after 24 hours', async () => {
    const { device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');

    jest.setSystemTime(Date.now() + DAY_MS - 60_000);
    await advanceTime(59_000);
    expect(device.getState().outbox).toMatchObject([{ state: 'pending' }]);

    await advanceTime(60_000);
    expect(device.getState().outbox).toMatchObject([{ state: 'failed', errorCode: null }]);
  });

  it('does not send an entry that passed 24 hours while the app was closed', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'Draft ready');

    jest.setSystemTime(Date.now() + DAY_MS);
    const restarted = await device.restart();

    expect(restarted.getState().outbox).toMatchObject([{ state: 'failed' }]);
    expect(getSentBodies(backend, chatId)).toEqual([]);
  });

  async function setUpFailedEntry() {
    const { backend, device, chatId } = await setUpChat();
    rejectNextSend(backend, buildApiError('member_unavailable'));
    await device.sendText(chatId, 'Rejected');
    return { backend, device, chatId, clientId: String(device.getState().outbox[0]?.clientId) };
  }

  it('keeps a rejected entry as failed and sends the later ones', async () => {
    const { backend, device, chatId } = await setUpFailedEntry();

    await device.sendText(chatId, 'Later');

    expect(device.getState().outbox).toMatchObject([
      { body: 'Rejected', state: 'failed', errorCode: 'member_unavailable' },
    ]);
    expect(getSentBodies(backend, chatId)).toEqual(['Later']);
  });

  it('sends a failed entry on retry, however old it is', async () => {
    const { backend, device, chatId, clientId } = await setUpFailedEntry();
    jest.setSystemTime(Date.now() + 2 * DAY_MS);

    await device.client.outbox.retryMessage(clientId);
    await flushPromises();

    expect(getSentBodies(backend, chatId)).toEqual(['Rejected']);
  });

  it('discards a failed entry permanently', async () => {
    const { device, clientId } = await setUpFailedEntry();

    await device.client.outbox.discardMessage(clientId);

    expect(device.getState().outbox).toEqual([]);
    expect((await device.restart()).getState().outbox).toEqual([]);
  });
});

describe('persistence', () => {
  it('restores offline messages as pending after a restart and sends each once, in order', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'First');
    await device.sendText(chatId, 'Second');

    const restarted = await device.restart({ isOnline: false });
    expect(restarted.getState().outbox).toMatchObject([{ state: 'pending' }, { state: 'pending' }]);

    await restarted.setOnline(true);
    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  it('keeps the sending order when the device clock steps back', async () => {
    const { backend, device, chatId } = await setUpChat();
    await device.setOnline(false);
    await device.sendText(chatId, 'First');
    jest.setSystemTime(Date.now() - 180_000);
    await device.sendText(chatId, 'Second');

    await device.restart();

    expect(getSentBodies(backend, chatId)).toEqual(['First', 'Second']);
  });

  async function setUpTwoTabsWithPendingMessages() {
    const { backend, device: firstTab, chatId } = await setUpOpenChat();
    const secondTab = await startDevice(backend, { storage: firstTab.storage, isOnline: false });
    await firstTab.setOnline(false);
    await firstTab.sendText(chatId, 'From the first tab');
    await advanceTime(1000);
    await secondTab.sendText(chatId, 'From the second tab');
    return { backend, firstTab, secondTab, chatId };
  }

  it('sends the pending message of a tab that was closed', async () => {
    const { backend, firstTab, secondTab, chatId } = await setUpTwoTabsWithPendingMessages();

    await firstTab.terminate();
    await secondTab.setOnline(true);

    expect(getSentBodies(backend, chatId)).toEqual(['From the first tab', 'From the second tab']);
  });

  it('shows each message once when two tabs send the same entries at once', async () => {
    const { firstTab, secondTab, chatId } = await setUpTwoTabsWithPendingMessages();

    await Promise.all([firstTab.setOnline(true), secondTab.setOnline(true)]);

    expect(getVisibleBodies(firstTab, chatId)).toEqual(['From the first tab', 'From the second tab']);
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
