import { parseISO, startOfMonth } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { FilterChip } from '@/components/ui/select/filter-chip';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { MonthCalendar } from './calendar/month-calendar';
import { type DayRange, formatDayRange, selectRangeDay } from './day-range.rules';

interface DateRangeFilterProps {
  range: DayRange | undefined;
  onChange: (range: DayRange | undefined) => void;
}

function RangePicker({ range: initialRange, onChange }: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const closeSheet = useCloseSheet();
  const [range, setRange] = useState(initialRange);
  const [month, setMonth] = useState(() => startOfMonth(range ? parseISO(range.firstDay) : new Date()));

  return (
    <>
      <AppText aria-live="polite" variant="secondary" color="foreground-muted" className="px-4 pb-1">
        {range ? formatDayRange(range, dateLocale) : t('calendar.rangeHint')}
      </AppText>
      <ScrollView className="grow-0" contentContainerClassName="px-1">
        <MonthCalendar
          month={month}
          hasYearButtons
          getDayState={(day) => ({
            isSelected: day === range?.firstDay || day === range?.lastDay,
            isInRange: range !== undefined && day > range.firstDay && day < range.lastDay,
          })}
          onChangeMonth={setMonth}
          onSelectDay={(day) => setRange((current) => selectRangeDay(current, day))}
        />
      </ScrollView>
      <Button
        label={t('calendar.apply')}
        isDisabled={range === undefined}
        onPress={() => {
          onChange(range);
          closeSheet();
        }}
        className="mx-4 my-2"
      />
    </>
  );
}

/** A filter chip that opens a calendar. */
export function DateRangeFilter({ range, onChange }: DateRangeFilterProps): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <FilterChip
        icon="calendar-outline"
        label={range ? formatDayRange(range, dateLocale) : t('calendar.anyDate')}
        onPress={() => setIsOpen(true)}
        onClear={range && (() => onChange(undefined))}
      />
      {isOpen && (
        <Sheet title={t('calendar.range')} onClosed={() => setIsOpen(false)}>
          <RangePicker range={range} onChange={onChange} />
        </Sheet>
      )}
    </>
  );
}
