import { useEffect, useState } from 'react';

import { useSession } from '@/domains/session/session.provider';
import type { ExportFile } from '@/infrastructure/api/api.generated';
import { getTimeZone } from '@/infrastructure/dates/time-zone';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useDownload } from '@/infrastructure/files/use-download.hook';

import type { ExportSelection } from '../archive.types';

interface ExportRun {
  exportId?: string;
  status: 'idle' | 'running' | 'complete' | 'failed';
  percent: number;
  /** True once the app itself has received bytes, which it never does in a browser. */
  hasReceivedBytes?: boolean;
}

export interface ExportState extends ExportRun {
  startExport: (selection: ExportSelection, file: ExportFile) => void;
  /** Undefined once a browser has taken the download over. */
  cancelExport?: () => void;
}

const IDLE_RUN: ExportRun = { status: 'idle', percent: 0 };

/** An export has no known length, so its progress comes from the server as events. */
export function useExport(): ExportState {
  const { api, realtime } = useSession();
  const { createUuid } = useDependencies();
  const download = useDownload();
  const [run, setRun] = useState(IDLE_RUN);
  // A download that the app performs completes the run by itself, in case the socket missed the last event.
  if (run.status === 'running') {
    if (!run.hasReceivedBytes && download.progress?.transferredBytes)
      setRun({ ...run, hasReceivedBytes: true });
    if (run.hasReceivedBytes && download.progress === null) setRun({ ...run, status: 'complete' });
  }

  useEffect(() => {
    const updateRun = (exportId: string, update: Partial<ExportRun>): void =>
      setRun((current) => (current.exportId === exportId ? { ...current, ...update } : current));
    const subscriptions = [
      realtime.subscribe('archive:export-progress', ({ exportId, percent }) =>
        updateRun(exportId, { percent }),
      ),
      realtime.subscribe('archive:export-ended', ({ exportId, isComplete }) =>
        updateRun(exportId, { status: isComplete ? 'complete' : 'failed' }),
      ),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [realtime]);

  function startExport(selection: ExportSelection, { format, fileName, mime }: ExportFile): void {
    const exportId = createUuid();
    const query = { ...selection, format, exportId, timeZone: getTimeZone() };
    setRun({ exportId, status: 'running', percent: 0 });
    download.start({
      fileName,
      mime,
      action: 'save',
      onDismiss: () => setRun(IDLE_RUN),
      getUrl: async () => (await api.get('/archive/export-link', { query })).url,
    });
  }

  function cancelExport(): void {
    download.cancel();
    setRun(IDLE_RUN);
  }

  function getStatus(): ExportRun['status'] {
    if (download.hasFailed) return 'failed';
    // The server has sent everything, but a phone has yet to ask where to save it.
    return run.status === 'complete' && download.progress !== null ? 'running' : run.status;
  }

  return {
    ...run,
    status: getStatus(),
    startExport,
    cancelExport: download.progress === null ? undefined : cancelExport,
  };
}
