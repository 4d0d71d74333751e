import { clsx } from 'clsx';
import { parse } from 'date-fns';
import { range } from 'es-toolkit/math';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { TextField } from '@/components/ui/text-field';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { parseTime, REFERENCE_DAY } from '../../rules/meeting-schedule.rules';
import type { DateTimePickerProps } from './date-time-picker.types';

const ROW_HEIGHT_PX = 52;
const VISIBLE_ROW_COUNT = 5.5;
const ROWS_ABOVE_SELECTION = 2;
const TIME_ROWS = range(24).map((hour) =>
  [0, 15, 30, 45].map((minute) => parse(`${hour}:${minute}`, 'H:m', REFERENCE_DAY)),
);

function ExactTimeField({ value, onSelect }: { value: Date; onSelect: (time: Date) => void }): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const example = useDateFormat().formatTime(value);
  const [text, setText] = useState(example);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const time = parseTime(text, dateLocale);

  function submitTime(): void {
    setIsSubmitted(true);
    if (time) onSelect(time);
  }

  return (
    <View className="gap-1.5 px-4 pb-3">
      <View className="flex-row items-end gap-2">
        <View className="flex-1">
          <TextField
            label={t('meetings.form.exactTime')}
            icon="time-outline"
            value={text}
            onChangeText={setText}
            selectTextOnFocus
            enterKeyHint="done"
            onSubmitEditing={submitTime}
          />
        </View>
        <Button label={t('common.done')} onPress={submitTime} />
      </View>
      {isSubmitted && !time && (
        <AppText role="alert" variant="secondary" color="danger">
          {t('meetings.form.timeInvalid', { example })}
        </AppText>
      )}
    </View>
  );
}

/** Every quarter of an hour in one press, and a field for any other time. */
export function TimeGrid({ value, onChange }: Pick<DateTimePickerProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const dateFormat = useDateFormat();
  const scrollViewRef = useRef<ScrollView>(null);

  function selectTime(time: Date): void {
    onChange(time);
    closeSheet();
  }

  function renderOption(time: Date): ReactElement {
    const isSelected = dateFormat.formatTime(time) === dateFormat.formatTime(value);
    return (
      <Pressable
        key={time.getTime()}
        role="radio"
        aria-checked={isSelected}
        onPress={() => selectTime(time)}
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
      <ExactTimeField value={value} onSelect={selectTime} />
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
