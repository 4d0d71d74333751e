import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { isVisualMedia } from '@/domains/messaging/attachments/attachment.rules';
import type { MessageState } from '@/domains/messaging/components/delivery-icon';
import { getBubbleMediaSize } from '@/features/attachments/file-message.rules';
import { formatTime } from '@/infrastructure/dates/date-format';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { shadows } from '@/theme/tokens';

import { getBubbleColors } from './bubble.styles';
import { BubbleBody, type BubbleBodyProps } from './bubble-body';
import { BubbleFooter, type BubbleFooterProps } from './bubble-footer';
import { QuoteBlock } from './quote-block';

interface BubbleProps extends Pick<BubbleBodyProps, 'content' | 'upload' | 'onOpenMedia'> {
  /** Null for another member's message. */
  deliveryState: MessageState | null;
  senderName?: ReactElement;
  startsCluster: boolean;
}

export function Bubble({
  deliveryState,
  senderName,
  startsCluster,
  ...bodyProps
}: BubbleProps): ReactElement {
  const { t } = useTranslation();
  const { content } = bodyProps;
  const time = formatTime(content.createdAt, useLanguage().dateLocale);
  const isOwn = deliveryState !== null;
  const isDeleted = content.deletedAt !== null;
  const isForwarded = content.forwarded && !isDeleted;
  const media = isVisualMedia(content) ? content.attachment : null;
  const hasPicture = media !== null || content.lat !== null;
  const colors = getBubbleColors(isOwn);
  const footer: BubbleFooterProps = {
    label: content.editedAt === null || isDeleted ? time : t('conversation.editedAt', { time }),
    color: colors.muted,
    deliveryState: isDeleted ? null : deliveryState,
  };

  return (
    <View
      className={clsx(
        'max-w-full gap-0.5 rounded-lg',
        hasPicture ? 'p-[3px]' : 'px-3 py-2',
        isOwn ? 'rounded-ee-xs bg-bubble-outgoing' : 'rounded-es-xs bg-surface-elevated',
        !startsCluster && (isOwn ? 'rounded-se-xs' : 'rounded-ss-xs'),
      )}
      style={{ boxShadow: shadows.raised, width: media ? getBubbleMediaSize(media).width : undefined }}
    >
      {(senderName !== undefined || isForwarded || content.replyToId !== null) && (
        <View className={clsx('gap-0.5', hasPicture && 'px-[9px] pb-0.5 pt-[5px]')}>
          {senderName}
          {isForwarded && (
            <View className="flex-row items-center gap-1">
              <Icon name="arrow-redo" size={12} color={colors.muted} />
              <AppText variant="caption" color={colors.muted}>
                {t('conversation.forwarded')}
              </AppText>
            </View>
          )}
          {content.replyToId !== null && <QuoteBlock quote={content.quote} isOwn={isOwn} />}
        </View>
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
        <BubbleBody {...bodyProps} isOwn={isOwn} footer={footer} />
      )}
    </View>
  );
}
