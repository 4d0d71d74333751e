import { randomUUID } from 'node:crypto';
import { SECOND_MS } from '../common/clock.js';
import { MAX_CONFERENCE_PARTICIPANT_COUNT, MAX_VIDEO_COUNT } from '../conferences/conference-limits.js';
import { ApiError } from '../errors/api-error.js';
import type { Call, Participant } from './calls.schemas.js';

export const MAX_PARTICIPANT_COUNTS: Record<Call['transport'], number> = {
  // In a mesh each device sends its media to every other, which phones sustain up to about this size.
  mesh: 8,
  conference: MAX_CONFERENCE_PARTICIPANT_COUNT,
};

export interface StoredParticipant extends Omit<Participant, 'joinedAt' | 'leftAt' | 'ringTimeoutMs'> {
  /** Null for a joined participant whose device was signed out. */
  deviceId: string | null;
  socketId: string | null;
  /** The end of the ring timeout or the lease. */
  expiresAt: Date | null;
  createdAt: Date;
  joinedAt: Date | null;
  leftAt: Date | null;
}

export interface StoredCall extends Omit<
  Call,
  'startedAt' | 'connectedAt' | 'endedAt' | 'participants' | 'maxParticipantCount' | 'maxVideoCount'
> {
  startedAt: Date;
  connectedAt: Date | null;
  endedAt: Date | null;
  participants: StoredParticipant[];
}

export type CallAttributes = Pick<
  Call,
  'conversationId' | 'meetingId' | 'kind' | 'title' | 'initiatorId' | 'hostId'
>;

/** Returns a call without participants, at revision 0. */
export function createStoredCall(attributes: CallAttributes, now: Date): StoredCall {
  return {
    ...attributes,
    id: randomUUID(),
    roomId: randomUUID(),
    transport: 'mesh',
    state: 'ringing',
    endReason: null,
    revision: 0,
    startedAt: now,
    connectedAt: null,
    endedAt: null,
    participants: [],
  };
}

export function isActiveParticipant({ state }: StoredParticipant): boolean {
  return state === 'ringing' || state === 'joined';
}

/** Phones have no user id, and are left out. */
export function getUserIds(participants: StoredParticipant[]): string[] {
  return participants.flatMap(({ userId }) => userId ?? []);
}

export function getDurationSeconds(start: Date | null, end: Date | null): number {
  return start && end ? Math.max(0, Math.round((end.getTime() - start.getTime()) / SECOND_MS)) : 0;
}

/** Someone who is not in a call gets the same error as for a call that does not exist. */
export function createCallNotFoundError(callId: string): ApiError {
  return new ApiError('not_found', `call ${callId} was not found`);
}

function toParticipant(participant: StoredParticipant, now: Date): Participant {
  const { id, callId, userId, phoneNumber, inviterId, state, generation, media, expiresAt } = participant;
  return {
    id,
    callId,
    userId,
    phoneNumber,
    inviterId,
    state,
    generation,
    media,
    hostMuteRevision: participant.hostMuteRevision,
    joinedAt: participant.joinedAt?.toISOString() ?? null,
    leftAt: participant.leftAt?.toISOString() ?? null,
    ringTimeoutMs: state === 'ringing' && expiresAt ? Math.max(0, expiresAt.getTime() - now.getTime()) : null,
  };
}

export function toCall(call: StoredCall, now: Date): Call {
  return {
    ...call,
    startedAt: call.startedAt.toISOString(),
    connectedAt: call.connectedAt?.toISOString() ?? null,
    endedAt: call.endedAt?.toISOString() ?? null,
    maxParticipantCount: MAX_PARTICIPANT_COUNTS[call.transport],
    maxVideoCount: MAX_VIDEO_COUNT,
    participants: call.participants.map((participant) => toParticipant(participant, now)),
  };
}
