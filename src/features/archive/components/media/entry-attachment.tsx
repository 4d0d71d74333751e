import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { useSession } from '@/domains/session/session.provider';
import { DocumentCard } from '@/features/attachments/components/document-card';
import type { ArchivedAttachment, ArchiveEntry } from '@/infrastructure/api/api.generated';
import { formatFileSize } from '@/infrastructure/i18n/format-file-size';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { ArchivedMediaViewer } from './archived-media-viewer';

const MEDIA_ICONS = { image: 'image', video: 'play', voice: 'mic' } as const;

interface EntryAttachmentProps {
  entry: ArchiveEntry;
  file: ArchivedAttachment;
}

/** Shows no thumbnail, because the audit log records every link to a file as an opening of it. */
export function EntryAttachment({ entry, file }: EntryAttachmentProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const { kind } = entry;

  async function fetchUrl(): Promise<string> {
    const path = { id: entry.folderId, entryNumber: entry.entryNumber };
    return (await api.get('/archive/folders/{id}/entries/{entryNumber}/attachment-link', { path })).url;
  }

  if (kind !== 'image' && kind !== 'video' && kind !== 'voice')
    return <DocumentCard file={file} getUrl={fetchUrl} />;
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setIsViewerOpen(true)}
        className="flex-row items-center gap-2.5 rounded-md bg-accent/5 p-1.5 pe-3.5 hover:bg-accent/10 active:opacity-70"
      >
        <View className="h-11 w-11 items-center justify-center rounded-sm bg-primary">
          <Icon name={MEDIA_ICONS[kind]} color="on-primary" />
        </View>
        <View className="shrink">
          <AppText variant="secondary" weight="semibold">
            {t(`archive.media.open.${kind}`)}
          </AppText>
          <AppText variant="caption" color="foreground-muted" numberOfLines={2}>
            {joinDetails([file.fileName, formatFileSize(t, file.sizeBytes)])}
          </AppText>
        </View>
      </Pressable>
      {isViewerOpen && (
        <ArchivedMediaViewer
          entry={entry}
          file={file}
          getUrl={fetchUrl}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}
