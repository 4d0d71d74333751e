import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Message } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/** Marks the conversation as read up to `lastVisibleMessage`, but only while someone is looking at it. */
export function useReadReceipt(lastVisibleMessage: Message | undefined): void {
  const { receipts } = useMessaging();
  const isFocused = useIsFocused();
  const isActive = useStore(useDependencies().appActivity.state) === 'active';

  useEffect(() => {
    if (isFocused && isActive && lastVisibleMessage !== undefined) receipts.markRead(lastVisibleMessage);
  }, [isActive, isFocused, lastVisibleMessage, receipts]);
}
