import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ConversationWriter } from '../../src/conversation-store/conversation-writer.js';
import { useTestServer } from '../support/test-server.js';
import { connectDevice, createDirectChat, createGroup, getRange, postDirectChat } from './participants.js';

const server = useTestServer();
const otherNode = server.createNode();
beforeAll(() => otherNode.start());
afterAll(() => otherNode.stop());

async function waitForBlockedStatement() {
  const sql = "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await expect.poll(() => server.database.query(sql)).toHaveLength(1);
}

describe('two nodes on one database', () => {
  it('give concurrent sends gap-free sequences', async () => {
    const { alice, bob } = await createDirectChat(server);
    const remoteBob = await connectDevice(otherNode, bob);

    await Promise.all([alice.sendNumbers(1, 100), remoteBob.sendNumbers(1, 100)]);

    const { items } = await alice.getPage({ limit: 200 });
    expect(items.map((message) => message.sequence)).toEqual(getRange(1, 200));
  });

  it('store a clientId once when both receive it at the same time', async () => {
    const { alice } = await createDirectChat(server);
    const devices = [alice, await connectDevice(otherNode, alice)];
    const clientIds = getRange(1, 50).map(() => randomUUID());

    const [local, remote] = await Promise.all(
      devices.map((device) =>
        Promise.all(clientIds.map((clientId) => device.sendText('Pay 100', { clientId }))),
      ),
    );

    expect(remote).toEqual(local);
    expect((await alice.getConversation()).revision).toBe(50);
  });

  it('create one conversation when two people start the same direct chat at once', async () => {
    const alice = await server.createMember();
    const bob = await otherNode.createMember();

    const [first, second] = await Promise.all([postDirectChat(alice, bob), postDirectChat(bob, alice)]);

    expect(second.body).toMatchObject({ id: first.body.id, memberCount: 2 });
  });

  it('lose none of two concurrent reactions', async () => {
    const { alice, bob } = await createDirectChat(server);
    const remoteBob = await connectDevice(otherNode, bob);
    const message = await alice.sendText('Signed');

    await Promise.all([alice.addReaction(message, '🎉'), remoteBob.addReaction(message, '🎉')]);

    expect((await alice.getConversation()).lastMessage?.reactions[0]?.userIds).toHaveLength(2);
  });

  it('keep the highest of concurrent read receipts', async () => {
    const { alice, bob } = await createDirectChat(server);
    const remoteBob = await connectDevice(otherNode, bob);
    const messages = await alice.sendNumbers(1, 50);

    await Promise.all([
      ...messages.slice(0, -1).map((message) => bob.markRead(message)),
      ...messages.toReversed().map((message) => remoteBob.markRead(message)),
    ]);

    const { membership } = await bob.getConversation();
    expect(membership).toMatchObject({ lastReadSequence: 50, lastReadMessageId: messages.at(-1)?.id });
  });

  it('do not publish to a member who was removed while the send waited for the lock', async () => {
    const { alice, bob } = await createGroup(server);

    const writer = otherNode.app.get(ConversationWriter);
    const { pendingSend } = await writer.changeConversation(alice.conversationId, async (group) => {
      const pendingSend = alice.sendText('Confidential');
      await waitForBlockedStatement();
      group.removeMember(group.getActiveMember(bob.id));
      return { pendingSend };
    });
    await pendingSend;
    await bob.socket.flush();

    expect(bob.socket.getEvents('message:new')).toEqual([]);
  });
});
