import type { Conversation, Message } from '@/infrastructure/api/api.generated';

import { refreshDraftQuote } from '../drafts/draft.rules';
import type { MessagingState } from '../messaging.store';
import { incrementCounts, omitKeys } from '../record.utils';
import { setTimeline } from '../timeline/timeline.reducers';
import { applyChanges } from '../timeline/timeline.rules';
import {
  advanceReadPosition,
  advanceRevision,
  isReadToEnd,
  mergePreview,
  type ReadPosition,
} from './conversation.rules';

export function updateConversation(
  state: MessagingState,
  conversationId: string,
  update: (conversation: Conversation) => Conversation,
): MessagingState {
  const conversation = state.conversations[conversationId];
  if (!conversation) return state;
  const updated = update(conversation);
  if (updated === conversation) return state;
  return { ...state, conversations: { ...state.conversations, [conversationId]: updated } };
}

/** Marks summaries for refetching, which SyncService does. */
export function invalidateConversations(state: MessagingState, ...conversationIds: string[]): MessagingState {
  if (conversationIds.length === 0) return state;
  return { ...state, invalidationCounts: incrementCounts(state.invalidationCounts, ...conversationIds) };
}

export function advanceEpoch(state: MessagingState, conversationId: string): MessagingState {
  return { ...state, epochs: incrementCounts(state.epochs, conversationId) };
}

export function removeConversation(state: MessagingState, conversationId: string): MessagingState {
  return {
    ...advanceEpoch(state, conversationId),
    conversations: omitKeys(state.conversations, conversationId),
    timelines: omitKeys(state.timelines, conversationId),
    pendingReads: omitKeys(state.pendingReads, conversationId),
    drafts: omitKeys(state.drafts, conversationId),
    openEdits: omitKeys(state.openEdits, conversationId),
    failedEdits: omitKeys(state.failedEdits, conversationId),
  };
}

function applyMessageToSummary(state: MessagingState, message: Message): MessagingState {
  const { conversationId } = message;
  const conversation = state.conversations[conversationId];
  if (!conversation) return invalidateConversations(state, conversationId);

  const advanced =
    message.revision <= conversation.revision ? conversation : advanceRevision(conversation, message);
  const nextState = updateConversation(state, conversationId, () =>
    mergePreview(advanced ?? conversation, message),
  );
  return advanced ? nextState : invalidateConversations(nextState, conversationId);
}

/** Applies a message from a live event, an acknowledgement or a response, whether or not it arrives in order. */
export function receiveMessage(state: MessagingState, message: Message): MessagingState {
  const { conversationId, revision } = message;
  const nextState = refreshDraftQuote(applyMessageToSummary(state, message), message);
  const timeline = state.timelines[conversationId];
  if (!timeline) return nextState;
  const changes = { messages: [message], afterRevision: revision - 1, throughRevision: revision };
  return setTimeline(nextState, conversationId, applyChanges(timeline, changes));
}

export function applyReadPosition(
  state: MessagingState,
  conversationId: string,
  position: ReadPosition,
): MessagingState {
  const loadedMessages = state.timelines[conversationId]?.messages ?? [];
  return updateConversation(state, conversationId, (conversation) =>
    advanceReadPosition(conversation, position, loadedMessages),
  );
}

/** Applies a read position that the server has stored, from this device or another. */
export function confirmReadPosition(
  state: MessagingState,
  conversationId: string,
  position: ReadPosition,
): MessagingState {
  const pendingSequence = state.pendingReads[conversationId]?.lastReadSequence ?? 0;
  if (pendingSequence > position.lastReadSequence) return state;

  const nextState = {
    ...advanceEpoch(applyReadPosition(state, conversationId, position), conversationId),
    pendingReads: omitKeys(state.pendingReads, conversationId),
  };
  const conversation = nextState.conversations[conversationId];
  return conversation && isReadToEnd(conversation)
    ? nextState
    : invalidateConversations(nextState, conversationId);
}
