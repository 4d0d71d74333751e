import { useState } from 'react';

import { useMessaging } from '@/domains/messaging/messaging.provider';

export interface PageLoader {
  hasMore: boolean;
  hasFailed: boolean;
  loadPage: () => void;
}

/** Loads the next page at one end of a timeline and remembers a failure, so that the list can offer a retry. */
export function usePageLoader(
  conversationId: string,
  method: 'loadOlder' | 'loadNewer',
  hasMore: boolean,
): PageLoader {
  const { timelines } = useMessaging();
  const [hasFailed, setHasFailed] = useState(false);

  function loadPage(): void {
    if (!hasMore) return;
    setHasFailed(false);
    timelines[method](conversationId).catch(() => setHasFailed(true));
  }

  return { hasMore, hasFailed, loadPage };
}
