import type { Device } from '../devices/devices.schemas.js';
import { ApiError } from '../errors/api-error.js';
import type { PushMessage } from './push.schemas.js';

export interface PushRequest {
  platform: Device['platform'];
  pushEndpoint: string;
  message: PushMessage;
  timeToLiveSeconds: number;
}

export interface PushOutcome {
  /** Only `failed` is retried, and only `endpointGone` removes the endpoint. */
  status: 'sent' | 'failed' | 'rejected' | 'endpointGone';
  /** The minimum delay before a retry, if the service states one. */
  retryAfterMs?: number;
}

export interface PushSender {
  readonly isEnabled: boolean;
  /** Throws `validation_failed` unless this sender can deliver to `pushEndpoint`. */
  assertValidEndpoint(pushEndpoint: string): void;
  /** Resolves with the outcome of each of `requests`, in order. Never rejects. */
  sendBatch(requests: PushRequest[]): Promise<PushOutcome[]>;
}

export function createEndpointError(reason: string): ApiError {
  return new ApiError('validation_failed', `pushEndpoint ${reason}`, { field: 'pushEndpoint' });
}

/** Rejects on a redirect, which could lead to a host that the operator has not allowed. */
export function postToPushService(
  url: string | URL,
  request: Pick<RequestInit, 'headers' | 'body'>,
  timeoutMs: number,
): Promise<Response> {
  return fetch(url, {
    ...request,
    method: 'POST',
    redirect: 'error',
    signal: AbortSignal.timeout(timeoutMs),
  });
}
