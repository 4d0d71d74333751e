export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 256;

/** Counts code points, as the server does. */
export function findPasswordProblem(password: string): 'tooShort' | 'tooLong' | null {
  const { length } = Array.from(password);
  if (length < MIN_PASSWORD_LENGTH) return 'tooShort';
  return length > MAX_PASSWORD_LENGTH ? 'tooLong' : null;
}
