import { useMutation } from '@tanstack/react-query';

import { useMessaging } from '@/domains/messaging/messaging.provider';

export interface PageLoader {
  hasMore: boolean;
  isLoading: boolean;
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
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => timelines[method](conversationId) });

  function loadPage(): void {
    if (hasMore) mutate();
  }

  return { hasMore, isLoading: isPending, hasFailed: isError, loadPage };
}
