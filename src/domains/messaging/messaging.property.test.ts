import type { MessagingBackend } from '@test/messaging/messaging.backend';
import {
  advanceTime,
  flushPromises,
  PEER_ID,
  sendPeerMessages,
  setUpChat,
  type TestDevice,
  USER_ID,
} from '@test/messaging/test-device';
import fc from 'fast-check';

import { ApiError, NetworkError } from '@/infrastructure/api/api.errors';
import type { Message } from '@/infrastructure/api/api.generated';

import { createQuote } from './message.rules';

const SEED = 20260302;
const RUN_COUNT = 100;
/** Longer than the longest backoff plus the longest interval of the periodic sync. */
const CONVERGENCE_TIME_MS = 160_000;

interface World {
  backend: MessagingBackend;
  device: TestDevice;
  conversationIds: string[];
  closeFunctions: Map<string, () => void>;
  enqueued: { conversationId: string; body: string }[];
}

/** `index` picks a message or a held response, and varies the action's other arguments. */
type Action = (world: World, conversationId: string, index: number) => unknown;

const createMentions = (index: number) => (index % 2 === 0 ? [{ userId: USER_ID, start: 0, length: 1 }] : []);

function withMessage(getMessages: (world: World, id: string) => Message[]) {
  return (act: (world: World, message: Message, index: number) => unknown): Action =>
    (world, id, index) => {
      const messages = getMessages(world, id);
      const message = messages.at(-1 - (index % messages.length));
      return message && act(world, message, index);
    };
}
const withServerMessage = withMessage(({ backend }, id) => backend.listMessages(PEER_ID, id));
const withLoadedMessage = withMessage(({ device }, id) => device.getMessages(id));

function enqueueMessage({ device, enqueued }: World, conversationId: string, quoted?: Message) {
  const body = `Outgoing ${enqueued.length}`;
  enqueued.push({ conversationId, body });
  return device.client.outbox.enqueueMessage({ conversationId, body, quote: quoted && createQuote(quoted) });
}

const ACTIONS: Record<string, Action> = {
  peerSends: ({ backend }, id, index) =>
    backend.sendText(PEER_ID, id, 'Text', { mentions: createMentions(index) }),
  peerSendsBurst: ({ backend }, id, index) => sendPeerMessages(backend, id, index),
  peerReplies: withServerMessage(({ backend }, { id, conversationId }) =>
    backend.sendText(PEER_ID, conversationId, 'Reply', { replyToId: id }),
  ),
  peerEdits: withServerMessage(({ backend }, { id }, index) =>
    backend.editMessage(PEER_ID, id, `Edit ${index}`, createMentions(index)),
  ),
  peerDeletes: withServerMessage(({ backend }, { id }) => backend.deleteMessage(PEER_ID, id)),
  peerReacts: withServerMessage(({ backend }, { id }, index) =>
    backend.setReaction(PEER_ID, id, '👍', index % 3 < 2),
  ),
  peerReads: withServerMessage(({ backend }, { id }) => backend.markRead(PEER_ID, id)),
  peerRenames: ({ backend }, id, index) => backend.renameGroup(PEER_ID, id, `Title ${index}`),
  peerTogglesMembership: ({ backend }, id) => {
    const { type, memberCount } = backend.getConversation(PEER_ID, id);
    if (type === 'direct') return;
    if (memberCount === 2) backend.removeMember(PEER_ID, id, USER_ID);
    else backend.addMembers(PEER_ID, id, [USER_ID]);
  },

  otherDeviceSends: ({ backend }, id) => backend.sendText(USER_ID, id, 'From the other device'),
  otherDeviceReads: withServerMessage(({ backend }, { id }) => backend.markRead(USER_ID, id)),
  otherDeviceMutes: ({ backend }, id, index) => backend.setMuted(USER_ID, id, index % 2 === 0),

  userSends: (world, id) => enqueueMessage(world, id),
  userReplies: withLoadedMessage((world, message) => enqueueMessage(world, message.conversationId, message)),
  userEdits: withLoadedMessage(({ device }, { id }) => device.client.messages.editMessage(id, 'Edit', [])),
  userDeletes: withLoadedMessage(({ device }, { id }) => device.client.messages.deleteMessage(id)),
  userReacts: withLoadedMessage(({ device }, message) =>
    device.client.messages.toggleReaction(message, '👍'),
  ),
  userReads: withLoadedMessage(({ device }, message) => device.client.receipts.markRead(message)),
  userMutes: ({ device }, id, index) => device.client.conversations.setMuted(id, index % 2 === 0),
  userLoadsOlder: ({ device }, id) => device.client.timelines.loadOlder(id),
  userLoadsNewer: ({ device }, id) => device.client.timelines.loadNewer(id),
  userLoadsLatest: ({ device }, id) => device.client.timelines.loadLatest(id),
  userJumps: ({ device }, id, index) => device.client.timelines.loadAround(id, index + 1),
  userTogglesTimeline: ({ device, closeFunctions }, id) => {
    closeFunctions.get(id)?.();
    if (!closeFunctions.delete(id)) closeFunctions.set(id, device.client.timelines.openTimeline(id));
  },
  userRefreshes: ({ device }) => device.client.sync.synchronise(),

  networkChanges: ({ device }, _id, index) => device.network.setOnline(index % 3 !== 0),
  networkTogglesEventLoss: ({ device: { network } }) =>
    (network.isDroppingEvents = !network.isDroppingEvents),
  networkTogglesDelay: ({ device: { network } }) =>
    (network.isHoldingResponses = !network.isHoldingResponses),
  networkDeliversResponse: ({ device }, _id, index) => device.network.deliverResponse(index),
  networkDeliversOldestResponse: ({ device }) => device.network.deliverResponse(0),
  networkDropsResponse: ({ device }, _id, index) => device.network.dropResponse(index),
};

const stepArbitrary = fc.record({
  actionName: fc.constantFrom(...Object.keys(ACTIONS), 'appRestarts'),
  isGroup: fc.boolean(),
  index: fc.oneof(fc.nat(3), fc.nat(70)),
  delayMs: fc.constantFrom(0, 0, 300, 2500),
});

function ignoreRequestFailure(error: unknown) {
  if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
}

async function startAction(world: World, actionName: string, conversationId: string, index: number) {
  await ACTIONS[actionName]?.(world, conversationId, index);
}

async function openTimelines({ device, conversationIds, closeFunctions }: World) {
  for (const id of conversationIds) closeFunctions.set(id, await device.openTimeline(id));
}

async function createWorld(): Promise<World> {
  const { backend, device, chatId } = await setUpChat(70);
  const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
  const world = {
    backend,
    device,
    conversationIds: [chatId, groupId],
    closeFunctions: new Map(),
    enqueued: [],
  };
  await openTimelines(world);
  return world;
}

function expectContiguousTimelines({ backend, device, conversationIds }: World) {
  for (const id of conversationIds) {
    // A device that missed both its removal and its return holds the earlier history until the next sync.
    const membership = backend.getAccess(PEER_ID, id).conversation.memberships.get(USER_ID);
    const sequences = device
      .getSequences(id)
      .filter((sequence) => membership && sequence >= membership.joinedSequence);
    const allSequences = backend.listMessages(PEER_ID, id).map((message) => message.sequence);
    const start = Math.max(allSequences.indexOf(sequences[0] ?? 0), 0);
    expect(sequences.join()).toBe(allSequences.slice(start, start + sequences.length).join());
  }
}

function expectNoDuplicateBubble({ device, conversationIds }: World) {
  const bubbles = [...conversationIds.flatMap((id) => device.getMessages(id)), ...device.getState().outbox];
  expect(new Set(bubbles.map((bubble) => bubble.clientId)).size).toBe(bubbles.length);
}

function expectEqualToServer({ backend, device }: World) {
  const { conversations, timelines, pendingReads } = device.getState();
  const expectedConversations = backend.listConversations(USER_ID);
  expect(conversations).toEqual(
    Object.fromEntries(expectedConversations.map((expected) => [expected.id, expected])),
  );
  expect(Object.keys(timelines).sort()).toEqual(Object.keys(conversations).sort());
  expect(pendingReads).toEqual({});

  for (const { id, revision } of expectedConversations) {
    const allMessages = backend.listMessages(USER_ID, id);
    const loadedMessages = device.getMessages(id);
    const start = allMessages.findIndex((message) => message.id === loadedMessages[0]?.id);
    const end = start + loadedMessages.length;
    expect(timelines[id]).toEqual({
      messages: allMessages.slice(start, end),
      hasOlder: start > 0,
      hasNewer: end < allMessages.length,
      throughRevision: revision,
    });
  }
}

function expectSentOnceInOrder({ backend, enqueued }: World, chatId: string) {
  const sent = backend.listMessages(USER_ID, chatId).filter(({ clientId }) => !clientId.startsWith(chatId));
  const expectedBodies = enqueued
    .filter(({ conversationId }) => conversationId === chatId)
    .map(({ body }) => body);
  const bodies = sent.map((message, index) =>
    (message.editedAt ?? message.deletedAt) ? expectedBodies[index] : message.body,
  );
  expect(bodies).toEqual(expectedBodies);
}

it('ends equal to a fresh fetch after any interleaving of changes, paging, network faults and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
    async (steps) => {
      const world = await createWorld();
      const [chatId = '', groupId = ''] = world.conversationIds;
      const actionResults: Promise<void>[] = [];

      for (const { actionName, isGroup, index, delayMs } of steps) {
        if (actionName === 'appRestarts') {
          world.device = await world.device.restart({ isOnline: world.device.network.isOnline() });
          await openTimelines(world);
        } else {
          actionResults.push(
            startAction(world, actionName, isGroup ? groupId : chatId, index).catch(ignoreRequestFailure),
          );
        }
        await advanceTime(delayMs);
        expectContiguousTimelines(world);
        expectNoDuplicateBubble(world);
      }

      const { network } = world.device;
      network.isDroppingEvents = false;
      network.releaseResponses();
      network.setOnline(true);
      await flushPromises();
      await openTimelines(world);
      await advanceTime(CONVERGENCE_TIME_MS);
      await Promise.all(actionResults);

      expectEqualToServer(world);
      expectSentOnceInOrder(world, chatId);
    },
  );

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
