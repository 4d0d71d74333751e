import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';

import { useCountdown } from '../hooks/use-countdown.hook';

interface ResendCodeButtonProps {
  availableAtMs: number;
  isLoading: boolean;
  onPress: () => void;
}

export function ResendCodeButton({ availableAtMs, isLoading, onPress }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation();
  const remainingSeconds = useCountdown(availableAtMs);
  return (
    <View className="min-h-11 items-start justify-center">
      {remainingSeconds > 0 ? (
        <AppText variant="secondary" color="foreground-muted">
          {t('auth.code.resendIn', { count: remainingSeconds })}
        </AppText>
      ) : (
        <Button
          label={t('auth.code.resend')}
          icon="refresh"
          variant="tonal"
          size="compact"
          isLoading={isLoading}
          onPress={onPress}
        />
      )}
    </View>
  );
}
