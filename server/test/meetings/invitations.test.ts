import { describe, expect, it } from 'vitest';
import { DAY_MS, MINUTE_MS } from '../../src/common/clock.js';
import type { Mail } from '../../src/mail/mailer.js';
import { SEND_REMINDER_TASK } from '../../src/meetings/meeting-reminder.service.js';
import { completeJobs, findJobs } from '../support/jobs.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';
import { createMeeting } from './meeting-fixture.js';

const server = useTestServer();

async function getMails({ user }: TestMember, subjectPrefix: string) {
  await completeJobs(server, 'send_mail');
  return server.mailer.getMails(user.email).filter(({ subject }) => subject.startsWith(subjectPrefix));
}

function getCalendarLines(mail: Mail | undefined) {
  return mail?.icalEvent?.content.replaceAll('\r\n ', '').split('\r\n');
}

function getTomorrow() {
  return server.clock.getOffsetTime(DAY_MS).toISOString().slice(0, 10);
}

describe('the invitation', () => {
  it('has a calendar request with the time, the host and the invitees', async () => {
    const { host, invitee, meeting } = await createMeeting(server, {
      startAt: `${getTomorrow()}T10:00:00+01:00`,
    });
    const day = getTomorrow().replaceAll('-', '');

    const [mail] = await getMails(invitee, 'Invitation: Atlas signing call');

    expect(getCalendarLines(mail)).toEqual(
      expect.arrayContaining([
        'METHOD:REQUEST',
        `UID:${meeting.id}`,
        `DTSTART:${day}T090000Z`,
        `DTEND:${day}T094500Z`,
        `ORGANIZER;CN="Elena Rossi":mailto:${host.user.email}`,
        expect.stringMatching(`^ATTENDEE;.*${invitee.user.email}$`),
        'TRIGGER:-PT10M',
      ]),
    );
  });

  it("states the time in the meeting's time zone, and the link", async () => {
    const { invitee, meeting } = await createMeeting(server, {
      startAt: `${getTomorrow()}T01:00:00Z`,
      timeZone: 'Asia/Tokyo',
    });

    const [mail] = await getMails(invitee, 'Invitation');

    expect(mail?.text).toMatch(/10:00\s–\s10:45\sAM GMT\+9/);
    expect(mail?.text).toContain(`http://localhost:3000/app/meetings/join/${meeting.code}`);
  });

  it('keeps markup in the title as text, on one line', async () => {
    const { invitee } = await createMeeting(server, { title: '<b>M&A</b>, {{name}}\nSTATUS:CANCELLED' });

    const [mail] = await getMails(invitee, 'Invitation');

    expect(mail?.html).toContain('&lt;b&gt;M&amp;A&lt;/b&gt;, {{name}}');
    expect(getCalendarLines(mail)).toContain('SUMMARY:<b>M&A</b>\\, {{name}} STATUS:CANCELLED');
  });
});

describe('a change', () => {
  it('of the duration updates the same calendar entry', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);

    await host.patch(path, { durationMin: 60 }).expect(200);

    const [mail] = await getMails(invitee, 'Updated');
    expect(getCalendarLines(mail)).toEqual(
      expect.arrayContaining(['METHOD:REQUEST', `UID:${meeting.id}`, 'SEQUENCE:1']),
    );
  });

  it('of the invitees mails only those who were added or removed', async () => {
    const { host, invitee, path } = await createMeeting(server);
    const newInvitee = await server.createMember();

    await host.patch(path, { inviteeIds: [newInvitee.id] }).expect(200);

    expect(await getMails(newInvitee, 'Invitation:')).toHaveLength(1);
    expect(await getMails(invitee, 'Invitation withdrawn')).toMatchObject([
      { icalEvent: { method: 'CANCEL' } },
    ]);
    expect(await getMails(host, 'Updated')).toEqual([]);
  });

  it('that cancels the meeting twice removes the calendar entry once', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);

    await Promise.all([host.delete(path).expect(204), host.delete(path).expect(204)]);

    expect((await getMails(invitee, 'Cancelled')).map(getCalendarLines)).toEqual([
      expect.arrayContaining(['METHOD:CANCEL', `UID:${meeting.id}`, 'SEQUENCE:1', 'STATUS:CANCELLED']),
    ]);
  });
});

describe('the reminder', () => {
  it('is due 10 minutes before the start', async () => {
    const { meeting } = await createMeeting(server, { startAt: `${getTomorrow()}T17:23:00Z` });

    const runTimes = (await findJobs(server, SEND_REMINDER_TASK)).map(({ runAt }) => runAt.getTime());

    expect(runTimes).toContain(Date.parse(meeting.startAt) - 10 * MINUTE_MS);
  });

  it('reaches a connected invitee over the socket', async () => {
    const { invitee, meeting } = await createMeeting(server);
    const socket = await invitee.connect();

    await completeJobs(server, SEND_REMINDER_TASK);

    expect(await socket.waitForEvent('meeting:reminder')).toEqual({ meetingId: meeting.id });
  });

  it('is mailed once to an offline invitee after the meeting was moved and moved back', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);
    await host.patch(path, { startAt: `${getTomorrow()}T12:00:00Z` }).expect(200);
    await host.patch(path, { startAt: meeting.startAt }).expect(200);

    await completeJobs(server, SEND_REMINDER_TASK);

    expect(await getMails(invitee, 'Starting soon')).toHaveLength(1);
  });

  it('is not sent for a cancelled meeting', async () => {
    const { host, invitee, path } = await createMeeting(server);
    await host.delete(path).expect(204);

    await completeJobs(server, SEND_REMINDER_TASK);

    expect(await getMails(invitee, 'Starting soon')).toEqual([]);
  });
});
