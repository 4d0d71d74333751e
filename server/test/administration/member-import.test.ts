import { beforeAll, describe, expect, it } from 'vitest';
import { MAX_IMPORT_SIZE_BYTES } from '../../src/admin/member-import/member-import.schemas.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const HEADER = 'Name,Email,Extension,Role';

const server = useTestServer();

let admin: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin();
});

function postRows(action: 'import' | 'import-preview', rows: string[]) {
  return admin
    .post(`/admin/users/${action}`)
    .type('text/csv')
    .send([HEADER, ...rows].join('\n'));
}

async function findAccounts(query: string) {
  return (await admin.get('/admin/users').query({ query }).expect(200)).body;
}

describe('a small file', () => {
  it('creates nobody in the preview', async () => {
    const response = await postRows('import-preview', ['Pia,pia@preview.example,101']);

    expect(response.body).toMatchObject({ newCount: 1, newMembers: [{ displayName: 'Pia' }] });
    expect((await findAccounts('preview')).totalCount).toBe(0);
  });

  it('invites an imported member', async () => {
    await postRows('import', ['Ines,ines@bank.example,102']).expect(200);

    const token = await server.mailer.waitForLinkToken('ines@bank.example');
    await server.api.post('/auth/set-password', { token, password: 'a long enough password' }).expect(200);
  });

  it('creates each member once when it is sent twice at the same time', async () => {
    const rows = ['Tom,tom@bank.example,103'];

    const responses = await Promise.all([postRows('import', rows), postRows('import', rows)]);

    expect(responses.map(({ body }) => body.createdCount).sort()).toEqual([0, 1]);
  });

  it('names every account in the audit log, with admins next to the summary', async () => {
    await postRows('import', ['Max,max@bank.example,105,Admin', 'Mia,mia@bank.example,104']).expect(200);

    expect((await admin.get('/audit-log?limit=3')).body.items).toMatchObject([
      { event: { type: 'members_imported', memberCount: 2 } },
      { event: { type: 'member_created', email: 'max@bank.example', roles: ['admin'] } },
      { event: { type: 'member_created', email: 'mia@bank.example', roles: ['member'] } },
    ]);
  });

  it('publishes no event for the imported members', async () => {
    const socket = await admin.connect();

    await postRows('import', ['Quinn,quinn@bank.example,106']).expect(200);
    await server.updateUser(admin.id, { title: 'Partner' });

    expect(await socket.waitForEvent('user:changed')).toMatchObject({ id: admin.id });
  });
});

it('refuses a body above the size limit', async () => {
  const response = await postRows('import-preview', ['x'.repeat(MAX_IMPORT_SIZE_BYTES)]);

  expect(response.body.code).toBe('payload_too_large');
});

it('refuses a body that is not CSV', async () => {
  expect((await admin.post('/admin/users/import', { rows: [] })).body.code).toBe('validation_failed');
});

describe('a file of 3,000 rows', () => {
  const rows = Array.from({ length: 3000 }, (_, index) =>
    [`Clerk ${index}`, `clerk${index}@branch.example`, index === 0 ? '007' : 10_000 + index, ''].join(),
  );
  const rowsWithDuplicate = rows.with(2500, 'Clerk,clerk2500@branch.example,10020');

  it('reports a duplicate extension by row', async () => {
    expect((await postRows('import-preview', rowsWithDuplicate)).body).toMatchObject({
      invalidCount: 1,
      rowErrors: [{ code: 'duplicate', column: 'extension', rowNumber: 2502, firstRowNumber: 22 }],
    });
  });

  it('creates nobody while one row is invalid', async () => {
    const response = await postRows('import', rowsWithDuplicate);

    expect(response.body.code).toBe('import_invalid');
    expect((await findAccounts('branch')).totalCount).toBe(0);
  });

  describe('once imported', () => {
    beforeAll(() => postRows('import', rows).expect(200, { createdCount: 3000 }));

    it('keeps the extension 007', async () => {
      expect((await findAccounts('007 branch')).items).toMatchObject([
        { extension: '007', status: 'invited' },
      ]);
    });

    it('has an audit entry that is found by address', async () => {
      expect((await admin.get('/audit-log?query=clerk2999@branch.example')).body.items).toMatchObject([
        { event: { type: 'member_created', member: { name: 'Clerk 2999' } } },
      ]);
    });

    it('adds nobody the second time', async () => {
      expect((await postRows('import', rows)).body).toEqual({ createdCount: 0 });
    });

    it('leaves all but the first batch of invitations for later minutes', async () => {
      await expect.poll(() => server.database.query('SELECT id FROM graphile_worker.jobs')).toEqual([]);

      const pendingInvitations = await server.database.query('SELECT user_id FROM pending_invitations');
      expect(pendingInvitations).toHaveLength(2900);
    });
  });
});
