import { clsx } from 'clsx';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

/** The month and day of `date`, shown in place of an avatar. */
export function DateTile({ date, isLarge = false }: { date: string; isLarge?: boolean }): ReactElement {
  const options = { locale: useLanguage().dateLocale };
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center bg-accent-tint',
        isLarge ? 'h-20 w-20 rounded-xl' : 'h-11 w-11 rounded-md',
      )}
    >
      <AppText
        variant={isLarge ? 'secondary' : 'caption'}
        weight="semibold"
        color="accent"
        numberOfLines={1}
        allowFontScaling={false}
      >
        {format(date, 'LLL', options)}
      </AppText>
      <AppText
        variant={isLarge ? 'display' : 'body'}
        weight="bold"
        color="accent"
        allowFontScaling={false}
        className="-mt-1"
      >
        {format(date, 'd', options)}
      </AppText>
    </View>
  );
}
