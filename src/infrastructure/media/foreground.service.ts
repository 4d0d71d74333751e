import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { colorPalettes } from '@/theme/tokens';

import type { AudioSessionOptions } from './media.types';

/**
 * The library stops the service when its task resolves. `BackgroundService.stop` could instead stop it
 * before it has shown its notification, for which Android terminates the app.
 */
function runService(
  { title, description }: AudioSessionOptions['notification'],
  stopRequest: Promise<void>,
): Promise<void> {
  return BackgroundService.start(() => stopRequest, {
    taskName: 'call',
    taskTitle: title,
    taskDesc: description,
    // The config plugin of expo-notifications generates this resource.
    taskIcon: { name: 'notification_icon', type: 'drawable' },
    color: colorPalettes.light.brand,
    foregroundServiceType: ['microphone'],
  });
}

/**
 * Android mutes the microphone and pauses timers in the background unless a foreground service runs. It
 * refuses to start one from the background, so the start waits until the app is active.
 */
export function startForegroundService(notification: AudioSessionOptions['notification']): () => void {
  let requestStop: () => void;
  const stopRequest = new Promise<void>((resolve) => {
    requestStop = resolve;
  });
  const subscription = AppState.addEventListener('change', startIfActive);

  function startIfActive(): void {
    if (AppState.currentState !== 'active') return;
    subscription.remove();
    runService(notification, stopRequest).catch(logBackgroundError);
  }

  startIfActive();
  return () => {
    subscription.remove();
    requestStop();
  };
}
