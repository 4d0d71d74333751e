import type { Observable } from '@/infrastructure/observable.types';

export interface Connectivity {
  /** Whether the device has a network. It says nothing about the server, which may be on a private one. */
  readonly isOnline: Observable<boolean>;
  /** Such as `wifi` or `cellular`; always `unknown` in browsers. A change breaks open connections. */
  readonly networkType: Observable<string>;
}
