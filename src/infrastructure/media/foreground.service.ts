import { AppState } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { AudioSessionOptions } from './media.types';

const operations = new SerialQueue();

/** The service stops when its task settles, so the task never does. */
function waitForStop(): Promise<void> {
  return new Promise(() => undefined);
}

function startService({ title, description }: AudioSessionOptions['notification']): Promise<void> {
  return BackgroundService.start(waitForStop, {
    taskName: 'call',
    taskTitle: title,
    taskDesc: description,
    taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
    foregroundServiceType: ['microphone'],
  });
}

/**
 * Android mutes the microphone and pauses timers in the background unless a foreground service runs. It
 * refuses to start one from the background, so the start waits until the app is active.
 */
export function startForegroundService(notification: AudioSessionOptions['notification']): () => void {
  const subscription = AppState.addEventListener('change', startIfActive);

  function startIfActive(): void {
    if (AppState.currentState !== 'active') return;
    subscription.remove();
    operations.enqueue(() => startService(notification)).catch(logBackgroundError);
  }

  startIfActive();
  return () => {
    subscription.remove();
    operations.enqueue(() => BackgroundService.stop()).catch(logBackgroundError);
  };
}
