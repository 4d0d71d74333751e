import { beforeAll, describe, expect, it } from 'vitest';
import type { TestMember } from '../support/test-member.js';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

let admin: TestMember;

beforeAll(async () => {
  admin = await server.createAdmin();
});

describe("the organisation's settings", () => {
  it('are stored and published to connected members', async () => {
    const settings = { defaultLanguage: 'de', defaultMapArea: { lat: 47.37, lng: 8.54, zoom: 13 } };
    const socket = await admin.connect();

    await admin.patch('/admin/organisation', settings).expect(200);

    expect(await socket.waitForEvent('organisation:changed')).toMatchObject(settings);
    expect((await server.api.get('/org')).body).toMatchObject(settings);
  });

  it('include archiveNewConversations only for an admin', async () => {
    const member = await server.createMember();
    const socket = await member.connect();

    await admin.patch('/admin/organisation', { archiveNewConversations: true }).expect(200);

    expect((await admin.get('/admin/organisation')).body.archiveNewConversations).toBe(true);
    expect((await server.api.get('/org')).body).not.toHaveProperty('archiveNewConversations');
    expect(await socket.waitForEvent('organisation:changed')).not.toHaveProperty('archiveNewConversations');
    await member.get('/admin/organisation').expect(403);
  });

  it('reject a latitude beyond the pole', async () => {
    const response = await admin.patch('/admin/organisation', {
      defaultMapArea: { lat: 91, lng: 0, zoom: 9 },
    });

    expect(response.body.field).toBe('defaultMapArea.lat');
  });
});
