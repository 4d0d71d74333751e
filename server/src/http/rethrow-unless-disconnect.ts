import type { IncomingMessage } from 'node:http';

const DISCONNECT_CODES: unknown[] = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** A client that cancels a transfer, or seeks in a video, closes its connection. That is no server error. */
export function rethrowUnlessDisconnect(error: unknown, request: IncomingMessage): void {
  const hasDisconnectCode =
    error instanceof Error && 'code' in error && DISCONNECT_CODES.includes(error.code);
  // A lost PostgreSQL connection has the code ECONNRESET too.
  if (!hasDisconnectCode || !request.socket.destroyed) {
    throw error;
  }
}
