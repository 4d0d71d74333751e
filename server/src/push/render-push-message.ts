import { i18n } from '../mail/i18n.js';
import { getPushCategory, type PushCategory } from './push-category.js';
import type { PushButton, PushMessage, PushNotification } from './push.schemas.js';

const APP_NAME = 'Sotto';

const ACTIONS_BY_CATEGORY: Partial<Record<PushCategory, PushButton['action'][]>> = {
  incomingCall: ['answer', 'decline'],
  missedCall: ['callBack', 'videoCall'],
  missedPhoneCall: ['callBack'],
};

function getTagAndChannel(notification: PushNotification): Pick<PushMessage, 'tag' | 'channel'> {
  switch (notification.kind) {
    case 'message':
    case 'mention':
      return { tag: notification.conversationId, channel: 'messages' };
    case 'incomingCall':
    case 'missedCall':
      return { tag: notification.callId, channel: 'calls' };
    case 'ringEnded':
      return { tag: notification.callId, channel: 'silent' };
    case 'meetingReminder':
      return { tag: notification.meetingId, channel: 'meetings' };
  }
}

/** The result passes through Apple, Google or a browser's vendor, so it names only the kind of event. */
export function renderPushMessage(
  notification: PushNotification,
  { language, hasSound }: { language: string; hasSound: boolean },
): PushMessage {
  const translate = i18n.getFixedT(language, null, 'push');
  const { tag, channel } = getTagAndChannel(notification);
  return {
    notification,
    tag,
    title: APP_NAME,
    body: translate(notification.kind),
    channel: hasSound ? channel : 'silent',
    buttons: (ACTIONS_BY_CATEGORY[getPushCategory(notification)] ?? []).map((action) => ({
      action,
      title: translate(action),
    })),
  };
}
