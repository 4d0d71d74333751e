import type { TFunction } from 'i18next';

import type { SystemEvent } from '@/infrastructure/api/api.generated';

const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** "48 s", "32 min" or "1 h 5 min". */
export function formatCallLength(t: TFunction, seconds: number): string {
  if (seconds < SECONDS_PER_MINUTE) return t('calls.length.seconds', { seconds });
  const totalMinutes = Math.round(seconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return hours === 0 ? t('calls.length.minutes', { minutes }) : t('calls.length.hours', { hours, minutes });
}

/** The sentence of a call's system message. `actor` is the name of the person who started the call. */
export function formatCallEvent(
  t: TFunction,
  event: Extract<SystemEvent, { callId: string }>,
  actor: string,
): string {
  const medium = event.hasVideo ? 'video' : 'voice';
  if (event.type === 'call_started') return t(`calls.events.started.${medium}`, { actor });
  if (event.outcome === 'ended')
    return t('calls.events.ended', { length: formatCallLength(t, event.durationSeconds) });
  return t(`calls.events.${event.outcome}.${medium}`);
}
