import type { MessagingState } from '../messaging.store';
import { omitKeys } from '../record.utils';

export const MAX_CLOSED_TIMELINE_COUNT = 20;

export function addTimelineView(state: MessagingState, conversationId: string): MessagingState {
  return { ...state, openConversationIds: [...state.openConversationIds, conversationId] };
}

/** Closed timelines stay in memory and keep receiving events, up to MAX_CLOSED_TIMELINE_COUNT of them. */
export function removeTimelineView(state: MessagingState, conversationId: string): MessagingState {
  const viewIndex = state.openConversationIds.indexOf(conversationId);
  const openConversationIds = state.openConversationIds.filter((_id, index) => index !== viewIndex);
  if (openConversationIds.includes(conversationId)) return { ...state, openConversationIds };

  // Reinserting the key orders the record from least to most recently used. A window in the middle of the
  // history is not kept, since the conversation would reopen there.
  const { [conversationId]: timeline, ...timelines } = state.timelines;
  if (timeline && !timeline.hasNewer) timelines[conversationId] = timeline;
  const closedIds = Object.keys(timelines).filter((id) => !openConversationIds.includes(id));
  return {
    ...state,
    openConversationIds,
    timelines: omitKeys(timelines, ...closedIds.slice(0, -MAX_CLOSED_TIMELINE_COUNT)),
    timelineErrors: omitKeys(state.timelineErrors, conversationId),
  };
}
