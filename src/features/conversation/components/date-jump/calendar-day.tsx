import { clsx } from 'clsx';
import { parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/app-text';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

interface CalendarDayProps {
  date?: DateData;
  state?: string;
  marking?: { marked?: boolean; selected?: boolean };
  onPress?: (date?: DateData) => void;
}

export function CalendarDay({ date, state, marking, onPress }: CalendarDayProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  if (date === undefined) return null;

  const isSelected = marking?.selected === true;
  const hasMessages = marking?.marked === true;
  const day = dateFormat.formatDate(parseISO(date.dateString));
  return (
    <Pressable
      role="button"
      aria-label={hasMessages ? t('conversation.dateJump.dayWithMessages', { day }) : day}
      onPress={() => onPress?.(date)}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border active:opacity-60',
        isSelected ? 'bg-primary hover:bg-primary' : 'bg-accent/0 hover:bg-accent/10',
        state === 'today' ? 'border-accent' : 'border-accent/0',
      )}
    >
      <AppText
        weight={isSelected ? 'semibold' : 'regular'}
        color={isSelected ? 'on-primary' : 'foreground'}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </AppText>
      {hasMessages && (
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
