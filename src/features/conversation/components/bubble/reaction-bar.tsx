import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useSession } from '@/domains/session/session.provider';
import type { Message } from '@/infrastructure/api/api.generated';

import { useThreadActions } from '../../thread.context';

const HIT_SLOP = { top: 8, bottom: 8 };

export function ReactionBar({ message }: { message: Message }): ReactElement {
  const { t } = useTranslation();
  const { toggleReaction } = useThreadActions();
  const ownUserId = useSession().user.id;

  return (
    <View className="-mt-1.5 max-w-full flex-row flex-wrap px-1.5">
      {message.reactions.map(({ emoji, userIds }) => {
        const isOwnReaction = userIds.includes(ownUserId);
        return (
          <Pressable
            key={emoji}
            role="checkbox"
            aria-checked={isOwnReaction}
            aria-label={t('conversation.reactions.count', { emoji, count: userIds.length })}
            hitSlop={HIT_SLOP}
            onPress={() => toggleReaction({ message, emoji })}
            className={clsx(
              'flex-row items-center gap-1 rounded-full border-2 border-surface px-2 py-0.5 active:opacity-60',
              isOwnReaction ? 'bg-accent-tint' : 'bg-surface-elevated',
            )}
          >
            <AppText variant="secondary">{emoji}</AppText>
            <AppText
              variant="caption"
              weight="semibold"
              color={isOwnReaction ? 'accent' : 'foreground-muted'}
            >
              {userIds.length}
            </AppText>
          </Pressable>
        );
      })}
    </View>
  );
}
