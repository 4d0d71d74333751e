import { Logger } from '@nestjs/common';
import type { Request, RequestHandler, Response } from 'express';
import { randomUUID } from 'node:crypto';
import type { Caller } from '../access/caller.js';
import { SECOND_MS } from '../common/clock.js';
import type { ErrorCode } from '../errors/errors.schemas.js';
import type { Metrics } from '../metrics/metrics.js';

const REQUEST_ID_HEADER = 'X-Request-Id';
const REQUEST_ID_PATTERN = /^[\w-]{8,64}$/;
/** nginx's status for a response that did not end. */
const CONNECTION_CLOSED_STATUS = 499;
/** Probes would fill the log, and tile requests show when someone looks at a map. */
const UNLOGGED_ROUTE_PATTERN = /^\/(health|maps\/tiles)/;

export type ObservedResponse = Response<unknown, { requestId?: string; errorCode?: ErrorCode }>;

const logger = new Logger('Http');

/** Keeps the id that a declared proxy assigned. Express fills `ips` only for such a proxy. */
function getRequestId(request: Request): string {
  const proxyRequestId = request.get(REQUEST_ID_HEADER) ?? '';
  return REQUEST_ID_PATTERN.test(proxyRequestId) && request.ips.length > 0 ? proxyRequestId : randomUUID();
}

/** Returns the route's pattern. The URL itself can hold a token, a search query or a phone number. */
function getRoutePattern({ route }: { route?: { path: string } }): string {
  return route?.path ?? 'other';
}

function getUserId({ caller }: Request & { caller?: Caller }): string | undefined {
  return caller?.userId;
}

/** Gives each request an id, and counts and logs it when its response closes. */
export function createRequestObserver(metrics: Metrics): RequestHandler {
  return (request, response: ObservedResponse, next) => {
    const stopTimer = metrics.requestDuration.startTimer();
    const { method, ip: clientAddress } = request;
    const requestId = getRequestId(request);
    response.locals.requestId = requestId;
    response.setHeader(REQUEST_ID_HEADER, requestId);
    response.once('close', () => {
      const route = getRoutePattern(request);
      const status = response.writableEnded ? response.statusCode : CONNECTION_CLOSED_STATUS;
      const durationMs = Math.round(stopTimer({ route }) * SECOND_MS);
      metrics.requests.inc({ method, route, status });
      if (!UNLOGGED_ROUTE_PATTERN.test(route)) {
        logger.log('request', {
          requestId,
          method,
          route,
          status,
          errorCode: response.locals.errorCode,
          durationMs,
          clientAddress,
          userId: getUserId(request),
        });
      }
    });
    next();
  };
}
