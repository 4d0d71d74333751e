import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { MessageSendService } from '../../src/messages/message-send.service.js';
import { useTestServer } from '../support/test-server.js';
import { connectDevice, createDirectChat, createGroup, getBodies, getRange } from './participants.js';

const server = useTestServer();

describe('message:send', () => {
  it('gives the acknowledgement, the recipient and the history the same message', async () => {
    const { alice, bob } = await createDirectChat(server);

    const message = await alice.sendText('Draft ready');

    expect(message).toMatchObject({
      body: 'Draft ready',
      senderId: alice.id,
      state: 'sent',
      sequence: 1,
      revision: 1,
    });
    expect(await bob.socket.waitForEvent('message:new')).toEqual(message);
    expect((await bob.getPage()).items).toEqual([message]);
  });

  it("publishes to the sender's other devices but not to the sending socket", async () => {
    const { alice } = await createDirectChat(server);
    const otherDevice = await connectDevice(server, alice);

    const message = await alice.sendText('Draft ready');

    expect(await otherDevice.socket.waitForEvent('message:new')).toEqual(message);
    await alice.socket.flush();
    expect(alice.socket.getEvents('message:new')).toEqual([]);
  });

  it('keeps the order of sends that do not wait for their acknowledgements', async () => {
    const { alice } = await createDirectChat(server);

    const messages = await alice.sendNumbers(1, 300);

    expect(messages.map((message) => message.sequence)).toEqual(getRange(1, 300));
  });

  it("keeps the sending order when the server's clock steps back", async () => {
    const { alice, bob } = await createDirectChat(server);
    await alice.sendText('Offer one');
    server.clock.advanceMinutes(-5);

    await bob.sendText('Offer two');

    expect(getBodies(await alice.getPage())).toEqual(['Offer one', 'Offer two']);
    expect(getBodies(await alice.searchMessages('offer'))).toEqual(['Offer two', 'Offer one']);
    expect((await alice.getConversation()).lastMessage?.body).toBe('Offer two');
  });

  it('accepts ids in upper case', async () => {
    const { alice } = await createDirectChat(server);

    const message = await alice.sendText('Hello', { conversationId: alice.conversationId.toUpperCase() });

    expect(message.conversationId).toBe(alice.conversationId);
  });

  it('commits the rest of a batch in which one send is refused', async () => {
    const { alice } = await createDirectChat(server);

    const results = await Promise.all([
      alice.emitText('1'),
      alice.emitText('2', { replyToId: randomUUID() }),
      alice.emitText('3'),
    ]);

    expect(results).toMatchObject([
      { message: { sequence: 1 } },
      { ok: false },
      { message: { sequence: 2 } },
    ]);
  });
});

describe('message body', () => {
  it.each([
    ['4,000 code points outside the BMP', '😀'.repeat(4000)],
    ['surrounding white space and line breaks', '  one\r\n\ttwo '],
    ['SQL, JSON and array syntax', String.raw`'); DROP TABLE messages; {"a", NULL} \u0000 \ $1`],
  ])('stores %s unchanged', async (_description, body) => {
    const { alice, bob } = await createDirectChat(server);

    await alice.sendText(body);

    expect(getBodies(await bob.getPage())).toEqual([body]);
  });

  it.each([
    ['4,001 code points', '😀'.repeat(4001)],
    ['no text', ''],
    ['only white space', ' \n '],
    ['NUL', 'a\0b'],
    ['an unpaired surrogate', 'a\uD83D'],
  ])('rejects %s', async (_description, body) => {
    const { alice } = await createDirectChat(server);

    expect(await alice.emitText(body)).toMatchObject({ error: { code: 'validation_failed', field: 'body' } });
  });

  it('rejects a system message from a client', async () => {
    const { alice } = await createDirectChat(server);

    const result = await alice.socket.emit('message:send', {
      ...alice.createPayload('Hello'),
      kind: 'system',
    });

    expect(result).toMatchObject({ error: { code: 'validation_failed', field: 'kind' } });
  });
});

describe('clientId', () => {
  it('returns the stored message to two simultaneous retries and publishes it once', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    const { clientId } = message;

    const retries = await Promise.all([
      alice.sendText('Pay 100', { clientId }),
      alice.sendText('Pay 100', { clientId }),
    ]);
    await bob.socket.flush();

    expect(retries).toEqual([message, message]);
    expect(bob.socket.getEvents('message:new')).toEqual([message]);
    expect(await bob.getPage()).toMatchObject({ items: [message], throughRevision: 1 });
  });

  it('stores one message when the first attempt and its retry share a batch', async () => {
    const { alice } = await createDirectChat(server);
    const clientId = randomUUID();

    const [, first, retry] = await Promise.all([
      alice.sendText('Starts a batch'),
      alice.sendText('Pay 100', { clientId }),
      alice.sendText('Pay 100', { clientId }),
    ]);

    expect(retry).toEqual(first);
    expect((await alice.getConversation()).revision).toBe(2);
  });

  it('does not restore a deleted message on a retry', async () => {
    const { alice } = await createDirectChat(server);
    const message = await alice.sendText('Pay 100');
    await alice.deleteMessage(message);

    expect(await alice.sendText('Pay 100', { clientId: message.clientId })).toMatchObject({
      id: message.id,
      body: null,
    });
  });

  it("is rejected when its message precedes the sender's join point", async () => {
    const { owner, alice } = await createGroup(server);
    const { clientId } = await alice.sendText('Secret price');
    await owner.removeMember(alice);
    await owner.addMember(alice);

    expect(await alice.emitText('Hello', { clientId })).toMatchObject({
      error: { code: 'validation_failed', field: 'clientId' },
    });
  });

  it('is unique for each sender only', async () => {
    const { alice, bob } = await createDirectChat(server);
    const { clientId } = await alice.sendText('From Alice');

    await bob.sendText('From Bob', { clientId });

    expect(getBodies(await alice.getPage())).toEqual(['From Alice', 'From Bob']);
  });

  it('is stored for both senders that use it in one batch', async () => {
    const { alice, bob } = await createDirectChat(server);
    const service = server.app.get(MessageSendService);
    const { conversationId } = alice;
    const payload = { conversationId, clientId: randomUUID(), kind: 'text' as const, mentions: [] };

    await Promise.all([
      service.sendMessage({ ...payload, senderId: alice.id, body: 'Starts a batch', clientId: randomUUID() }),
      service.sendMessage({ ...payload, senderId: alice.id, body: 'From Alice' }),
      service.sendMessage({ ...payload, senderId: bob.id, body: 'From Bob' }),
    ]);

    expect(getBodies(await alice.getPage())).toEqual(['Starts a batch', 'From Alice', 'From Bob']);
  });

  it('is rejected when its sender used it in another conversation', async () => {
    const { alice } = await createDirectChat(server);
    const otherChat = await createDirectChat(server, alice);
    const { clientId } = await alice.sendText('Hello');

    const result = await otherChat.alice.emitText('Hello', { clientId });

    expect(result).toMatchObject({ error: { code: 'validation_failed', field: 'clientId' } });
  });
});

describe('a deactivated member', () => {
  it('cannot be sent a direct message', async () => {
    const { alice, bob } = await createDirectChat(server);
    await server.updateUser(bob.id, { active: false });

    expect(await alice.emitText('Hello')).toMatchObject({ error: { code: 'member_unavailable' } });
  });

  it('does not turn the retry of a stored message into a failure', async () => {
    const { alice, bob } = await createDirectChat(server);
    const message = await alice.sendText('Hello');
    await server.updateUser(bob.id, { active: false });

    expect(await alice.sendText('Hello', { clientId: message.clientId })).toEqual(message);
  });

  it('is disconnected before the next group message', async () => {
    const { alice, bob } = await createGroup(server);
    await server.updateUser(bob.id, { active: false });

    await alice.sendText('Confidential');
    await bob.socket.waitForDisconnect();

    expect(bob.socket.getEvents('message:new')).toEqual([]);
  });

  it('neither receives nor sends through a socket whose node missed the deactivation', async () => {
    const { alice, bob } = await createGroup(server);
    await server.database.query('UPDATE users SET active = false WHERE id = $1', [bob.id]);

    await alice.sendText('Confidential');

    expect(await bob.emitText('Still here')).toMatchObject({ ok: false });
    expect(bob.socket.getEvents('message:new')).toEqual([]);
  });
});
