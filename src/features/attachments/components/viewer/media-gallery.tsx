import { lazy, type ReactElement, Suspense } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, Pressable, View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { Spinner } from '@/components/ui/spinner';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { useAttachmentUrl } from '@/domains/messaging/attachments/use-attachment-url.hook';

import type { FileMessage } from '../../file-message.rules';
import { PlayBadge } from '../play-badge';
import { GalleryPage } from './gallery-page';
import { LoadFailure } from './load-failure';

const VideoPlayer = lazy(() => import('./video-player'));
const ZoomableGallery = lazy(() => import('./zoomable-gallery'));

interface MediaGalleryProps {
  messages: FileMessage[];
  activeMessage: FileMessage;
  isPlaying: boolean;
  onActivate: (messageId: string) => void;
  onPlay: () => void;
  onClose: () => void;
}

/** A gallery of messages, in which the active one loads its photo or plays its video. */
export function MediaGallery({
  messages,
  activeMessage,
  isPlaying,
  onActivate,
  onPlay,
  onClose,
}: MediaGalleryProps): ReactElement {
  const { t } = useTranslation();
  const hasCall = useHasCall();
  const content = useAttachmentUrl(activeMessage.attachment);
  const photo =
    activeMessage.kind === 'image' && content.url !== null && !content.hasFailed
      ? { url: content.url, size: activeMessage.attachment }
      : undefined;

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
    <ZoomableGallery
      pages={messages.map(({ id, attachment }) => ({
        id,
        render: (bounds) => (
          <GalleryPage
            file={attachment}
            bounds={bounds}
            photo={id === activeMessage.id ? photo : undefined}
            onPhotoError={content.handleLoadError}
          />
        ),
      }))}
      activePageId={activeMessage.id}
      photo={photo}
      onActivate={onActivate}
      onClose={onClose}
    >
      {renderOverlay()}
    </ZoomableGallery>
  );
}
