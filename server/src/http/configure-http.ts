import type { NestExpressApplication } from '@nestjs/platform-express';
import type { RequestHandler } from 'express';
import helmet from 'helmet';
import { FILES_PATH } from '../attachments/attachment-links.service.js';
import { HOUR_MS, SECOND_MS } from '../common/clock.js';
import type { Config } from '../config/config.js';
import { ApiError } from '../errors/api-error.js';
import { Metrics } from '../metrics/metrics.js';
import { isBypassingProxy } from './connection-policy.js';
import { createRequestObserver } from './request-observer.js';
import { createWebAppRouter } from './web-app.router.js';

export const MAX_BODY_SIZE_BYTES = 256 * 1024;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;
/** Enough for a 200 MB video at 0.5 Mbit/s. Node's default is five minutes. */
const REQUEST_TIMEOUT_MS = HOUR_MS;
/** Longer than the 60 s of common proxies, which answer 502 when a connection closes as they reuse it. */
const KEEP_ALIVE_TIMEOUT_MS = 65 * SECOND_MS;
/** Probes reach a node directly. */
const PROBE_PATHS = ['/health', '/health/live'];

function createSecurityHeaders(publicUrl: string): RequestHandler {
  return helmet({
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        baseUri: ["'none'"],
        connectSrc: ["'self'", 'blob:', publicUrl, publicUrl.replace(/^http/, 'ws')],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
        imgSrc: ["'self'", 'data:', 'blob:'],
        mediaSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        // The AAC encoder for voice notes is WebAssembly, in a worker that it creates from a blob.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        // react-native-web inserts its styles at run time.
        styleSrc: ["'self'", "'unsafe-inline'"],
      },
    },
    strictTransportSecurity: publicUrl.startsWith('https:'),
    xFrameOptions: { action: 'deny' },
  });
}

function createProxyCheck(config: Config): RequestHandler {
  return (request, _response, next) => {
    if (isBypassingProxy(request, config) && !PROBE_PATHS.includes(request.path)) {
      throw new ApiError('forbidden', `peer ${String(request.ip)} is not in TLS_PROXY_ADDRESSES`);
    }
    next();
  };
}

const preventCaching: RequestHandler = (_request, response, next) => {
  response.setHeader('Cache-Control', 'no-store');
  next();
};

/** Keeps the body parser from reading an uploaded JSON file. */
const treatBodyAsBinary: RequestHandler = (request, _response, next) => {
  request.headers['content-type'] = 'application/octet-stream';
  next();
};

export function configureHttp(app: NestExpressApplication, config: Config): void {
  app.set('trust proxy', config.tlsProxyAddresses);
  app.set('etag', false);
  app.getHttpServer().requestTimeout = REQUEST_TIMEOUT_MS;
  app.getHttpServer().keepAliveTimeout = KEEP_ALIVE_TIMEOUT_MS;
  app.use(createRequestObserver(app.get(Metrics)));
  app.use(createSecurityHeaders(config.publicUrl));
  app.use(createProxyCheck(config));
  app.enableCors({ origin: [config.publicUrl, ...config.allowedOrigins], maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  if (config.webDirectory !== null) {
    app.use(createWebAppRouter(config.webDirectory));
  }
  app.use(preventCaching);
  app.use(FILES_PATH, treatBodyAsBinary);
  app.useBodyParser('json', { limit: MAX_BODY_SIZE_BYTES });
}
