import { ApiError } from '../errors/api-error.js';
import type { CallDevice } from './call-roster.js';
import { RING_TIMEOUT_MS, type CallStateMachine } from './call-state-machine.js';
import { isActiveParticipant, type StoredCall, type StoredParticipant } from './stored-call.js';

const UNANSWERED_STATES = {
  busy: 'busy',
  declined: 'declined',
  no_answer: 'missed',
  number_unavailable: 'unreachable',
  exchange_unreachable: 'unreachable',
} as const;

/** Why a phone's connection ended. `completed` means that it hung up. */
export type PhoneEndReason = keyof typeof UNANSWERED_STATES | 'completed';

/** Returns the phones with `phoneNumber`. Several callers behind one switchboard can share it. */
export function findPhones(call: StoredCall, phoneNumber: string | null): StoredParticipant[] {
  return call.participants.filter((phone) => phone.userId === null && phone.phoneNumber === phoneNumber);
}

function isRemoved(call: StoredCall, phoneNumber: string | null): boolean {
  return findPhones(call, phoneNumber).some(({ state }) => state === 'removed');
}

/** Reuses the entry of a phone that was in the call before. Its generation names this connection of it. */
function activatePhone(
  machine: CallStateMachine,
  phoneNumber: string | null,
  changes: Partial<StoredParticipant>,
): void {
  const { call, roster } = machine;
  machine.moveToConference();
  machine.assertCapacity(null);
  const phone =
    findPhones(call, phoneNumber).find((participant) => !isActiveParticipant(participant)) ??
    roster.addParticipant({ userId: null, phoneNumber });
  roster.updateParticipant(phone, {
    generation: roster.nextRevision,
    media: { isMicrophoneOn: true, videoSource: 'none' },
    leftAt: null,
    ...changes,
  });
}

/** Does nothing while that number rings or is in the call. */
export function ringPhone(machine: CallStateMachine, inviter: CallDevice, phoneNumber: string): void {
  machine.roster.getJoinedParticipant(inviter);
  if (findPhones(machine.call, phoneNumber).some(isActiveParticipant)) {
    return;
  }
  if (isRemoved(machine.call, phoneNumber)) {
    machine.assertHost(inviter);
  }
  const expiresAt = machine.getDeadline(RING_TIMEOUT_MS);
  activatePhone(machine, phoneNumber, { state: 'ringing', inviterId: inviter.userId, expiresAt });
}

/** Joins a phone that dialled in. Its generation is the call's new revision. */
export function admitPhone(machine: CallStateMachine, phoneNumber: string | null): void {
  if (isRemoved(machine.call, phoneNumber)) {
    throw new ApiError('removed_from_call', `the phone was removed from call ${machine.call.id}`);
  }
  activatePhone(machine, phoneNumber, { state: 'joined', inviterId: null, joinedAt: machine.now });
  machine.completeJoin();
}

export function answerPhone(machine: CallStateMachine, generation: number): void {
  const phone = machine.call.participants.find((participant) => participant.generation === generation);
  if (phone?.state === 'ringing') {
    machine.roster.updateParticipant(phone, { state: 'joined', expiresAt: null, joinedAt: machine.now });
    machine.completeJoin();
  }
}

export function finishPhone(machine: CallStateMachine, generation: number, reason: PhoneEndReason): void {
  const { call, roster } = machine;
  const phone = call.participants.find((participant) => participant.generation === generation);
  if (!phone) {
    return;
  }
  if (reason === 'completed') {
    roster.finishParticipant(phone, 'left');
    machine.endIfAbandoned(call.connectedAt ? 'completed' : 'cancelled');
  } else if (phone.state === 'ringing') {
    roster.finishParticipant(phone, UNANSWERED_STATES[reason]);
    machine.endIfAbandoned(reason);
  } else {
    roster.finishParticipant(phone, 'disconnected');
    machine.endIfAbandoned('connection_lost');
  }
}

/** A phone has no control with which to undo the host's mute. A member's microphone is only theirs to turn on. */
export function unmutePhone(machine: CallStateMachine, host: CallDevice, participantId: string): void {
  const phone = machine.getHostedParticipant(host, participantId);
  if (phone.userId !== null) {
    throw new ApiError('forbidden', `participant ${participantId} is not a phone`);
  }
  machine.roster.updateParticipant(phone, { media: { ...phone.media, isMicrophoneOn: true } });
}
