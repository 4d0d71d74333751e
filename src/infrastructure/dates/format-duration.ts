import { millisecondsInSecond, minutesInHour, secondsInHour, secondsInMinute } from 'date-fns/constants';

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** Returns `durationMs` to the nearest second, as "0:05", "12:30" or "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / millisecondsInSecond);
  const hours = Math.floor(totalSeconds / secondsInHour);
  const minutes = Math.floor(totalSeconds / secondsInMinute) % minutesInHour;
  const seconds = padTwoDigits(totalSeconds % secondsInMinute);
  return hours > 0 ? `${hours}:${padTwoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}
