import type { PushNotification } from '@/infrastructure/api/api.generated';

export type PushCategory = PushNotification['kind'] | 'missedPhoneCall';

/** Selects a notification's buttons. The server's pushes name the same categories. */
export function getPushCategory(notification: PushNotification): PushCategory {
  return notification.kind === 'missedCall' && !notification.callerId ? 'missedPhoneCall' : notification.kind;
}
