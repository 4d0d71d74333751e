import { eachDayOfInterval, endOfWeek, format, startOfWeek } from 'date-fns';
import { monthsInYear } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { useLayoutDirection } from '@/theme/direction.context';

interface MonthHeaderProps {
  month: Date;
  hasYearButtons: boolean;
  onMove: (monthOffset: number) => void;
}

export function MonthHeader({ month, hasYearButtons, onMove }: MonthHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  // `Icon` does not mirror the playback icons that serve as the year arrows.
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const options = { locale: useLanguage().dateLocale };
  const weekdays = eachDayOfInterval({ start: startOfWeek(month, options), end: endOfWeek(month, options) });

  return (
    <>
      <View className="flex-row items-center px-1">
        {hasYearButtons && (
          <IconButton
            icon={isRightToLeft ? 'play-forward-outline' : 'play-back-outline'}
            iconSize={18}
            label={t('calendar.previousYear')}
            onPress={() => onMove(-monthsInYear)}
          />
        )}
        <IconButton
          icon="chevron-back"
          iconSize={20}
          label={t('calendar.previousMonth')}
          onPress={() => onMove(-1)}
        />
        <AppText aria-live="polite" weight="semibold" className="flex-1 text-center">
          {dateFormat.formatMonth(month)}
        </AppText>
        <IconButton
          icon="chevron-forward"
          iconSize={20}
          label={t('calendar.nextMonth')}
          onPress={() => onMove(1)}
        />
        {hasYearButtons && (
          <IconButton
            icon={isRightToLeft ? 'play-back-outline' : 'play-forward-outline'}
            iconSize={18}
            label={t('calendar.nextYear')}
            onPress={() => onMove(monthsInYear)}
          />
        )}
      </View>
      <View aria-hidden className="flex-row py-1.5">
        {weekdays.map((weekday) => (
          <AppText
            key={weekday.getDay()}
            variant="caption"
            color="foreground-muted"
            className="flex-1 text-center"
          >
            {format(weekday, 'ccccc', options)}
          </AppText>
        ))}
      </View>
    </>
  );
}
