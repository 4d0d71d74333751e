import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import type { OutgoingFile } from '@/domains/messaging/attachments/attachment.rules';

import type { FileSelection } from '../../hooks/use-file-selection.hook';
import { keepsMetadata } from '../../services/file-preparation.service';
import { SelectedFile } from './selected-file';

interface FilePreviewSheetProps {
  selection: FileSelection;
  onDiscard: (files: OutgoingFile[]) => void;
  onRetake: () => void;
  /** The caption field and the send button. */
  children: ReactNode;
}

export function FilePreviewSheet({
  selection,
  onDiscard,
  onRetake,
  children,
}: FilePreviewSheetProps): ReactElement {
  const { t } = useTranslation();
  const { source, files, refusals } = selection;
  const namesWithMetadata =
    source === 'media' ? files.filter(keepsMetadata).map((file) => file.fileName) : [];
  return (
    <Sheet title={t('attachments.preview.title', { count: files.length })} onClosed={() => onDiscard(files)}>
      <ScrollView keyboardShouldPersistTaps="handled" className="max-h-[420px] shrink grow-0">
        {refusals.length > 0 && (
          <View className="px-4 py-1">
            <InlineAlert message={refusals.join('\n')} />
          </View>
        )}
        {namesWithMetadata.length > 0 && (
          <View className="px-4 py-1">
            <InlineAlert
              tone="warning"
              icon="location-outline"
              message={t('attachments.preview.metadata', {
                count: namesWithMetadata.length,
                fileNames: namesWithMetadata.join(t('ui.listSeparator')),
              })}
            />
          </View>
        )}
        <View className="flex-row flex-wrap px-3">
          {files.map((file) => (
            <SelectedFile
              key={file.uri}
              file={file}
              onRemove={files.length > 1 ? () => onDiscard([file]) : undefined}
            />
          ))}
        </View>
        {source === 'camera' && (
          <SheetAction icon="camera-outline" label={t('attachments.preview.retake')} onSelect={onRetake} />
        )}
      </ScrollView>
      {children}
    </Sheet>
  );
}
