import { isSameDay, parseISO, startOfMonth } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';

import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { MonthCalendar } from '@/infrastructure/dates/calendar/month-calendar';
import { useToday } from '@/infrastructure/dates/use-today.hook';

import type { DateTimePickerProps } from './date-time-picker.types';
import { TimeGrid } from './time-grid.web';

function DayCalendar({ value, onChange }: Pick<DateTimePickerProps, 'value' | 'onChange'>): ReactElement {
  const closeSheet = useCloseSheet();
  const today = useToday();
  const [month, setMonth] = useState(() => startOfMonth(value));
  return (
    <ScrollView className="grow-0" contentContainerClassName="px-1">
      <MonthCalendar
        month={month}
        getDayState={(localDay) => {
          const day = parseISO(localDay);
          return { isSelected: isSameDay(day, value), isDisabled: day.getTime() < today };
        }}
        onChangeMonth={setMonth}
        onSelectDay={(localDay) => {
          onChange(parseISO(localDay));
          closeSheet();
        }}
      />
    </ScrollView>
  );
}

export function DateTimePicker({ mode, title, onClosed, ...pickerProps }: DateTimePickerProps): ReactElement {
  return (
    <Sheet title={title} onClosed={onClosed}>
      {mode === 'date' ? <DayCalendar {...pickerProps} /> : <TimeGrid {...pickerProps} />}
    </Sheet>
  );
}
