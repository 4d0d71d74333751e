import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import { Participant } from '../messaging/participants.js';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;
let owner: TestMember;
let colleague: TestMember;

beforeAll(async () => {
  admin = await server.createMember({ roles: ['admin'] });
  owner = await server.createMember({ displayName: 'Zoë Janssen' });
  colleague = await server.createMember({ displayName: 'Ben Carter' });
});

async function createGroup(title = 'Deal team') {
  const { body: group } = await admin
    .post('/admin/groups', { title, ownerId: owner.id, memberIds: [colleague.id] })
    .expect(201);
  return { group, path: `/admin/groups/${group.id}` };
}

async function getLatestRecords(groupId: string) {
  const { lastMessage } = (await owner.get(`/conversations/${groupId}`).expect(200)).body;
  const [entry] = (await admin.get('/audit-log?limit=1')).body.items;
  return {
    senderId: lastMessage.senderId,
    systemEvent: lastMessage.systemEvent.type,
    auditEvent: entry.event.type,
  };
}

async function createDirectChat() {
  return (await owner.post('/conversations', { type: 'direct', memberIds: [colleague.id] })).body;
}

describe("an admin's change to a group", () => {
  it('creates a group of which the admin is no member', async () => {
    const { group } = await createGroup();

    expect(group).toMatchObject({ ownerId: owner.id, members: [{ id: colleague.id }, { id: owner.id }] });
  });

  it('refuses an owner who does not exist', async () => {
    const response = await admin.post('/admin/groups', {
      title: 'Atlas',
      ownerId: randomUUID(),
      memberIds: [],
    });

    expect(response.body.code).toBe('member_unavailable');
  });

  it('removes control characters from the title', async () => {
    expect((await createGroup('Deal\u0007\nteam\u202e')).group.name).toBe('Deal team');
  });

  it.each([
    ['group_renamed', 'group_renamed', (path: string) => admin.patch(path, { title: 'Atlas' })],
    [
      'members_added',
      'group_members_added',
      async (path: string) => admin.post(`${path}/members`, { userIds: [(await server.createMember()).id] }),
    ],
    [
      'member_removed',
      'group_member_removed',
      (path: string) => admin.delete(`${path}/members/${colleague.id}`),
    ],
    [
      'owner_changed',
      'group_owner_changed',
      (path: string) => admin.put(`${path}/owner`, { userId: colleague.id }),
    ],
  ])('leaves the system message %s and the audit event %s', async (systemEvent, auditEvent, sendRequest) => {
    const { group, path } = await createGroup();

    await sendRequest(path);

    expect(await getLatestRecords(group.id)).toEqual({ senderId: admin.id, systemEvent, auditEvent });
  });

  it('leaves no record when it changes nothing', async () => {
    const { group, path } = await createGroup();

    await admin.patch(path, { title: group.name }).expect(204);

    expect(await getLatestRecords(group.id)).toMatchObject({
      systemEvent: 'group_created',
      auditEvent: 'group_created',
    });
  });

  it('cannot remove the owner while others remain', async () => {
    const { path } = await createGroup();

    expect((await admin.delete(`${path}/members/${owner.id}`)).body.code).toBe('owner_must_transfer');
  });

  it('cannot add anyone to a direct chat', async () => {
    const chat = await createDirectChat();
    const outsider = await server.createMember();

    await admin.post(`/admin/groups/${chat.id}/members`, { userIds: [outsider.id] }).expect(404);
  });
});

describe('what an admin can read', () => {
  async function createGroupWithSecret() {
    const { group, path } = await createGroup();
    await (await Participant.connect(owner, group.id)).sendText('Confidential price');
    return { group, path };
  }

  it('includes no message', async () => {
    const { path } = await createGroupWithSecret();

    const responses = [
      await admin.get(path).expect(200),
      await admin.get('/admin/conversations').expect(200),
    ];

    expect(responses.map(({ text }) => text).join()).not.toContain('Confidential');
  });

  it('excludes earlier messages after adding themselves', async () => {
    const { group, path } = await createGroupWithSecret();
    const joiningAdmin = await server.createAdmin();

    await joiningAdmin.post(`${path}/members`, { userIds: [joiningAdmin.id] }).expect(204);

    expect((await joiningAdmin.get(`/conversations/${group.id}/messages`)).body.items).toMatchObject([
      { systemEvent: { type: 'members_added' } },
    ]);
  });
});

describe('GET /admin/conversations', () => {
  it("finds a direct chat by its members' names, without accents", async () => {
    await createDirectChat();

    expect((await admin.get('/admin/conversations?query=ZOE+ben')).body).toMatchObject({
      items: [{ type: 'direct', name: 'Ben Carter, Zoë Janssen', archived: false }],
      totalCount: 1,
    });
  });

  it('folds letters that Unicode does not decompose, in names and titles', async () => {
    const member = await server.createMember({ displayName: 'Søren Strauß' });
    await member.post('/conversations', { type: 'direct', memberIds: [colleague.id] });
    await createGroup('Farewell, Søren Strauß');

    const { body } = await admin.get('/admin/conversations?query=soren+strauss');

    expect(body.items).toMatchObject([{ type: 'group' }, { type: 'direct' }]);
  });

  it('finds nothing for a query of punctuation', async () => {
    await createGroup();

    const { body } = await admin.get('/admin/conversations?query=...');

    expect(body).toMatchObject({ items: [], totalCount: 0 });
  });

  it('finds a renamed group by its new title', async () => {
    const { group, path } = await createGroup();
    await admin.patch(path, { title: 'Łódź office' }).expect(204);

    expect((await admin.get('/admin/conversations?query=lodz')).body.items).toMatchObject([{ id: group.id }]);
  });

  it('continues by name after the cursor', async () => {
    await Promise.all(['Fund C', 'Fund A', 'fund b'].map(createGroup));
    const { nextCursor } = (await admin.get('/admin/conversations?query=fund&limit=1')).body;

    const { body } = await admin.get('/admin/conversations').query({ query: 'fund', cursor: nextCursor });

    expect(body.items).toMatchObject([{ name: 'fund b' }, { name: 'Fund C' }]);
  });

  it('continues from the last group to the direct chats', async () => {
    await Promise.all([createGroup('Janssen estate'), createDirectChat()]);
    const { nextCursor } = (await admin.get('/admin/conversations?query=janssen&limit=1')).body;

    const { body } = await admin.get('/admin/conversations').query({ query: 'janssen', cursor: nextCursor });

    expect(body).toMatchObject({ items: [{ type: 'direct' }], totalCount: 2 });
  });

  it('filters by archiving', async () => {
    const { group } = await createGroup();
    await admin.put(`/admin/conversations/${group.id}/archiving`, { enabled: true }).expect(200);

    expect((await admin.get('/admin/conversations?archiving=on')).body.items).toMatchObject([
      { id: group.id },
    ]);
  });
});
