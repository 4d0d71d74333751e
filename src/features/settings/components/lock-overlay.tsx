import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, ScrollView, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { DirectionView } from '@/components/ui/direction-view';
import { Logo } from '@/components/ui/logo';
import type { ConfirmOptions } from '@/components/ui/sheet/confirm-sheet';
import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useLayoutDirection } from '@/theme/direction.context';

import { createSignOutConfirmation } from '../hooks/use-sign-out.hook';
import type { AppLockService } from '../services/app-lock.service';

export function LockOverlay({ appLock }: { appLock: AppLockService }): ReactElement {
  const { t } = useTranslation();
  const { cache, signOut } = useSession();
  const isForeground = useStore(useDependencies().appActivity.state, (state) => state !== 'background');
  const hasPrompted = useRef(false);
  const [isScreenLockMissing, setIsScreenLockMissing] = useState(false);
  // Shown inline, because the overlay covers sheets and toasts.
  const [confirmation, setConfirmation] = useState<ConfirmOptions | null>(null);

  const { run: unlockApp } = useAction(async () => {
    const result = await appLock.unlockApp(t('settings.appLock.unlockPrompt'));
    setIsScreenLockMissing(result === 'noScreenLock');
  });
  const requestSignOut = useAction(async () => setConfirmation(await createSignOutConfirmation(t, cache)));
  const confirmSignOut = useAction(() => signOut());

  useEffect(() => {
    // Prompts once only: cancelling Android's passcode screen is itself a return to the foreground.
    if (!isForeground || hasPrompted.current) return;
    hasPrompted.current = true;
    Keyboard.dismiss();
    unlockApp();
  }, [isForeground, unlockApp]);

  const description = t(
    isScreenLockMissing ? 'settings.appLock.noScreenLock' : 'settings.appLock.lockedDescription',
  );

  return (
    <TopLayer>
      <StatusBar style="light" />
      <ScrollView
        className="bg-brand"
        contentContainerClassName="grow items-center justify-center gap-2 px-8 py-16"
      >
        <Logo size={96} />
        <AppText role="heading" variant="title" color="on-primary" className="text-center">
          {confirmation?.title ?? t('settings.appLock.lockedTitle')}
        </AppText>
        <AppText aria-live="polite" color="on-primary-muted" className="pb-6 text-center">
          {confirmation?.message ?? description}
        </AppText>
        <View className="w-full max-w-xs gap-3">
          {confirmation ? (
            <>
              <Button
                label={confirmation.confirmLabel}
                variant="danger"
                onPress={() => confirmSignOut.run()}
              />
              <Button label={t('common.cancel')} variant="tonal" onPress={() => setConfirmation(null)} />
            </>
          ) : (
            <>
              <Button
                label={t('settings.appLock.unlock')}
                icon="finger-print"
                variant="tonal"
                onPress={() => unlockApp()}
              />
              <Button label={t('settings.signOut.label')} onPress={() => requestSignOut.run()} />
            </>
          )}
        </View>
      </ScrollView>
    </TopLayer>
  );
}

/** Covers open sheets too. iOS cannot present a second modal beside an open one. */
function TopLayer({ children }: PropsWithChildren): ReactElement {
  const content = (
    <DirectionView direction={useLayoutDirection()} className="flex-1">
      {children}
    </DirectionView>
  );
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {content}
    </Modal>
  );
}
