import { addMonths, lightFormat } from 'date-fns';
import type { ReactElement } from 'react';

import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { CalendarDay, type DayState, DayStateContext } from './calendar-day';
import { CalendarGrid } from './calendar-grid';
import { MonthHeader } from './month-header';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

/** A `localDay` is YYYY-MM-DD in the device's time zone. */
interface MonthCalendarProps {
  month: Date;
  hasYearButtons?: boolean;
  getDayState: (localDay: string) => DayState;
  onChangeMonth: (month: Date) => void;
  onSelectDay: (localDay: string) => void;
}

/** The library's header takes its names from a global locale, so `MonthHeader` replaces it. */
function EmptyHeader(): null {
  return null;
}

export function MonthCalendar({
  month,
  hasYearButtons = false,
  getDayState,
  onChangeMonth,
  onSelectDay,
}: MonthCalendarProps): ReactElement {
  const { dateLocale } = useLanguage();
  return (
    <DayStateContext value={getDayState}>
      <MonthHeader
        month={month}
        hasYearButtons={hasYearButtons}
        onMove={(monthOffset) => onChangeMonth(addMonths(month, monthOffset))}
      />
      <CalendarGrid
        initialDate={lightFormat(month, 'yyyy-MM-dd')}
        firstDay={dateLocale.options?.weekStartsOn}
        onDayPress={({ dateString }) => onSelectDay(dateString)}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        // The height of six weeks, so that the arrows stay under the thumb from month to month.
        style={{ minHeight: 276, paddingLeft: 0, paddingRight: 0 }}
      />
    </DayStateContext>
  );
}
