import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';

/** Tells the member, before they send something out of an archived conversation, that this is recorded. */
export function ArchiveNotice({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const isArchived = useMessagingState(({ conversations }) => conversations[conversationId]?.archived);
  if (!isArchived) return null;
  return (
    <View className="flex-row items-center justify-center gap-2">
      <Icon name="lock-closed" size={12} />
      <AppText variant="caption" color="foreground-muted" className="shrink">
        {t('plugins.archiveNotice')}
      </AppText>
    </View>
  );
}
