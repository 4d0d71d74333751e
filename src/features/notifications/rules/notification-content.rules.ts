import type { TFunction } from 'i18next';

import type {
  PushButton,
  PushChannel,
  PushMessage,
  PushNotification,
} from '@/infrastructure/api/api.generated';
import type { PushLabels } from '@/infrastructure/push/push.types';
import { getPushCategory } from '@/infrastructure/push/push-category';

import type { NotificationPreferences } from './notification-preferences.rules';

type LocalNotification = Exclude<PushNotification, { kind: 'ringEnded' }>;

const CHANNEL_BY_KIND: Record<LocalNotification['kind'], PushChannel> = {
  message: 'messages',
  mention: 'messages',
  incomingCall: 'calls',
  missedCall: 'calls',
  meetingReminder: 'meetings',
};

/** What a notification shows when the preferences hide nothing. */
export interface NotificationContent {
  notification: LocalNotification;
  /** The name of the person, group or meeting. */
  title: string;
  body: string;
}

/** The server uses the same tags, so a pushed notification and one from the socket replace each other. */
export function getNotificationTag(notification: PushNotification): string {
  if ('conversationId' in notification) return notification.conversationId;
  return 'callId' in notification ? notification.callId : notification.meetingId;
}

export function getPushLabels(t: TFunction): PushLabels {
  const callBackButton: PushButton = { action: 'callBack', title: t('notifications.buttons.callBack') };
  return {
    channelNames: {
      messages: t('notifications.channels.messages'),
      calls: t('notifications.topics.calls.label'),
      meetings: t('notifications.topics.meetings.label'),
      silent: t('notifications.channels.silent'),
    },
    buttonsByCategory: {
      incomingCall: [
        { action: 'answer', title: t('notifications.buttons.answer') },
        { action: 'decline', title: t('notifications.buttons.decline') },
      ],
      missedCall: [callBackButton, { action: 'videoCall', title: t('notifications.buttons.videoCall') }],
      missedPhoneCall: [callBackButton],
    },
  };
}

export function createPushMessage(
  t: TFunction,
  { notification, title, body }: NotificationContent,
  { previewLevel, hasSound }: NotificationPreferences,
): PushMessage {
  return {
    notification,
    tag: getNotificationTag(notification),
    title: previewLevel === 'none' ? t('common.appName') : title,
    body: previewLevel === 'full' ? body : t(`notifications.generic.${notification.kind}`),
    channel: hasSound ? CHANNEL_BY_KIND[notification.kind] : 'silent',
    buttons: getPushLabels(t).buttonsByCategory[getPushCategory(notification)] ?? [],
  };
}
