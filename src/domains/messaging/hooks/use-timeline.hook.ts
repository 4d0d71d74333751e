import { useCallback, useEffect } from 'react';

import { getLoadState, type LoadState } from '../load-state.rules';
import { useMessaging } from '../messaging.provider';
import type { Timeline } from '../timeline/timeline.rules';
import { useMessagingState } from './use-messaging-state.hook';

type TimelineWindow = Omit<Timeline, 'throughRevision'>;

export interface TimelineResult extends TimelineWindow, LoadState {
  retry: () => void;
}

const EMPTY_WINDOW: TimelineWindow = { messages: [], hasOlder: false, hasNewer: false };

/** Keeps the conversation's timeline loaded and current while the component is mounted. */
export function useTimeline(conversationId: string): TimelineResult {
  const { timelines } = useMessaging();
  const timeline = useMessagingState((state) => state.timelines[conversationId]);
  const error = useMessagingState((state) => state.timelineErrors[conversationId] ?? null);

  useEffect(() => timelines.openTimeline(conversationId), [timelines, conversationId]);

  const retry = useCallback(
    () => void timelines.refreshTimeline(conversationId),
    [timelines, conversationId],
  );
  const { messages, hasOlder, hasNewer } = timeline ?? EMPTY_WINDOW;
  return { messages, hasOlder, hasNewer, ...getLoadState(timeline !== undefined, error), retry };
}
