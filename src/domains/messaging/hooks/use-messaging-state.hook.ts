import { useStore } from 'zustand';

import { useMessaging } from '../messaging.provider';
import type { MessagingState } from '../messaging.store';

export function useMessagingState<Value>(selector: (state: MessagingState) => Value): Value {
  return useStore(useMessaging().store, selector);
}
