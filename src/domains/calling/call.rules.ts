import type { Call, CallParticipant } from '@/infrastructure/api/api.generated';

import type { CallStatus, LocalEndReason } from './calling.types';

/** Room noise stays below this audio level. */
const MIN_SPEECH_LEVEL = 0.02;

export function findParticipant(call: Call, userId: string): CallParticipant | undefined {
  return call.participants.find((participant) => participant.userId === userId);
}

export function getJoinedParticipants(call: Call): CallParticipant[] {
  return call.participants.filter(({ state }) => state === 'joined');
}

export function hasFreeVideoTile(call: Call): boolean {
  const senders = getJoinedParticipants(call).filter(({ media }) => media.videoSource !== 'none');
  return senders.length < call.maxVideoCount;
}

export function isActiveParticipant(participant: CallParticipant | undefined): boolean {
  return participant?.state === 'ringing' || participant?.state === 'joined';
}

/** A phone that dialled in and rings until the host admits it. */
export function isWaitingPhone({ userId, inviterId, state }: CallParticipant): boolean {
  return userId === null && inviterId === null && state === 'ringing';
}

/** In a meeting, only the host and the member who added a phone may hang it up. */
export function canHangUpPhone({ hostId }: Call, participant: CallParticipant, userId: string): boolean {
  const isPermitted = hostId === null || hostId === userId || participant.inviterId === userId;
  return participant.userId === null && isActiveParticipant(participant) && isPermitted;
}

/** Returns the phone that started `call`, if one did. */
export function findCallingPhone(call: Call): CallParticipant | undefined {
  return call.initiatorId === null ? call.participants[0] : undefined;
}

/** Returns the phone that is the only other party of `userId` in a direct call. */
export function findPeerPhone(call: Call, userId: string): CallParticipant | undefined {
  const [peer, ...others] = call.participants.filter(
    (participant) => participant.userId !== userId && isActiveParticipant(participant),
  );
  return isDirectCall(call) && peer?.userId === null && others.length === 0 ? peer : undefined;
}

/** A call that began between two people. It may have gained others since. */
export function isDirectCall(call: Pick<Call, 'title'>): boolean {
  return call.title === null;
}

/** Returns whether `userId` can enter `call` from its conversation. */
export function isJoinable(call: Call, userId: string): boolean {
  return call.endedAt === null && (!isDirectCall(call) || isActiveParticipant(findParticipant(call, userId)));
}

/** Returns why `userId` is no longer in `call`, or null while they are. */
export function findEndReason(call: Call, userId: string): LocalEndReason | null {
  switch (findParticipant(call, userId)?.state) {
    case 'joined':
      return null;
    case 'removed':
      return 'removed';
    case 'disconnected':
      return 'connection_lost';
    default:
      // A host who ended the meeting needs no explanation.
      return call.endReason === null || call.hostId === userId ? 'completed' : call.endReason;
  }
}

/** An end that the user expects, so its notice closes by itself. */
export function isNormalEndReason(reason: LocalEndReason): boolean {
  return reason === 'completed' || reason === 'moved';
}

interface ConnectionFlags {
  isSignallingConnected: boolean;
  isAwaitingConference: boolean;
  hasConnectedPeer: boolean;
}

export function getNextStatus(status: CallStatus, call: Call, flags: ConnectionFlags): CallStatus {
  if (!flags.isSignallingConnected || flags.isAwaitingConference) {
    return status === 'connecting' ? 'connecting' : 'reconnecting';
  }
  if (call.state === 'ringing') return 'ringing';
  if (call.transport === 'conference') return 'connected';
  if (flags.hasConnectedPeer || getJoinedParticipants(call).length < 2) return 'connected';
  if (status === 'ringing' || status === 'connecting') return 'connecting';
  // In a group, another person's lost connection shows on their tile and must not end this device's call.
  return isDirectCall(call) ? 'reconnecting' : 'connected';
}

/** Returns the id of the loudest participant, or null when nobody speaks. */
export function findLoudestId(audioLevels: ReadonlyMap<string, number>): string | null {
  const [loudest] = [...audioLevels].sort(([, firstLevel], [, secondLevel]) => secondLevel - firstLevel);
  return loudest !== undefined && loudest[1] >= MIN_SPEECH_LEVEL ? loudest[0] : null;
}
