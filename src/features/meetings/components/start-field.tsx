import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { FieldButton } from '@/components/ui/field-button';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { combineDayAndTime } from '../rules/meeting-schedule.rules';
import { DateTimePicker } from './picker/date-time-picker';
import type { DateTimePickerProps } from './picker/date-time-picker.types';

interface StartFieldProps {
  value: Date;
  errorMessage: string | undefined;
  onChange: (value: Date) => void;
}

export function StartField({ value, errorMessage, onChange }: StartFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useMeetingFormat();
  const dateFormat = useDateFormat();
  const [pickerMode, setPickerMode] = useState<DateTimePickerProps['mode'] | null>(null);
  const hasError = errorMessage !== undefined;

  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <View className="max-w-full grow-[3]">
          <FieldButton
            label={t('meetings.form.date')}
            value={formatDay(value)}
            hasError={hasError}
            onPress={() => setPickerMode('date')}
          />
        </View>
        <View className="max-w-full grow-[2]">
          <FieldButton
            label={t('meetings.form.time')}
            value={dateFormat.formatTime(value)}
            hasError={hasError}
            onPress={() => setPickerMode('time')}
          />
        </View>
      </View>
      {hasError && (
        <AppText role="alert" variant="secondary" color="danger">
          {errorMessage}
        </AppText>
      )}
      {pickerMode !== null && (
        <DateTimePicker
          mode={pickerMode}
          title={t(`meetings.form.${pickerMode}`)}
          value={value}
          onChange={(picked) =>
            onChange(
              pickerMode === 'date' ? combineDayAndTime(picked, value) : combineDayAndTime(value, picked),
            )
          }
          onClosed={() => setPickerMode(null)}
        />
      )}
    </View>
  );
}
