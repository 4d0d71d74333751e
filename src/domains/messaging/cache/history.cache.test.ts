import {
  advanceTime,
  flushPromises,
  PEER_ID,
  sendPeerMessages,
  setUpChat,
  setUpOpenChat,
  USER_ID,
} from '@test/messaging/test-device';
import { range } from 'es-toolkit/math';

const SAVE_INTERVAL_MS = 2000;
const PRELOAD_DELAY_MS = 3000;

it('restores the list and the messages on a cold start offline', async () => {
  const { backend, device, chatId } = await setUpOpenChat(3);
  await advanceTime(SAVE_INTERVAL_MS);

  const restarted = await device.restart({ isOnline: false });
  await restarted.openTimeline(chatId);

  expect(restarted.getState().conversations).toEqual({ [chatId]: backend.getConversation(USER_ID, chatId) });
  expect(restarted.getMessages(chatId)).toEqual(backend.listMessages(USER_ID, chatId));
});

it('opens a recent conversation offline that was never opened on this device', async () => {
  const { device, chatId } = await setUpChat(3);
  await advanceTime(PRELOAD_DELAY_MS + SAVE_INTERVAL_MS);

  const restarted = await device.restart({ isOnline: false });
  await restarted.openTimeline(chatId);

  expect(restarted.getSequences(chatId)).toEqual([1, 2, 3]);
});

it('writes a burst of messages once', async () => {
  const { backend, device, chatId } = await setUpOpenChat();
  const setItem = jest.spyOn(device.storage, 'setItem');

  sendPeerMessages(backend, chatId, 20);
  await advanceTime(5 * SAVE_INTERVAL_MS);

  expect(setItem.mock.calls.map(([key]) => key)).toEqual(['conversations', `timeline:${chatId}`]);
});

it('keeps the newest messages after a jump into the history', async () => {
  const { device, chatId } = await setUpOpenChat(300);
  await advanceTime(SAVE_INTERVAL_MS);
  await device.client.timelines.loadAround(chatId, 10);
  await advanceTime(SAVE_INTERVAL_MS);

  const restarted = await device.restart({ isOnline: false });
  await restarted.openTimeline(chatId);

  expect(restarted.getSequences(chatId).at(-1)).toBe(300);
});

it.each([
  ['around the first unread message online', true, 1],
  ['from the cache offline', false, 300],
])('opens %s when the cache starts after that message', async (_description, isOnline, expectedSequence) => {
  const { backend, device, chatId } = await setUpOpenChat();
  sendPeerMessages(backend, chatId, 300);
  await device.moveToBackground();

  const restarted = await device.restart({ isOnline });
  await restarted.openTimeline(chatId);

  expect(restarted.getSequences(chatId)).toContain(expectedSequence);
});

it('erases the messages of a group after removal from it', async () => {
  const { backend, device } = await setUpChat();
  const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
  backend.sendText(PEER_ID, groupId, 'Confidential');
  await device.openTimeline(groupId);
  await advanceTime(SAVE_INTERVAL_MS);
  expect([...device.storage.values.values()].join()).toContain('Confidential');

  backend.removeMember(PEER_ID, groupId, USER_ID);
  await advanceTime(SAVE_INTERVAL_MS);

  expect([...device.storage.values.values()].join()).not.toContain('Confidential');
});

describe('deleted text', () => {
  async function setUpStoredMessage(earlierMessageCount: number) {
    const chat = await setUpOpenChat(earlierMessageCount);
    const message = chat.backend.sendText(PEER_ID, chat.chatId, 'Confidential');
    await advanceTime(PRELOAD_DELAY_MS + SAVE_INTERVAL_MS);
    const getStoredText = () => [...chat.device.storage.values.values()].join();
    expect(getStoredText()).toContain('Confidential');
    return { ...chat, message, getStoredText };
  }

  it('is erased after a jump into the history', async () => {
    const { backend, device, chatId, message, getStoredText } = await setUpStoredMessage(300);
    await device.client.timelines.loadAround(chatId, 10);

    backend.deleteMessage(PEER_ID, message.id);
    await advanceTime(PRELOAD_DELAY_MS + SAVE_INTERVAL_MS);

    expect(getStoredText()).not.toContain('Confidential');
  });

  it('is erased from a conversation that is not preloaded', async () => {
    const { backend, device, message, getStoredText } = await setUpStoredMessage(0);
    await device.terminate();
    backend.deleteMessage(PEER_ID, message.id);
    range(10).forEach(() => backend.createGroup(PEER_ID, 'Group', [USER_ID]));

    await device.restart();
    await advanceTime(PRELOAD_DELAY_MS + SAVE_INTERVAL_MS);

    expect(getStoredText()).not.toContain('Confidential');
  });
});

it('stays within about 2 MB', async () => {
  const { backend, device } = await setUpChat();
  const groupIds = range(100).map(() => backend.createGroup(PEER_ID, 'Group', [USER_ID]));
  await flushPromises();

  for (const id of groupIds) {
    range(5).forEach(() => backend.sendText(PEER_ID, id, '契'.repeat(4000)));
    (await device.openTimeline(id))();
    await advanceTime(SAVE_INTERVAL_MS / 10);
  }

  const sizeBytes = Buffer.byteLength([...device.storage.values.values()].join(''));
  expect(sizeBytes).toBeGreaterThan(1_500_000);
  expect(sizeBytes).toBeLessThan(2_050_000);
});
