import { beforeAll, describe, expect, it } from 'vitest';
import { AuditLogService } from '../../src/audit-log/audit-log.service.js';
import { createMemberWithPassword, startSignIn, submitPassword } from '../support/sign-in.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin({ displayName: 'Amara Okafor' });
});

async function getEntries(query: object = {}) {
  return (await admin.get('/audit-log').query(query).expect(200)).body.items;
}

async function getLatestEntry() {
  return (await getEntries({ limit: 1 }))[0];
}

describe('the audit log', () => {
  it('records a sign-in with its address', async () => {
    const { user } = await createMemberWithPassword(server);

    await server.api.post('/auth/verify', await startSignIn(server, user.email)).expect(200);

    expect(await getLatestEntry()).toMatchObject({
      actor: { id: user.id, email: user.email },
      ipAddress: '127.0.0.1',
      event: { type: 'signed_in', platform: 'ios' },
    });
  });

  it.each([
    ['wrong_password', true],
    ['account_deactivated', false],
  ])('records a failed sign-in with the reason %s', async (reason, active) => {
    const { user } = await createMemberWithPassword(server, { active });

    await submitPassword(server, user.email, 'not the password').expect(401);

    expect(await getLatestEntry()).toMatchObject({ actor: { id: user.id }, event: { reason } });
  });

  it('records a wrong one-time code', async () => {
    const request = await startSignIn(server, (await createMemberWithPassword(server)).user.email);
    const oneTimeCode = request.oneTimeCode === '000000' ? '000001' : '000000';

    await server.api.post('/auth/verify', { ...request, oneTimeCode }).expect(400);

    expect((await getLatestEntry()).event).toEqual({ type: 'sign_in_failed', reason: 'wrong_code' });
  });

  it('records an unknown username without its text', async () => {
    await submitPassword(server, 'my secret password').expect(401);

    expect((await getLatestEntry()).event).toEqual({ type: 'sign_in_failed', reason: 'unknown_username' });
  });

  it('records who changed which values of a member', async () => {
    const { id, user } = await createMemberWithPassword(server, { title: 'Analyst' });

    await admin.patch(`/admin/users/${id}`, {
      title: 'Analyst',
      email: 'moved@bank.example',
      roles: ['admin'],
    });

    const { actor, event } = await getLatestEntry();
    expect(actor.name).toBe('Amara Okafor');
    expect(event).toEqual({
      type: 'member_updated',
      member: { id, name: user.displayName },
      oldValues: { email: user.email, roles: ['member'] },
      newValues: { email: 'moved@bank.example', roles: ['admin'] },
    });
  });

  it.each([
    ['password_reset_issued', (id: string) => admin.post(`/admin/users/${id}/password-reset`)],
    ['devices_signed_out', (id: string) => admin.delete(`/admin/users/${id}/devices`)],
    ['organisation_updated', () => admin.patch('/admin/organisation', { name: 'Renamed Bank' })],
  ])('records %s', async (type, sendRequest) => {
    await sendRequest((await createMemberWithPassword(server)).id);

    expect(await getLatestEntry()).toMatchObject({ actor: { id: admin.id }, event: { type } });
  });

  it('records the invitation that an activation mails', async () => {
    const { id, user } = await server.createMember({ active: false });

    await admin.patch(`/admin/users/${id}`, { active: true }).expect(200);

    expect(await getLatestEntry()).toMatchObject({
      actor: { id: admin.id },
      event: { type: 'invitation_sent', email: user.email },
    });
  });

  it('records a password that is set from a link', async () => {
    const { id, user } = await server.createMember();
    await admin.post(`/admin/users/${id}/password-reset`).expect(204);
    const token = await server.mailer.waitForLinkToken(user.email);

    await server.api.post('/auth/set-password', { token, password: 'a long enough password' }).expect(200);

    expect(await getLatestEntry()).toMatchObject({
      actor: { id },
      ipAddress: '127.0.0.1',
      event: { type: 'password_set' },
    });
  });

  it('records nothing for a refused change', async () => {
    const member = await server.createMember();
    const previousEntry = await getLatestEntry();

    await admin.patch(`/admin/users/${member.id}`, { email: admin.user.email }).expect(409);

    expect(await getLatestEntry()).toEqual(previousEntry);
  });

  it('finds an entry by the name that its subject had at the time', async () => {
    const { id } = await server.createMember({ displayName: 'Zoë Janssen' });
    await admin.delete(`/admin/users/${id}/devices`);
    await server.updateUser(id, { displayName: 'Zoë Smit' });

    expect(await getEntries({ query: 'zoe janssen okafor', category: 'member' })).toMatchObject([
      { event: { type: 'devices_signed_out', member: { name: 'Zoë Janssen' } } },
    ]);
  });

  it('finds only the entries of the IP address in the query', async () => {
    for (const ipAddress of ['10.0.0.1', '::ffff:10.0.0.1', '10.0.0.12', '10.200.0.9']) {
      await server.app
        .get(AuditLogService)
        .recordEvent(server.database, { userId: admin.id, ipAddress }, { type: 'password_set' });
    }

    expect(await getEntries({ query: ' 10.0.0.1 ' })).toMatchObject([
      { ipAddress: '::ffff:10.0.0.1' },
      { ipAddress: '10.0.0.1' },
    ]);
  });

  it.each([{ from: '0000-01-01T00:00:00Z' }, { until: '9999-01-01T00:00:00+23:00' }])(
    'accepts %j, which PostgreSQL cannot parse',
    async (period) => {
      expect(await getEntries({ ...period, limit: 1 })).toEqual([await getLatestEntry()]);
    },
  );

  it('filters by period', async () => {
    const times: string[] = [];
    for (const name of ['First Bank', 'Second Bank', 'Third Bank']) {
      server.clock.advanceDays(1);
      times.push(server.clock.now().toISOString());
      await admin.patch('/admin/organisation', { name });
    }

    expect(await getEntries({ from: times[1], until: times[2] })).toMatchObject([
      { event: { newValues: { name: 'Second Bank' } } },
    ]);
  });

  it.each([
    ['auditor', 200],
    ['member', 403],
  ] as const)('answers an account with the role %s with %i', async (role, status) => {
    await (await server.createMember({ roles: [role] })).get('/audit-log').expect(status);
  });

  it.each([
    "UPDATE audit_entries SET actor_name = 'x'",
    'DELETE FROM audit_entries',
    'TRUNCATE audit_entries',
  ])('rejects %s', async (statement) => {
    await expect(server.database.query(statement)).rejects.toThrow('insert-only');
  });
});
