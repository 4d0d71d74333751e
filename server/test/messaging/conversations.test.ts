import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { connectDevice, createDirectChat, createGroup, postDirectChat } from './participants.js';

const server = useTestServer();

describe('a direct chat', () => {
  it('starts empty and names the peer', async () => {
    const { alice, bob } = await createDirectChat(server);

    expect(await alice.getConversation()).toMatchObject({
      type: 'direct',
      title: null,
      peerId: bob.id,
      revision: 0,
      unreadCount: 0,
      lastMessage: null,
      membership: { userId: alice.id, role: 'member', joinedSequence: 1 },
    });
  });

  it('is returned when it exists, also after the peer was deactivated', async () => {
    const { alice, bob } = await createDirectChat(server);
    await server.updateUser(alice.id, { active: false });

    expect((await postDirectChat(bob, alice)).body.id).toBe(alice.conversationId);
  });

  it('cannot be started with oneself', async () => {
    const alice = await server.createMember();

    expect((await postDirectChat(alice, alice)).body).toMatchObject({
      code: 'validation_failed',
      field: 'memberIds',
    });
  });

  it.each([
    ['an unknown user', () => Promise.resolve({ id: randomUUID() })],
    ['a deactivated member', () => server.createMember({ active: false })],
    ['an auditor who is not a member', () => server.createMember({ roles: ['auditor'] })],
  ])('cannot be started with %s', async (_description, createPeer) => {
    const alice = await server.createMember();

    const response = await postDirectChat(alice, await createPeer());

    expect(response.body.code).toBe('member_unavailable');
    expect((await alice.get('/conversations')).body).toEqual({ items: [], nextCursor: null });
  });

  it('takes no third member', async () => {
    const { alice } = await createDirectChat(server);

    expect((await alice.addMember(await server.createMember())).body.code).toBe('not_group_owner');
  });

  it('cannot be left', async () => {
    const { alice } = await createDirectChat(server);

    expect((await alice.removeMember(alice)).body.code).toBe('forbidden');
  });
});

describe('GET /conversations', () => {
  it('pages by last activity', async () => {
    const { alice } = await createDirectChat(server);
    server.clock.advanceMinutes(1);
    const newerChat = await createDirectChat(server, alice);
    server.clock.advanceMinutes(1);
    await alice.sendText('Hello');

    const { body: firstPage } = await alice.get('/conversations?limit=1');
    const { body: secondPage } = await alice.get(`/conversations?limit=1&cursor=${firstPage.nextCursor}`);

    expect(firstPage.items).toMatchObject([{ id: alice.conversationId, lastMessage: { body: 'Hello' } }]);
    expect(secondPage).toMatchObject({ items: [{ id: newerChat.alice.conversationId }], nextCursor: null });
  });

  it('leaves out the requested ids that the caller cannot read', async () => {
    const { alice, bob } = await createDirectChat(server);
    const otherChat = await createDirectChat(server, bob);

    const response = await alice.get(
      `/conversations?ids=${alice.conversationId},${otherChat.bob.conversationId}`,
    );

    expect(response.body.items).toMatchObject([{ id: alice.conversationId }]);
  });

  it('previews the last message as edited', async () => {
    const { alice, bob } = await createDirectChat(server);

    await alice.editMessage(await alice.sendText('Pay 100'), 'Pay 10');

    expect((await bob.getConversation()).lastMessage?.body).toBe('Pay 10');
  });
});

describe('unreadCount', () => {
  it('counts the messages after the read watermark', async () => {
    const { alice, bob } = await createDirectChat(server);
    await bob.markRead(await alice.sendText('1'));
    await alice.sendNumbers(2, 3);

    expect((await bob.getConversation()).unreadCount).toBe(2);
  });

  it('ignores own, deleted and system messages', async () => {
    const { alice, bob } = await createGroup(server);
    await bob.sendText('Own');
    await alice.deleteMessage(await alice.sendText('Deleted'));

    expect((await bob.getConversation()).unreadCount).toBe(0);
  });

  it('stops at 1,000', async () => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendNumbers(1, 1001);

    expect((await bob.getConversation()).unreadCount).toBe(1000);
  });
});

describe('PUT /conversations/:id/mute', () => {
  it('mutes the conversation for the caller only', async () => {
    const { alice, bob } = await createDirectChat(server);

    const response = await alice.put(`${alice.conversationPath}/mute`, { muted: true });

    expect(response.body.membership.muted).toBe(true);
    expect((await bob.getConversation()).membership.muted).toBe(false);
  });

  it("notifies the caller's other devices", async () => {
    const { alice } = await createDirectChat(server);
    const { socket, conversationId } = await connectDevice(server, alice);

    await alice.put(`${alice.conversationPath}/mute`, { muted: true });

    expect(await socket.waitForEvent('conversation:changed')).toEqual({ conversationId });
  });
});

describe('typing:set', () => {
  it('publishes one of a burst of events', async () => {
    const { alice, bob } = await createGroup(server);
    const { conversationId } = alice;

    await Promise.all(
      Array.from({ length: 20 }, () => alice.socket.emitOk('typing:set', { conversationId })),
    );

    await bob.socket.flush();
    expect(bob.socket.getEvents('typing:changed')).toHaveLength(1);
  });

  it('reaches the other members and not the sender', async () => {
    const { alice, bob } = await createGroup(server);
    const { conversationId } = alice;

    await alice.socket.emitOk('typing:set', { conversationId });

    expect(await bob.socket.waitForEvent('typing:changed')).toEqual({ conversationId, userId: alice.id });
    await alice.socket.flush();
    expect(alice.socket.getEvents('typing:changed')).toEqual([]);
  });
});
