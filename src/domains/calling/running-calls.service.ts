import { createStore } from 'zustand';

import type { Call } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';

import { findParticipant, isJoinable } from './call.rules';
import { callingQueryKeys } from './calling.query-keys';
import type { CallingDependencies } from './calling.types';

export interface RunningCallsState {
  /** The calls that the user can answer or join, by id. */
  calls: ReadonlyMap<string, Call>;
  /** The calls that ring on this device, the oldest first. */
  ringingCallIds: string[];
}

/** Follows the calls that ring the user or run in their conversations, and keeps the history current. */
export class RunningCallsService {
  private readonly store = createStore<RunningCallsState>(() => ({ calls: new Map(), ringingCallIds: [] }));
  readonly state: Observable<RunningCallsState> = this.store;

  /** Also kept for ended calls, so that a late event or response cannot make one ring again. */
  private readonly latestRevisions = new Map<string, number>();
  private readonly ringTimers = new Map<string, ReturnType<typeof setTimeout>>();

  constructor(private readonly dependencies: CallingDependencies) {}

  start(): Unsubscribe {
    const { realtime } = this.dependencies;
    const synchroniseCalls = (): void => {
      if (realtime.status.getState() === 'connected') this.fetchCalls().catch(logBackgroundError);
    };
    const subscriptions = [
      realtime.subscribe('call:ring', (call) => this.applyCall(call)),
      realtime.subscribe('call:updated', (call) => this.applyCall(call)),
      realtime.subscribe('call:ended', (call) => this.applyCall(call)),
      realtime.subscribe('call:history-changed', () => this.refreshHistory()),
      realtime.revalidation.subscribe(() => this.refreshHistory()),
      realtime.status.subscribe(synchroniseCalls),
    ];
    synchroniseCalls();
    return () => {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      this.ringTimers.forEach((timer) => clearTimeout(timer));
    };
  }

  applyCall(call: Call): void {
    if (call.revision <= (this.latestRevisions.get(call.id) ?? 0)) return;
    this.latestRevisions.set(call.id, call.revision);
    if (!isJoinable(call, this.dependencies.userId)) {
      this.removeCall(call.id);
      return;
    }
    this.store.setState(({ calls }) => ({ calls: new Map(calls).set(call.id, call) }));
    const ringTimeoutMs = findParticipant(call, this.dependencies.userId)?.ringTimeoutMs;
    if (ringTimeoutMs) this.startRinging(call.id, ringTimeoutMs);
    else this.stopRinging(call.id);
  }

  stopRinging(callId: string): void {
    clearTimeout(this.ringTimers.get(callId));
    this.ringTimers.delete(callId);
    this.store.setState({ ringingCallIds: [...this.ringTimers.keys()] });
  }

  /** The timer stops the ringing on a device that loses its connection and never receives `call:ended`. */
  private startRinging(callId: string, timeoutMs: number): void {
    clearTimeout(this.ringTimers.get(callId));
    const timer = setTimeout(() => this.stopRinging(callId), timeoutMs);
    this.ringTimers.set(callId, timer);
    this.store.setState({ ringingCallIds: [...this.ringTimers.keys()] });
  }

  private removeCall(callId: string): void {
    this.stopRinging(callId);
    this.store.setState(({ calls }) => ({ calls: new Map([...calls].filter(([id]) => id !== callId)) }));
  }

  private async fetchCalls(): Promise<void> {
    // A call that an event adds during the request can be newer than the response.
    const knownIds = [...this.store.getState().calls.keys()];
    const { items } = await this.dependencies.api.get('/calls/running');
    knownIds.filter((id) => !items.some((call) => call.id === id)).forEach((id) => this.removeCall(id));
    items.forEach((call) => this.applyCall(call));
  }

  private refreshHistory(): void {
    void this.dependencies.queryClient.invalidateQueries({ queryKey: callingQueryKeys.history });
  }
}
