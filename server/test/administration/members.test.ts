import { beforeAll, describe, expect, it } from 'vitest';
import { createMemberWithPassword } from '../support/sign-in.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin();
});

describe('the member list', () => {
  beforeAll(async () => {
    await createMemberWithPassword(server, { displayName: 'Ana', department: 'Tax' });
    await server.createMember({ displayName: 'Bo', department: 'Tax', roles: ['auditor'] });
    await server.createMember({ displayName: 'Cy', department: 'Tax', active: false });
  });

  it.each([
    [{ status: 'active' }, 'Ana'],
    [{ status: 'invited' }, 'Bo'],
    [{ status: 'inactive' }, 'Cy'],
    [{ role: 'auditor' }, 'Bo'],
  ])('filters by %j', async (filter, displayName) => {
    const { body } = await admin.get('/admin/users').query({ query: 'tax', ...filter });

    expect(body).toMatchObject({ items: [{ displayName }], totalCount: 1 });
  });

  it('finds nothing for a query of punctuation', async () => {
    expect((await admin.get('/admin/users?query=...')).body).toMatchObject({ items: [], totalCount: 0 });
  });

  it('continues after the cursor', async () => {
    const { nextCursor } = (await admin.get('/admin/users?query=tax&limit=2')).body;

    const { body } = await admin.get('/admin/users').query({ query: 'tax', cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ displayName: 'Cy' }], totalCount: 3, nextCursor: null });
  });
});

it('signs a member out on all devices', async () => {
  const phone = await server.createMember();
  const socket = await (await server.addDevice(phone)).connect();

  await admin.delete(`/admin/users/${phone.id}/devices`).expect(204);

  await socket.waitForDisconnect();
  await phone.get('/auth/me').expect(401);
});

describe('a password link after an e-mail change', () => {
  async function changeEmail({ id }: TestMember) {
    await admin.patch(`/admin/users/${id}`, { email: `${id}@other.example` }).expect(200);
    return `/admin/users/${id}/password-reset`;
  }

  it('is refused for 24 hours', async () => {
    const resetPath = await changeEmail(await createMemberWithPassword(server));
    server.clock.advanceMinutes(24 * 60 - 1);

    expect((await admin.post(resetPath)).body.code).toBe('email_recently_changed');
  });

  it('is issued after 24 hours', async () => {
    const resetPath = await changeEmail(await createMemberWithPassword(server));
    server.clock.advanceDays(1);

    await admin.post(resetPath).expect(204);
  });

  it('is not delayed for an account without a password or a conversation', async () => {
    await admin.post(await changeEmail(await server.createMember())).expect(204);
  });

  describe('for an invited member of a conversation', () => {
    async function createInvitedMember() {
      const member = await server.createMember();
      await admin.post('/conversations', { type: 'direct', memberIds: [member.id] }).expect(201);
      return member;
    }

    function findLinkTokens({ id }: TestMember) {
      return server.database.query('SELECT user_id FROM password_tokens WHERE user_id = $1', [id]);
    }

    it('is not created by the change', async () => {
      const member = await createInvitedMember();

      await changeEmail(member);

      expect(await findLinkTokens(member)).toEqual([]);
    });

    it('is not created by a reactivation', async () => {
      const member = await createInvitedMember();
      await server.updateUser(member.id, { active: false });
      await changeEmail(member);

      await server.updateUser(member.id, { active: true });

      expect(await findLinkTokens(member)).toEqual([]);
    });

    it('is no longer pending from an import', async () => {
      const member = await createInvitedMember();
      await server.database.query('INSERT INTO pending_invitations VALUES ($1)', [member.id]);

      await changeEmail(member);

      expect(await server.database.query('SELECT user_id FROM pending_invitations')).toEqual([]);
    });

    it.each([
      [24 * 60 - 1, 409],
      [24 * 60, 204],
    ])('requested after %i minutes gives %i', async (elapsedMinutes, status) => {
      const resetPath = await changeEmail(await createInvitedMember());
      server.clock.advanceMinutes(elapsedMinutes);

      await admin.post(resetPath).expect(status);
    });
  });
});
