import { randomUUID } from 'node:crypto';
import { CallStateMachine } from '../src/calls/call-state-machine.js';
import { CallsRepository } from '../src/calls/calls.repository.js';
import type { Call } from '../src/calls/calls.schemas.js';
import { createStoredCall, type CallAttributes } from '../src/calls/stored-call.js';
import { MINUTE_MS, SECOND_MS } from '../src/common/clock.js';
import { ConversationsService } from '../src/conversations/conversations.service.js';
import { Database } from '../src/database/database.js';
import type { SeedContext } from './sample-conversations/script-runner.js';
import type { SamplePersonKey } from './sample-people.js';

const MINUTES_PER_DAY = 24 * 60;

interface SampleCall {
  kind: Call['kind'];
  caller: SamplePersonKey;
  callees: SamplePersonKey[];
  groupTitle?: string;
  ageMinutes: number;
  /** Zero for a missed call. */
  durationSeconds: number;
}

const SAMPLE_CALLS: SampleCall[] = [
  { kind: 'voice', caller: 'jonas', callees: ['elena'], ageMinutes: 36, durationSeconds: 0 },
  {
    kind: 'video',
    caller: 'elena',
    callees: ['jonas', 'priya', 'amara'],
    groupTitle: 'Project Atlas',
    ageMinutes: MINUTES_PER_DAY,
    durationSeconds: 1922,
  },
  {
    kind: 'voice',
    caller: 'mei',
    callees: ['elena'],
    ageMinutes: MINUTES_PER_DAY + 95,
    durationSeconds: 251,
  },
  {
    kind: 'extension',
    caller: 'elena',
    callees: ['lucas'],
    ageMinutes: 2 * MINUTES_PER_DAY,
    durationSeconds: 48,
  },
  {
    kind: 'video',
    caller: 'amara',
    callees: ['elena'],
    ageMinutes: 3 * MINUTES_PER_DAY,
    durationSeconds: 668,
  },
  {
    kind: 'voice',
    caller: 'elena',
    callees: ['henrik'],
    ageMinutes: 4 * MINUTES_PER_DAY,
    durationSeconds: 131,
  },
];

async function storeCall(
  { app, users, clock }: SeedContext,
  sample: SampleCall,
  attributes: CallAttributes,
): Promise<void> {
  const calleeIds = sample.callees.map((key) => users[key].id);
  const joinedUserIds = [users[sample.caller].id, ...(sample.durationSeconds > 0 ? calleeIds : [])];
  const call = createStoredCall(attributes, clock.getOffsetTime(-sample.ageMinutes * MINUTE_MS));

  const atStart = new CallStateMachine(call, call.startedAt);
  for (const userId of joinedUserIds) {
    atStart.join({ userId, deviceId: randomUUID() });
    if (userId === attributes.initiatorId) {
      atStart.start(calleeIds, []);
    }
  }
  const atEnd = new CallStateMachine(
    call,
    new Date(call.startedAt.getTime() + sample.durationSeconds * SECOND_MS),
  );
  joinedUserIds.forEach((userId) => atEnd.leaveOnAnyDevice(userId));
  await app.get(CallsRepository).saveCall(app.get(Database), call, call.participants);
}

/** Creates Elena's call history. It adds no system messages, which would follow her chats' newer ones. */
export async function seedSampleCalls(seed: SeedContext): Promise<void> {
  const { app, users } = seed;
  const { items } = await app.get(ConversationsService).listConversations(users.elena.id, { limit: 100 });
  for (const sample of SAMPLE_CALLS) {
    const title = sample.groupTitle ?? null;
    const userIds = [sample.caller, ...sample.callees].map((key) => users[key].id);
    const conversation = items.find((item) =>
      title ? item.title === title : userIds.includes(item.peerId ?? ''),
    );
    if (!conversation) {
      throw new Error(
        `sample call from ${sample.caller} to ${sample.callees.join(', ')} has no conversation`,
      );
    }
    await storeCall(seed, sample, {
      conversationId: conversation.id,
      meetingId: null,
      kind: sample.kind,
      title,
      initiatorId: users[sample.caller].id,
      hostId: null,
    });
  }
}
