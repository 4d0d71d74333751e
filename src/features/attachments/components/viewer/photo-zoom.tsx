import { clsx } from 'clsx';
import { clamp } from 'es-toolkit/math';
import { type ReactElement, type RefObject, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { type GalleryRefType, ResumableZoom, type ResumableZoomRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/icon-button';
import type { Dimensions } from '@/infrastructure/files/files.types';

import { getViewerMediaSize } from '../../file-message.rules';
import { ArrowKeyListener } from './arrow-key-listener';
import type { ArrowDirection } from './arrow-key-listener.types';
import { type Photo, PhotoImage } from './photo-image';

export const MAX_SCALE = 6;
const PAN_STEP_PX = 80;

interface PhotoZoomProps {
  photo: Photo;
  bounds: Dimensions;
  galleryRef: RefObject<GalleryRefType | null>;
  /** A gesture has zoomed the gallery's page. */
  isGalleryZoomed: boolean;
  /** Not called while this layer is zoomed, when the arrow keys pan. */
  onArrowKey: (direction: ArrowDirection) => void;
}

/**
 * The zoom buttons. `Gallery` has no method that sets its scale, so the buttons move its transform to a copy of
 * the photo, which covers the gallery until the scale is 1 again.
 */
export function PhotoZoom({
  photo,
  bounds,
  galleryRef,
  isGalleryZoomed,
  onArrowKey,
}: PhotoZoomProps): ReactElement {
  const { t } = useTranslation();
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [scale, setScale] = useState(1);
  const isZoomed = scale > 1;
  const canZoomOut = isGalleryZoomed || isZoomed;

  function changeScale(offset: number): void {
    const transform = (isZoomed ? zoomRef : galleryRef).current?.getState();
    if (transform === undefined) return;
    const nextScale = clamp(Math.round(transform.scale) + offset, 1, MAX_SCALE);
    // Scaling the translation keeps the same point in the centre.
    const factor = nextScale / transform.scale;
    zoomRef.current?.setTransformState(
      {
        scale: nextScale,
        translateX: transform.translateX * factor,
        translateY: transform.translateY * factor,
      },
      false,
    );
    galleryRef.current?.reset(false);
    setScale(nextScale);
  }

  function panPhoto({ x, y }: ArrowDirection): void {
    if (zoomRef.current === null) return;
    const { translateX, translateY } = zoomRef.current.getState();
    zoomRef.current.setTransformState(
      { scale, translateX: translateX - x * PAN_STEP_PX, translateY: translateY - y * PAN_STEP_PX },
      false,
    );
  }

  return (
    <>
      <View
        aria-hidden
        testID="zoom-layer"
        className={clsx('absolute inset-0 bg-scrim', !isZoomed && 'pointer-events-none opacity-0')}
      >
        <ResumableZoom
          ref={zoomRef}
          maxScale={MAX_SCALE}
          extendGestures
          onGestureEnd={() => setScale(zoomRef.current?.getState().scale ?? 1)}
        >
          <View style={getViewerMediaSize(photo.size, bounds)}>
            <PhotoImage {...photo} />
          </View>
        </ResumableZoom>
      </View>
      <View className="absolute bottom-3 end-2 flex-row rounded-full bg-scrim/60">
        <IconButton
          icon="remove"
          iconColor="on-primary"
          label={t('location.map.zoomOut')}
          isDisabled={!canZoomOut}
          onPress={() => changeScale(-1)}
        />
        <IconButton
          icon="add"
          iconColor="on-primary"
          label={t('location.map.zoomIn')}
          isDisabled={scale >= MAX_SCALE}
          onPress={() => changeScale(1)}
        />
      </View>
      <ArrowKeyListener onPress={isZoomed ? panPhoto : onArrowKey} />
    </>
  );
}
