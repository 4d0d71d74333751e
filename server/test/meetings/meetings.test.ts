import { describe, expect, it } from 'vitest';
import { HOUR_MS } from '../../src/common/clock.js';
import { useTestServer } from '../support/test-server.js';
import { createMeeting, postMeeting } from './meeting-fixture.js';

const server = useTestServer();
/** A generated code never starts with 0. */
const UNKNOWN_CODE = '012345678';

describe('scheduling', () => {
  it('lists the meeting, with a 9-digit code, for an invitee', async () => {
    const { invitee, meeting } = await createMeeting(server);

    const { body } = await invitee.get('/meetings').expect(200);

    expect(body.items).toEqual([{ ...meeting, code: expect.stringMatching(/^\d{9}$/) }]);
  });

  it('removes control characters from the title', async () => {
    const { meeting } = await createMeeting(server, { title: 'Atlas\u0007\n\u202Esigning' });

    expect(meeting.title).toBe('Atlas signing');
  });

  it('hides the meeting from other members', async () => {
    const { path } = await createMeeting(server);
    const outsider = await server.createAdmin();

    expect((await outsider.get('/meetings')).body.items).toEqual([]);
    expect((await outsider.get(path)).body.code).toBe('not_found');
  });

  it('pages the list by start', async () => {
    const { host } = await createMeeting(server, {
      startAt: server.clock.getOffsetTime(2 * HOUR_MS).toISOString(),
    });
    await postMeeting(server, host, { title: 'Earlier' }).expect(201);

    const { body: firstPage } = await host.get('/meetings?limit=1');
    const { body: secondPage } = await host.get(`/meetings?limit=1&cursor=${firstPage.nextCursor}`);

    expect([firstPage, secondPage]).toMatchObject([
      { items: [{ title: 'Earlier' }] },
      { items: [{ title: 'Atlas signing call' }], nextCursor: null },
    ]);
  });

  it.each([
    ['title', '   '],
    ['startAt', '2020-01-01T10:00:00Z'],
    ['startAt', '9999-12-31T23:59:00Z'],
    ['durationMin', 0],
    ['timeZone', 'Mars/Olympus'],
  ])('refuses %s %j', async (field, value) => {
    const response = await postMeeting(server, await server.createMember(), { [field]: value });

    expect(response.body).toMatchObject({ code: 'validation_failed', field });
  });

  it('refuses an invitee who is not an active member', async () => {
    const auditor = await server.createMember({ roles: ['auditor'] });

    const response = await postMeeting(server, await server.createMember(), { inviteeIds: [auditor.id] });

    expect(response.body.code).toBe('member_unavailable');
  });
});

describe('editing', () => {
  it('changes only the given fields', async () => {
    const { host, meeting, path } = await createMeeting(server);

    const { body } = await host.patch(path, { title: 'Closing call' }).expect(200);

    expect(body).toEqual({ ...meeting, title: 'Closing call', revision: 1 });
  });

  it('ignores the host and duplicates among the invitees', async () => {
    const { host, invitee, path } = await createMeeting(server);

    const { body } = await host.patch(path, { inviteeIds: [host.id, invitee.id, invitee.id] });

    expect(body.inviteeIds).toEqual([invitee.id]);
  });

  it('tells a removed invitee', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);
    const socket = await invitee.connect();

    await host.patch(path, { inviteeIds: [] }).expect(200);

    expect(await socket.waitForEvent('meeting:changed')).toEqual({ meetingId: meeting.id });
  });

  it.each(['patch', 'delete'] as const)('refuses %s from an invitee', async (method) => {
    const { invitee, path } = await createMeeting(server);

    expect((await invitee.request(method, path, {})).body.code).toBe('forbidden');
  });

  it('removes a cancelled meeting from the list', async () => {
    const { host, invitee, path } = await createMeeting(server);

    await host.delete(path).expect(204);

    expect((await invitee.get('/meetings')).body.items).toEqual([]);
  });
});

describe('joining by code', () => {
  it("puts a member without an invitation into the host's call", async () => {
    const { host, meeting } = await createMeeting(server);
    const { body: hostCall } = await host.post('/meetings/join', { code: meeting.code }).expect(201);

    const { body } = await (await server.createMember()).post('/meetings/join', { code: meeting.code });

    expect(body).toMatchObject({ id: hostCall.id, meetingId: meeting.id, hostId: host.id });
  });

  it.each([' ', '-', '\u00A0', ' – '])('accepts groups separated by %j', async (separator) => {
    const { invitee, meeting } = await createMeeting(server);
    const code = ` ${meeting.code.replace(/\d{3}(?=\d)/g, (group) => group + separator)}\n`;

    expect((await invitee.post('/meetings/join', { code })).body.meetingId).toBe(meeting.id);
  });

  it('shows the title but not the invitees before joining', async () => {
    const { host, meeting } = await createMeeting(server);
    const { title, code, startAt, durationMin } = meeting;

    const { body } = await (await server.createMember()).post('/meetings/lookup', { code });

    expect(body).toEqual({ title, code, startAt, durationMin, hostId: host.id, hasRunningCall: false });
  });

  it('refuses even the right code after 10 unknown ones', async () => {
    const { invitee, meeting } = await createMeeting(server);
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      await invitee.post('/meetings/lookup', { code: UNKNOWN_CODE }).expect(404);
    }

    expect((await invitee.post('/meetings/join', { code: meeting.code })).body.code).toBe('rate_limited');
  });

  it('does not count the right code towards the limit', async () => {
    const { invitee, meeting } = await createMeeting(server);
    for (let attemptCount = 0; attemptCount < 10; attemptCount++) {
      await invitee.post('/meetings/lookup', { code: meeting.code });
    }

    expect((await invitee.post('/meetings/join', { code: meeting.code })).status).toBe(201);
  });

  it('refuses the code to a removed invitee', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);

    await host.patch(path, { inviteeIds: [] }).expect(200);

    expect((await invitee.post('/meetings/join', { code: meeting.code })).body.code).toBe(
      'unknown_meeting_code',
    );
  });

  it('accepts the code from a removed invitee who is invited again', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);
    await host.patch(path, { inviteeIds: [] }).expect(200);

    await host.patch(path, { inviteeIds: [invitee.id] }).expect(200);

    expect((await invitee.post('/meetings/join', { code: meeting.code })).status).toBe(201);
  });

  it('refuses the code of a cancelled meeting', async () => {
    const { host, invitee, meeting, path } = await createMeeting(server);

    await host.delete(path).expect(204);

    expect((await invitee.post('/meetings/join', { code: meeting.code })).body.code).toBe(
      'meeting_cancelled',
    );
  });

  it('refuses the code an hour after the scheduled end', async () => {
    const { invitee, meeting } = await createMeeting(server);

    server.clock.advanceMinutes(60 + 45 + 61);

    expect((await invitee.post('/meetings/join', { code: meeting.code })).body.code).toBe('meeting_ended');
  });

  it('keeps a meeting listed after its scheduled end while its call runs', async () => {
    const { host, invitee, meeting } = await createMeeting(server);
    server.clock.advanceMinutes(60 + 45 + 1);

    await host.post('/meetings/join', { code: meeting.code }).expect(201);

    expect((await invitee.get('/meetings')).body.items).toMatchObject([{ hasRunningCall: true }]);
  });
});
