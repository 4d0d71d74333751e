const DISCONNECT_CODES: unknown[] = ['ECONNRESET', 'ERR_STREAM_PREMATURE_CLOSE', 'ERR_STREAM_UNABLE_TO_PIPE'];

/** A client that cancels a transfer, or seeks in a video, closes its connection. That is no server error. */
export function rethrowUnlessDisconnect(error: unknown): void {
  if (!(error instanceof Error && 'code' in error && DISCONNECT_CODES.includes(error.code))) {
    throw error;
  }
}
