import type { IncomingMessage } from 'node:http';
import { hasSystemErrorCode } from '../errors/system-error.js';

const DISCONNECT_CODES = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** A client that cancels a transfer, or seeks in a video, closes its connection. That is no server error. */
export function rethrowUnlessDisconnect(error: unknown, request: IncomingMessage): void {
  // A lost PostgreSQL connection has the code ECONNRESET too.
  if (!hasSystemErrorCode(error, ...DISCONNECT_CODES) || !request.socket.destroyed) {
    throw error;
  }
}
