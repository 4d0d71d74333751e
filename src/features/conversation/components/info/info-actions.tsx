import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/action-tile';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

export function InfoActions({ conversation }: { conversation: Conversation }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { conversations } = useMessaging();
  const { muted } = conversation.membership;
  const toggleMuted = useAction(() => conversations.setMuted(conversation.id, !muted));

  return (
    <View className="flex-row gap-2">
      <ActionTile
        icon="search"
        label={t('common.search')}
        onPress={() => navigation.navigate('ConversationSearch', { conversationId: conversation.id })}
      />
      <ActionTile
        icon="folder-outline"
        label={t('conversation.info.files')}
        onPress={() => navigation.navigate('SharedFiles', { conversationId: conversation.id })}
      />
      <ActionTile
        icon={muted ? 'notifications-off-outline' : 'notifications-outline'}
        label={muted ? t('conversation.info.unmute') : t('conversation.info.mute')}
        isLoading={toggleMuted.isRunning}
        onPress={() => toggleMuted.run()}
      />
    </View>
  );
}
