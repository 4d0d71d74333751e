import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './button';
import { EmptyState } from './empty-state';

interface ErrorStateProps {
  /** The translated cause. */
  message: string;
  onRetry: () => void;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="warning"
      title={t('ui.loadFailed')}
      description={message}
      action={
        <Button label={t('common.retry')} icon="refresh" variant="tonal" size="compact" onPress={onRetry} />
      }
    />
  );
}
