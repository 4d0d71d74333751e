import { useCallback, useState } from 'react';

import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import type { Conversation } from '@/infrastructure/api/api.generated';

import type { UnreadBoundary } from '../rules/thread-rows.rules';
import { useIsScreenActive } from './use-is-screen-active.hook';

function getUnreadBoundary({ unreadCount, membership }: Conversation): UnreadBoundary | null {
  return unreadCount === 0 ? null : { lastReadSequence: membership.lastReadSequence, unreadCount };
}

interface UnreadBoundaryState {
  unreadBoundary: UnreadBoundary | null;
  clearUnreadBoundary: () => void;
}

/**
 * Positions the unread marker. Reading does not move it, and neither does a live message on the active screen.
 * Messages that arrive with a catch-up, or while the screen is inactive, do.
 */
export function useUnreadBoundary(conversation: Conversation): UnreadBoundaryState {
  const { id, revision, unreadCount } = conversation;
  const isScreenActive = useIsScreenActive();
  const isCatchingUp = useMessagingState(({ timelines }) => (timelines[id]?.throughRevision ?? 0) < revision);
  const [unreadBoundary, setUnreadBoundary] = useState(() => getUnreadBoundary(conversation));
  const [previousUnreadCount, setPreviousUnreadCount] = useState(unreadCount);

  if (unreadCount !== previousUnreadCount) {
    setPreviousUnreadCount(unreadCount);
    if (unreadCount > previousUnreadCount && (isCatchingUp || !isScreenActive)) {
      setUnreadBoundary(getUnreadBoundary(conversation));
    }
  }

  const clearUnreadBoundary = useCallback(() => setUnreadBoundary(null), []);
  return { unreadBoundary, clearUnreadBoundary };
}
