import type { INestApplicationContext } from '@nestjs/common';
import { DAY_MS, HOUR_MS } from '../src/common/clock.js';
import { Database } from '../src/database/database.js';
import { MeetingsRepository } from '../src/meetings/meetings.repository.js';
import type { SamplePersonKey, SampleUsers } from './sample-people.js';

interface SampleMeeting {
  title: string;
  code: string;
  host: SamplePersonKey;
  invitees: SamplePersonKey[];
  /** From the next full hour. */
  offsetMs: number;
  durationMin: number;
}

const SAMPLE_MEETINGS: SampleMeeting[] = [
  {
    title: 'Atlas signing call',
    code: '482913067',
    host: 'elena',
    invitees: ['amara', 'jonas', 'priya', 'mei'],
    offsetMs: HOUR_MS,
    durationMin: 45,
  },
  {
    title: 'Credit Committee',
    code: '730254819',
    host: 'amara',
    invitees: ['elena', 'jonas'],
    offsetMs: DAY_MS,
    durationMin: 60,
  },
  {
    title: 'Investor meeting rehearsal',
    code: '915607342',
    host: 'mei',
    invitees: ['elena', 'priya'],
    offsetMs: 4 * DAY_MS,
    durationMin: 90,
  },
];

/** Inserts the rows directly, so that the development mailbox starts empty. */
export async function seedSampleMeetings(app: INestApplicationContext, users: SampleUsers): Promise<void> {
  const nextHourMs = Math.ceil(Date.now() / HOUR_MS) * HOUR_MS;
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  for (const { title, code, host, invitees, offsetMs, durationMin } of SAMPLE_MEETINGS) {
    const { id: userId, orgId } = users[host];
    const startAt = new Date(nextHourMs + offsetMs).toISOString();
    const fields = {
      title,
      startAt,
      durationMin,
      timeZone,
      inviteeIds: invitees.map((key) => users[key].id),
    };
    await app.get(MeetingsRepository).insertMeeting(app.get(Database), { userId, orgId }, fields, code);
  }
}
