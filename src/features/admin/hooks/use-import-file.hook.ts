import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/domains/session/session.provider';
import type { ImportPreview } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import type { LocalFile } from '@/infrastructure/files/files.types';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { IMPORT_TIMEOUT_MS } from '../admin.constants';
import { describeFileError, MAX_IMPORT_SIZE_BYTES } from '../rules/import-message.rules';

export interface PreviewedFile {
  fileName: string;
  csvBytes: Uint8Array;
  preview: ImportPreview;
}

interface FileChoice {
  file?: PreviewedFile;
  /** Why the chosen file has no preview. */
  errorMessage?: string;
}

interface ImportFile extends FileChoice {
  isLoading: boolean;
  chooseFile: () => void;
}

/** Lets the admin choose a file and has the server check it. Cancelling the picker keeps the previous choice. */
export function useImportFile(): ImportFile {
  const { t } = useTranslation();
  const { api } = useSession();
  const { filePicker, fileStore } = useDependencies();
  const [choice, setChoice] = useState<FileChoice>({});
  const showError = (error: unknown): void => setChoice({ errorMessage: getErrorMessage(t, error) });

  const previewRequest = useMutation({
    mutationFn: async ({ uri, fileName, sizeBytes }: LocalFile): Promise<FileChoice> => {
      if (sizeBytes > MAX_IMPORT_SIZE_BYTES) return { errorMessage: t('admin.import.fileTooLarge') };
      const csvBytes = await fileStore.readBytes(uri);
      const preview = await api.post('/admin/users/import-preview', {
        csvBytes,
        timeoutMs: IMPORT_TIMEOUT_MS,
      });
      if (preview.fileError) return { errorMessage: describeFileError(t, preview.fileError) };
      return { file: { fileName, csvBytes, preview } };
    },
    onSuccess: (result) => setChoice(result),
    onError: showError,
    onSettled: (_result, _error, { uri }) => fileStore.releaseFile(uri),
  });

  async function pickFile(): Promise<void> {
    // Platforms disagree on the MIME type of a CSV file, so a filter would hide valid ones.
    const [file] = await filePicker.pickDocuments({ allowsMultiple: false });
    if (file) previewRequest.mutate(file);
  }

  return {
    ...choice,
    isLoading: previewRequest.isPending,
    chooseFile: () => void pickFile().catch(showError),
  };
}
