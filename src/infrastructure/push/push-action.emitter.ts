import type { Unsubscribe } from '@/infrastructure/observable.types';

import type { PushAction } from './push.types';

/** Longer than a cold start. An older press, as before a sign-in, must not start a call. */
const MAX_PENDING_AGE_MS = 30_000;

/** Delivers actions to one handler, and keeps the latest while there is none. */
export class PushActionEmitter {
  private handler: ((action: PushAction) => void) | null = null;
  private pending: { action: PushAction; expiresAtMs: number } | null = null;

  emitAction(action: PushAction): void {
    if (this.handler) this.handler(action);
    else this.pending = { action, expiresAtMs: Date.now() + MAX_PENDING_AGE_MS };
  }

  subscribe(handler: (action: PushAction) => void): Unsubscribe {
    const { pending } = this;
    this.handler = handler;
    this.pending = null;
    if (pending && Date.now() < pending.expiresAtMs) handler(pending.action);
    return () => {
      if (this.handler === handler) this.handler = null;
    };
  }
}
