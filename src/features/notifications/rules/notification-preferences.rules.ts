import type { Conversation, Message, PushTopic } from '@/infrastructure/api/api.generated';
import type { PushPermission } from '@/infrastructure/push/push.types';

export const PUSH_TOPICS: PushTopic[] = ['directMessages', 'groupMessages', 'mentions', 'calls', 'meetings'];

export const PREVIEW_LEVELS = ['full', 'nameOnly', 'none'] as const;

export interface NotificationPreferences extends Record<PushTopic, boolean> {
  isEnabled: boolean;
  hasSound: boolean;
  previewLevel: (typeof PREVIEW_LEVELS)[number];
  /** The permission for which the user hid the banner in Chats. */
  dismissedPermission: PushPermission | null;
}

export const DEFAULT_PREFERENCES: NotificationPreferences = {
  isEnabled: true,
  directMessages: true,
  groupMessages: true,
  mentions: true,
  calls: true,
  meetings: true,
  hasSound: true,
  previewLevel: 'full',
  dismissedPermission: null,
};

export function getEnabledTopics(preferences: NotificationPreferences): PushTopic[] {
  return preferences.isEnabled ? PUSH_TOPICS.filter((topic) => preferences[topic]) : [];
}

/** Returns the kind of notification that `message` raises, or null. A mention overrides a mute. */
export function classifyMessage(
  message: Message,
  { type, membership }: Conversation,
  topics: PushTopic[],
): 'message' | 'mention' | null {
  if (message.sequence <= membership.lastReadSequence) return null;
  const isMention = message.mentions.some(({ userId }) => userId === membership.userId);
  if (isMention && topics.includes('mentions')) return 'mention';
  const topic = type === 'direct' ? 'directMessages' : 'groupMessages';
  return !membership.muted && topics.includes(topic) ? 'message' : null;
}
