import { expect, it } from 'vitest';
import { useTestServer } from '../support/test-server.js';

const server = useTestServer();

it('finds no audit entry for a query of punctuation', async () => {
  const admin = await server.createAdmin();
  await admin.delete(`/admin/users/${(await server.createMember()).id}/devices`).expect(204);

  const { body } = await admin.get('/audit-log?query=...').expect(200);

  expect(body.items).toEqual([]);
});
