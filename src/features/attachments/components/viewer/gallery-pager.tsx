import { createContext, type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { useRequiredContext } from '@/infrastructure/use-required-context.hook';
import { useDirectionSign } from '@/theme/direction.context';

import { MAX_SCALE } from './photo-zoom';

const PAGE_GAP_PX = 16;

type RenderPage = (index: number) => ReactNode;

interface GalleryPagerProps {
  ref: Ref<GalleryRefType>;
  pageIds: string[];
  initialIndex: number;
  renderPage: RenderPage;
  /** Also called for `initialIndex`. */
  onIndexChange: (index: number) => void;
  onZoomChange: (isZoomed: boolean) => void;
  onSwipeDown: () => void;
}

const RenderPageContext = createContext<RenderPage | null>(null);

function PageContent({ index }: { index: number }): ReactNode {
  return useRequiredContext(RenderPageContext, 'GalleryPager')(index);
}

/**
 * `Gallery` resets its scale whenever it renders, so its element is created once, from the first props.
 * Only `renderPage` updates, through a context.
 */
export function GalleryPager({
  ref,
  pageIds,
  initialIndex,
  renderPage,
  onIndexChange,
  onZoomChange,
  onSwipeDown,
}: GalleryPagerProps): ReactElement {
  const directionSign = useDirectionSign();
  const [gallery] = useState(() => (
    <Gallery
      ref={ref}
      data={pageIds}
      keyExtractor={(pageId) => pageId}
      renderItem={(_pageId, index) => <PageContent index={index} />}
      initialIndex={initialIndex}
      gap={PAGE_GAP_PX}
      maxScale={MAX_SCALE}
      rtl={directionSign === -1}
      tapOnEdgeToItem={false}
      onIndexChange={onIndexChange}
      onZoomBegin={() => onZoomChange(true)}
      onZoomEnd={() => onZoomChange(false)}
      onSwipe={(direction) => direction === 'down' && onSwipeDown()}
    />
  ));
  return <RenderPageContext value={renderPage}>{gallery}</RenderPageContext>;
}
