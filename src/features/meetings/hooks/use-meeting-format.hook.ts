import { differenceInCalendarDays, formatDuration } from 'date-fns';
import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import type { DateValue } from '@/infrastructure/dates/date-format';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { useToday } from '@/infrastructure/dates/use-today.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { getEndTime, type MeetingTime } from '../rules/meeting-schedule.rules';

interface MeetingFormat {
  /** "Today", "Tomorrow" or "Mon 11 January" */
  formatDay: (date: DateValue) => string;
  /** "10:00 – 10:45" */
  formatHours: (time: MeetingTime) => string;
  /** "Tomorrow · 10:00 – 10:45" */
  formatSchedule: (time: MeetingTime) => string;
  /** "1 hour 30 minutes" */
  formatMinutes: (minuteCount: number) => string;
}

export function useMeetingFormat(): MeetingFormat {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const dateFormat = useDateFormat();
  const today = useToday();

  function formatDay(date: DateValue): string {
    return differenceInCalendarDays(date, today) === 1 ? t('meetings.tomorrow') : dateFormat.formatDay(date);
  }

  function formatHours(time: MeetingTime): string {
    return `${dateFormat.formatTime(time.startAt)} – ${dateFormat.formatTime(getEndTime(time))}`;
  }

  return {
    formatDay,
    formatHours,
    formatSchedule: (time) => joinDetails([formatDay(time.startAt), formatHours(time)]),
    formatMinutes: (minuteCount) =>
      formatDuration(
        { hours: Math.floor(minuteCount / minutesInHour), minutes: minuteCount % minutesInHour },
        { locale: dateLocale },
      ),
  };
}
