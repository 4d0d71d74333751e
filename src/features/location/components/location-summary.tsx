import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { Spinner } from '@/components/ui/spinner';
import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import type { Coordinates } from '@/infrastructure/maps/maps.types';

interface LocationSummaryProps {
  title: string;
  /** Null while the position is being determined. */
  coordinates: Coordinates | null;
  action?: ReactNode;
}

export function LocationSummary({ title, coordinates, action }: LocationSummaryProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <View className="h-11 w-11 items-center justify-center rounded-full bg-accent-tint">
        {coordinates === null ? <Spinner /> : <Icon name="location" color="accent" />}
      </View>
      <View aria-live="polite" className="flex-1">
        <AppText weight="semibold">{title}</AppText>
        {coordinates !== null && (
          <AppText
            selectable
            variant="secondary"
            color="foreground-muted"
            className="self-start"
            direction="ltr"
          >
            {formatCoordinates(coordinates)}
          </AppText>
        )}
      </View>
      {action}
    </View>
  );
}
