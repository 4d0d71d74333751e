import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';
import { getRefusalMessage, type OutgoingFile } from '@/domains/messaging/attachments/attachment.rules';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import type { LocalFile } from '@/infrastructure/files/files.types';

import { prepareDocument, prepareMedia, type RefusedFile } from '../services/file-preparation.service';

interface PickedFiles {
  /** "media" also covers paste and drop. */
  source: 'media' | 'camera' | 'document';
  files: LocalFile[];
}

export interface FileSelection {
  source: PickedFiles['source'];
  files: OutgoingFile[];
  /** One line for each picked file that cannot be sent. */
  refusals: string[];
}

export interface FileSelectionState {
  selection: FileSelection | null;
  isPreparing: boolean;
  selectFiles: (picked: PickedFiles) => void;
  /** Deletes the temporary copies of `files` and removes them from the selection. */
  discardFiles: (files: OutgoingFile[]) => void;
  /** Ends the selection without deleting its files. */
  clearSelection: () => void;
}

/** Prepares the picked files and holds them until they are sent or discarded. */
export function useFileSelection(): FileSelectionState {
  const { t } = useTranslation();
  const showToast = useToast();
  const dependencies = useDependencies();
  const { fileStore } = dependencies;
  const [selection, setSelection] = useState<FileSelection | null>(null);

  function describeRefusal({ fileName, reason }: RefusedFile, includesName: boolean): string {
    const text = getRefusalMessage(t, reason);
    return includesName ? t('attachments.refusal.withName', { fileName, reason: text }) : text;
  }

  const selectAction = useAction(async ({ source, files: pickedFiles }: PickedFiles) => {
    const files: OutgoingFile[] = [];
    const refusals: string[] = [];
    // One at a time, because a decoded photo takes about 50 MB.
    for (const pickedFile of pickedFiles) {
      const file =
        source === 'document' ? prepareDocument(pickedFile) : await prepareMedia(pickedFile, dependencies);
      if ('reason' in file) {
        refusals.push(describeRefusal(file, pickedFiles.length > 1));
        fileStore.releaseFile(file.uri);
      } else {
        files.push(file);
      }
    }
    if (files.length > 0 || selection !== null)
      setSelection((current) => ({ source, files: [...(current?.files ?? []), ...files], refusals }));
    else if (refusals.length > 0) showToast(refusals.join('\n'), 'danger');
  });

  function discardFiles(discardedFiles: OutgoingFile[]): void {
    for (const { uri, posterUri } of discardedFiles) {
      fileStore.releaseFile(uri);
      if (posterUri !== undefined) fileStore.releaseFile(posterUri);
    }
    setSelection((current) => {
      const files = current?.files.filter((file) => !discardedFiles.includes(file)) ?? [];
      return current !== null && files.length > 0 ? { ...current, files } : null;
    });
  }

  return {
    selection,
    isPreparing: selectAction.isRunning,
    selectFiles: selectAction.run,
    discardFiles,
    clearSelection: () => setSelection(null),
  };
}
