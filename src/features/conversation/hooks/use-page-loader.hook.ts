import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useMessaging } from '@/domains/messaging/messaging.provider';

export interface PageLoader {
  hasMore: boolean;
  isLoading: boolean;
  hasFailed: boolean;
  loadPage: () => void;
}

/**
 * Loads the next page at one end of a timeline once the viewport `isNear` that end. LegendList's own
 * `onStartReached` is not used: after `onEndReached` it stays suppressed until the viewport has been far from
 * both ends, which a fast scroll skips.
 */
export function usePageLoader(
  conversationId: string,
  method: 'loadOlder' | 'loadNewer',
  { hasMore, isNear }: { hasMore: boolean; isNear: boolean },
): PageLoader {
  const { timelines } = useMessaging();
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => timelines[method](conversationId) });

  useEffect(() => {
    if (hasMore && isNear) mutate();
  }, [hasMore, isNear, mutate]);

  return { hasMore, isLoading: isPending, hasFailed: isError, loadPage: () => mutate() };
}
