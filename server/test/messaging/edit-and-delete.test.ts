import { describe, expect, it } from 'vitest';
import { MINUTE_MS } from '../../src/common/clock.js';
import type { Message } from '../../src/messages/messages.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, createGroup, getBodies, type Participant } from './participants.js';

const server = useTestServer();

async function archiveConversation({ conversationId }: Participant) {
  const admin = await server.createAdmin();
  await admin.put(`/admin/conversations/${conversationId}/archiving`, { enabled: true }).expect(200);
}

describe.each([
  ['an edit', (actor: Participant, message: Message) => actor.editMessage(message, 'Pay 10')],
  ['a deletion', (actor: Participant, message: Message) => actor.deleteMessage(message)],
])('%s', (_description, changeMessage) => {
  it('is accepted at the end of the 15-minute window', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    server.clock.advanceMinutes(15);

    expect((await changeMessage(alice, message)).body).toMatchObject({ sequence: 1, revision: 2 });
  });

  it('is rejected after the 15-minute window', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    server.clock.advance(15 * MINUTE_MS + 1);

    expect((await changeMessage(alice, message)).body.code).toBe('edit_window_expired');
  });

  it("is rejected from anyone but the author, the group's owner too", async () => {
    const { owner, alice } = await createGroup(server);

    const response = await changeMessage(owner, await alice.sendText('Pay 100'));

    expect(response.body.code).toBe('not_message_author');
  });

  it('is rejected for a system message', async () => {
    const { owner, bob } = await createGroup(server);
    await owner.removeMember(bob);

    const response = await changeMessage(owner, await owner.socket.waitForEvent('message:new'));

    expect(response.body.code).toBe('message_not_editable');
  });

  it('takes no revision when repeated', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    const first = await changeMessage(alice, message).expect(200);

    expect((await changeMessage(alice, message)).body).toEqual(first.body);
  });

  it('shows in the quotes of the message', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    await bob.sendText('Why?', { replyToId: message.id });

    const { body, revision, deletedAt } = (await changeMessage(alice, message)).body;

    expect((await bob.getConversation()).lastMessage?.quote).toMatchObject({ body, revision, deletedAt });
  });

  it('removes the old text from search', async () => {
    const { alice, bob } = await createDirectChat(server);

    await changeMessage(alice, await alice.sendText('Transfer 100'));

    expect(getBodies(await bob.searchMessages('transfer'))).toEqual([]);
  });
});

describe('PATCH /messages/:id', () => {
  it('publishes the new text with the time of the edit', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    server.clock.advanceMinutes(1);

    await alice.editMessage(message, 'Pay 10');

    const editedAt = server.clock.now().toISOString();
    expect(await bob.socket.waitForEvent('message:edited')).toEqual({
      ...message,
      body: 'Pay 10',
      editedAt,
      revision: 2,
    });
  });

  it('makes the new text searchable', async () => {
    const { alice, bob } = await createDirectChat(server);

    await alice.editMessage(await alice.sendText('Pay 100'), 'Transfer 100');

    expect(getBodies(await bob.searchMessages('transfer'))).toEqual(['Transfer 100']);
  });

  it('does not restart the window', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    server.clock.advanceMinutes(10);
    await alice.editMessage(message, 'Pay 10');
    server.clock.advanceMinutes(10);

    expect((await alice.editMessage(message, 'Pay 1')).body.code).toBe('edit_window_expired');
  });

  it('applies the limits of a send', async () => {
    const { alice } = await createDirectChat(server);

    const response = await alice.editMessage(await alice.sendText('Pay 100'), '😀'.repeat(4001));

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'body' });
  });

  it('rejects a deleted message', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    await alice.deleteMessage(message);

    expect((await alice.editMessage(message, 'Pay 10')).body.code).toBe('message_not_editable');
  });

  it('is allowed in an archived conversation', async () => {
    const { alice } = await createDirectChat(server);
    await archiveConversation(alice);

    expect((await alice.editMessage(await alice.sendText('Pay 100'), 'Pay 10')).body.body).toBe('Pay 10');
  });
});

describe('DELETE /messages/:id', () => {
  it('publishes the message without its text, quote, mentions and reactions', async () => {
    const { alice, bob } = await createDirectChat(server);
    const { id: replyToId } = await bob.sendText('How much?');
    const message = await alice.sendText('@Bob 100', {
      replyToId,
      mentions: [{ userId: bob.id, start: 0, length: 4 }],
    });
    await bob.addReaction(message, '👍');

    await alice.deleteMessage(message);

    expect(await bob.socket.waitForEvent('message:deleted')).toMatchObject({
      id: message.id,
      deletedAt: server.clock.now().toISOString(),
      body: null,
      quote: null,
      mentions: [],
      reactions: [],
    });
  });

  it('leaves the text in no column of any row, including the search vector', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('swordfish');
    await bob.sendText('Noted', { replyToId: message.id });

    await alice.deleteMessage(message);

    expect(
      await server.database.query("SELECT id FROM messages WHERE messages::text LIKE '%swordfish%'"),
    ).toEqual([]);
  });

  it('is rejected in an archived conversation', async () => {
    const { alice } = await createDirectChat(server);
    await archiveConversation(alice);

    expect((await alice.deleteMessage(await alice.sendText('Pay 100'))).body.code).toBe(
      'conversation_archived',
    );
  });
});
