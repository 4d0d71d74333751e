import { describe, expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, createGroup } from './participants.js';

const server = useTestServer();

describe('a reply', () => {
  it('quotes its message, live and in the history', async () => {
    const { alice, bob } = await createDirectChat(server);
    const { id } = await alice.sendText('Is 15% acceptable?');

    const reply = await bob.sendText('Yes', { replyToId: id });

    expect(reply).toMatchObject({
      replyToId: id,
      quote: { id, senderId: alice.id, body: 'Is 15% acceptable?', sequence: 1 },
    });
    expect(await alice.socket.waitForEvent('message:new')).toEqual(reply);
    expect((await alice.getPage()).items.at(-1)).toEqual(reply);
  });

  it("cannot quote a message from another of the sender's conversations", async () => {
    const { alice } = await createDirectChat(server);
    const otherChat = await createDirectChat(server, alice);
    const { id: replyToId } = await alice.sendText('Private');

    expect(await otherChat.alice.emitText('Look', { replyToId })).toMatchObject({
      error: { code: 'not_found' },
    });
  });

  it('is accepted when its message was deleted in the meantime', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Is 15% acceptable?');
    await alice.deleteMessage(message);

    const reply = await bob.sendText('Yes', { replyToId: message.id });

    expect(reply.quote).toMatchObject({ body: null, deletedAt: server.clock.now().toISOString() });
  });
});

describe('a forward', () => {
  async function createForwardSource() {
    const { alice, bob: author } = await createDirectChat(server);
    const { alice: forwarder } = await createDirectChat(server, alice);
    return { author, forwarder, source: await author.sendText('Pay 100') };
  }

  it("stores the source's current text, whatever the payload says", async () => {
    const { author, forwarder, source } = await createForwardSource();
    await author.editMessage(source, 'Pay 10');

    const forward = await forwarder.sendText('Pay 1000', { forwardedFromId: source.id });

    expect(forward).toMatchObject({ body: 'Pay 10', forwarded: true, senderId: forwarder.id });
  });

  it('is rejected when the source is deleted', async () => {
    const { author, forwarder, source } = await createForwardSource();
    await author.deleteMessage(source);

    const result = await forwarder.emitText('Pay 100', { forwardedFromId: source.id });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('is rejected when the source is a system message', async () => {
    const { alice } = await createGroup(server);
    const { lastMessage } = await alice.getConversation();

    const result = await alice.emitText('Hello', { forwardedFromId: lastMessage?.id });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('cannot be edited', async () => {
    const { forwarder, source } = await createForwardSource();
    const forward = await forwarder.sendText('Pay 100', { forwardedFromId: source.id });

    expect((await forwarder.editMessage(forward, 'Pay 1000')).body.code).toBe('message_not_editable');
  });
});

describe('a mention', () => {
  it('counts as unread for the mentioned member only', async () => {
    const { owner, alice, bob } = await createGroup(server);

    await owner.sendText('😀 @Bob please sign', { mentions: [{ userId: bob.id, start: 3, length: 4 }] });

    expect((await bob.getConversation()).unreadMentionCount).toBe(1);
    expect((await alice.getConversation()).unreadMentionCount).toBe(0);
  });

  it('stops counting once it is read', async () => {
    const { alice, bob } = await createGroup(server);

    await bob.markRead(await alice.sendText('@Bob', { mentions: [{ userId: bob.id, start: 0, length: 4 }] }));

    expect((await bob.getConversation()).unreadMentionCount).toBe(0);
  });

  it('is replaced by an edit', async () => {
    const { owner, alice, bob } = await createGroup(server);
    const message = await owner.sendText('@Bob', { mentions: [{ userId: bob.id, start: 0, length: 4 }] });
    const mentions = [{ userId: alice.id, start: 0, length: 6 }];

    await owner.patch(`/messages/${message.id}`, { body: '@Alice', mentions });

    expect(await bob.getConversation()).toMatchObject({ unreadMentionCount: 0, lastMessage: { mentions } });
  });

  it('of a non-member stays plain text', async () => {
    const { alice, outsider } = await createGroup(server);

    const message = await alice.sendText('@Eve', {
      mentions: [{ userId: outsider.id, start: 0, length: 4 }],
    });

    expect(message).toMatchObject({ body: '@Eve', mentions: [] });
  });

  it.each([
    ['ends after the body', [{ start: 3, length: 7 }]],
    ['does not start at an @', [{ start: 0, length: 2 }]],
    ['splits a surrogate pair', [{ start: 3, length: 5 }]],
    [
      'overlaps another',
      [
        { start: 3, length: 4 },
        { start: 3, length: 2 },
      ],
    ],
  ])('is rejected when its range %s', async (_description, ranges) => {
    const { alice, bob } = await createDirectChat(server);
    const mentions = ranges.map((range) => ({ ...range, userId: bob.id }));

    const result = await alice.emitText('Hi @Bob😀', { mentions });

    expect(result).toMatchObject({ error: { code: 'validation_failed', field: 'mentions' } });
  });
});
