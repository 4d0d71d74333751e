import type { RouteMatchCallbackOptions, WorkboxPlugin } from 'workbox-core';
import { ExpirationPlugin } from 'workbox-expiration';
import { registerRoute } from 'workbox-routing';
import { CacheFirst, NetworkFirst } from 'workbox-strategies';

declare const self: ServiceWorkerGlobalScope;

/** Expo puts a content hash in the name of every file in these directories. */
const IMMUTABLE_DIRECTORIES = ['_expo/static/', 'assets/'];
/** Exceeds one release's file count. Earlier releases' files are the least recently used, so they are evicted first. */
const MAX_FILE_COUNT = 100;
const MIN_SERVER_ERROR_STATUS = 500;
const MATCH_OPTIONS = { ignoreVary: true };

const appUrl = self.registration.scope;

/** Every screen's URL serves the same page. A proxy's error page counts as a network failure. */
const pagePlugin: WorkboxPlugin = {
  cacheKeyWillBeUsed: async () => appUrl,
  fetchDidSucceed: async ({ response }) => {
    if (response.status >= MIN_SERVER_ERROR_STATUS)
      throw new Error(`${response.url} has status ${response.status}`);
    return response;
  },
};

function isPageRequest({ url }: RouteMatchCallbackOptions): boolean {
  return url.href.startsWith(appUrl) && !url.pathname.includes('.');
}

function isImmutableFileRequest({ url, request }: RouteMatchCallbackOptions): boolean {
  const isImmutable = IMMUTABLE_DIRECTORIES.some((directory) => url.href.startsWith(appUrl + directory));
  return isImmutable && !request.headers.has('Range');
}

/**
 * Lets the app start offline. The page comes from the network whenever there is one, so a release is never
 * pinned. The API lies outside `appUrl` and matches no route.
 */
export function registerAppRoutes(): void {
  registerRoute(
    isImmutableFileRequest,
    new CacheFirst({
      cacheName: 'app-files',
      matchOptions: MATCH_OPTIONS,
      plugins: [new ExpirationPlugin({ maxEntries: MAX_FILE_COUNT, matchOptions: MATCH_OPTIONS })],
    }),
  );
  registerRoute(
    isPageRequest,
    new NetworkFirst({ cacheName: 'app-page', matchOptions: MATCH_OPTIONS, plugins: [pagePlugin] }),
  );
}
