import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import type { ApiPath, ApiRequest, ApiResponse, HttpMethod } from '@/infrastructure/api/api.types';

import { buildApiError, buildOrganisation } from './account.builders';
import { getErrorStatus, toErrorBody } from './stub-errors';
import { StubRealtimeServer } from './stub-realtime-server';
import { addTeardown } from './teardown';

type Field<Request, Name> = Name extends keyof Request ? NonNullable<Request[Name]> : never;
/** Path and query parameters arrive as strings. */
type Serialised<Parameters> = { [Name in keyof Parameters]: string };

export interface StubRequest<Method extends HttpMethod, Path extends ApiPath<Method>> {
  path: Serialised<Field<ApiRequest<Method, Path>, 'path'>>;
  query: Serialised<Field<ApiRequest<Method, Path>, 'query'>>;
  body: Field<ApiRequest<Method, Path>, 'body'>;
  headers: IncomingHttpHeaders;
}

interface Route {
  method: HttpMethod;
  pathTemplate: string;
  pattern: RegExp;
  handler: (request: unknown) => unknown;
}

/** A loopback HTTP server whose handlers are typed by the generated API types. */
export class StubServer {
  private readonly httpServer = createServer(
    (request, response) => void this.sendResponse(request, response),
  );
  private readonly routes: Route[] = [];
  private readonly requests: { route: Route; request: unknown }[] = [];
  private isReachable = true;

  readonly realtime = new StubRealtimeServer(this.httpServer);
  url = '';

  /** Sets or replaces the handler of an operation. It rejects the request by throwing an ApiError. */
  handle<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    pathTemplate: Path,
    handler: (
      request: StubRequest<Method, Path>,
    ) => NoInfer<ApiResponse<Method, Path> | Promise<ApiResponse<Method, Path>>>,
  ) {
    this.routes.unshift({
      method,
      pathTemplate,
      pattern: new RegExp(`^${pathTemplate.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`),
      handler: (request) => handler(request as StubRequest<Method, Path>),
    });
  }

  /** Makes an operation fail with `error`. */
  reject<Method extends HttpMethod>(method: Method, pathTemplate: ApiPath<Method>, error: Error) {
    this.handle(method, pathTemplate, () => Promise.reject(error));
  }

  getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(method: Method, pathTemplate: Path) {
    return this.requests
      .filter(({ route }) => route.method === method && route.pathTemplate === pathTemplate)
      .map(({ request }) => request as StubRequest<Method, Path>);
  }

  /** While unreachable, requests lose their connection and no socket is accepted. */
  setReachable(isReachable: boolean) {
    this.isReachable = isReachable;
    this.realtime.refuseConnections(isReachable ? null : 'service_unavailable');
    if (!isReachable) this.realtime.dropConnections();
  }

  async listen() {
    await once(this.httpServer.listen(0, '127.0.0.1'), 'listening');
    this.url = `http://127.0.0.1:${(this.httpServer.address() as AddressInfo).port}`;
  }

  async close() {
    this.isReachable = false;
    const closing = this.realtime.close();
    this.httpServer.closeAllConnections();
    await closing;
  }

  private async sendResponse(request: IncomingMessage, response: ServerResponse) {
    if (!this.isReachable) return response.destroy();
    response.setHeader('Content-Type', 'application/json').setHeader('Connection', 'close');
    try {
      const body = await this.runHandler(request);
      response.writeHead(body === undefined ? 204 : 200).end(JSON.stringify(body));
    } catch (error) {
      if (request.socket.destroyed) return;
      response.writeHead(getErrorStatus(error)).end(JSON.stringify(toErrorBody(error)));
    }
  }

  private async runHandler(message: IncomingMessage) {
    const { pathname, searchParams } = new URL(message.url ?? '/', this.url);
    const route = this.routes.find(
      ({ method, pattern }) => method.toUpperCase() === message.method && pattern.test(pathname),
    );
    if (!route)
      throw buildApiError('not_found', { message: `No stub handles ${message.method} ${pathname}` });

    const pathParameters = Object.entries(route.pattern.exec(pathname)?.groups ?? {});
    const bodyText = await text(message);
    const isJson = bodyText !== '' && message.headers['content-type'] !== 'text/csv';
    const request = {
      path: Object.fromEntries(pathParameters.map(([name, value]) => [name, decodeURIComponent(value)])),
      query: Object.fromEntries(searchParams),
      body: isJson ? JSON.parse(bodyText) : bodyText || undefined,
      headers: message.headers,
    };
    this.requests.push({ route, request });
    return route.handler(request);
  }
}

/** Starts the server of an organisation without conversations. It closes after the current test. */
export async function startStubServer() {
  const server = new StubServer();
  server.handle('get', '/org', () => buildOrganisation());
  server.handle('post', '/auth/logout', () => undefined);
  server.handle('get', '/users', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/conversations', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/calls', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/calls/running', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/calls/missed', () => ({ unseenCount: 0 }));
  server.handle('get', '/meetings', () => ({ items: [], nextCursor: null }));
  server.handle('get', '/push/config', () => ({ hasRelay: false, webPushPublicKey: null }));
  server.handle('get', '/sync', () => ({ items: [], serverTime: new Date().toISOString() }));
  server.realtime.handle('presence:subscribe', () => ({ ok: true, items: [] }));
  await server.listen();
  addTeardown(() => server.close());
  return server;
}
