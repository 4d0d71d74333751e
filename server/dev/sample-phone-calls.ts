import { randomUUID } from 'node:crypto';
import { CallStateMachine } from '../src/calls/call-state-machine.js';
import { CallsRepository } from '../src/calls/calls.repository.js';
import { addIncomingPhone, answerPhone, ringPhone } from '../src/calls/phone-transitions.js';
import { createStoredCall } from '../src/calls/stored-call.js';
import { HOUR_MS, SECOND_MS } from '../src/common/clock.js';
import { Database } from '../src/database/database.js';
import type { SeedContext } from './sample-conversations/script-runner.js';

/** The outside number is in a range that is reserved for fiction. */
const SAMPLE_PHONE_CALLS = [
  { phoneNumber: '+442079460958', isIncoming: true, ageHours: 29, durationSeconds: 412 },
  { phoneNumber: '3001', isIncoming: false, ageHours: 77, durationSeconds: 35 },
];

const ATTRIBUTES = {
  conversationId: null,
  meetingId: null,
  kind: 'extension',
  title: null,
  hostId: null,
} as const;

/** Adds calls with phones to Elena's history. */
export async function seedSamplePhoneCalls({ app, users, clock }: SeedContext): Promise<void> {
  const device = { userId: users.elena.id, deviceId: randomUUID() };
  for (const { phoneNumber, isIncoming, ageHours, durationSeconds } of SAMPLE_PHONE_CALLS) {
    const startedAt = clock.getOffsetTime(-ageHours * HOUR_MS);
    const call = createStoredCall(
      { ...ATTRIBUTES, initiatorId: isIncoming ? null : device.userId },
      startedAt,
    );
    const atStart = new CallStateMachine(call, startedAt);
    if (isIncoming) {
      addIncomingPhone(atStart, phoneNumber);
      atStart.join(device);
    } else {
      atStart.join(device);
      ringPhone(atStart, device, phoneNumber);
      answerPhone(atStart, call.revision);
    }
    new CallStateMachine(call, new Date(startedAt.getTime() + durationSeconds * SECOND_MS)).leave(device);
    await app.get(CallsRepository).saveCall(app.get(Database), call, call.participants);
  }
}
