import { clientsClaim } from 'workbox-core';

import { registerAppRoutes } from './app-cache';
import { registerNotificationListeners } from './notifications';

declare const self: ServiceWorkerGlobalScope;

// The worker holds no state of a release, so a new version can take over open tabs at once.
void self.skipWaiting();
clientsClaim();

registerAppRoutes();
registerNotificationListeners();
