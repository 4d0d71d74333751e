import { useEffect } from 'react';

import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Message } from '@/infrastructure/api/api.generated';

import { useIsScreenActive } from './use-is-screen-active.hook';

/** Marks the conversation as read up to `lastVisibleMessage` while the screen is active. */
export function useReadReceipt(lastVisibleMessage: Message | undefined): void {
  const { receipts } = useMessaging();
  const isScreenActive = useIsScreenActive();

  useEffect(() => {
    if (isScreenActive && lastVisibleMessage !== undefined) receipts.markRead(lastVisibleMessage);
  }, [isScreenActive, lastVisibleMessage, receipts]);
}
