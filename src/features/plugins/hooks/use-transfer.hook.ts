import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { runTransfer } from '@/domains/plugins/transfer.service';
import { useSession } from '@/domains/session/session.provider';
import type { TransferRequest, TransferResult } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

export interface TransferState {
  start: (request: TransferRequest, onCompleted: (result: TransferResult) => void) => void;
  cancel: () => void;
  isRunning: boolean;
  /** From 0 to 1. */
  progress: number;
  error: Error | null;
  clearError: () => void;
}

/** Sends a message or file out of Sotto. Unmounting cancels it. */
export function useTransfer(): TransferState {
  const { api } = useSession();
  const { createUuid } = useDependencies();
  const [progress, setProgress] = useState(0);
  const attemptRef = useRef<{ id: string; requestKey: string; controller: AbortController }>(null);

  const transfer = useMutation({
    mutationFn: (request: TransferRequest) => {
      const requestKey = JSON.stringify(request);
      // After a lost response, the same id keeps the server from sending it twice.
      const id = attemptRef.current?.requestKey === requestKey ? attemptRef.current.id : createUuid();
      const controller = new AbortController();
      attemptRef.current = { id, requestKey, controller };
      setProgress(0);
      return runTransfer(api, { id, request, signal: controller.signal, onProgress: setProgress });
    },
  });

  useEffect(() => () => attemptRef.current?.controller.abort(), []);

  return {
    start: (request, onCompleted) => {
      if (!transfer.isPending)
        transfer.mutate(request, { onSuccess: (result) => result && onCompleted(result) });
    },
    cancel: () => attemptRef.current?.controller.abort(),
    isRunning: transfer.isPending,
    progress,
    error: transfer.error,
    clearError: transfer.reset,
  };
}
