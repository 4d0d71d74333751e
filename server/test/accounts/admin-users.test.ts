import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { UserEvents, type AvailabilityChange } from '../../src/users/user-events.js';
import { createMemberWithPassword, submitPassword } from '../support/sign-in.js';
import type { TestMember } from '../support/test-member.js';
import { generateExtension, useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin();
});

function postUser(fields: object) {
  return admin.post('/admin/users', {
    email: `${randomUUID()}@bank.example`,
    displayName: 'Ada',
    extension: generateExtension(),
    roles: ['member'],
    ...fields,
  });
}

function patchUser({ id }: { id: string }, fields: object) {
  return admin.patch(`/admin/users/${id}`, fields);
}

describe('POST /admin/users', () => {
  it('normalises pasted input', async () => {
    const response = await postUser({
      email: " Ada.O'Neil@Bank.Example ",
      displayName: ' Ada \n O’Neil ',
      title: ' ',
      extension: ' 007 ',
      roles: ['auditor', 'member', 'member'],
    }).expect(201);

    expect(response.body).toMatchObject({
      email: "ada.o'neil@bank.example",
      displayName: 'Ada O’Neil',
      title: null,
      department: null,
      extension: '007',
      roles: ['member', 'auditor'],
      active: true,
      language: 'en',
    });
  });

  it.each([
    ['\u0007 Ada\u001b \u007f Berg\u009b', 'Ada Berg'],
    ['\u202eAda\tBerg\u2069', 'Ada Berg'],
    ['علی\u200cرضا', 'علی\u200cرضا'],
  ])('removes only the control characters from the name %j', async (displayName, expected) => {
    expect((await postUser({ displayName })).body.displayName).toBe(expected);
  });

  it.each([
    ['email', 'not an address'],
    ['email', 'a@bank.example, b@bank.example'],
    ['displayName', '  '],
    ['displayName', 'A\0'],
    ['displayName', '\ud83d'],
    ['displayName', '\u0007'],
    ['extension', undefined],
    ['extension', '12'],
    ['extension', '1234567'],
    ['roles', []],
    ['roles', ['admin', 'auditor']],
    ['language', 'German'],
  ])('rejects %s %j and names the field', async (field, value) => {
    expect((await postUser({ [field]: value })).body).toMatchObject({ code: 'validation_failed', field });
  });

  it('rejects a duplicate e-mail address in any case', async () => {
    const response = await postUser({ email: admin.user.email.toUpperCase() }).expect(409);

    expect(response.body).toMatchObject({ code: 'email_taken', field: 'email' });
  });

  it('rejects a duplicate extension', async () => {
    await postUser({ extension: '4711' });

    expect((await postUser({ extension: '4711' })).body).toMatchObject({
      code: 'extension_taken',
      field: 'extension',
    });
  });

  it('invites an inactive account only when it is activated', async () => {
    const { body: user } = await postUser({ active: false });

    await patchUser(user, { active: true });

    const token = await server.mailer.waitForLinkToken(user.email);
    await server.api.post('/auth/set-password', { token, password: 'a long enough password' }).expect(200);
    expect(server.mailer.getMails(user.email)).toHaveLength(1);
  });
});

describe('PATCH /admin/users/:id', () => {
  it('changes only the given fields', async () => {
    const member = await server.createMember({ title: 'Analyst', department: 'Risk', extension: '3001' });

    const response = await patchUser(member, { title: 'Director', department: null });

    expect(response.body).toEqual({ ...member.user, title: 'Director', department: null });
  });

  it('publishes the changed user to everyone', async () => {
    const [member, colleague] = await Promise.all([server.createMember(), server.createMember()]);
    const socket = await colleague.connect();

    const response = await patchUser(member, { displayName: 'Grace Hopper' });

    expect(await socket.waitForEvent('user:changed')).toEqual(response.body);
  });

  it('answers 404 for an unknown user', async () => {
    await patchUser({ id: randomUUID() }, { title: 'Director' }).expect(404);
  });

  it('applies a role change to an open socket', async () => {
    const member = await server.createMember();
    const socket = await member.connect();

    await patchUser(member, { roles: ['auditor'] });

    expect(await socket.emit('presence:set', { presence: 'away' })).toMatchObject({
      error: { code: 'read_only' },
    });
  });

  it('notifies the previous address of an e-mail change', async () => {
    const member = await createMemberWithPassword(server);

    await patchUser(member, { email: 'new.address@bank.example' });

    expect((await server.mailer.waitForMail(member.user.email)).text).toContain('new.address@bank.example');
  });

  it('signs the member out after an e-mail change', async () => {
    const member = await createMemberWithPassword(server);

    await patchUser(member, { email: `${randomUUID()}@bank.example` });

    await member.get('/auth/me').expect(401);
  });

  it('calls listeners when a user stops or resumes being an active member', async () => {
    const member = await server.createMember();
    const changes: AvailabilityChange[] = [];
    server.app.get(UserEvents).onAvailabilityChanged((change) => void changes.push(change));

    for (const fields of [
      { active: false },
      { active: true },
      { title: 'Director' },
      { roles: ['auditor'] },
    ]) {
      await patchUser(member, fields);
    }

    expect(changes).toEqual(
      [false, true, false].map((isActiveMember) => ({ userId: member.id, isActiveMember })),
    );
  });
});

describe('deactivation', () => {
  it('closes the socket before any other event', async () => {
    const member = await server.createMember();
    const socket = await member.connect();

    await patchUser(member, { active: false });

    await socket.waitForDisconnect();
    expect(socket.getEvents('session:ended')).toEqual([{ code: 'account_deactivated' }]);
    expect(socket.getEvents('user:changed')).toEqual([]);
  });

  it('refuses the member’s requests and handshakes', async () => {
    const member = await server.createMember();

    await patchUser(member, { active: false });

    expect((await member.get('/users').expect(401)).body.code).toBe('account_deactivated');
    await expect(member.connect()).rejects.toMatchObject({ data: { code: 'account_deactivated' } });
  });

  it('shows the member as offline at once', async () => {
    const member = await server.createMember();
    await member.connect();
    await expect.poll(async () => (await member.get('/auth/me')).body.presence).toBe('online');

    expect((await patchUser(member, { active: false })).body.presence).toBe('offline');
  });

  it('requires a new sign-in after reactivation', async () => {
    const member = await createMemberWithPassword(server);
    await patchUser(member, { active: false });

    await patchUser(member, { active: true });

    await member.get('/auth/me').expect(401);
    await submitPassword(server, member.user.email).expect(200);
  });

  it('prevents a password reset', async () => {
    const member = await server.createMember({ active: false });

    expect((await admin.post(`/admin/users/${member.id}/password-reset`)).body.code).toBe(
      'member_unavailable',
    );
  });
});

describe('the last active admin', () => {
  it.each([{ active: false }, { roles: ['member'] }])('cannot be changed to %j', async (fields) => {
    expect((await patchUser(admin, fields).expect(409)).body.code).toBe('last_admin');
  });

  it('remains when all admins are removed at the same time', async () => {
    const admins = [
      admin,
      ...(await Promise.all([server.createAdmin(), server.createAdmin(), server.createAdmin()])),
    ];

    const results = await Promise.allSettled(
      admins.map(({ id }) => server.updateUser(id, { roles: ['member'] })),
    );

    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([
      { reason: { code: 'last_admin' } },
    ]);
  });
});
