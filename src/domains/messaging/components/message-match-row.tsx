import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableRow } from '@/components/ui/pressable-row';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import type { MessageMatch } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { useConversation } from '../hooks/use-conversation.hook';
import { useConversationTitle } from '../hooks/use-conversation-title.hook';
import { MatchExcerpt } from './match-excerpt';

interface MessageMatchRowProps {
  match: MessageMatch;
  /** False in a search within one conversation. */
  hasConversationTitle: boolean;
  onPress: () => void;
}

export function MessageMatchRow({
  match,
  hasConversationTitle,
  onPress,
}: MessageMatchRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const getUserName = useUserName();
  const sender = useUser(match.senderId);
  const conversation = useConversation(match.conversationId);
  const conversationTitle = useConversationTitle(conversation);
  const heading =
    hasConversationTitle && match.senderId !== conversation?.peerId
      ? t('chats.search.matchHeading', { sender: getUserName(sender), conversation: conversationTitle })
      : getUserName(sender);

  return (
    <PressableRow onPress={onPress} className="py-2.5">
      <View className="self-start">
        <UserAvatar user={sender} size={42} />
      </View>
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="secondary" weight="semibold" numberOfLines={1} className="flex-1">
            {heading}
          </AppText>
          <AppText variant="caption" color="foreground-muted">
            {dateFormat.formatRecency(match.createdAt)}
          </AppText>
        </View>
        <MatchExcerpt text={match.searchText} highlights={match.highlights} />
      </View>
    </PressableRow>
  );
}
