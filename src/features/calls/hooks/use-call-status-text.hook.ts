import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';
import { formatDuration } from '@/infrastructure/dates/format-duration';

/** "Ringing…", "Connected · 12:48" or the reason for the end. It renders its caller again every second. */
export function useCallStatusText(activeCall: ActiveCall): string {
  const { t } = useTranslation();
  const { status, endReason, connectedAtMs } = useStore(activeCall.state);
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    if (status !== 'connected') return undefined;
    const timer = setInterval(() => setNowMs(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [status]);

  if (status === 'ended') return t(`calls.endReasons.${endReason ?? 'completed'}`);
  const duration = formatDuration(Math.max(0, nowMs - (connectedAtMs ?? nowMs)));
  return t(`calls.status.${status}`, { duration });
}
