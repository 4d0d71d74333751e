import NativePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Platform, View } from 'react-native';

import { Sheet } from '@/components/ui/sheet/sheet';
import { useToday } from '@/infrastructure/dates/use-today.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { useTheme } from '@/theme/theme.provider';

import { DoneButton } from '../done-button';
import type { DateTimePickerProps } from './date-time-picker.types';

/** Android's picker is a dialog of its own. The one of iOS is a view, which a sheet holds. */
export function DateTimePicker({
  mode,
  title,
  value,
  onChange,
  onClosed,
}: DateTimePickerProps): ReactElement {
  const { colors, colorScheme } = useTheme();
  const { dateLocale } = useLanguage();
  const today = useToday();
  const pickerProps = { mode, value, minimumDate: mode === 'date' ? new Date(today) : undefined };
  // Created once: the library resets an open dialog to `value` whenever a handler changes.
  const [androidDialog] = useState(() => (
    <NativePicker
      {...pickerProps}
      onValueChange={(_event, date) => {
        onClosed();
        onChange(date);
      }}
      onDismiss={onClosed}
    />
  ));

  if (Platform.OS === 'android') return androidDialog;
  return (
    <Sheet title={title} onClosed={onClosed}>
      <View className="items-center">
        <NativePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          minuteInterval={5}
          locale={dateLocale.code}
          accentColor={colors.accent}
          themeVariant={colorScheme}
          onValueChange={(_event, date) => onChange(date)}
        />
      </View>
      <DoneButton className="mx-4 my-2" />
    </Sheet>
  );
}
