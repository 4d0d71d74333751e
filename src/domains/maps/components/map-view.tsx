import { clsx } from 'clsx';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import { IconButton } from '@/components/ui/icon-button';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { MAX_ZOOM, MIN_ZOOM, OUTLINE_MAX_ZOOM } from '@/infrastructure/maps/map-geometry';
import type { MapCanvasProps } from '@/infrastructure/maps/maps.types';
import { hasStreetMap } from '@/infrastructure/maps/tile.rules';
import { mapColors, shadows } from '@/theme/tokens';

import { useTileSource } from '../use-tile-source.hook';
import { MapCaption } from './map-caption';

interface MapViewProps extends Pick<MapCanvasProps, 'area' | 'onAreaChange' | 'pin' | 'onPinChange'> {
  /** Icon buttons opposite the zoom buttons. */
  controls?: ReactNode;
}

/** An interactive map with one pin, which fills its parent. */
export function MapView({ controls, ...canvasProps }: MapViewProps): ReactElement {
  const { t } = useTranslation();
  const { MapCanvas } = useDependencies().maps;
  const tileSource = useTileSource();
  const { area, onAreaChange, pin } = canvasProps;
  const zoom = Math.round(area.zoom);

  return (
    <View className="flex-1 overflow-hidden" style={{ backgroundColor: mapColors.land }}>
      {tileSource !== undefined && (
        <DirectionView direction="ltr" className="flex-1">
          <MapCanvas
            {...canvasProps}
            tileSource={tileSource}
            labels={{ map: t('location.map.label'), pin: t('location.map.pin') }}
          />
        </DirectionView>
      )}
      {tileSource !== undefined && !hasStreetMap(tileSource, zoom > OUTLINE_MAX_ZOOM ? area : pin) && (
        <View className="pointer-events-none absolute inset-x-3 top-3 items-center">
          <View className="rounded-lg bg-surface-elevated px-3 py-1.5" style={{ boxShadow: shadows.raised }}>
            <AppText variant="caption" weight="medium" color="foreground-muted">
              {t('location.map.noStreets')}
            </AppText>
          </View>
        </View>
      )}
      <ControlGroup className="start-3">
        <IconButton
          icon="add"
          label={t('location.map.zoomIn')}
          isDisabled={zoom >= MAX_ZOOM}
          onPress={() => onAreaChange({ ...area, zoom: zoom + 1 })}
        />
        <IconButton
          icon="remove"
          label={t('location.map.zoomOut')}
          isDisabled={zoom <= MIN_ZOOM}
          onPress={() => onAreaChange({ ...area, zoom: zoom - 1 })}
        />
      </ControlGroup>
      {controls !== undefined && <ControlGroup className="end-3">{controls}</ControlGroup>}
      {tileSource && zoom >= tileSource.minZoom && <MapCaption text={tileSource.attribution} />}
    </View>
  );
}

function ControlGroup({ className, children }: PropsWithChildren<{ className: string }>): ReactElement {
  return (
    <View
      className={clsx('absolute bottom-7 rounded-full bg-surface-elevated', className)}
      style={{ boxShadow: shadows.floating }}
    >
      {children}
    </View>
  );
}
