import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { ProgressBar } from '@/components/ui/progress-bar';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import type { TransferState } from '../hooks/use-transfer.hook';

interface TransferSubmitProps {
  transfer: TransferState;
  label: string;
  progressLabel: string;
  isDisabled?: boolean;
  onPress: () => void;
}

/** The button that starts a transfer. The progress and a way to cancel replace it while that runs. */
export function TransferSubmit({
  transfer,
  label,
  progressLabel,
  isDisabled,
  onPress,
}: TransferSubmitProps): ReactElement {
  const { t } = useTranslation();
  if (!transfer.isRunning) {
    return (
      <>
        {transfer.error !== null && <InlineAlert message={getErrorMessage(t, transfer.error)} />}
        <Button label={label} isDisabled={isDisabled} onPress={onPress} />
      </>
    );
  }

  return (
    <View className="min-h-[52px] flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <AppText variant="secondary" weight="medium">
          {progressLabel}
        </AppText>
        <ProgressBar label={progressLabel} percent={Math.round(transfer.progress * 100)} />
      </View>
      <Button label={t('common.cancel')} variant="tonal" size="compact" onPress={transfer.cancel} />
    </View>
  );
}
