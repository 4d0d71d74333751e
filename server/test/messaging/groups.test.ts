import { describe, expect, it } from 'vitest';
import { seedAccounts } from '../support/bulk-seed.js';
import { useTestServer } from '../support/test-server.js';
import { createGroup, type Participant } from './participants.js';

const server = useTestServer();

async function waitForSystemEvent(participant: Participant) {
  const { senderId, systemEvent } = await participant.socket.waitForEvent('message:new');
  return { actorId: senderId, ...systemEvent };
}

describe('creating a group', () => {
  it('makes the caller its owner and publishes group_created', async () => {
    const { alice, bob } = await createGroup(server);

    const response = await alice.post('/conversations', {
      type: 'group',
      title: ' Credit ',
      memberIds: [bob.id, bob.id, alice.id],
    });

    expect(response.body).toMatchObject({
      title: 'Credit',
      memberCount: 2,
      peerId: null,
      membership: { role: 'owner' },
    });
    expect(await waitForSystemEvent(bob)).toEqual({
      actorId: alice.id,
      type: 'group_created',
      title: 'Credit',
    });
  });

  it.each([undefined, '  ', 'x'.repeat(101)])(
    'rejects a missing, blank or overlong title (%#)',
    async (title) => {
      const { alice, bob } = await createGroup(server);

      const response = await alice.post('/conversations', { type: 'group', title, memberIds: [bob.id] });

      expect(response.body).toMatchObject({ code: 'validation_failed', field: 'title' });
    },
  );

  it('accepts 500 members and no more', async () => {
    const { owner, outsider } = await createGroup(server);
    const memberIds = (await seedAccounts(server.database, 499)).map(({ id }) => id);
    const { body: group } = await owner.post('/conversations', {
      type: 'group',
      title: 'Everyone',
      memberIds,
    });

    const response = await owner.post(`/conversations/${group.id}/members`, { userIds: [outsider.id] });

    expect(group.memberCount).toBe(500);
    expect(response.body.code).toBe('group_full');
  });
});

describe("a group's owner", () => {
  it('is listed first, before the others by name', async () => {
    const { owner, alice, bob } = await createGroup(server);

    expect((await bob.get(`${bob.conversationPath}/members`)).body.items).toMatchObject([
      { user: { id: owner.id }, role: 'owner' },
      { user: { id: alice.id }, role: 'member' },
      { user: { id: bob.id }, role: 'member' },
    ]);
  });

  it('renames it', async () => {
    const { owner, bob } = await createGroup(server);

    const response = await owner.patch(owner.conversationPath, { title: 'Borealis' });

    expect(response.body.title).toBe('Borealis');
    expect(await waitForSystemEvent(bob)).toEqual({
      actorId: owner.id,
      type: 'group_renamed',
      title: 'Borealis',
    });
  });

  it('adds a member, who receives the system message', async () => {
    const { owner, outsider } = await createGroup(server);

    const response = await owner.addMember(outsider);

    expect(response.body.memberCount).toBe(4);
    expect(await waitForSystemEvent(outsider)).toEqual({
      actorId: owner.id,
      type: 'members_added',
      userIds: [outsider.id],
    });
  });

  it('cannot add a deactivated member', async () => {
    const { owner } = await createGroup(server);

    const response = await owner.addMember(await server.createMember({ active: false }));

    expect(response.body.code).toBe('member_unavailable');
  });

  it('removes a member, who receives nothing more', async () => {
    const { owner, alice, bob } = await createGroup(server);

    await owner.removeMember(bob).expect(204);
    await owner.sendText('Confidential');
    await bob.socket.flush();

    expect(await waitForSystemEvent(alice)).toEqual({
      actorId: owner.id,
      type: 'member_removed',
      userId: bob.id,
    });
    expect(bob.socket.getEvents('conversation:removed')).toEqual([{ conversationId: bob.conversationId }]);
    expect(bob.socket.getEvents('message:new')).toEqual([]);
  });

  it('transfers ownership', async () => {
    const { owner, bob } = await createGroup(server);

    const response = await owner.put(`${owner.conversationPath}/owner`, { userId: bob.id });

    expect(response.body.membership.role).toBe('member');
    expect((await bob.getConversation()).membership.role).toBe('owner');
    expect(await waitForSystemEvent(bob)).toEqual({
      actorId: owner.id,
      type: 'owner_changed',
      userId: bob.id,
    });
  });

  it('cannot transfer ownership to a non-member', async () => {
    const { owner, outsider } = await createGroup(server);

    const response = await owner.put(`${owner.conversationPath}/owner`, { userId: outsider.id });

    expect(response.body.code).toBe('member_unavailable');
  });

  it('leaves no system message with requests that change nothing', async () => {
    const { owner, bob, outsider } = await createGroup(server);

    await owner.patch(owner.conversationPath, { title: 'Atlas' }).expect(200);
    await owner.put(`${owner.conversationPath}/owner`, { userId: owner.id }).expect(200);
    await owner.addMember(bob).expect(200);
    await owner.removeMember(outsider).expect(204);

    expect((await owner.getConversation()).revision).toBe(1);
  });

  it('is the only member who can manage it', async () => {
    const { alice, bob, outsider } = await createGroup(server);

    const responses = await Promise.all([
      alice.patch(alice.conversationPath, { title: 'Borealis' }),
      alice.put(`${alice.conversationPath}/owner`, { userId: alice.id }),
      alice.addMember(outsider),
      alice.removeMember(bob),
    ]);

    expect(responses.map((response) => response.body.code)).toEqual(Array(4).fill('not_group_owner'));
  });
});

describe('leaving a group', () => {
  it('publishes member_left to the other members', async () => {
    const { alice, bob } = await createGroup(server);

    await bob.removeMember(bob).expect(204);

    expect(await waitForSystemEvent(alice)).toEqual({ actorId: bob.id, type: 'member_left' });
  });

  it('is refused to an owner while another member is active', async () => {
    const { owner } = await createGroup(server);

    expect((await owner.removeMember(owner)).body.code).toBe('owner_must_transfer');
  });

  it('is allowed to an owner who is the last active member', async () => {
    const { owner, alice, bob } = await createGroup(server);
    await owner.removeMember(alice);
    await server.updateUser(bob.id, { active: false });

    expect((await owner.removeMember(owner)).status).toBe(204);
  });
});

describe('a group whose owner is deactivated', () => {
  async function createOwnerlessGroup() {
    const { owner, alice, bob, outsider } = await createGroup(server);
    await owner.removeMember(bob);
    await owner.addMember(outsider);
    await server.updateUser(owner.id, { active: false });
    return { owner, earlierMember: alice, laterMember: outsider };
  }

  it('passes to its longest-standing active member, who is notified', async () => {
    const { earlierMember, laterMember } = await createOwnerlessGroup();

    await earlierMember.socket.waitForEvent('conversation:changed');

    expect((await earlierMember.getConversation()).membership.role).toBe('owner');
    expect((await earlierMember.removeMember(laterMember)).status).toBe(204);
  });

  it('shows the new owner in /sync, for a device that missed the notification', async () => {
    const { earlierMember } = await createOwnerlessGroup();

    expect((await earlierMember.get('/sync')).body.items).toMatchObject([{ role: 'owner' }]);
  });

  it('returns to the owner on reactivation', async () => {
    const { owner, earlierMember } = await createOwnerlessGroup();

    await server.updateUser(owner.id, { active: true });

    expect((await earlierMember.getConversation()).membership.role).toBe('member');
  });

  it('does not return to an owner who was removed and added again', async () => {
    const { owner, earlierMember } = await createOwnerlessGroup();
    await earlierMember.removeMember(owner);
    await server.updateUser(owner.id, { active: true });

    expect((await earlierMember.addMember(owner)).body.membership.role).toBe('owner');
  });
});
