import { runInThisContext } from 'node:vm';

import { addTeardown } from '../teardown';

/** Sets the device's time zone for the current test. */
export function setTimeZone(timeZone: string) {
  // Jest gives tests a copy of `process.env`, and only an assignment to the original changes the zone.
  const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
  const previousTimeZone = environment.TZ ?? Intl.DateTimeFormat().resolvedOptions().timeZone;
  environment.TZ = timeZone;
  addTeardown(() => (environment.TZ = previousTimeZone));
}
