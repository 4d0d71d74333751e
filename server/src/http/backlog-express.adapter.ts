import { ExpressAdapter } from '@nestjs/platform-express';
import type { Server } from 'node:http';

/** Linux lowers it to `net.core.somaxconn`. */
export const LISTEN_BACKLOG = 65_535;

/**
 * Listens with a long queue of pending connections, for which Nest has no option. With Node's default of 511,
 * the kernel drops most connections when all devices reconnect at once, and TCP retries them ever more slowly.
 */
export class BacklogExpressAdapter extends ExpressAdapter {
  override listen(
    port: string | number,
    hostOrCallback?: string | (() => void),
    callback?: () => void,
  ): Server {
    const options = { port: Number(port), backlog: LISTEN_BACKLOG };
    return typeof hostOrCallback === 'string'
      ? this.httpServer.listen({ ...options, host: hostOrCallback }, callback)
      : this.httpServer.listen(options, hostOrCallback);
  }
}
