import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS, type Clock } from '../../common/clock.js';

/** Android and many proxies close a download that is idle for 60 seconds. */
export const KEEP_ALIVE_INTERVAL_MS = 20 * SECOND_MS;
const POLL_INTERVAL_MS = 250;

/** Yields a notice every KEEP_ALIVE_INTERVAL_MS until `check` settles, then returns its result. */
export async function* yieldKeepAlives<Result, KeepAlive>(
  check: Promise<Result>,
  clock: Clock,
  createKeepAlive: (notice: string, noticeNumber: number) => KeepAlive,
): AsyncGenerator<KeepAlive, Result> {
  const isSettled = Promise.allSettled([check]).then(() => true);
  let previousNoticeAt = clock.now();
  let noticeNumber = 0;
  while (!(await Promise.race([isSettled, delay(POLL_INTERVAL_MS, false)]))) {
    if (clock.getElapsedMs(previousNoticeAt) >= KEEP_ALIVE_INTERVAL_MS) {
      previousNoticeAt = clock.now();
      noticeNumber += 1;
      yield createKeepAlive(
        `The integrity check was still running at ${previousNoticeAt.toISOString()}.`,
        noticeNumber,
      );
    }
  }
  return check;
}
