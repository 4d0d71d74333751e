import { useQuery } from '@tanstack/react-query';
import { lazy, type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { DarkSchemeView } from '@/components/ui/dark-scheme-view';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Spinner } from '@/components/ui/spinner';
import { FullScreenModal } from '@/features/attachments/components/full-screen-modal';
import { describeDownload, TransferButton } from '@/features/attachments/components/transfer-button';
import { LoadFailure } from '@/features/attachments/components/viewer/load-failure';
import { PhotoImage } from '@/features/attachments/components/viewer/photo-image';
import type { ArchivedAttachment, ArchiveEntry } from '@/infrastructure/api/api.generated';
import type { Dimensions } from '@/infrastructure/files/files.types';
import { useDownload } from '@/infrastructure/files/use-download.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { CallAudioGuard } from './call-audio-guard';

const VideoPlayer = lazy(() => import('@/features/attachments/components/viewer/video-player'));
const ZoomableGallery = lazy(() => import('@/features/attachments/components/viewer/zoomable-gallery'));

interface ArchivedMediaViewerProps {
  entry: ArchiveEntry;
  file: ArchivedAttachment;
  /** Returns a new signed link. */
  getUrl: () => Promise<string>;
  onClose: () => void;
}

/** An entry records no duration, so a voice note plays in the system's player, which reads it from the file. */
export function ArchivedMediaViewer({
  entry,
  file,
  getUrl,
  onClose,
}: ArchivedMediaViewerProps): ReactElement {
  const { t } = useTranslation();
  const download = useDownload();
  const transfer = describeDownload(t, download);
  const [loadErrorCount, setLoadErrorCount] = useState(0);
  const link = useQuery({
    queryKey: ['archived-media-link', entry.id],
    queryFn: getUrl,
    // Every opening is in the audit log once.
    gcTime: 0,
    staleTime: 'static',
    retry: false,
  });

  /** A player does not reveal a 403, so the first failure of any kind may be an expired link. */
  function handleLoadError(): void {
    setLoadErrorCount(loadErrorCount + 1);
    if (loadErrorCount === 0) void link.refetch();
  }

  function retryLoad(): void {
    setLoadErrorCount(1);
    void link.refetch();
  }

  function renderPhoto(url: string): ReactElement {
    // An entry records no dimensions.
    const photo = { url, size: {} };
    const renderPage = (bounds: Dimensions): ReactElement => (
      <View accessible role="img" aria-label={file.fileName} style={bounds}>
        <PhotoImage {...photo} onError={handleLoadError} />
      </View>
    );
    return (
      <ZoomableGallery
        pages={[{ id: file.id, render: renderPage }]}
        activePageId={file.id}
        photo={photo}
        onClose={onClose}
      />
    );
  }

  function renderContent(): ReactElement {
    if (!link.isFetching && (link.isError || loadErrorCount > 1)) return <LoadFailure onRetry={retryLoad} />;
    if (link.isFetching || link.data === undefined) return <Spinner color="on-primary" />;
    if (entry.kind === 'image') return renderPhoto(link.data);
    return (
      <CallAudioGuard>
        <VideoPlayer url={link.data} onError={handleLoadError} />
        {entry.kind === 'voice' && (
          <DarkSchemeView className="pointer-events-none absolute top-[20%]">
            <Avatar id={entry.senderId} name={entry.senderName} icon="mic" size={112} />
          </DarkSchemeView>
        )}
      </CallAudioGuard>
    );
  }

  const saveButton = (
    <IconButton
      icon="download-outline"
      iconColor="on-primary"
      label={t('common.save')}
      onPress={() => download.start({ ...file, action: 'save', getUrl })}
    />
  );
  return (
    <FullScreenModal
      title={entry.senderName}
      subtitle={joinDetails([`#${entry.entryNumber}`, file.fileName])}
      actions={transfer ? <TransferButton {...transfer} /> : saveButton}
      onClose={onClose}
    >
      {download.hasFailed && <InlineAlert shape="banner" message={t('attachments.viewer.downloadFailed')} />}
      <View className="flex-1 items-center justify-center overflow-hidden">
        <Suspense fallback={<Spinner color="on-primary" />}>{renderContent()}</Suspense>
      </View>
    </FullScreenModal>
  );
}
