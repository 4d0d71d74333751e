import { flushPromises, PEER_ID, setUpChat, USER_ID } from '@test/messaging/test-device';

import type { ConversationService } from './conversation.service';

/** Events are lost, so that the store can learn of a change only from its response. */
async function setUpOwnGroup() {
  const { backend, device } = await setUpChat();
  device.network.isDroppingEvents = true;
  const { id } = await device.client.conversations.createGroup('Group', [PEER_ID]);
  return { backend, device, groupId: id };
}

it('opens a known direct chat offline', async () => {
  const { device, chatId } = await setUpChat();
  await device.setOnline(false);

  expect((await device.client.conversations.openDirectChat(PEER_ID)).id).toBe(chatId);
});

it('creates a direct chat with a new peer', async () => {
  const { backend, device } = await setUpChat();

  const { id } = await device.client.conversations.openDirectChat('user-3');

  expect(device.getState().conversations[id]).toEqual({
    ...backend.getConversation(USER_ID, id),
    peerId: 'user-3',
  });
});

it.each<[string, (conversations: ConversationService, id: string) => Promise<void>, object]>([
  ['renaming', (conversations, id) => conversations.renameGroup(id, 'Renamed'), { title: 'Renamed' }],
  ['adding a member', (conversations, id) => conversations.addMembers(id, ['user-3']), { memberCount: 3 }],
  ['removing a member', (conversations, id) => conversations.removeMember(id, PEER_ID), { memberCount: 1 }],
  ['muting', (conversations, id) => conversations.setMuted(id, true), { membership: { muted: true } }],
  [
    'transferring ownership',
    (conversations, id) => conversations.transferOwnership(id, PEER_ID),
    { membership: { role: 'member' } },
  ],
])('updates the group after %s', async (_description, changeGroup, expected) => {
  const { device, groupId } = await setUpOwnGroup();

  await changeGroup(device.client.conversations, groupId);
  await flushPromises();

  expect(device.getState().conversations[groupId]).toMatchObject(expected);
});

it('finds by sync a change of role that took no revision', async () => {
  const { backend, device, groupId } = await setUpOwnGroup();
  backend.getAccess(USER_ID, groupId).reader.role = 'member';

  await device.client.sync.synchronise();

  expect(device.getState().conversations[groupId]?.membership.role).toBe('member');
});

it('drops a group on leaving it', async () => {
  const { device, groupId } = await setUpOwnGroup();

  await device.client.conversations.leaveGroup(groupId);

  expect(device.getState().conversations[groupId]).toBeUndefined();
});
