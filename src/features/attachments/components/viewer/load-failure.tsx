import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="mx-14 max-w-80 items-center gap-3 rounded-lg bg-call-tile p-4">
      <AppText role="alert" variant="secondary" color="on-primary" className="text-center">
        {t('attachments.viewer.loadFailed')}
      </AppText>
      <Button size="compact" icon="refresh" label={t('common.retry')} onPress={onRetry} />
    </View>
  );
}
