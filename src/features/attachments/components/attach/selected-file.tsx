import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import type { OutgoingFile } from '@/domains/messaging/attachments/attachment.rules';

import { AttachmentImage } from '../attachment-image';
import { DocumentCard } from '../document-card';
import { VideoBadge } from '../video-badge';

interface SelectedFileProps {
  file: OutgoingFile;
  /** Undefined for the only file, which is shown large. */
  onRemove?: () => void;
}

export function SelectedFile({ file, onRemove }: SelectedFileProps): ReactElement {
  const { t } = useTranslation();
  const imageUri = file.kind === 'image' ? file.uri : file.posterUri;
  const removeButton = onRemove && (
    <IconButton
      icon="close"
      iconSize={18}
      iconColor={imageUri === undefined ? 'foreground-muted' : 'on-primary'}
      label={t('attachments.preview.remove', { fileName: file.fileName })}
      onPress={onRemove}
    />
  );

  if (imageUri === undefined) {
    return (
      <View className="w-full flex-row items-center p-1">
        <View className="flex-1">
          <DocumentCard file={file} />
        </View>
        {removeButton}
      </View>
    );
  }
  return (
    <View className={clsx('p-1', onRemove ? 'h-40 w-1/2' : 'h-80 w-full')}>
      <View
        role="img"
        aria-label={file.fileName}
        className="flex-1 overflow-hidden rounded-md border border-divider bg-surface"
      >
        <AttachmentImage url={imageUri} contentFit={onRemove ? 'cover' : 'contain'} />
        {file.kind === 'video' && <VideoBadge durationMs={file.durationMs ?? null} />}
      </View>
      {removeButton && (
        <View className="absolute end-1 top-1">
          <View className="absolute inset-2 rounded-full bg-scrim/70" />
          {removeButton}
        </View>
      )}
    </View>
  );
}
