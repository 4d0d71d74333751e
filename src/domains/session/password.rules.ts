import { countCodePoints } from '@/infrastructure/text/code-point.utils';

export const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 256;

export function findPasswordErrorCode(password: string): 'tooShort' | 'tooLong' | null {
  const length = countCodePoints(password);
  if (length < MIN_PASSWORD_LENGTH) return 'tooShort';
  return length > MAX_PASSWORD_LENGTH ? 'tooLong' : null;
}
