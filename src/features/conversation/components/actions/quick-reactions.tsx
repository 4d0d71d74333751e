import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { hasReaction } from '@/domains/messaging/messages/message-change.rules';
import { useSession } from '@/domains/session/session.provider';
import { EmojiButton } from '@/features/emoji/components/emoji-button';
import type { Message } from '@/infrastructure/api/api.generated';

const QUICK_REACTION_EMOJIS = ['👍', '❤️', '✅', '👀', '🙏'];

interface QuickReactionsProps {
  message: Message;
  onSelect: (emoji: string) => void;
  onShowAll: () => void;
}

export function QuickReactions({ message, onSelect, onShowAll }: QuickReactionsProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const ownUserId = useSession().user.id;

  return (
    <View className="flex-row justify-around px-2 pb-2.5 pt-1.5">
      {QUICK_REACTION_EMOJIS.map((emoji) => (
        <EmojiButton
          key={emoji}
          emoji={emoji}
          role="checkbox"
          aria-checked={hasReaction(message, ownUserId, emoji)}
          onPress={() => {
            onSelect(emoji);
            closeSheet();
          }}
          className="bg-input-background"
        />
      ))}
      <IconButton icon="add" variant="tonal" label={t('conversation.reactions.more')} onPress={onShowAll} />
    </View>
  );
}
