import { lightFormat, parseISO, startOfMonth } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useMessageDays } from '@/domains/messaging/hooks/use-message-days.hook';
import type { DayState } from '@/infrastructure/dates/calendar/calendar-day';
import { MonthCalendar } from '@/infrastructure/dates/calendar/month-calendar';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

interface MessageCalendarProps {
  conversationId: string;
  initialDate: string;
  onSelectDay: (localDay: string) => void;
}

function MessageCalendar({ conversationId, initialDate, onSelectDay }: MessageCalendarProps): ReactElement {
  const closeSheet = useCloseSheet();
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [month, setMonth] = useState(() => startOfMonth(initialDate));
  const messageDays = useMessageDays(conversationId, lightFormat(month, 'yyyy-MM')).data ?? [];
  const initialDay = lightFormat(initialDate, 'yyyy-MM-dd');

  function getDayState(localDay: string): DayState {
    const isSelected = localDay === initialDay;
    if (!messageDays.includes(localDay)) return { isSelected };
    const day = dateFormat.formatDate(parseISO(localDay));
    return { isSelected, hasDot: true, label: t('conversation.dateJump.dayWithMessages', { day }) };
  }

  return (
    <ScrollView className="grow-0" contentContainerClassName="px-1">
      <MonthCalendar
        month={month}
        getDayState={getDayState}
        onChangeMonth={setMonth}
        onSelectDay={(localDay) => {
          onSelectDay(localDay);
          closeSheet();
        }}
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
