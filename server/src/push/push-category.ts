import type { PushNotification } from './push.schemas.js';

/** Names the set of buttons of a notification. The app registers the same categories with the phone. */
export type PushCategory = PushNotification['kind'] | 'missedPhoneCall';

export function getPushCategory(notification: PushNotification): PushCategory {
  const isMissedPhoneCall = notification.kind === 'missedCall' && notification.callerId === null;
  return isMissedPhoneCall ? 'missedPhoneCall' : notification.kind;
}
