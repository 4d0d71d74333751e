import { EventEmitter } from 'node:events';

import { createStore } from 'zustand';

import type { MessagingDependencies } from '@/domains/messaging/messaging.types';
import { NetworkError } from '@/infrastructure/api/api.errors';
import type { HttpMethod, RequestOptions } from '@/infrastructure/api/api.types';
import type { RealtimeConnection, RealtimeStatus } from '@/infrastructure/realtime/realtime.connection';
import { RevalidationScheduler } from '@/infrastructure/realtime/revalidation.scheduler';

import type { BackendHost } from './mount-backend';

/** Handlers are typed where they are registered and called; in between, only their name relates the two. */
type Handler = (input: never) => unknown;

interface HeldResponse {
  deliver: () => void;
  drop: () => void;
}

/**
 * Connects one client to handlers without sockets, so that a test on fake timers decides when each response
 * arrives and which events are lost.
 */
export class SimulatedNetwork {
  /** Every request and client event, also those attempted offline. Names are like `get /sync` and `message:send`. */
  readonly calls: { name: string; input: unknown; timeMs: number }[] = [];
  /** While true, a call takes effect at once but its response waits for `deliverResponse` or `dropResponse`. */
  isHoldingResponses = false;
  isDroppingEvents = false;

  private readonly status = createStore<RealtimeStatus>(() => 'connected');
  private readonly handlers = new Map<string, Handler>();
  private readonly events = new EventEmitter();
  private readonly heldResponses: HeldResponse[] = [];

  readonly host: BackendHost = {
    handle: (method, pathTemplate, handler) => void this.handlers.set(`${method} ${pathTemplate}`, handler),
    realtime: {
      handle: (event, handler) => void this.handlers.set(event, handler),
      publish: (event, payload) => {
        if (this.isOnline() && !this.isDroppingEvents) this.events.emit(event, payload);
      },
    },
  };

  readonly api: MessagingDependencies['api'] = {
    get: this.createRequestMethod('get'),
    post: this.createRequestMethod('post'),
    put: this.createRequestMethod('put'),
    patch: this.createRequestMethod('patch'),
    delete: this.createRequestMethod('delete'),
    resolveUrl: (url) => url,
  };

  readonly realtime: Pick<RealtimeConnection, 'status' | 'revalidation' | 'emit' | 'subscribe'> = {
    status: this.status,
    revalidation: new RevalidationScheduler(),
    emit: (event, payload) => this.sendCall(event, payload),
    subscribe: (event, listener) => {
      this.events.on(event, listener);
      return () => void this.events.off(event, listener);
    },
  };

  isOnline() {
    return this.status.getState() === 'connected';
  }

  /** Going offline loses the held responses. */
  setOnline(isOnline: boolean) {
    this.status.setState(isOnline ? 'connected' : 'offline');
    if (!isOnline) this.heldResponses.splice(0).forEach((response) => response.drop());
  }

  getCalls(name: string) {
    return this.calls.filter((call) => call.name === name);
  }

  /** Runs `action` and loses the events that it publishes. */
  dropEventsOf(action: () => unknown) {
    this.isDroppingEvents = true;
    action();
    this.isDroppingEvents = false;
  }

  deliverResponse(index: number) {
    this.takeResponse(index)?.deliver();
  }

  dropResponse(index: number) {
    this.takeResponse(index)?.drop();
  }

  /** Delivers the held responses in order and holds no more. */
  releaseResponses() {
    this.isHoldingResponses = false;
    this.heldResponses.splice(0).forEach((response) => response.deliver());
  }

  private takeResponse(index: number) {
    return this.heldResponses.splice(index % this.heldResponses.length, 1).at(0);
  }

  private createRequestMethod(method: HttpMethod) {
    return <Body>(pathTemplate: string, ...[options]: [options?: RequestOptions]) =>
      this.sendCall<Body>(`${method} ${pathTemplate}`, { query: {}, ...options });
  }

  private async sendCall<Result>(name: string, input: unknown): Promise<Result> {
    this.calls.push({ name, input, timeMs: Date.now() });
    if (!this.isOnline()) throw new NetworkError(`${name} was not sent: the network is offline`);
    const arrival = this.isHoldingResponses ? this.holdResponse(name) : undefined;
    try {
      return (await this.handlers.get(name)?.(input as never)) as Result;
    } finally {
      await arrival;
    }
  }

  private holdResponse(name: string) {
    return new Promise<void>((resolve, reject) => {
      this.heldResponses.push({
        deliver: resolve,
        drop: () => reject(new NetworkError(`The response to ${name} was lost`)),
      });
    });
  }
}
