import { beforeEach, describe, expect, it } from 'vitest';
import type { Message } from '../../src/messages/messages.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, getRange, type Participant } from './participants.js';

const server = useTestServer();

describe('reactions', () => {
  let alice: Participant;
  let bob: Participant;
  let message: Message;

  beforeEach(async () => {
    ({ alice, bob } = await createDirectChat(server));
    message = await alice.sendText('Signed');
  });

  it('are published as message:edited, without marking the message as edited', async () => {
    server.clock.advanceDays(1);

    await bob.addReaction(message, '👍');

    const reactions = [{ emoji: '👍', userIds: [bob.id] }];
    expect(await alice.socket.waitForEvent('message:edited')).toEqual({ ...message, reactions, revision: 2 });
  });

  it('are grouped by emoji in order of first use', async () => {
    await bob.addReaction(message, '👍');
    await bob.addReaction(message, '🎉');

    expect((await alice.addReaction(message, '👍')).body.reactions).toEqual([
      { emoji: '👍', userIds: [bob.id, alice.id] },
      { emoji: '🎉', userIds: [bob.id] },
    ]);
  });

  it('are removed for the caller only', async () => {
    await alice.addReaction(message, '👍');
    await bob.addReaction(message, '👍');

    expect((await bob.removeReaction(message, '👍')).body.reactions).toEqual([
      { emoji: '👍', userIds: [alice.id] },
    ]);
  });

  it('drop an emoji with its last user', async () => {
    await bob.addReaction(message, '👍');

    expect((await bob.removeReaction(message, '👍')).body.reactions).toEqual([]);
  });

  it('take no revision when nothing changes', async () => {
    await bob.addReaction(message, '👍');

    await bob.addReaction(message, '👍').expect(200);
    await alice.removeReaction(message, '👍').expect(200);

    expect((await alice.getConversation()).revision).toBe(2);
  });

  it.each([
    ['👩🏽‍⚖️', '👩🏽‍⚖️'],
    ['🇫🇮', '🇫🇮'],
    ['#️⃣', '#️⃣'],
    ['\u2764', '\u2764\uFE0F'],
    ['👍\uFE0F', '👍'],
  ])('accept %s in its standard spelling', async (emoji, expectedEmoji) => {
    expect((await bob.addReaction(message, emoji)).body.reactions).toMatchObject([{ emoji: expectedEmoji }]);
  });

  it.each(['ok', '1', '👍👍', '👍 '])('reject "%s", which is not one emoji', async (text) => {
    expect((await bob.addReaction(message, text)).body.code).toBe('validation_failed');
  });

  it('are limited to 20 different emoji, which others can still join', async () => {
    for (const codePoint of getRange(0x1f600, 0x1f613)) {
      await bob.addReaction(message, String.fromCodePoint(codePoint)).expect(200);
    }

    expect((await alice.addReaction(message, '👍')).body.code).toBe('reaction_limit_reached');
    expect((await alice.addReaction(message, '😀')).status).toBe(200);
  });

  it('are rejected on a deleted message', async () => {
    await alice.deleteMessage(message);

    expect((await bob.addReaction(message, '👍')).body.code).toBe('message_not_editable');
  });
});
