import { clsx } from 'clsx';
import { lazy, type ReactElement, Suspense, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';

import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Spinner } from '@/components/ui/spinner';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { useAttachmentUrl } from '@/domains/messaging/attachments/use-attachment-url.hook';
import type { Dimensions } from '@/infrastructure/files/files.types';
import { useLayoutDirection } from '@/theme/direction.context';

import type { FileMessage } from '../../file-message.rules';
import { PlayBadge } from '../play-badge';
import { ArrowKeyListener } from './arrow-key-listener';
import { GalleryPage } from './gallery-page';
import { LoadFailure } from './load-failure';

const VideoPlayer = lazy(() => import('./video-player'));

const PAGE_GAP_PX = 16;
const STEP_BUTTONS = [
  { name: 'previous', offset: -1, icon: 'chevron-back', className: 'start-2' },
  { name: 'next', offset: 1, icon: 'chevron-forward', className: 'end-2' },
] as const;

interface MediaGalleryProps {
  messages: FileMessage[];
  activeMessage: FileMessage;
  isPlaying: boolean;
  onActivate: (message: FileMessage) => void;
  onPlay: () => void;
  onClose: () => void;
}

/** Pages that zoom and swipe. The gallery takes every touch, so buttons and the player lie above it. */
export default function MediaGallery({
  messages,
  activeMessage,
  isPlaying,
  onActivate,
  onPlay,
  onClose,
}: MediaGalleryProps): ReactElement {
  const { t } = useTranslation();
  const isRtl = useLayoutDirection() === 'rtl';
  const hasCall = useHasCall();
  const galleryRef = useRef<GalleryRefType>(null);
  const [bounds, setBounds] = useState<Dimensions>({ width: 0, height: 0 });
  const content = useAttachmentUrl(activeMessage.attachment);
  const activeIndex = messages.indexOf(activeMessage);

  function changePage(offset: number): void {
    galleryRef.current?.setIndex(activeIndex + offset);
  }

  // The gallery keeps the callback of its first render, so this must not read `activeIndex`.
  function handleIndexChange(index: number): void {
    const message = messages[index];
    if (message !== undefined) onActivate(message);
  }

  function renderOverlay(): ReactElement | null {
    if (content.hasFailed) return <LoadFailure onRetry={content.retry} />;
    if (content.url === null) return <Spinner color="on-primary" />;
    if (activeMessage.kind !== 'video') return null;
    // A phone's player changes the audio session, which would cut off the call's microphone.
    if (hasCall && Platform.OS !== 'web') {
      return (
        <View className="w-full max-w-content px-14">
          <InlineAlert tone="warning" message={t('attachments.viewer.unavailableInCall')} />
        </View>
      );
    }
    if (!isPlaying) {
      return (
        <Pressable
          role="button"
          aria-label={t('attachments.viewer.play')}
          onPress={onPlay}
          className="rounded-full active:opacity-70"
        >
          <PlayBadge />
        </Pressable>
      );
    }
    return (
      <Suspense fallback={<Spinner color="on-primary" />}>
        <VideoPlayer url={content.url} onError={content.handleLoadError} />
      </Suspense>
    );
  }

  return (
    <View
      className="flex-1 items-center justify-center overflow-hidden"
      onLayout={(event) => setBounds(event.nativeEvent.layout)}
    >
      <View collapsable={false} className="absolute inset-0">
        <Gallery
          // The gallery tracks an index, which an added or deleted message would shift.
          key={`${messages[0]?.id}:${messages.length}`}
          ref={galleryRef}
          data={messages}
          keyExtractor={(message) => message.id}
          renderItem={(message) => (
            <GalleryPage
              file={message.attachment}
              bounds={bounds}
              photo={message === activeMessage && message.kind === 'image' ? content : undefined}
            />
          )}
          initialIndex={activeIndex}
          gap={PAGE_GAP_PX}
          rtl={isRtl}
          tapOnEdgeToItem={false}
          onIndexChange={handleIndexChange}
          onSwipe={(direction) => direction === 'down' && onClose()}
        />
      </View>
      {renderOverlay()}
      {STEP_BUTTONS.filter(({ offset }) => messages[activeIndex + offset]).map(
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
      <ArrowKeyListener onPress={(offset) => changePage(isRtl ? -offset : offset)} />
    </View>
  );
}
