import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DetailHeader } from '@/components/ui/detail-header';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { MapView } from '@/domains/maps/components/map-view';
import { formatCoordinates } from '@/domains/maps/coordinates.rules';
import { useTileSource } from '@/domains/maps/use-tile-source.hook';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';
import type { MapArea } from '@/infrastructure/maps/maps.types';
import { getAreaAround } from '@/infrastructure/maps/tile.rules';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { LocationSkeleton } from '../components/location-skeleton';
import { LocationSummary } from '../components/location-summary';
import { type SharedLocation, useOpenedLocation } from '../hooks/use-opened-location.hook';

export function LocationMapScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackAction();
  const tileSource = useTileSource();
  const sharedLocation = useOpenedLocation();

  useEffect(() => {
    if (sharedLocation === undefined) navigation.goBack();
  }, [sharedLocation, navigation]);

  return (
    <Screen>
      <DetailHeader title={t('location.title')} onBack={goBack} />
      {sharedLocation === undefined || tileSource === undefined ? (
        <LocationSkeleton />
      ) : (
        <LocationMap sharedLocation={sharedLocation} pinArea={getAreaAround(tileSource, sharedLocation)} />
      )}
    </Screen>
  );
}

interface LocationMapProps {
  sharedLocation: SharedLocation;
  pinArea: MapArea;
}

function LocationMap({ sharedLocation, pinArea }: LocationMapProps): ReactElement {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const [area, setArea] = useState(pinArea);
  const { placeLabel, ...pin } = sharedLocation;

  return (
    <>
      <MapView
        area={area}
        onAreaChange={setArea}
        pin={pin}
        controls={
          <IconButton
            icon="locate"
            iconSize={22}
            label={t('location.showPin')}
            onPress={() => setArea(pinArea)}
          />
        }
      />
      <View className="border-t border-divider py-4 pe-3 ps-4">
        <LocationSummary
          title={placeLabel ?? t('location.coordinates')}
          coordinates={pin}
          action={
            <IconButton
              icon="copy-outline"
              iconSize={22}
              label={t('location.copyCoordinates')}
              onPress={() => copyText(formatCoordinates(pin))}
            />
          }
        />
      </View>
    </>
  );
}
