import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { useSession } from '@/domains/session/session.provider';
import { DependenciesContext, useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import type { DeviceSecurity } from '@/infrastructure/device-security/device-security.types';

import { LockOverlay } from './components/lock-overlay';
import { LockSuspensionContext } from './lock-suspension.context';
import { AppLockService } from './services/app-lock.service';

const AppLockContext = createContext<AppLockService | null>(null);

export function AppLockProvider({ children }: PropsWithChildren): ReactNode {
  const { deviceSecurity } = useDependencies();
  return deviceSecurity ? (
    <LockableContent deviceSecurity={deviceSecurity}>{children}</LockableContent>
  ) : (
    children
  );
}

/** Keeps `children` mounted below the lock, so that unlocking returns to the same screen. */
function LockableContent({
  deviceSecurity,
  children,
}: PropsWithChildren<{ deviceSecurity: DeviceSecurity }>): ReactNode {
  const dependencies = useDependencies();
  const { cache } = useSession();
  const [appLock] = useState(() => new AppLockService(deviceSecurity, dependencies.appActivity, cache));
  const status = useStore(appLock.state, (state) => state.status);
  const [isSuspended, setIsSuspended] = useState(false);
  const isLocked = status === 'locked';
  const lockSuspension = useMemo(() => ({ isLocked, setIsSuspended }), [isLocked]);
  const isOverlayVisible = isLocked && !isSuspended;
  const contentDependencies = useMemo(
    () => ({
      ...dependencies,
      appActivity: {
        state: appLock.contentActivity,
        recordInteraction: (): void => dependencies.appActivity.recordInteraction(),
      },
    }),
    [dependencies, appLock],
  );

  useEffect(() => appLock.start(), [appLock]);

  if (status === 'loading') return null;
  return (
    <AppLockContext value={appLock}>
      <View className="flex-1" aria-hidden={isOverlayVisible}>
        <LockSuspensionContext value={lockSuspension}>
          <DependenciesContext value={contentDependencies}>{children}</DependenciesContext>
        </LockSuspensionContext>
      </View>
      {isOverlayVisible && <LockOverlay appLock={appLock} />}
    </AppLockContext>
  );
}

/** Returns null in browsers, which have no app lock. */
export function useAppLock(): AppLockService | null {
  return use(AppLockContext);
}
