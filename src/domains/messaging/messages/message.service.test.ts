import { flushPromises, PEER_ID, setUpChat, setUpOpenChat, USER_ID } from '@test/messaging/test-device';

import { NetworkError } from '@/infrastructure/api/api.errors';

import { messagingQueryKeys } from '../messaging.query-keys';
import { applyMessageChange } from './message-change.rules';

async function setUpSearchResults() {
  const { backend, device } = await setUpChat();
  const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
  const message = backend.sendText(PEER_ID, groupId, 'Confidential');
  await flushPromises();
  device.queryClient.setQueryData(messagingQueryKeys.search, [message]);
  const isSearchInvalidated = () =>
    device.queryClient.getQueryState(messagingQueryKeys.search)?.isInvalidated;
  return { backend, device, groupId, message, isSearchInvalidated };
}

it('invalidates search results after removal from a group', async () => {
  const { backend, groupId, isSearchInvalidated } = await setUpSearchResults();

  backend.removeMember(PEER_ID, groupId, USER_ID);

  expect(isSearchInvalidated()).toBe(true);
});

it('invalidates search results when a sync reveals a missed deletion', async () => {
  const { backend, device, message, isSearchInvalidated } = await setUpSearchResults();
  device.network.dropEventsOf(() => backend.deleteMessage(PEER_ID, message.id));

  await device.client.sync.synchronise();

  expect(isSearchInvalidated()).toBe(true);
});

describe('a reaction', () => {
  async function setUpMessage() {
    const { backend, chatId, device } = await setUpOpenChat(1);
    const { messages } = device.client;
    const getShownMessage = () =>
      messages.pendingChanges.getState().reduce(applyMessageChange, device.getMessages(chatId)[0]!);
    const toggleReaction = () => messages.toggleReaction(getShownMessage(), '👍');
    return { backend, chatId, device, getShownMessage, toggleReaction };
  }

  it('shows before its request is sent', async () => {
    const { getShownMessage, toggleReaction } = await setUpMessage();

    void toggleReaction();

    expect(getShownMessage().reactions).toEqual([{ emoji: '👍', userIds: [USER_ID] }]);
  });

  it('counts once when its event arrives before its response', async () => {
    const { device, getShownMessage, toggleReaction } = await setUpMessage();
    device.network.isHoldingResponses = true;

    void toggleReaction();
    await flushPromises();

    expect(getShownMessage().reactions).toEqual([{ emoji: '👍', userIds: [USER_ID] }]);
  });

  it('is not delayed by a stalled request for another message', async () => {
    const { backend, chatId, device } = await setUpOpenChat(2);
    device.network.isHoldingResponses = true;

    for (const message of device.getMessages(chatId))
      void device.client.messages.toggleReaction(message, '👍');
    await flushPromises();

    expect(backend.listMessages(PEER_ID, chatId).map(({ reactions }) => reactions.length)).toEqual([1, 1]);
  });

  it('is rolled back when its request fails', async () => {
    const { device, getShownMessage, toggleReaction } = await setUpMessage();
    await device.setOnline(false);

    await expect(toggleReaction()).rejects.toThrow(NetworkError);

    expect(getShownMessage().reactions).toEqual([]);
  });

  it('is undone by a second press before the first response', async () => {
    const { backend, chatId, toggleReaction } = await setUpMessage();

    await Promise.all([toggleReaction(), toggleReaction()]);

    expect(backend.listMessages(PEER_ID, chatId)[0]?.reactions).toEqual([]);
  });
});
