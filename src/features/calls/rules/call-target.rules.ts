import { findParticipant, isDirectCall } from '@/domains/calling/call.rules';
import type { Call, CallHistoryEntry, StartCallRequest } from '@/infrastructure/api/api.generated';

/** What names a call and lets the user repeat it. */
export type CallTarget = Pick<
  CallHistoryEntry,
  'id' | 'kind' | 'title' | 'conversationId' | 'meetingId' | 'peerId'
>;

/** The peer is whoever else is in the call, or else who rang the user, or else whom the user rang. */
export function getCallTarget(call: Call, userId: string): CallTarget {
  const others = call.participants.filter((participant) => participant.userId !== userId);
  const peerId =
    others.find(({ state }) => state === 'joined')?.userId ??
    findParticipant(call, userId)?.inviterId ??
    others[0]?.userId;
  return { ...call, peerId: peerId ?? null };
}

/** Returns null for a meeting, which is joined by its code. */
export function getCallBackRequest(target: CallTarget): StartCallRequest | null {
  const { conversationId, meetingId, peerId } = target;
  const kind = target.kind === 'video' ? 'video' : 'voice';
  if (meetingId !== null) return null;
  if (!isDirectCall(target) && conversationId !== null) return { kind, conversationId };
  return peerId === null ? null : { kind, userId: peerId };
}
