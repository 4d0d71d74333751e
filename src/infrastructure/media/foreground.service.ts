import BackgroundService from 'react-native-background-actions';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { SerialQueue } from '@/infrastructure/storage/serial.queue';

import type { AudioSessionOptions } from './media.types';

const operations = new SerialQueue();

/** The service stops when its task settles, so the task never does. */
function waitForStop(): Promise<void> {
  return new Promise(() => undefined);
}

/** Android mutes the microphone and pauses timers in the background unless a foreground service runs. */
export function startForegroundService({
  title,
  description,
}: AudioSessionOptions['notification']): () => void {
  operations
    .enqueue(() =>
      BackgroundService.start(waitForStop, {
        taskName: 'call',
        taskTitle: title,
        taskDesc: description,
        taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
        foregroundServiceType: ['microphone'],
      }),
    )
    .catch(logBackgroundError);
  return () => void operations.enqueue(() => BackgroundService.stop()).catch(logBackgroundError);
}
