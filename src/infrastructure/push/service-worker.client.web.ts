import { once } from 'es-toolkit/function';

import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { WorkerCommand, WorkerEvent } from './service-worker.types';

const WORKER_URL = '/app/service-worker.js';

/** On a first visit the page and its files load before the worker exists, so it is told to cache them. */
function cacheLoadedFiles({ active, scope }: ServiceWorkerRegistration): void {
  function cacheUrls(urlsToCache: string[]): void {
    active?.postMessage({ type: 'CACHE_URLS', payload: { urlsToCache } } satisfies WorkerCommand);
  }
  cacheUrls([scope]);
  new PerformanceObserver((entries) => {
    const urls = entries
      .getEntries()
      .map(({ name }) => name)
      .filter((url) => url.startsWith(scope));
    if (urls.length > 0) cacheUrls(urls);
  }).observe({ type: 'resource', buffered: true });
}

/** Installs the worker on the first call, and resolves once it is active. */
export const getWorkerRegistration = once(async (): Promise<ServiceWorkerRegistration> => {
  const isControlled = navigator.serviceWorker.controller !== null;
  if (!isControlled) await navigator.serviceWorker.register(WORKER_URL);
  const registration = await navigator.serviceWorker.ready;
  if (!isControlled) cacheLoadedFiles(registration);
  return registration;
});

export async function sendWorkerCommand(command: WorkerCommand): Promise<void> {
  (await getWorkerRegistration()).active?.postMessage(command);
}

export function subscribeToWorker(listener: (event: WorkerEvent) => void): Unsubscribe {
  const handleMessage = ({ data }: MessageEvent<WorkerEvent>): void => listener(data);
  navigator.serviceWorker?.addEventListener('message', handleMessage);
  return () => navigator.serviceWorker?.removeEventListener('message', handleMessage);
}
