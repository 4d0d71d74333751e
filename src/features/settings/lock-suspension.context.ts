import { createContext, use, useLayoutEffect } from 'react';

interface LockSuspension {
  isLocked: boolean;
  setIsSuspended: (isSuspended: boolean) => void;
}

/** Null in browsers, which have no app lock. */
export const LockSuspensionContext = createContext<LockSuspension | null>(null);

/** Hides the lock screen while `isSuspended`. Returns whether the app is locked: the caller must then hide its content. */
export function useLockSuspension(isSuspended: boolean): boolean {
  const { isLocked = false, setIsSuspended } = use(LockSuspensionContext) ?? {};
  useLayoutEffect(() => {
    setIsSuspended?.(isSuspended);
    return () => setIsSuspended?.(false);
  }, [isSuspended, setIsSuspended]);
  return isLocked;
}
