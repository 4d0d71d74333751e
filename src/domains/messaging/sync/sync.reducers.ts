import type { Conversation, SyncEntry } from '@/infrastructure/api/api.generated';

import {
  applyReadPosition,
  invalidateConversations,
  removeConversation,
  updateConversation,
} from '../conversations/conversation.reducers';
import {
  advanceDeliveredPosition,
  matchesSyncEntry,
  mergePreview,
  resolveWatermarks,
  setWatermarks,
} from '../conversations/conversation.rules';
import type { MessagingState } from '../messaging.store';
import { omitKeys } from '../record.utils';

// These reducers merge responses. Each takes `requestState`, the state when the request was sent: what
// differs between it and `state` happened while the response was in flight and may be newer than it.

function isResponseStale(
  state: MessagingState,
  requestState: MessagingState,
  { id, revision }: Conversation,
): boolean {
  const currentRevision = state.conversations[id]?.revision ?? 0;
  const hasAdvanced = currentRevision !== requestState.conversations[id]?.revision;
  return state.epochs[id] !== requestState.epochs[id] || (hasAdvanced && currentRevision > revision);
}

function keepLiveChanges(
  fetched: Conversation,
  current: Conversation,
  atRequest: Conversation | undefined,
): Conversation {
  const withWatermarks = setWatermarks(fetched, resolveWatermarks(current, atRequest, fetched));
  const merged = advanceDeliveredPosition(withWatermarks, current.membership.lastDeliveredSequence);
  return current.lastMessage === atRequest?.lastMessage ? merged : mergePreview(merged, current.lastMessage);
}

export function receiveConversation(
  state: MessagingState,
  requestState: MessagingState,
  fetched: Conversation,
): MessagingState {
  const { id } = fetched;
  if (isResponseStale(state, requestState, fetched)) return invalidateConversations(state, id);

  const current = state.conversations[id];
  const isSameMembership = current?.membership.joinedSequence === fetched.membership.joinedSequence;
  const merged = isSameMembership
    ? keepLiveChanges(fetched, current, requestState.conversations[id])
    : fetched;
  const nextState = {
    ...state,
    conversations: { ...state.conversations, [id]: merged },
    timelines: isSameMembership ? state.timelines : omitKeys(state.timelines, id),
  };
  const pendingRead = state.pendingReads[id];
  return pendingRead ? applyReadPosition(nextState, id, pendingRead) : nextState;
}

/** Removes a conversation that a response left out, unless the user joined it while the response was in flight. */
function removeUnlisted(
  state: MessagingState,
  requestState: MessagingState,
  conversationId: string,
): MessagingState {
  const membership = state.conversations[conversationId]?.membership;
  const membershipAtRequest = requestState.conversations[conversationId]?.membership;
  if (!membership || membership.joinedSequence !== membershipAtRequest?.joinedSequence) return state;
  return removeConversation(state, conversationId);
}

/** Merges the response to a refetch of the invalidated `requestedIds`. */
export function receiveRefetch(
  state: MessagingState,
  requestState: MessagingState,
  requestedIds: string[],
  conversations: Conversation[],
): MessagingState {
  const conversationsById = new Map(conversations.map((conversation) => [conversation.id, conversation]));
  const validIds = requestedIds.filter(
    (id) => state.invalidationCounts[id] === requestState.invalidationCounts[id],
  );
  let nextState = { ...state, invalidationCounts: omitKeys(state.invalidationCounts, ...validIds) };
  for (const id of requestedIds) {
    const fetched = conversationsById.get(id);
    nextState = fetched
      ? receiveConversation(nextState, requestState, fetched)
      : removeUnlisted(nextState, requestState, id);
  }
  return nextState;
}

/** Merges GET /sync: removes what it does not list, takes its watermarks and invalidates what differs. */
export function receiveSyncEntries(
  state: MessagingState,
  requestState: MessagingState,
  entries: SyncEntry[],
): MessagingState {
  const listedIds = new Set(entries.map((entry) => entry.conversationId));
  let nextState = state;
  for (const id of Object.keys(state.conversations)) {
    if (!listedIds.has(id)) nextState = removeUnlisted(nextState, requestState, id);
  }

  const changedIds: string[] = [];
  for (const entry of entries) {
    const id = entry.conversationId;
    const current = state.conversations[id];
    if (!current || !matchesSyncEntry(current, entry)) {
      changedIds.push(id);
      continue;
    }
    const watermarks = resolveWatermarks(current, requestState.conversations[id], entry);
    nextState = updateConversation(nextState, id, (conversation) =>
      advanceDeliveredPosition(setWatermarks(conversation, watermarks), entry.lastDeliveredSequence),
    );
  }
  return invalidateConversations(nextState, ...changedIds);
}
