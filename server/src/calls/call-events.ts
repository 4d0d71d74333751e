import { Injectable, Logger } from '@nestjs/common';
import type { RingOutcome } from './call-socket.schemas.js';
import type { Call } from './calls.schemas.js';

export interface RingChange {
  /** `missed` also covers a cancelled call and a callee who was busy. */
  type: 'ring' | RingOutcome;
  /** The user who was rung. */
  userId: string;
  /** Null when a phone calls. */
  callerId: string | null;
}

export interface RingEvent extends RingChange {
  call: Call;
}

type RingListener = (event: RingEvent) => Promise<void> | void;

/** Lets other modules react to calls without the call module importing them. */
@Injectable()
export class CallEvents {
  private readonly logger = new Logger(CallEvents.name);
  private readonly ringListeners: RingListener[] = [];
  private readonly phoneCallListeners: (() => void)[] = [];

  /** Calls `listener` when a user starts or stops ringing: after the commit, on the node that made the change. */
  onRingChanged(listener: RingListener): void {
    this.ringListeners.push(listener);
  }

  /** Calls `listener` after each committed change to a call that has had a phone, on the node that made it. */
  onPhoneCallChanged(listener: () => void): void {
    this.phoneCallListeners.push(listener);
  }

  emitPhoneCallChanged(): void {
    this.phoneCallListeners.forEach((listener) => listener());
  }

  /** A listener's failure is logged and not thrown, because the change is already committed. */
  async emitRingChanged(event: RingEvent): Promise<void> {
    const results = await Promise.allSettled(this.ringListeners.map(async (listener) => listener(event)));
    for (const result of results) {
      if (result.status === 'rejected') {
        this.logger.error(result.reason);
      }
    }
  }
}
