import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { useAttachmentUrl } from '@/domains/messaging/attachments/use-attachment-url.hook';
import { MessageSummary } from '@/domains/messaging/components/message-summary';
import { AttachmentImage } from '@/features/attachments/components/attachment-image';
import type { Attachment, Quote } from '@/infrastructure/api/api.generated';

import { useThreadActions } from '../../thread.context';
import { getBubbleColors } from './bubble.styles';

interface QuoteBlockProps {
  /** Null when the quoted message was sent before the reader joined. */
  quote: Quote | null;
  isOwn: boolean;
}

function QuoteThumbnail({ file }: { file: Attachment }): ReactElement {
  const { url, handleLoadError } = useAttachmentUrl(file, { variant: 'thumbnail' });
  return (
    <View className="absolute bottom-0 end-0 top-0 w-[52px]">
      <AttachmentImage url={url} thumbhash={file.thumbhash} onError={handleLoadError} />
    </View>
  );
}

export function QuoteBlock({ quote, isOwn }: QuoteBlockProps): ReactElement {
  const { t } = useTranslation();
  const { jumpToSequence } = useThreadActions();
  const getUserName = useUserName();
  const author = useUser(quote?.senderId ?? null);
  const colors = getBubbleColors(isOwn);

  return (
    <Pressable
      role="button"
      disabled={quote === null}
      onPress={() => quote !== null && jumpToSequence(quote.sequence)}
      className={clsx(
        'my-0.5 overflow-hidden rounded-sm py-1.5 ps-3 active:opacity-70',
        quote?.attachment?.thumbhash ? 'pe-[60px]' : 'pe-2.5',
        isOwn ? 'bg-on-primary/10 dark:bg-scrim/20' : 'bg-accent/5',
      )}
    >
      <View
        className={clsx('absolute bottom-0 start-0 top-0 w-[3px]', isOwn ? 'bg-highlight' : 'bg-accent')}
      />
      {quote !== null && (
        <AppText variant="secondary" weight="semibold" color={colors.accent} numberOfLines={1}>
          {getUserName(author)}
        </AppText>
      )}
      <AppText variant="secondary" color={colors.muted} numberOfLines={1}>
        {quote === null ? (
          t('conversation.quoteUnavailable')
        ) : (
          <MessageSummary content={quote} iconColor={colors.muted} />
        )}
      </AppText>
      {quote?.attachment?.thumbhash && <QuoteThumbnail file={quote.attachment} />}
    </Pressable>
  );
}
