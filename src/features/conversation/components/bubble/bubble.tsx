import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { MessageState } from '@/domains/messaging/components/delivery-icon';
import type { Message } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { shadows } from '@/theme/tokens';

import { getBubbleColors } from './bubble.styles';
import { BubbleFooter, type BubbleFooterProps } from './bubble-footer';
import { MessageText } from './message-text';
import { QuoteBlock } from './quote-block';

/** The fields that a stored message and an outbox entry both provide. */
export type BubbleContent = Pick<
  Message,
  'body' | 'mentions' | 'quote' | 'replyToId' | 'forwarded' | 'createdAt' | 'editedAt' | 'deletedAt'
>;

interface BubbleProps {
  content: BubbleContent;
  /** Null for another member's message. */
  deliveryState: MessageState | null;
  senderName?: string;
  startsCluster: boolean;
}

export function Bubble({ content, deliveryState, senderName, startsCluster }: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const time = useDateFormat().formatTime(content.createdAt);
  const isOwn = deliveryState !== null;
  const isDeleted = content.deletedAt !== null;
  const colors = getBubbleColors(isOwn);
  const footer: BubbleFooterProps = {
    label: content.editedAt === null || isDeleted ? time : t('conversation.editedAt', { time }),
    color: colors.muted,
    deliveryState: isDeleted ? null : deliveryState,
  };

  return (
    <View
      className={clsx(
        'max-w-full gap-0.5 rounded-lg px-3 py-2',
        isOwn ? 'rounded-ee-xs bg-bubble-outgoing' : 'rounded-es-xs bg-surface-elevated',
        !startsCluster && (isOwn ? 'rounded-se-xs' : 'rounded-ss-xs'),
      )}
      style={{ boxShadow: shadows.raised }}
    >
      {senderName !== undefined && (
        <AppText variant="secondary" weight="semibold" color="accent" numberOfLines={1}>
          {senderName}
        </AppText>
      )}
      {isDeleted ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="ban-outline" size={16} color={colors.muted} />
          <AppText color={colors.muted} className="shrink pe-1">
            {t('conversation.messageDeleted')}
          </AppText>
          <BubbleFooter {...footer} />
        </View>
      ) : (
        <>
          {content.forwarded && (
            <View className="flex-row items-center gap-1">
              <Icon name="arrow-redo" size={12} color={colors.muted} />
              <AppText variant="caption" color={colors.muted}>
                {t('conversation.forwarded')}
              </AppText>
            </View>
          )}
          {content.replyToId !== null && <QuoteBlock quote={content.quote} isOwn={isOwn} />}
          <MessageText
            body={content.body ?? ''}
            mentions={content.mentions}
            colors={colors}
            footer={footer}
          />
        </>
      )}
    </View>
  );
}
