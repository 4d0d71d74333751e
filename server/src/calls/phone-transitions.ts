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

function isRemovedPhone({ userId, state }: StoredParticipant): boolean {
  return userId === null && state === 'removed';
}

/** The next caller without a number may be someone else, so the entry of a removed one stays. */
function isReusable(phone: StoredParticipant): boolean {
  return !isActiveParticipant(phone) && !(phone.phoneNumber === null && isRemovedPhone(phone));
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
    findPhones(call, phoneNumber).find(isReusable) ?? roster.addParticipant({ userId: null, phoneNumber });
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
  if (findPhones(machine.call, phoneNumber).some(isRemovedPhone)) {
    machine.assertHost(inviter);
  }
  const expiresAt = machine.getDeadline(RING_TIMEOUT_MS);
  activatePhone(machine, phoneNumber, { state: 'ringing', inviterId: inviter.userId, expiresAt });
}

/**
 * Joins a phone that dialled in. Its generation is the call's new revision. After a removal, a withheld number could
 * be the removed caller, so it rings until the host admits it.
 */
export function addIncomingPhone(machine: CallStateMachine, phoneNumber: string | null): void {
  if (phoneNumber === null && machine.call.participants.some(isRemovedPhone)) {
    const expiresAt = machine.getDeadline(RING_TIMEOUT_MS);
    activatePhone(machine, phoneNumber, { state: 'ringing', inviterId: null, expiresAt });
    return;
  }
  if (findPhones(machine.call, phoneNumber).some(isRemovedPhone)) {
    throw new ApiError('removed_from_call', `the phone was removed from call ${machine.call.id}`);
  }
  activatePhone(machine, phoneNumber, { state: 'joined', inviterId: null, joinedAt: machine.now });
  machine.completeJoin();
}

function joinRingingPhone(machine: CallStateMachine, phone: StoredParticipant): void {
  machine.roster.updateParticipant(phone, { state: 'joined', expiresAt: null, joinedAt: machine.now });
  machine.completeJoin();
}

export function admitWaitingPhone(machine: CallStateMachine, host: CallDevice, participantId: string): void {
  const phone = machine.getHostedParticipant(host, participantId);
  if (phone.userId !== null || phone.inviterId !== null) {
    throw new ApiError('forbidden', `participant ${participantId} is not a phone that dialled in`);
  }
  if (phone.state === 'ringing') {
    joinRingingPhone(machine, phone);
  }
}

export function answerPhone(machine: CallStateMachine, generation: number): void {
  const phone = machine.call.participants.find((participant) => participant.generation === generation);
  if (phone?.state === 'ringing') {
    joinRingingPhone(machine, phone);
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

/** Any member in the call may hang up a phone. In a meeting, only the host and the member who added it may. */
export function hangUpPhone(machine: CallStateMachine, device: CallDevice, participantId: string): void {
  const { call, roster } = machine;
  roster.getJoinedParticipant(device);
  const phone = call.participants.find(({ id, userId }) => id === participantId && userId === null);
  if (!phone) {
    throw new ApiError('not_found', `call ${call.id} has no phone ${participantId}`);
  }
  if (call.hostId !== null && phone.inviterId !== device.userId) {
    machine.assertHost(device);
  }
  if (phone.generation !== null) {
    finishPhone(machine, phone.generation, 'completed');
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
