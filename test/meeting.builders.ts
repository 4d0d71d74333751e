import { randomUUID } from 'node:crypto';

import { addDays, set } from 'date-fns';

import type { Meeting } from '@/infrastructure/api/api.generated';

/** A meeting tomorrow from 10:00 to 10:45. */
export function buildMeeting(fields: Partial<Meeting> = {}): Meeting {
  return {
    id: randomUUID(),
    orgId: randomUUID(),
    title: 'Atlas signing call',
    startAt: set(addDays(new Date(), 1), {
      hours: 10,
      minutes: 0,
      seconds: 0,
      milliseconds: 0,
    }).toISOString(),
    durationMin: 45,
    timeZone: 'UTC',
    code: '482913067',
    hostId: randomUUID(),
    inviteeIds: [],
    revision: 0,
    cancelledAt: null,
    hasRunningCall: false,
    ...fields,
  };
}
