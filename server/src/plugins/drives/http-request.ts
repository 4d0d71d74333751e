import http, { type IncomingMessage, type RequestOptions } from 'node:http';
import https from 'node:https';
import { pipeline } from 'node:stream/promises';
import { createStatusError, toProviderError } from '../provider-errors.js';

const MAX_REDIRECT_COUNT = 3;

export interface HttpRequest extends Pick<RequestOptions, 'method' | 'signal'> {
  headers?: Record<string, string | number>;
  body?: Buffer[] | AsyncIterable<Buffer>;
}

function sendSingleRequest(url: URL, { body = [], ...options }: HttpRequest): Promise<IncomingMessage> {
  return new Promise((resolve, reject) => {
    const rejectRequest = (error: unknown): void => reject(toProviderError(error));
    // No keep-alive: a connection that the server has closed meanwhile would fail a healthy request.
    const request = (url.protocol === 'https:' ? https : http).request(
      url,
      { ...options, agent: false },
      resolve,
    );
    request.on('error', rejectRequest);
    pipeline(body, request).catch(rejectRequest);
  });
}

/** Returns a 2xx response. A redirect is followed only within the origin, and only if the body can be resent. */
export async function sendHttpRequest(
  url: URL,
  request: HttpRequest,
  redirectCount = 0,
): Promise<IncomingMessage> {
  const response = await sendSingleRequest(url, request);
  const {
    statusCode = 0,
    headers: { location },
  } = response;
  if (statusCode >= 200 && statusCode < 300) {
    return response;
  }
  response.destroy();
  const error = createStatusError(statusCode);
  const canResend = redirectCount < MAX_REDIRECT_COUNT && Array.isArray(request.body ?? []);
  const target = error.code === 'plugin_redirected' && location ? URL.parse(location, url.href) : null;
  if (canResend && target?.origin === url.origin) {
    return sendHttpRequest(target, request, redirectCount + 1);
  }
  throw error;
}
