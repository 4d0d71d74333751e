import { flushPromises, PEER_ID, setUpChat, USER_ID } from '@test/messaging/test-device';

import { messagingQueryKeys } from '../messaging.query-keys';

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
