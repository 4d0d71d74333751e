import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';

const VISIBLE_FROM_REMAINING_LENGTH = 200;

export function LengthCounter({ remainingLength }: { remainingLength: number }): ReactElement | null {
  const { t } = useTranslation();
  if (remainingLength > VISIBLE_FROM_REMAINING_LENGTH) return null;

  const isTooLong = remainingLength < 0;
  return (
    <AppText
      aria-live="polite"
      variant="caption"
      weight="medium"
      color={isTooLong ? 'danger' : 'foreground-muted'}
      className="px-7 pt-2"
    >
      {isTooLong
        ? t('conversation.composer.charactersOver', { count: -remainingLength })
        : t('conversation.composer.charactersLeft', { count: remainingLength })}
    </AppText>
  );
}
