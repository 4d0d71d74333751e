import type { StoreApi } from 'zustand';

/** A read-only zustand store. Classes call `subscribe`; components pass it to `useStore`. */
export type Observable<Value> = Pick<StoreApi<Value>, 'getState' | 'getInitialState' | 'subscribe'>;

export type Unsubscribe = () => void;
