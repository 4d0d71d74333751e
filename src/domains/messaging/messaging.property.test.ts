import { ACTIONS, type Simulation } from '@test/messaging/simulation.actions';
import { advanceTime, flushPromises, PEER_ID, setUpChat, USER_ID } from '@test/messaging/test-device';
import fc from 'fast-check';

import { ApiError, NetworkError } from '@/infrastructure/api/api.errors';

const SEED = 20260302;
const RUN_COUNT = 100;
const TEST_TIMEOUT_MS = 300_000;
/** Longer than the longest backoff plus the longest interval of the periodic sync. */
const CONVERGENCE_TIME_MS = 160_000;

// Each run uses a subset of the actions, which makes the races that need three or four particular ones likely.
const stepsArbitrary = fc
  .subarray([...Object.keys(ACTIONS), 'appRestarts'], { minLength: 8 })
  .chain((actionNames) =>
    fc.array(
      fc.record({
        actionName: fc.constantFrom(...actionNames),
        isGroup: fc.boolean(),
        index: fc.oneof(fc.nat(3), fc.nat(99)),
        isResponseDelayed: fc.boolean(),
        delayMs: fc.constantFrom(0, 0, 300, 2500),
      }),
      { maxLength: 80, size: 'max' },
    ),
  );

function ignoreRequestFailure(error: unknown) {
  if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
}

async function startAction(
  simulation: Simulation,
  actionName: string,
  conversationId: string,
  index: number,
) {
  await ACTIONS[actionName]?.(simulation, conversationId, index);
}

async function openTimelines({ device, conversationIds, closeFunctions }: Simulation) {
  for (const id of conversationIds) closeFunctions.set(id, await device.openTimeline(id));
}

async function createSimulation(): Promise<Simulation> {
  const { backend, device, chatId } = await setUpChat(100);
  const groupId = backend.createGroup(PEER_ID, 'Group', [USER_ID]);
  const simulation = {
    backend,
    device,
    conversationIds: [chatId, groupId],
    closeFunctions: new Map(),
    enqueued: [],
  };
  await openTimelines(simulation);
  return simulation;
}

/** A device that missed both its removal and its return holds the earlier history until the next sync. */
function getReadableMessages({ backend, device }: Simulation, id: string) {
  const membership = backend.getAccess(PEER_ID, id).conversation.memberships.get(USER_ID);
  return device.getMessages(id).filter(({ sequence }) => membership && sequence >= membership.joinedSequence);
}

function expectContiguousTimelines(simulation: Simulation) {
  const { backend, conversationIds } = simulation;
  for (const id of conversationIds) {
    const sequences = getReadableMessages(simulation, id).map((message) => message.sequence);
    const allSequences = backend.listMessages(PEER_ID, id).map((message) => message.sequence);
    const start = Math.max(allSequences.indexOf(sequences[0] ?? 0), 0);
    expect(sequences.join()).toBe(allSequences.slice(start, start + sequences.length).join());
  }
}

function expectNoMissedChangeBeforeCursor(simulation: Simulation) {
  const { backend, device } = simulation;
  for (const [id, { throughRevision }] of Object.entries(device.getState().timelines)) {
    const storedMessages = backend.getAccess(PEER_ID, id).conversation.messages;
    const outdated = getReadableMessages(simulation, id).filter((message) => {
      const currentRevision = storedMessages.get(message.id)?.revision ?? 0;
      return message.revision < currentRevision && currentRevision <= throughRevision;
    });
    expect(outdated).toEqual([]);
  }
}

function expectNoDuplicateBubble({ device, conversationIds }: Simulation) {
  const bubbles = [...conversationIds.flatMap((id) => device.getMessages(id)), ...device.getState().outbox];
  expect(new Set(bubbles.map((bubble) => bubble.clientId)).size).toBe(bubbles.length);
}

function expectEqualToServer({ backend, device }: Simulation) {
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

function expectSentOnceInOrder({ backend, enqueued }: Simulation, chatId: string) {
  const sent = backend.listMessages(USER_ID, chatId).filter(({ clientId }) => !clientId.startsWith(chatId));
  const expectedBodies = enqueued
    .filter(({ conversationId }) => conversationId === chatId)
    .map(({ body }) => body);
  const bodies = sent.map((message, index) =>
    (message.editedAt ?? message.deletedAt) ? expectedBodies[index] : message.body,
  );
  expect(bodies).toEqual(expectedBodies);
}

jest.setTimeout(TEST_TIMEOUT_MS);

it('ends equal to a fresh fetch after any interleaving of changes, paging, network faults and restarts', async () => {
  // The jitter of the periodic sync would otherwise make a run differ despite SEED.
  jest.spyOn(Math, 'random').mockReturnValue(0.5);
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = await createSimulation();
    const [chatId = '', groupId = ''] = simulation.conversationIds;
    const actionResults: Promise<void>[] = [];

    for (const { actionName, isGroup, index, isResponseDelayed, delayMs } of steps) {
      simulation.device.network.isHoldingResponses = isResponseDelayed;
      if (actionName === 'appRestarts') {
        simulation.device = await simulation.device.restart({
          isOnline: simulation.device.network.isOnline(),
        });
        await openTimelines(simulation);
      } else {
        actionResults.push(
          startAction(simulation, actionName, isGroup ? groupId : chatId, index).catch(ignoreRequestFailure),
        );
      }
      await advanceTime(delayMs);
      expectContiguousTimelines(simulation);
      expectNoMissedChangeBeforeCursor(simulation);
      expectNoDuplicateBubble(simulation);
    }

    const { network } = simulation.device;
    network.isDroppingEvents = false;
    network.releaseResponses();
    network.setOnline(true);
    await flushPromises();
    await openTimelines(simulation);
    await advanceTime(CONVERGENCE_TIME_MS);
    await Promise.all(actionResults);

    expectEqualToServer(simulation);
    expectSentOnceInOrder(simulation, chatId);
  });

  await fc.assert(property, { seed: SEED, numRuns: RUN_COUNT });
});
