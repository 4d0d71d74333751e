import { memo, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { needsUpload, type OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useThreadActions } from '../../thread.context';
import { Bubble } from './bubble';
import type { BubbleContent } from './bubble-content.types';
import { BubbleRow } from './bubble-row';

function createBubbleContent(entry: OutboxEntry): BubbleContent {
  return {
    ...entry,
    replyToId: entry.quote?.id ?? null,
    forwarded: entry.forwardedFromId !== null,
    editedAt: null,
    deletedAt: null,
  };
}

interface UnsentItemProps {
  entry: OutboxEntry;
  startsCluster: boolean;
}

export const UnsentItem = memo(function UnsentItem({ entry, startsCluster }: UnsentItemProps): ReactElement {
  const { t } = useTranslation();
  const { openSheet } = useThreadActions();
  const { outbox } = useMessaging();
  const retryMessage = useAction(() => outbox.retryMessage(entry.clientId));
  const cancelUpload = useAction(() => outbox.discardMessage(entry.clientId));
  const uploadedFraction = useStore(outbox.uploader.progress, (progress) => progress[entry.clientId] ?? 0);
  const attachment = useMemo(
    () => entry.attachment && outbox.uploader.locateFile(entry.clientId, entry.attachment),
    [entry, outbox],
  );
  const upload = {
    fraction: uploadedFraction,
    cancelLabel: t('attachments.cancelUpload'),
    onCancel: () => cancelUpload.run(),
  };

  return (
    <BubbleRow
      isOwn
      hasActions
      startsCluster={startsCluster}
      onOpenActions={(anchor) => openSheet({ type: 'unsentActions', entry, anchor })}
    >
      <Bubble
        content={createBubbleContent({ ...entry, attachment })}
        deliveryState={entry.state}
        upload={entry.state === 'pending' && needsUpload(entry) ? upload : undefined}
        startsCluster={startsCluster}
      />
      {entry.state === 'failed' && (
        <View className="max-w-full flex-row items-center">
          <AppText
            role="alert"
            variant="caption"
            weight="medium"
            color="danger"
            className="shrink text-right"
          >
            {entry.errorCode === null ? t('conversation.delivery.failed') : t(`errors.${entry.errorCode}`)}
          </AppText>
          <Button
            size="compact"
            variant="plain"
            icon="refresh"
            label={t('common.retry')}
            onPress={() => retryMessage.run()}
          />
        </View>
      )}
    </BubbleRow>
  );
});
