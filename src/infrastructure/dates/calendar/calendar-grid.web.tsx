import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { CalendarProps } from 'react-native-calendars';

import { ErrorState } from '@/components/ui/error-state';
import { Spinner } from '@/components/ui/spinner';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { useLazyImport } from '@/infrastructure/use-lazy-import.hook';

/** Downloads the library, about 100 KB gzipped with lodash and moment, when the first calendar opens. */
export function CalendarGrid(props: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const calendar = useLazyImport('Calendar', async () => (await import('react-native-calendars')).Calendar);

  if (calendar.data !== undefined) return <calendar.data {...props} />;
  return (
    <View className="justify-center" style={props.style}>
      {calendar.error === null ? (
        <Spinner />
      ) : (
        <ErrorState message={getErrorMessage(t, calendar.error)} onRetry={() => calendar.refetch()} />
      )}
    </View>
  );
}
