import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

interface PageErrorProps {
  list: { error: unknown; refetch: () => unknown };
}

/** Shows that part of a list failed to load, so that the loaded rows do not appear complete. */
export function PageError({ list }: PageErrorProps): ReactElement | null {
  const { t } = useTranslation();
  if (list.error === null) return null;
  return (
    <InlineAlert
      tone="warning"
      shape="banner"
      message={getErrorMessage(t, list.error)}
      action={
        <Button size="compact" variant="plain" label={t('common.retry')} onPress={() => list.refetch()} />
      }
    />
  );
}
