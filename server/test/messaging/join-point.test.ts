import { beforeEach, describe, expect, it } from 'vitest';
import type { Message } from '../../src/messages/messages.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { createGroup, getBodies, type Participant } from './participants.js';

const server = useTestServer();

describe.each([
  ['added to a group', 'outsider'],
  ['removed and added again', 'bob'],
] as const)('a member who was %s', (_description, name) => {
  let owner: Participant;
  let alice: Participant;
  let addedMember: Participant;
  let earlierMessage: Message;

  beforeEach(async () => {
    server.clock.set(new Date('2026-03-01T12:00Z'));
    ({ owner, alice, [name]: addedMember } = await createGroup(server));
    earlierMessage = await owner.sendText('Secret price');
    server.clock.advanceMinutes(1);
    await owner.removeMember(addedMember);
    await owner.addMember(addedMember);
  });

  it.each([
    {},
    { after: 0 },
    { afterSequence: 0 },
    { aroundSequence: 2 },
    { fromTimestamp: '2026-01-01T00:00:00Z' },
  ])('reads the history from the join on with %j', async (position) => {
    const page = await addedMember.getPage(position);

    expect(page).toMatchObject({ items: [{ systemEvent: { type: 'members_added' } }], hasOlder: false });
  });

  it('gets no event for the edit of an earlier message, and catches up past its revision', async () => {
    const { revision } = await addedMember.getConversation();

    await owner.editMessage(earlierMessage, 'Secret bid').expect(200);
    await addedMember.socket.flush();

    expect(addedMember.socket.getEvents('message:edited')).toEqual([]);
    expect(await addedMember.getPage({ after: revision })).toMatchObject({
      items: [],
      throughRevision: revision + 1,
    });
  });

  it('receives a reply to an earlier message without the quote that the others receive', async () => {
    const reply = await owner.sendText('Agreed', { replyToId: earlierMessage.id });

    const isReply = (message: Message) => message.id === reply.id;
    expect(await addedMember.socket.waitForEvent('message:new', isReply)).toEqual({ ...reply, quote: null });
    expect((await alice.socket.waitForEvent('message:new', isReply)).quote?.body).toBe('Secret price');
  });

  it('finds that quote in no response', async () => {
    const reply = await owner.sendText('Agreed', { replyToId: earlierMessage.id });

    const copies = [
      (await addedMember.getPage()).items.at(-1),
      (await addedMember.getPage({ after: 0 })).items.at(-1),
      (await addedMember.getConversation()).lastMessage,
      (await addedMember.searchMessages('agreed')).items[0],
      (await addedMember.addReaction(reply, '👍')).body,
      await addedMember.socket.waitForEvent('message:edited'),
    ];

    expect(copies).toMatchObject(Array(6).fill({ id: reply.id, quote: null }));
  });

  it('finds no earlier message by search', async () => {
    await owner.sendText('Public price');

    expect(getBodies(await addedMember.searchMessages('price'))).toEqual(['Public price']);
  });

  it.each(['replyToId', 'forwardedFromId'])('cannot name an earlier message as %s', async (field) => {
    const result = await addedMember.emitText('Hello', { [field]: earlierMessage.id });

    expect(result).toMatchObject({ error: { code: 'not_found' } });
  });

  it('cannot react to an earlier message', async () => {
    expect((await addedMember.addReaction(earlierMessage, '👍')).body.code).toBe('not_found');
  });

  it("is not among an earlier message's receipts", async () => {
    const response = await owner.get(`/messages/${earlierMessage.id}/receipts`).expect(200);

    expect(response.text).not.toContain(addedMember.id);
  });
});

describe('message days', () => {
  it('start at the join', async () => {
    server.clock.set(new Date('2026-03-01T12:00Z'));
    const { owner, outsider } = await createGroup(server);
    server.clock.advanceDays(2);
    await owner.addMember(outsider);

    const response = await outsider.get(
      `${outsider.conversationPath}/message-days?month=2026-03&timeZone=UTC`,
    );

    expect(response.body.days).toEqual(['2026-03-03']);
  });
});
