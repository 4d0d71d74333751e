/** Splits a hash into groups that a person can compare. */
export function formatFingerprint(hash: string): string {
  return hash.replace(/.{8}(?!$)/g, '$& ');
}
