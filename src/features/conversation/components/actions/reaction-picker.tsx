import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useSession } from '@/domains/session/session.provider';
import type { Message } from '@/infrastructure/api/api.generated';

import { useThreadActions } from '../../thread.context';
import { ALL_REACTION_EMOJIS, QUICK_REACTION_EMOJIS } from './reaction.constants';

const CELL_CLASS_NAME = 'w-[16.66%] items-center py-1.5';

interface ReactionPickerProps {
  message: Message;
  isExpanded: boolean;
  onExpand: () => void;
}

export function ReactionPicker({ message, isExpanded, onExpand }: ReactionPickerProps): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const { toggleReaction } = useThreadActions();
  const ownUserId = useSession().user.id;
  const ownEmojis = message.reactions
    .filter(({ userIds }) => userIds.includes(ownUserId))
    .map(({ emoji }) => emoji);

  function selectEmoji(emoji: string): void {
    toggleReaction({ message, emoji });
    closeSheet();
  }

  return (
    <View className="flex-row flex-wrap px-2 pb-1">
      {(isExpanded ? ALL_REACTION_EMOJIS : QUICK_REACTION_EMOJIS).map((emoji) => (
        <View key={emoji} className={CELL_CLASS_NAME}>
          <Pressable
            role="checkbox"
            aria-checked={ownEmojis.includes(emoji)}
            aria-label={emoji}
            onPress={() => selectEmoji(emoji)}
            className={clsx(
              'h-11 w-11 items-center justify-center rounded-full border-2 bg-input-background hover:bg-accent-tint active:opacity-60',
              ownEmojis.includes(emoji) ? 'border-accent' : 'border-accent/0',
            )}
          >
            <AppText variant="title" weight="regular" allowFontScaling={false}>
              {emoji}
            </AppText>
          </Pressable>
        </View>
      ))}
      {!isExpanded && (
        <View className={CELL_CLASS_NAME}>
          <IconButton
            icon="add"
            variant="tonal"
            label={t('conversation.reactions.more')}
            onPress={onExpand}
          />
        </View>
      )}
    </View>
  );
}
