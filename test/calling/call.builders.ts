import type { Call, CallHistoryEntry, CallParticipant } from '@/infrastructure/api/api.generated';

export const CALL_ID = 'call-1';
const STARTED_AT = '2026-01-05T09:00:00.000Z';

export function buildParticipant(userId: string, overrides: Partial<CallParticipant> = {}): CallParticipant {
  return {
    id: `participant-${userId}`,
    callId: CALL_ID,
    userId,
    phoneNumber: null,
    inviterId: null,
    state: 'joined',
    joinedAt: STARTED_AT,
    leftAt: null,
    ringTimeoutMs: null,
    generation: null,
    media: { isMicrophoneOn: true, videoSource: 'none' },
    hostMuteRevision: 0,
    ...overrides,
  };
}

export function buildRingingParticipant(userId: string, inviterId: string | null) {
  return buildParticipant(userId, { state: 'ringing', inviterId, joinedAt: null, ringTimeoutMs: 45_000 });
}

export function buildPhone(phoneNumber: string | null, overrides: Partial<CallParticipant> = {}) {
  return buildParticipant('phone', { userId: null, phoneNumber, generation: 1, ...overrides });
}

/** The first of `participants` is the initiator. */
export function buildCall(participants: CallParticipant[], overrides: Partial<Call> = {}): Call {
  return {
    id: CALL_ID,
    conversationId: 'conversation-1',
    meetingId: null,
    kind: 'voice',
    title: null,
    initiatorId: participants[0]!.userId,
    hostId: null,
    roomId: 'room-1',
    state: 'ringing',
    endReason: null,
    revision: 10,
    startedAt: STARTED_AT,
    connectedAt: null,
    endedAt: null,
    transport: 'mesh',
    maxParticipantCount: 8,
    maxVideoCount: 16,
    participants,
    ...overrides,
  };
}

export function buildHistoryEntry(
  peerId: string,
  overrides: Partial<CallHistoryEntry> = {},
): CallHistoryEntry {
  return {
    id: `call-with-${peerId}`,
    conversationId: 'conversation-1',
    meetingId: null,
    kind: 'voice',
    title: null,
    initiatorId: peerId,
    peerId,
    phoneNumbers: [],
    state: 'missed',
    direction: 'incoming',
    outcome: 'missed',
    startedAt: STARTED_AT,
    endedAt: STARTED_AT,
    durationSeconds: 0,
    ...overrides,
  };
}
