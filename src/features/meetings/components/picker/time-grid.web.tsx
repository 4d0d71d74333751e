import { clsx } from 'clsx';
import { lightFormat, parse } from 'date-fns';
import { range } from 'es-toolkit/math';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { DoneButton } from '../done-button';
import type { DateTimePickerProps } from './date-time-picker.types';

const ROW_HEIGHT_PX = 52;
const VISIBLE_ROW_COUNT = 5.5;
const ROWS_ABOVE_SELECTION = 2;
const INPUT_FORMAT = 'HH:mm';
/** A day without a clock change in any time zone. */
const REFERENCE_DAY = new Date(2024, 0, 15);
const TIME_ROWS = range(24).map((hour) =>
  [0, 15, 30, 45].map((minute) => parse(`${hour}:${minute}`, 'H:m', REFERENCE_DAY)),
);

/** Every quarter of an hour in one press, and a field for any other time. */
export function TimeGrid({ value, onChange }: Pick<DateTimePickerProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const dateFormat = useDateFormat();
  const scrollViewRef = useRef<ScrollView>(null);
  const selectedTime = lightFormat(value, INPUT_FORMAT);

  function renderOption(time: Date): ReactElement {
    const isSelected = lightFormat(time, INPUT_FORMAT) === selectedTime;
    return (
      <Pressable
        key={time.getTime()}
        role="radio"
        aria-checked={isSelected}
        onPress={() => {
          onChange(time);
          closeSheet();
        }}
        className={clsx(
          'h-11 flex-1 items-center justify-center rounded-md active:opacity-60',
          isSelected ? 'bg-primary' : 'bg-input-background hover:bg-accent-tint',
        )}
      >
        <AppText variant="secondary" weight="medium" color={isSelected ? 'on-primary' : 'foreground'}>
          {dateFormat.formatTime(time)}
        </AppText>
      </Pressable>
    );
  }

  return (
    <>
      <View className="flex-row gap-2 px-4 pb-3">
        <input
          type="time"
          aria-label={t('meetings.form.exactTime')}
          defaultValue={selectedTime}
          onChange={({ target }) =>
            target.value && onChange(parse(target.value, INPUT_FORMAT, REFERENCE_DAY))
          }
          onKeyUp={({ key }) => key === 'Enter' && closeSheet()}
          className="min-w-0 flex-1 rounded-md border border-solid border-outline bg-transparent px-3.5 font-regular text-body text-foreground [&::-webkit-calendar-picker-indicator]:hidden"
        />
        <DoneButton />
      </View>
      <ScrollView
        ref={scrollViewRef}
        onLayout={() =>
          scrollViewRef.current?.scrollTo({
            y: (value.getHours() - ROWS_ABOVE_SELECTION) * ROW_HEIGHT_PX,
            animated: false,
          })
        }
        style={{ maxHeight: VISIBLE_ROW_COUNT * ROW_HEIGHT_PX }}
      >
        <View role="radiogroup" aria-label={t('meetings.form.time')} className="gap-2 px-4 pb-2">
          {TIME_ROWS.map((times, hour) => (
            <View key={hour} className="flex-row gap-2">
              {times.map(renderOption)}
            </View>
          ))}
        </View>
      </ScrollView>
    </>
  );
}
