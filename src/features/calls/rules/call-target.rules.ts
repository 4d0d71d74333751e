import { findParticipant, isDirectCall } from '@/domains/calling/call.rules';
import type { Call, CallHistoryEntry, StartCallRequest } from '@/infrastructure/api/api.generated';

/** The fields that a call's title and its call-back request derive from. */
export type CallTarget = Pick<
  CallHistoryEntry,
  'id' | 'kind' | 'title' | 'conversationId' | 'meetingId' | 'peerId' | 'phoneNumbers'
>;

/** The peer is whoever else is in the call, or else who rang the user, or else whom the user rang. */
export function getCallTarget(call: Call, userId: string): CallTarget {
  const others = call.participants.filter((participant) => participant.userId !== userId);
  const inviterId = findParticipant(call, userId)?.inviterId;
  const inviter = inviterId ? findParticipant(call, inviterId) : undefined;
  const peer = others.find(({ state }) => state === 'joined') ?? inviter ?? others[0];
  const phoneNumbers = peer?.userId === null ? [peer.phoneNumber] : [];
  return { ...call, peerId: peer?.userId ?? null, phoneNumbers };
}

/** Returns whether the peer is a phone, which is then the first of `phoneNumbers`. */
export function isPhoneCall(target: CallTarget): boolean {
  return isDirectCall(target) && target.peerId === null;
}

/** Returns null for a meeting, which is joined by its code, and for a withheld number. */
export function getCallBackRequest(target: CallTarget): StartCallRequest | null {
  const { conversationId, meetingId, peerId } = target;
  const kind = target.kind === 'video' ? 'video' : 'voice';
  if (meetingId !== null) return null;
  if (!isDirectCall(target) && conversationId !== null) return { kind, conversationId };
  if (peerId !== null) return { kind, userId: peerId };
  const [phoneNumber] = target.phoneNumbers;
  return isPhoneCall(target) && phoneNumber ? { kind: 'extension', extension: phoneNumber } : null;
}
