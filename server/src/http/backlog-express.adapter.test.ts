import { createServer } from 'node:http';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BacklogExpressAdapter, LISTEN_BACKLOG } from './backlog-express.adapter.js';

it('listens on the given host with the long backlog', async () => {
  const server = createServer();
  onTestFinished(() => void server.close());
  const listen = vi.spyOn(server, 'listen');
  const adapter = new BacklogExpressAdapter();
  adapter.setHttpServer(server);

  await new Promise<void>((resolve) => adapter.listen(0, '127.0.0.1', resolve));

  expect(listen.mock.lastCall?.[0]).toEqual({ port: 0, host: '127.0.0.1', backlog: LISTEN_BACKLOG });
});
