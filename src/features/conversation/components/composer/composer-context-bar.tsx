import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { MessageSummary } from '@/domains/messaging/components/message-summary';

import type { ComposerState } from '../../hooks/use-composer.hook';

/** Shows the message that is being edited or replied to. */
export function ComposerContextBar({ composer }: { composer: ComposerState }): ReactElement | null {
  const { t } = useTranslation();
  const getUserName = useUserName();
  const isEditing = composer.editedMessage !== null;
  const message = composer.editedMessage ?? composer.quote;
  const author = useUser(message?.senderId ?? null);
  if (message === null) return null;

  return (
    <View className="flex-row items-center gap-3 pe-3 ps-4 pt-2">
      <Icon name={isEditing ? 'create-outline' : 'arrow-undo-outline'} color="accent" />
      <View className="w-[3px] self-stretch rounded-full bg-accent" />
      <View className="flex-1">
        <AppText variant="secondary" weight="semibold" color="accent" numberOfLines={1}>
          {isEditing
            ? t('conversation.composer.editing')
            : t('conversation.composer.replyingTo', { name: getUserName(author) })}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" numberOfLines={1}>
          <MessageSummary content={message} />
        </AppText>
      </View>
      <IconButton
        icon="close"
        iconColor="foreground-muted"
        label={isEditing ? t('conversation.composer.cancelEdit') : t('conversation.composer.cancelReply')}
        onPress={composer.cancelContext}
      />
    </View>
  );
}
