import type { MessagingState } from '../messaging.store';
import { omitKeys } from '../record.utils';
import type { Timeline } from './timeline.rules';

export const MAX_CLOSED_TIMELINE_COUNT = 20;

export function addTimelineView(state: MessagingState, conversationId: string): MessagingState {
  return { ...state, openConversationIds: [...state.openConversationIds, conversationId] };
}

export function setTimeline(
  state: MessagingState,
  conversationId: string,
  timeline: Timeline,
): MessagingState {
  if (timeline === state.timelines[conversationId]) return state;
  return { ...state, timelines: { ...state.timelines, [conversationId]: timeline } };
}

export function removeTimeline(state: MessagingState, conversationId: string): MessagingState {
  return { ...state, timelines: omitKeys(state.timelines, conversationId) };
}

/** Closed timelines stay in memory and keep receiving events, up to MAX_CLOSED_TIMELINE_COUNT of them. */
export function evictClosedTimelines(state: MessagingState): MessagingState {
  const closedIds = Object.keys(state.timelines).filter((id) => !state.openConversationIds.includes(id));
  return closedIds.slice(0, -MAX_CLOSED_TIMELINE_COUNT).reduce(removeTimeline, state);
}

export function removeTimelineView(state: MessagingState, conversationId: string): MessagingState {
  const viewIndex = state.openConversationIds.indexOf(conversationId);
  const openConversationIds = state.openConversationIds.filter((_id, index) => index !== viewIndex);
  if (openConversationIds.includes(conversationId)) return { ...state, openConversationIds };

  // Reinserting the key orders the record from least to most recently used. A window in the middle of the
  // history is not kept, since the conversation would reopen there.
  const { [conversationId]: timeline, ...timelines } = state.timelines;
  if (timeline && !timeline.hasNewer) timelines[conversationId] = timeline;
  const timelineErrors = omitKeys(state.timelineErrors, conversationId);
  return evictClosedTimelines({ ...state, openConversationIds, timelines, timelineErrors });
}

/** The error of a closed timeline is dropped, so that it does not show when the conversation next opens. */
export function setTimelineError(
  state: MessagingState,
  conversationId: string,
  error: Error,
): MessagingState {
  if (!state.openConversationIds.includes(conversationId)) return state;
  return { ...state, timelineErrors: { ...state.timelineErrors, [conversationId]: error } };
}
