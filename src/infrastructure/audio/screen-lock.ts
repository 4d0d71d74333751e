import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { logBackgroundError } from '@/infrastructure/logging/error.logger';

/** Keeps the phone's automatic lock from interrupting audio, until the returned function is called. */
export function preventScreenLock(tag: string): () => void {
  activateKeepAwakeAsync(tag).catch(logBackgroundError);
  return () => void deactivateKeepAwake(tag).catch(logBackgroundError);
}
