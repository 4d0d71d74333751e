import { io, type Socket } from 'socket.io-client';
import { createStore } from 'zustand';

import { ApiError, isApiErrorBody, isSessionEndError, NetworkError } from '@/infrastructure/api/api.errors';
import type { ApiErrorBody, ClientEvents, ErrorCode, ServerEvents } from '@/infrastructure/api/api.generated';
import type { AppActivity } from '@/infrastructure/app-activity/app-activity.types';
import type { Connectivity } from '@/infrastructure/connectivity/connectivity.types';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';

import { RevalidationScheduler } from './revalidation.scheduler';

const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;
const INITIAL_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;
/** A connection counts as caused by the device for this long after a network change or a return to the foreground. */
const DEVICE_EVENT_WINDOW_MS = 15_000;

export type RealtimeStatus = 'connecting' | 'connected' | 'offline';

export interface RealtimeConnectionOptions {
  serverUrl: string;
  accessToken: string;
  connectivity: Connectivity;
  appActivity: AppActivity;
  /** Called when the server no longer accepts `accessToken`. */
  onSessionEnded: (code: ErrorCode) => void;
  acknowledgementTimeoutMs?: number;
}

type Acknowledgement = { ok: true } | { ok: false; error: ApiErrorBody };

/** One device's socket. Between `open` and `close` it reconnects by itself. */
export class RealtimeConnection {
  private readonly statusStore = createStore<RealtimeStatus>(() => 'connecting');
  readonly status: Observable<RealtimeStatus> = this.statusStore;

  private readonly revalidationScheduler = new RevalidationScheduler();
  /**
   * Notifies after each connection, for requests that can wait: at once when this device caused it, and with
   * jitter otherwise, because a server restart reconnects every device at the same time.
   */
  readonly revalidation: Pick<RevalidationScheduler, 'subscribe'> = this.revalidationScheduler;

  private readonly socket: Socket;
  private subscriptions: Unsubscribe[] = [];
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  private refusalCount = 0;
  private receivedPacketCount = 0;
  private lastDeviceEventAtMs = 0;

  constructor(private readonly options: RealtimeConnectionOptions) {
    this.socket = io(options.serverUrl, {
      auth: { token: options.accessToken },
      transports: ['websocket'],
      autoConnect: false,
      forceNew: true,
      reconnectionDelay: INITIAL_RECONNECT_DELAY_MS,
      reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
    });
    this.socket.on('connect', () => this.handleConnect());
    this.socket.on('disconnect', (reason) => this.handleDisconnect(reason));
    this.socket.on('connect_error', (error) => this.handleConnectError(error));
    this.socket.io.on('packet', () => {
      this.receivedPacketCount += 1;
    });
    this.subscribe('session:ended', ({ code }) => options.onSessionEnded(code));
  }

  open(): void {
    const { connectivity, appActivity } = this.options;
    this.subscriptions = [
      // Also when the network is lost: the socket would otherwise look connected until its ping timeout.
      connectivity.isOnline.subscribe(() => this.reconnectAfterDeviceEvent()),
      connectivity.networkType.subscribe(() => {
        if (this.socket.connected) this.reconnectAfterDeviceEvent();
      }),
      appActivity.state.subscribe((_state, previousState) => {
        if (previousState !== 'background') return;
        // A socket that died in the background can still report `connected` for a moment.
        this.lastDeviceEventAtMs = Date.now();
        if (!this.socket.connected) this.reconnect();
      }),
    ];
    this.reconnectAfterDeviceEvent();
  }

  close(): void {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(this.reconnectTimer);
    this.revalidationScheduler.cancelTimer();
    this.socket.disconnect();
  }

  /** Resolves with the acknowledgement. Rejects with NetworkError while disconnected; nothing is buffered. */
  async emit<Event extends keyof ClientEvents>(
    event: Event,
    payload: ClientEvents[Event]['payload'],
  ): Promise<ClientEvents[Event]['result']> {
    if (!this.socket.connected) throw new NetworkError(`${event} was not sent: the socket is disconnected`);

    const initialPacketCount = this.receivedPacketCount;
    const acknowledgement: Acknowledgement = await this.socket
      .timeout(this.options.acknowledgementTimeoutMs ?? ACKNOWLEDGEMENT_TIMEOUT_MS)
      .emitWithAck<string>(event, payload)
      .catch((cause: unknown) => {
        // Without any packet since the event, the socket is dead; its ping timeout would take 45 s to notice.
        if (this.socket.connected && this.receivedPacketCount === initialPacketCount) this.reconnect();
        throw new NetworkError(`${event} was not acknowledged`, { cause });
      });
    if (!acknowledgement.ok) {
      const error = new ApiError(acknowledgement.error);
      if (isSessionEndError(error)) this.options.onSessionEnded(error.code);
      throw error;
    }
    return acknowledgement;
  }

  subscribe<Event extends keyof ServerEvents>(
    event: Event,
    listener: (payload: ServerEvents[Event]) => void,
  ): Unsubscribe {
    this.socket.on<string>(event, listener);
    return () => {
      this.socket.off<string>(event, listener);
    };
  }

  /** Connects at once. Disconnecting first cancels the delay of Socket.IO's own reconnection. */
  private reconnect(): void {
    clearTimeout(this.reconnectTimer);
    this.socket.disconnect().connect();
    this.publishDisconnectedStatus();
  }

  private reconnectAfterDeviceEvent(): void {
    this.lastDeviceEventAtMs = Date.now();
    this.reconnect();
  }

  private handleConnect(): void {
    this.refusalCount = 0;
    this.statusStore.setState('connected');
    const isCausedByDevice = Date.now() - this.lastDeviceEventAtMs < DEVICE_EVENT_WINDOW_MS;
    this.lastDeviceEventAtMs = 0;
    if (isCausedByDevice) this.revalidationScheduler.notifyListeners();
    else this.revalidationScheduler.scheduleWithJitter();
  }

  private handleDisconnect(reason: Socket.DisconnectReason): void {
    // Socket.IO buffers an event that is emitted after a missed ping and would replay it out of order.
    this.socket.sendBuffer = [];
    this.publishDisconnectedStatus();
    if (reason === 'io server disconnect') this.scheduleReconnect();
  }

  private handleConnectError(error: Error): void {
    const refusal = 'data' in error && isApiErrorBody(error.data) ? new ApiError(error.data) : null;
    if (refusal && isSessionEndError(refusal)) this.options.onSessionEnded(refusal.code);
    else if (!this.socket.active) this.scheduleReconnect();
  }

  /** Socket.IO does not reconnect after the server closed the socket or refused the handshake. */
  private scheduleReconnect(): void {
    const delayMs = Math.min(INITIAL_RECONNECT_DELAY_MS * 2 ** this.refusalCount, MAX_RECONNECT_DELAY_MS);
    const jitterFactor = 0.5 + Math.random() / 2;
    this.refusalCount += 1;
    this.reconnectTimer = setTimeout(() => this.reconnect(), delayMs * jitterFactor);
  }

  private publishDisconnectedStatus(): void {
    this.statusStore.setState(this.options.connectivity.isOnline.getState() ? 'connecting' : 'offline');
  }
}
