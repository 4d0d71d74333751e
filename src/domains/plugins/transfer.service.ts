import type { ApiClient } from '@/infrastructure/api/api.client';
import { ApiError, isRetryableError } from '@/infrastructure/api/api.errors';
import type { TransferRequest, TransferResult } from '@/infrastructure/api/api.generated';

const POLL_INTERVAL_MS = 300;
const OUTAGE_TIMEOUT_MS = 30_000;

interface TransferOptions {
  /** The server performs a transfer once for each `id`, so a failed call can be repeated with it. */
  id: string;
  request: TransferRequest;
  /** Cancels the transfer on the server. */
  signal: AbortSignal;
  onProgress: (fraction: number) => void;
}

/** Has the server copy between Sotto and a drive or mailbox. Resolves with null when that was cancelled in time. */
export async function runTransfer(
  api: Pick<ApiClient, 'get' | 'put' | 'delete'>,
  { id, request, signal, onProgress }: TransferOptions,
): Promise<TransferResult | null> {
  const path = { id };
  let status = await api.put('/plugins/transfers/{id}', { path, body: request });
  let lastAnswerMs = Date.now();
  while (status.state === 'running' || status.state === 'cancelling') {
    onProgress(status.progress);
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
    try {
      status = await (signal.aborted
        ? api.delete('/plugins/transfers/{id}', { path })
        : api.get('/plugins/transfers/{id}', { path }));
      lastAnswerMs = Date.now();
    } catch (error) {
      // The server continues meanwhile, so a short outage is not the transfer's failure.
      if (!isRetryableError(error) || Date.now() - lastAnswerMs > OUTAGE_TIMEOUT_MS) throw error;
    }
  }
  if (status.errorCode !== null)
    throw new ApiError({ code: status.errorCode, message: `transfer ${id} failed` });
  return status.result;
}
