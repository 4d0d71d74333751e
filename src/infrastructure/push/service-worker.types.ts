import type { PushMessage, PushNotification } from '@/infrastructure/api/api.generated';

import type { PushAction } from './push.types';

/** From a tab to the service worker. `dismiss` without a tag removes every notification. */
export type WorkerCommand =
  | { type: 'show'; message: PushMessage }
  | { type: 'dismiss'; tag?: string }
  // Workbox's router defines and handles this command.
  | { type: 'CACHE_URLS'; payload: { urlsToCache: string[] } };

/** From the service worker to a tab. */
export type WorkerEvent =
  { type: 'notification'; notification: PushNotification } | { type: 'action'; action: PushAction };
