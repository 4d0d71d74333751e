import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';

import { OUTLINE_MAX_ZOOM } from './map-geometry';
import type { MapCanvasProps } from './maps.types';
import { getTileUrl } from './tile.rules';
import { useWorldOutline } from './use-world-outline.hook';

export function MapCanvas(props: MapCanvasProps): ReactElement {
  const { t } = useTranslation();
  const outline = useWorldOutline(props.area.zoom <= OUTLINE_MAX_ZOOM + 1);
  // Unlike React.lazy, a query can retry a download that failed while offline.
  const {
    data: leaflet,
    isError,
    refetch,
  } = useQuery({
    queryKey: ['leaflet-map'],
    queryFn: async () => await import('./leaflet/leaflet-map.web'),
    staleTime: Infinity,
  });

  if (leaflet === undefined) {
    return (
      <View className="flex-1 items-center justify-center gap-1 bg-surface px-16">
        {isError ? (
          <>
            <AppText role="alert" variant="secondary" color="foreground-muted" className="text-center">
              {t('location.map.loadFailed')}
            </AppText>
            <Button variant="plain" size="compact" label={t('common.retry')} onPress={() => void refetch()} />
          </>
        ) : (
          <Spinner />
        )}
      </View>
    );
  }
  return (
    <leaflet.LeafletMap
      {...props}
      outline={outline}
      loadTileUri={async (tileSource, tile) => getTileUrl(tileSource, tile)}
    />
  );
}
