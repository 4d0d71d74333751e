import { describe, expect, it, vi } from 'vitest';
import { MembersRepository } from '../../src/conversation-store/members.repository.js';
import { ReceiptsRepository } from '../../src/receipts/receipts.repository.js';
import { ReceiptsService } from '../../src/receipts/receipts.service.js';
import { useTestServer } from '../support/test-server.js';
import {
  connectDevice,
  createDirectChat,
  createGroup,
  getRange,
  Participant,
  publishWatermarks,
} from './participants.js';

const server = useTestServer();

describe('receipts in a direct chat', () => {
  it('reach the sender after a failed query', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Draft ready');
    const findMembers = vi.spyOn(server.app.get(MembersRepository), 'findMembers');
    findMembers.mockRejectedValue(new Error('simulated query failure'));
    await bob.markRead(message);
    await publishWatermarks(server);

    findMembers.mockRestore();

    expect((await alice.socket.waitForEvent('message:state')).readSequence).toBe(message.sequence);
  });

  it('publish the delivered and then the read watermark to the sender', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Draft ready');

    await bob.markDelivered(message);
    const deliveredEvent = await alice.socket.waitForEvent('message:state');
    await bob.markRead(message);
    const readEvent = await alice.socket.waitForEvent('message:state');

    expect(deliveredEvent).toEqual({
      conversationId: alice.conversationId,
      deliveredSequence: 1,
      readSequence: 0,
    });
    expect(readEvent).toEqual({
      conversationId: alice.conversationId,
      deliveredSequence: 1,
      readSequence: 1,
    });
  });

  it('apply to every earlier message', async () => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendText('1');
    await bob.markRead(await alice.sendText('2'));
    await bob.markDelivered(await alice.sendText('3'));
    await alice.sendText('4');

    const { items } = await alice.getPage();

    expect(items.map((message) => message.state)).toEqual(['read', 'read', 'delivered', 'sent']);
  });

  it('count a read as a delivery', async () => {
    const { alice, bob } = await createDirectChat(server);

    await bob.markRead(await alice.sendText('Hello'));

    expect(await alice.getConversation()).toMatchObject({ deliveredSequence: 1, readSequence: 1 });
  });

  it('never lower a watermark', async () => {
    const { alice, bob } = await createDirectChat(server);
    const first = await alice.sendText('1');
    const second = await alice.sendText('2');
    await bob.markRead(second);

    await Promise.all([bob.markRead(first), bob.markDelivered(first)]);

    const { membership } = await bob.getConversation();
    expect(membership).toMatchObject({
      lastDeliveredSequence: 2,
      lastReadSequence: 2,
      lastReadMessageId: second.id,
    });
  });

  it('publish nothing when repeated', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Hello');
    await bob.markRead(message);
    await publishWatermarks(server);

    await bob.markRead(message);
    await publishWatermarks(server);
    await alice.socket.flush();

    expect(alice.socket.getEvents('message:state')).toHaveLength(1);
    expect(bob.socket.getEvents('conversation:read')).toHaveLength(1);
  });

  it("reach the reader's other devices", async () => {
    const { alice, bob } = await createDirectChat(server);
    const { socket, conversationId } = await connectDevice(server, bob);
    const message = await alice.sendText('Hello');

    await bob.markRead(message);

    const event = await socket.waitForEvent('conversation:read');
    expect(event).toEqual({ conversationId, lastReadSequence: 1, lastReadMessageId: message.id });
  });

  it("reject another conversation's message", async () => {
    const { alice } = await createDirectChat(server);
    const otherChat = await createDirectChat(server, alice);
    const { id: messageId } = await otherChat.bob.sendText('Hello');

    const result = await alice.socket.emit('message:read', {
      conversationId: alice.conversationId,
      messageId,
    });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('stay as they were when the peer is deactivated', async () => {
    const { alice, bob } = await createDirectChat(server);
    await bob.markRead(await alice.sendText('1'));
    await alice.sendText('2');

    await server.updateUser(bob.id, { active: false });

    expect((await alice.getPage()).items).toMatchObject([{ state: 'read' }, { state: 'sent' }]);
  });
});

describe('receipts in a group', () => {
  async function createPartlyReadMessage() {
    const group = await createGroup(server);
    const message = await group.owner.sendText('Please confirm');
    await group.alice.markRead(message);
    await group.bob.markDelivered(message);
    await group.owner.socket.waitForEvent('message:state');
    return { ...group, message };
  }

  async function createMessageInLargeGroup() {
    const { owner, alice, bob } = await createGroup(server);
    const others = await Promise.all(
      getRange(1, 20).map(async () => Participant.connect(await server.createMember(), owner.conversationId)),
    );
    await owner.post(`${owner.conversationPath}/members`, { userIds: others.map((other) => other.id) });
    const participants = [owner, alice, bob, ...others];
    const message = await owner.sendText('Please confirm');
    return { participants, message };
  }

  it('show the lowest state among the other members', async () => {
    const { owner } = await createPartlyReadMessage();

    expect((await owner.getConversation()).lastMessage?.state).toBe('delivered');
  });

  it('ignore a deactivated member', async () => {
    const { owner, bob, message } = await createPartlyReadMessage();

    await server.updateUser(bob.id, { active: false });

    expect((await owner.socket.waitForEvent('message:state')).readSequence).toBe(message.sequence);
    expect((await owner.getConversation()).lastMessage?.state).toBe('read');
  });

  it('ignore a removed member', async () => {
    const { owner, bob, message } = await createPartlyReadMessage();

    await owner.removeMember(bob);

    expect((await owner.socket.waitForEvent('message:state')).readSequence).toBe(message.sequence);
  });

  it('ignore a member who joined later', async () => {
    const { owner, bob, outsider, message } = await createPartlyReadMessage();
    await owner.addMember(outsider);

    await bob.markRead(message);

    expect((await owner.getConversation()).readSequence).toBe(message.sequence);
  });

  it('send each member one event when all read one after another', async () => {
    const { participants, message } = await createMessageInLargeGroup();

    for (const participant of participants.toReversed()) {
      await participant.markRead(message);
      await publishWatermarks(server);
    }
    await Promise.all(participants.map(({ socket }) => socket.flush()));

    const eventCounts = participants.map(({ socket }) => socket.getEvents('message:state').length);
    expect(eventCounts).toEqual(Array(23).fill(1));
  });

  it('share one update when they arrive while another is in flight', async () => {
    const { participants, message } = await createMessageInLargeGroup();
    const receipt = { conversationId: message.conversationId, messageId: message.id, state: 'read' } as const;
    const advanceWatermarks = vi.spyOn(server.app.get(ReceiptsRepository), 'advanceWatermarks');

    await Promise.all(
      participants.map(({ id }) => server.app.get(ReceiptsService).recordReceipt({ ...receipt, userId: id })),
    );

    expect(advanceWatermarks.mock.calls.map(([receipts]) => receipts.length)).toEqual([1, 22]);
  });

  it('are listed by recipient for the author', async () => {
    const { owner, alice, bob, message } = await createPartlyReadMessage();

    expect((await owner.get(`/messages/${message.id}/receipts`)).body.items).toMatchObject([
      { user: { id: alice.id }, state: 'read' },
      { user: { id: bob.id }, state: 'delivered' },
    ]);
  });

  it('are listed for nobody but the author', async () => {
    const { alice, message } = await createPartlyReadMessage();

    expect((await alice.get(`/messages/${message.id}/receipts`)).body.code).toBe('not_message_author');
  });
});
