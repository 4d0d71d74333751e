import { useMessagingState } from './use-messaging-state.hook';

/** Returns the number of unmuted conversations with an unread message. */
export function useUnreadChatCount(): number {
  return useMessagingState(
    (state) =>
      Object.values(state.conversations).filter(
        ({ unreadCount, membership }) => unreadCount > 0 && !membership.muted,
      ).length,
  );
}
