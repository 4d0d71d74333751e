import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { Message } from '../../src/messages/messages.schemas.js';
import { useTestServer } from '../support/test-server.js';
import { createDirectChat, getRange, type Participant } from './participants.js';

const server = useTestServer();

const actionsArbitrary = fc.array(
  fc.record({ type: fc.constantFrom('send', 'edit', 'delete', 'react', 'unreact'), messageIndex: fc.nat(3) }),
  { minLength: 5, maxLength: 15 },
);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 8 };

/** Applies `actions` to `messages`. One that names a message that does not exist yet sends it. */
async function applyActions(
  author: Participant,
  messages: Message[],
  actions: { type: string; messageIndex: number }[],
) {
  for (const [index, { type, messageIndex }] of actions.entries()) {
    const message = messages[messageIndex];
    if (!message || type === 'send') {
      messages.push(await author.sendText(`Text ${index}`));
    } else if (type === 'edit') {
      await author.editMessage(message, `Edit ${index}`);
    } else if (type === 'delete') {
      await author.deleteMessage(message);
    } else {
      await (type === 'react' ? author.addReaction(message, '👍') : author.removeReaction(message, '👍'));
    }
  }
}

function mergeMessages(messages: Message[]) {
  const byRevision = messages.toSorted((left, right) => left.revision - right.revision);
  const latest = new Map(byRevision.map((message) => [message.id, message]));
  return [...latest.values()].sort((left, right) => left.sequence - right.sequence);
}

describe('a fresh fetch', () => {
  it('equals the live events, whose revisions have no gap', async () => {
    const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
      const { alice, bob } = await createDirectChat(server);

      await applyActions(alice, [], actions);
      await bob.socket.flush();

      const eventNames = ['message:new', 'message:edited', 'message:deleted'] as const;
      const events = eventNames.flatMap((name) => bob.socket.getEvents(name));
      const revisions = events.map((event) => event.revision).sort((left, right) => left - right);
      const page = await bob.getPage();
      expect(mergeMessages(events)).toEqual(page.items);
      expect(revisions).toEqual(getRange(1, page.throughRevision));
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  it('equals an earlier fetch plus the catch-up', async () => {
    const property = fc.asyncProperty(
      actionsArbitrary,
      actionsArbitrary,
      async (earlierActions, missedActions) => {
        const { alice, bob } = await createDirectChat(server);
        const messages: Message[] = [];
        await applyActions(alice, messages, earlierActions);
        let page = await bob.getPage();
        const fetched = [...page.items];

        await applyActions(alice, messages, missedActions);
        do {
          page = await bob.getPage({ after: page.throughRevision, limit: 2 });
          fetched.push(...page.items);
        } while (page.hasNewer);

        expect(mergeMessages(fetched)).toEqual((await bob.getPage()).items);
      },
    );
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
