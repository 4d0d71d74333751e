import { useCallback, useRef, useState } from 'react';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import type { Download, TransferProgress } from './files.types';

interface DownloadRequest extends Pick<Download, 'fileName' | 'mime'>, Partial<Pick<Download, 'action'>> {
  /** Returns a new signed link. */
  getUrl: () => Promise<string>;
  /** Called when the user closed the system's picker without saving. */
  onDismiss?: () => void;
  /** Called when the download has succeeded, failed or been cancelled. */
  onEnd?: () => void;
}

export interface DownloadState {
  start: (request: DownloadRequest) => void;
  /** Keeps its identity across renders. */
  cancel: () => void;
  /** Null while no download is running. */
  progress: TransferProgress | null;
  /** For a caller inside a modal, which covers the toast. */
  hasFailed: boolean;
}

/** Downloads a file and hands it to the system. A failure is reported in a toast. */
export function useDownload(): DownloadState {
  const { fileStore } = useDependencies();
  const abortControllerRef = useRef<AbortController>(null);
  const [progress, setProgress] = useState<TransferProgress | null>(null);
  const [hasFailed, setHasFailed] = useState(false);

  const download = useAction(async (request: DownloadRequest) => {
    const { getUrl, fileName, mime, action = 'share', onDismiss, onEnd } = request;
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    setProgress({ transferredBytes: 0, totalBytes: null });
    setHasFailed(false);
    try {
      const url = await getUrl();
      if (signal.aborted) return;
      const outcome = await fileStore.saveDownload(
        { url, fileName, mime, action },
        { signal, onProgress: setProgress },
      );
      if (outcome === 'dismissed') onDismiss?.();
    } catch (error) {
      if (signal.aborted) return;
      setHasFailed(true);
      throw error;
    } finally {
      setProgress(null);
      onEnd?.();
    }
  });

  const cancel = useCallback(() => abortControllerRef.current?.abort(), []);

  return { start: download.run, cancel, progress, hasFailed };
}
