import { once } from 'node:events';
import type { AddressInfo, Server, Socket } from 'node:net';
import type { Credentials, PluginAddress, ProviderId } from '../../src/plugins/plugins.schemas.js';

export const LOOPBACK_HOST = '127.0.0.1';

/** A drive or mail server on loopback, with one account. */
export interface LocalServer {
  provider: ProviderId;
  address: PluginAddress;
  credentials: Credentials;
  stop(): Promise<void>;
}

export interface LocalDrive extends LocalServer {
  writeFile(path: string, content: Buffer | string, modifiedAt?: Date): Promise<void>;
}

/** Port 0 takes a free one. `stop` also ends the open connections. */
export async function listenOnLoopback(
  server: Server,
  port: number,
): Promise<{ host: string; stop: () => Promise<void> }> {
  const sockets = new Set<Socket>();
  server.on('connection', (socket) => {
    // With Nagle's algorithm, each reply of several lines waits 40 ms for a delayed acknowledgement.
    socket.setNoDelay();
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  await once(server.listen(port, LOOPBACK_HOST), 'listening');
  return {
    host: `${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    stop: async () => {
      sockets.forEach((socket) => socket.destroy());
      await once(server.close(), 'close');
    },
  };
}
