import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { useLazyImport } from '@/infrastructure/use-lazy-import.hook';

import { OUTLINE_MAX_ZOOM } from './map-geometry';
import type { MapCanvasProps } from './maps.types';
import { getTileUrl } from './tile.rules';
import { useWorldOutline } from './use-world-outline.hook';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const outline = useWorldOutline(props.area.zoom <= OUTLINE_MAX_ZOOM + 1);
  const leaflet = useLazyImport('LeafletMap', async () => await import('./leaflet/leaflet-map.web'));

  if (leaflet.isError) {
    return (
      <View className="flex-1 items-center justify-center gap-1 bg-surface px-16">
        <AppText role="alert" variant="secondary" color="foreground-muted" className="text-center">
          {t('location.map.loadFailed')}
        </AppText>
        <Button
          variant="plain"
          size="compact"
          label={t('common.retry')}
          onPress={() => void leaflet.refetch()}
        />
      </View>
    );
  }
  if (leaflet.data === undefined) {
    return (
      <Skeleton>
        <View className="flex-1 bg-divider" />
      </Skeleton>
    );
  }
  return (
    <leaflet.data.LeafletMap
      {...props}
      outline={outline}
      loadTileUri={async (tileSource, tile) => getTileUrl(tileSource, tile)}
    />
  );
}
