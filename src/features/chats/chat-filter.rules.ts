import type { Conversation } from '@/infrastructure/api/api.generated';

export const CHAT_FILTERS = ['all', 'unread', 'groups', 'mentions'] as const;

export type ChatFilter = (typeof CHAT_FILTERS)[number];

export function matchesChatFilter(conversation: Conversation, filter: ChatFilter): boolean {
  switch (filter) {
    case 'all':
      return true;
    case 'unread':
      return conversation.unreadCount > 0;
    case 'groups':
      return conversation.type === 'group';
    case 'mentions':
      return conversation.unreadMentionCount > 0;
  }
}
