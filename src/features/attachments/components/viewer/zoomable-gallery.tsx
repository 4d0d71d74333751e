import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/icon-button';
import type { Dimensions } from '@/infrastructure/files/files.types';
import { useDirectionSign } from '@/theme/direction.context';

import { ArrowKeyListener } from './arrow-key-listener';
import type { ArrowDirection } from './arrow-key-listener.types';
import { GalleryPager } from './gallery-pager';
import type { Photo } from './photo-image';
import { PhotoZoom } from './photo-zoom';

const STEP_BUTTONS = [
  { name: 'previous', offset: -1, icon: 'chevron-back', className: 'start-2' },
  { name: 'next', offset: 1, icon: 'chevron-forward', className: 'end-2' },
] as const;

interface ZoomableGalleryProps {
  pages: { id: string; render: (bounds: Dimensions) => ReactElement }[];
  activePageId: string;
  /** The active page's photo, which gets zoom buttons. */
  photo?: Photo;
  /** Also called for the initial page. `GalleryPager` keeps this and `onClose` from its first render. */
  onActivate?: (pageId: string) => void;
  onClose: () => void;
  /** Centred above the pages, which receive no touch. */
  children?: ReactNode;
}

/** Pages that swipe and zoom. It fills its parent. Import it lazily, since it loads the gesture library. */
export default function ZoomableGallery({
  pages,
  activePageId,
  photo,
  onActivate,
  onClose,
  children,
}: ZoomableGalleryProps): ReactElement {
  const { t } = useTranslation();
  const directionSign = useDirectionSign();
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState<Dimensions>({ width: 0, height: 0 });
  const [isGalleryZoomed, setIsGalleryZoomed] = useState(false);
  const pageIds = pages.map((page) => page.id);
  const activeIndex = pageIds.indexOf(activePageId);

  function changePage(offset: number): void {
    galleryRef.current?.setIndex(activeIndex + offset);
  }

  function handleArrowKey({ x }: ArrowDirection): void {
    if (x !== 0) changePage(x * directionSign);
  }

  function handleIndexChange(index: number): void {
    // A pager that has been remounted starts at scale 1 without calling `onZoomChange`.
    setIsGalleryZoomed(false);
    const pageId = pageIds[index];
    if (pageId !== undefined) onActivate?.(pageId);
  }

  return (
    <View
      className="flex-1 items-center justify-center self-stretch overflow-hidden"
      onLayout={({ nativeEvent: { layout } }) => setBounds({ width: layout.width, height: layout.height })}
    >
      <View collapsable={false} className="absolute inset-0">
        <GalleryPager
          // The pager tracks an index, which an added or deleted page would shift.
          key={pageIds.join()}
          ref={galleryRef}
          pageIds={pageIds}
          initialIndex={activeIndex}
          renderPage={(index) => pages[index]?.render(bounds)}
          onIndexChange={handleIndexChange}
          onZoomChange={setIsGalleryZoomed}
          onSwipeDown={onClose}
        />
      </View>
      {photo === undefined ? (
        <ArrowKeyListener onPress={handleArrowKey} />
      ) : (
        <PhotoZoom
          key={activePageId}
          photo={photo}
          bounds={bounds}
          galleryRef={galleryRef}
          isGalleryZoomed={isGalleryZoomed}
          onArrowKey={handleArrowKey}
        />
      )}
      {children}
      {STEP_BUTTONS.filter(({ offset }) => pages[activeIndex + offset]).map(
        ({ name, offset, icon, className }) => (
          <View key={name} className={clsx('absolute rounded-full bg-scrim/60', className)}>
            <IconButton
              icon={icon}
              iconColor="on-primary"
              label={t(`attachments.viewer.${name}`)}
              onPress={() => changePage(offset)}
            />
          </View>
        ),
      )}
    </View>
  );
}
