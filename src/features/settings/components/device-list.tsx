import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ErrorState } from '@/components/ui/error-state';
import { ListGroup } from '@/components/ui/list-group';
import { ListSkeleton } from '@/components/ui/skeleton';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { useDevices } from '../hooks/use-devices.hook';
import { DeviceRow } from './device-row';

export function DeviceList(): ReactElement {
  const { t } = useTranslation();
  const devices = useDevices();
  return (
    <ListGroup>
      {devices.isPending && (
        <View className="h-36">
          <ListSkeleton rowCount={2} />
        </View>
      )}
      {devices.isError && (
        <ErrorState message={getErrorMessage(t, devices.error)} onRetry={() => void devices.refetch()} />
      )}
      {devices.isSuccess && devices.data.map((device) => <DeviceRow key={device.id} device={device} />)}
    </ListGroup>
  );
}
