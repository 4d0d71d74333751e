import { HOUR_MS } from '../../src/common/clock.js';
import type { Meeting, MeetingFields } from '../../src/meetings/meetings.schemas.js';
import type { TestMember } from '../support/test-member.js';
import type { TestServer } from '../support/test-server.js';

export function postMeeting(server: TestServer, host: TestMember, fields: Partial<MeetingFields> = {}) {
  const startAt = server.clock.getOffsetTime(HOUR_MS).toISOString();
  return host.post('/meetings', { title: 'Atlas signing call', startAt, durationMin: 45, ...fields });
}

/** Schedules a 45-minute meeting of two new members that starts in an hour. */
export async function createMeeting(server: TestServer, fields: Partial<MeetingFields> = {}) {
  const host = await server.createMember({ displayName: 'Elena Rossi' });
  const invitee = await server.createMember({ displayName: 'Jonas Weber' });
  const { body } = await postMeeting(server, host, { inviteeIds: [invitee.id], ...fields }).expect(201);
  return { host, invitee, meeting: body as Meeting, path: `/meetings/${body.id}` };
}
