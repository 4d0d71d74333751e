import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { encodeCursor } from '../../src/common/pagination.js';
import type { User } from '../../src/users/users.schemas.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;
let inactiveMember: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin({ displayName: 'Zoë Janssen', email: 'zj@bank.example' });
  inactiveMember = await server.createMember({ displayName: 'Noah Fischer', active: false });
  await server.createMember({ displayName: 'Ruth Keller', roles: ['auditor'] });
  await server.createMember({
    displayName: 'Émile Zola',
    email: 'e.zola@bank.example',
    title: 'General Counsel',
    department: 'M&A',
    extension: '2140',
  });
  await server.createMember({ displayName: 'de Vries', email: 'vries@bank.example' });
  await server.createMember({ displayName: 'de Vries', email: 'vries.junior@bank.example' });
  await server.createMember({ displayName: '田中明美', email: 'tanaka@bank.example' });
});

async function getNames(path: string, query: object = {}) {
  const { body } = await admin.get(path).query(query).expect(200);
  return body.items.map((user: User) => user.displayName);
}

describe('GET /users', () => {
  it('lists the active members, oneself included, in alphabetical order', async () => {
    expect(await getNames('/users')).toEqual([
      'de Vries',
      'de Vries',
      'Émile Zola',
      'Zoë Janssen',
      '田中明美',
    ]);
  });

  it('pages through equal names without a gap or a duplicate', async () => {
    const users: User[] = [];
    let cursor: string | null = '';
    while (cursor !== null) {
      const page: { items: User[]; nextCursor: string | null } = (
        await admin.get('/users').query({ limit: 1, cursor })
      ).body;
      users.push(...page.items);
      cursor = page.nextCursor;
    }

    expect(users).toEqual((await admin.get('/users')).body.items);
  });

  it.each(['emi', ' ZOLA  ÉM ', 'couns', 'm&a', 'e.zola@bank', '214'])(
    'finds a member by %j',
    async (query) => {
      expect(await getNames('/users', { query })).toEqual(['Émile Zola']);
    },
  );

  it('finds part of a name that is written without spaces', async () => {
    expect(await getNames('/users', { query: '明美' })).toEqual(['田中明美']);
  });

  it.each(['mile', 'noah', 'ruth', '%', "'", '\\', '!zola | vries:*'])(
    'finds nobody for %j',
    async (query) => {
      expect(await getNames('/users', { query })).toEqual([]);
    },
  );

  it('finds a member by an edited title', async () => {
    await server.updateUser(admin.id, { title: 'Economist' });

    expect(await getNames('/users', { query: 'econ' })).toEqual(['Zoë Janssen']);
  });

  it('returns inactive users by id and skips unknown ids', async () => {
    const ids = [inactiveMember.id.toUpperCase(), randomUUID()].join(',');

    expect(await getNames('/users', { ids })).toEqual(['Noah Fischer']);
  });

  it.each([
    ['ids', Array.from({ length: 101 }, () => randomUUID()).join(',')],
    ['ids', 'not-an-id'],
    ['limit', '201'],
    ['cursor', 'not-a-cursor'],
    ['cursor', encodeCursor(['\0', randomUUID()])],
    ['query', '\0'],
  ])('rejects an invalid %s', async (field, value) => {
    const response = await admin.get('/users').query({ [field]: value });

    expect(response.body).toMatchObject({ code: 'validation_failed', field: expect.stringContaining(field) });
  });
});

describe('GET /admin/users', () => {
  it('includes inactive and auditor-only accounts', async () => {
    expect(await getNames('/admin/users')).toEqual(expect.arrayContaining(['Noah Fischer', 'Ruth Keller']));
  });
});

describe('the order of names', () => {
  beforeAll(async () => {
    await server.createMember({ displayName: 'Östberg', department: 'Nordics' });
    await server.createMember({ displayName: 'Zetter', department: 'Nordics' });
  });

  it.each([
    ['sv', ['Zetter', 'Östberg']],
    ['de', ['Östberg', 'Zetter']],
  ])('follows the language %s, also across a cursor', async (language, expectedNames) => {
    const query = { query: 'nordics', language };
    const { nextCursor } = (await admin.get('/users').query({ ...query, limit: 1 })).body;

    expect(await getNames('/users', query)).toEqual(expectedNames);
    expect(await getNames('/users', { ...query, cursor: nextCursor })).toEqual(expectedNames.slice(1));
  });
});
