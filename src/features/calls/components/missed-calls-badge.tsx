import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/ui/count-badge';

import { useUnseenMissedCallCount } from '../hooks/use-missed-calls.hook';

export function MissedCallsBadge(): ReactElement | null {
  const { t } = useTranslation();
  const count = useUnseenMissedCallCount();
  return count === 0 ? null : <CountBadge count={count} label={t('calls.missedCount', { count })} />;
}
