import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '../app-text';
import { Button } from '../button';
import { Sheet } from './sheet';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Replaces "Cancel" where that would be ambiguous. */
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function getDiscardOptions(t: TFunction): ConfirmOptions {
  return {
    title: t('navigation.discard.title'),
    message: t('navigation.discard.message'),
    confirmLabel: t('navigation.discard.confirm'),
    isDestructive: true,
  };
}

interface ConfirmSheetProps extends ConfirmOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onAnswer,
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClosed={() => onAnswer(false)}>
      <ScrollView bounces={false} contentContainerClassName="gap-2 px-4 pb-2">
        <AppText color="foreground-muted" className="pb-3">
          {message}
        </AppText>
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onAnswer(true)}
        />
        <Button label={cancelLabel ?? t('common.cancel')} variant="plain" onPress={() => onAnswer(false)} />
      </ScrollView>
    </Sheet>
  );
}
