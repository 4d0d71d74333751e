import { clsx } from 'clsx';
import { parseISO } from 'date-fns';
import { createContext, type ReactElement, use } from 'react';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/app-text';

import { useDateFormat } from '../use-date-format.hook';

export interface DayState {
  isSelected?: boolean;
  /** Between the two selected ends of a range. */
  isInRange?: boolean;
  isDisabled?: boolean;
  hasDot?: boolean;
  /** Replaces the date as the accessible name. */
  label?: string;
}

export const DayStateContext = createContext<(localDay: string) => DayState>(() => ({}));

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, state, onPress }: CalendarDayProps): ReactElement | null {
  const dateFormat = useDateFormat();
  const getDayState = use(DayStateContext);
  if (date === undefined) return null;

  const { isSelected, isInRange, isDisabled, hasDot, label } = getDayState(date.dateString);
  const unselectedClassName = isInRange
    ? 'bg-accent-tint hover:bg-accent-tint'
    : 'bg-accent/0 hover:bg-accent/10';
  return (
    <Pressable
      role="button"
      aria-label={label ?? dateFormat.formatDate(parseISO(date.dateString))}
      aria-current={isSelected}
      accessibilityState={{ selected: isSelected }}
      disabled={isDisabled}
      onPress={() => onPress?.(date)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border active:opacity-60',
        isSelected ? 'bg-primary hover:bg-primary' : unselectedClassName,
        state === 'today' ? 'border-accent' : 'border-accent/0',
        isDisabled && 'opacity-30',
      )}
    >
      <AppText
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </AppText>
      {hasDot && (
        <View
          className={clsx(
            'absolute bottom-1.5 h-1 w-1 rounded-full',
            isSelected ? 'bg-on-primary' : 'bg-accent',
          )}
        />
      )}
    </Pressable>
  );
}
