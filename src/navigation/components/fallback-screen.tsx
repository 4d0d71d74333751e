import type { ReactElement } from 'react';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

interface FallbackScreenProps {
  /** Null while the screen is loading. */
  error: unknown;
  onRetry: () => unknown;
}

/** Replaces a screen that is loading or has failed. */
export function FallbackScreen({ error, onRetry }: FallbackScreenProps): ReactElement {
  const goBack = useBackAction();
  return (
    <Screen>
      {goBack !== undefined && <DetailHeader title={<></>} onBack={goBack} />}
      <QueryFallback query={{ error, refetch: onRetry }} />
    </Screen>
  );
}
