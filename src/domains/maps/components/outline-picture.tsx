import { type ReactNode, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';

import { projectCoordinates } from '@/infrastructure/maps/map-geometry';
import type { Coordinates, MapArea, Size } from '@/infrastructure/maps/maps.types';
import { getAreaAround } from '@/infrastructure/maps/tile.rules';
import { useWorldOutline } from '@/infrastructure/maps/use-world-outline.hook';
import type { WorldOutline } from '@/infrastructure/maps/world-outline';
import { mapColors } from '@/theme/tokens';

function createLandPath(outline: WorldOutline, area: MapArea, size: Size): string {
  const center = projectCoordinates(area, area.zoom);

  function formatPoint(coordinates: Coordinates): string {
    const { x, y } = projectCoordinates(coordinates, area.zoom);
    return `${(x - center.x + size.width / 2).toFixed(1)} ${(y - center.y + size.height / 2).toFixed(1)}`;
  }

  return outline
    .findVisibleShapes(area, size)
    .map(({ points }) => `M${points.map(formatPoint).join('L')}Z`)
    .join('');
}

/** The coasts and borders around a position. */
export function OutlinePicture({ lat, lng, width, height }: Coordinates & Size): ReactNode {
  const outline = useWorldOutline(true);
  const landPath = useMemo(
    () => outline && createLandPath(outline, getAreaAround(null, { lat, lng }), { width, height }),
    [outline, lat, lng, width, height],
  );
  if (landPath === undefined) return null;
  return (
    <Svg width={width} height={height} style={{ position: 'absolute' }}>
      <Rect width={width} height={height} fill={mapColors.water} />
      <Path
        d={landPath}
        fill={mapColors.land}
        stroke={mapColors.border}
        strokeWidth={0.6}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
