import { describe, expect, it, vi } from 'vitest';
import { SyncRepository } from '../../src/sync/sync.repository.js';
import { SyncService } from '../../src/sync/sync.service.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, createGroup } from './participants.js';

const server = useTestServer();

describe('GET /sync', () => {
  it("returns the revision and watermarks of the caller's memberships only", async () => {
    const { alice, bob } = await createDirectChat(server);
    await createDirectChat(server, bob);
    await bob.markRead(await alice.sendText('Question'));
    await alice.markDelivered(await bob.sendText('Answer'));

    const response = await alice.get('/sync');

    expect(response.body.items).toEqual([
      {
        conversationId: alice.conversationId,
        revision: 2,
        joinedSequence: 1,
        lastDeliveredSequence: 2,
        lastReadSequence: 0,
        muted: false,
        role: 'member',
        deliveredSequence: 1,
        readSequence: 1,
      },
    ]);
  });

  it.each([
    { inactiveNames: [], isRead: false },
    { inactiveNames: ['bob'], isRead: true },
    { inactiveNames: ['alice', 'bob'], isRead: false },
  ] as const)(
    "agrees with a group's watermarks while $inactiveNames are inactive",
    async ({ inactiveNames, isRead }) => {
      const group = await createGroup(server);
      const message = await group.owner.sendText('Please confirm');
      await group.alice.markRead(message);
      await group.bob.markDelivered(message);
      await Promise.all(inactiveNames.map((name) => server.updateUser(group[name].id, { active: false })));

      const response = await group.owner.get('/sync');

      const watermarks = { deliveredSequence: message.sequence, readSequence: isRead ? message.sequence : 0 };
      expect(response.body.items).toMatchObject([watermarks]);
      expect(await group.owner.getConversation()).toMatchObject(watermarks);
    },
  );

  it('gives simultaneous callers their own entries from one statement', async () => {
    const { alice, bob } = await createDirectChat(server);
    const outsider = await server.createMember();
    await bob.markRead(await alice.sendText('Question'));
    const findSyncEntries = vi.spyOn(server.app.get(SyncRepository), 'findSyncEntries');

    const states = await Promise.all(
      [alice, bob, outsider, alice].map(({ id }) => server.app.get(SyncService).getSyncState(id)),
    );

    expect(states.map(({ items }) => items.map((item) => item.readSequence))).toEqual([[1], [0], [], [1]]);
    expect(findSyncEntries).toHaveBeenCalledTimes(1);
  });
});
