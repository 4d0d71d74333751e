/** A failed request to Janus. `code` is the core's or the plug-in's, and null when no reply arrived. */
export class JanusError extends Error {
  override readonly name = 'JanusError';

  constructor(
    readonly code: number | null,
    reason: string,
  ) {
    super(code === null ? reason : `Janus replied with error ${code}: ${reason}`);
  }
}

/** Resolves to null when `request` fails with `code`. */
export async function ignoreJanusError<Result>(
  code: number,
  request: Promise<Result>,
): Promise<Result | null> {
  try {
    return await request;
  } catch (error) {
    if (error instanceof JanusError && error.code === code) {
      return null;
    }
    throw error;
  }
}
