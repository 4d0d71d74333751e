import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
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

  const percent = Math.round(transfer.progress * 100);
  return (
    <View className="min-h-[52px] flex-row items-center gap-4">
      <View className="flex-1 gap-2">
        <AppText variant="secondary" weight="medium">
          {progressLabel}
        </AppText>
        <View
          role="progressbar"
          aria-label={progressLabel}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          className="h-1.5 rounded-full bg-divider"
        >
          <View className="h-1.5 min-w-1.5 rounded-full bg-accent" style={{ width: `${percent}%` }} />
        </View>
      </View>
      <Button label={t('common.cancel')} variant="tonal" size="compact" onPress={transfer.cancel} />
    </View>
  );
}
