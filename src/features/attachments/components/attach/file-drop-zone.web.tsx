import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { BINARY_MIME } from '@/infrastructure/files/file-format.utils';
import type { LocalFile } from '@/infrastructure/files/files.types';

import type { FileDropZoneProps } from './file-drop-zone.types';

function toLocalFile(file: File): LocalFile {
  return {
    uri: URL.createObjectURL(file),
    fileName: file.name,
    mime: file.type || BINARY_MIME,
    sizeBytes: file.size,
  };
}

/** While its screen has the focus, takes the files that are dropped or pasted anywhere in the window. */
export function FileDropZone({ onReceive }: FileDropZoneProps): ReactElement | null {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const [isDragging, setIsDragging] = useState(false);

  const receiveFiles = useEffectEvent((event: Event, data: DataTransfer | null) => {
    setIsDragging(false);
    if (!data?.files.length) return;
    event.preventDefault();
    onReceive(Array.from(data.files, toLocalFile));
  });

  useEffect(() => {
    if (!isFocused) return undefined;

    function handleDragOver(event: DragEvent): void {
      if (!event.dataTransfer?.types.includes('Files')) return;
      event.preventDefault();
      setIsDragging(true);
    }

    function handleDragLeave({ relatedTarget }: DragEvent): void {
      if (relatedTarget === null) setIsDragging(false);
    }

    function handlePaste(event: ClipboardEvent): void {
      // Word and Excel add a picture of the copied text, and the text is what the user means to paste.
      const isRichText = ['text/plain', 'text/html'].every((type) =>
        event.clipboardData?.types.includes(type),
      );
      if (!isRichText) receiveFiles(event, event.clipboardData);
    }

    const subscription = new AbortController();
    const { signal } = subscription;
    document.addEventListener('dragover', handleDragOver, { signal });
    document.addEventListener('dragleave', handleDragLeave, { signal });
    document.addEventListener('drop', (event) => receiveFiles(event, event.dataTransfer), { signal });
    document.addEventListener('paste', handlePaste, { signal });
    return () => subscription.abort();
  }, [isFocused]);

  if (!isDragging) return null;
  return (
    <Modal transparent aria-label={t('attachments.dropHint')} onRequestClose={() => setIsDragging(false)}>
      <View className="flex-1 bg-background/90 p-6">
        <View className="flex-1 items-center justify-center gap-3 rounded-xl border-2 border-dashed border-accent">
          <Icon name="cloud-upload-outline" size={48} color="accent" />
          <AppText variant="subtitle" color="accent">
            {t('attachments.dropHint')}
          </AppText>
        </View>
      </View>
    </Modal>
  );
}
