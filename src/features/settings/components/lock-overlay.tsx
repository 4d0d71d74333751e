import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Modal, Platform, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Logo } from '@/components/ui/logo';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import type { AppLockService } from '../services/app-lock.service';

export function LockOverlay({ appLock }: { appLock: AppLockService }): ReactElement {
  const { t } = useTranslation();
  const isForeground = useStore(useDependencies().appActivity.state, (state) => state !== 'background');
  const hasPrompted = useRef(false);
  const unlockApp = useCallback(() => {
    appLock.unlockApp(t('settings.appLock.unlockPrompt')).catch(logBackgroundError);
  }, [appLock, t]);

  useEffect(() => {
    // Prompts once only: cancelling Android's passcode screen is itself a return to the foreground.
    if (!isForeground || hasPrompted.current) return;
    hasPrompted.current = true;
    Keyboard.dismiss();
    unlockApp();
  }, [isForeground, unlockApp]);

  return (
    <TopLayer>
      <StatusBar style="light" />
      <View className="flex-1 items-center justify-center gap-2 bg-brand p-8">
        <Logo size={96} />
        <AppText role="heading" variant="title" color="on-primary" className="text-center">
          {t('settings.appLock.lockedTitle')}
        </AppText>
        <AppText color="on-primary-muted" className="pb-6 text-center">
          {t('settings.appLock.lockedDescription')}
        </AppText>
        <Button
          label={t('settings.appLock.unlock')}
          icon="finger-print"
          variant="tonal"
          onPress={unlockApp}
        />
      </View>
    </TopLayer>
  );
}

/** Covers open sheets too. iOS cannot present a second modal beside an open one. */
function TopLayer({ children }: PropsWithChildren): ReactElement {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => BackHandler.exitApp()}>
      {children}
    </Modal>
  );
}
