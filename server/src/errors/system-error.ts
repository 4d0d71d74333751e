/** Returns whether `error` is a Node.js error with one of `codes`, such as ENOENT. */
export function hasSystemErrorCode(error: unknown, ...codes: string[]): error is NodeJS.ErrnoException {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}
