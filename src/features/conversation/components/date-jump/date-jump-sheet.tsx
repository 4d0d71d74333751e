import { addMonths, lightFormat, startOfMonth } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useMessageDays } from '@/domains/messaging/hooks/use-message-days.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { CalendarDay } from './calendar-day';
import { MonthHeader } from './month-header';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 1 };

interface MessageCalendarProps {
  conversationId: string;
  initialDate: string;
  onSelectDay: (localDay: string) => void;
}

/** The library's header takes its names from a global locale, so `MonthHeader` replaces it. */
function EmptyHeader(): null {
  return null;
}

function MessageCalendar({ conversationId, initialDate, onSelectDay }: MessageCalendarProps): ReactElement {
  const closeSheet = useCloseSheet();
  const { dateLocale } = useLanguage();
  const [month, setMonth] = useState(() => startOfMonth(initialDate));
  const messageDays = useMessageDays(conversationId, lightFormat(month, 'yyyy-MM')).data ?? [];
  const initialDay = lightFormat(initialDate, 'yyyy-MM-dd');

  return (
    <ScrollView className="grow-0" contentContainerClassName="px-1">
      <MonthHeader month={month} onMove={(monthOffset) => setMonth(addMonths(month, monthOffset))} />
      <Calendar
        initialDate={lightFormat(month, 'yyyy-MM-dd')}
        firstDay={dateLocale.options?.weekStartsOn}
        markedDates={{
          ...Object.fromEntries(messageDays.map((day) => [day, { marked: true }])),
          [initialDay]: { selected: true, marked: messageDays.includes(initialDay) },
        }}
        onDayPress={({ dateString }) => {
          onSelectDay(dateString);
          closeSheet();
        }}
        hideExtraDays
        customHeader={EmptyHeader}
        dayComponent={CalendarDay}
        theme={CALENDAR_THEME}
        // The height of six weeks, so that the arrows stay under the thumb from month to month.
        style={{ minHeight: 276, paddingLeft: 0, paddingRight: 0 }}
      />
    </ScrollView>
  );
}

export function DateJumpSheet({
  onClosed,
  ...calendarProps
}: MessageCalendarProps & { onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('conversation.dateJump.title')} onClosed={onClosed}>
      <MessageCalendar {...calendarProps} />
    </Sheet>
  );
}
