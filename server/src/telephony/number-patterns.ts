/** `X` stands for one digit, and a final `!` for one or more. */
export const NUMBER_PATTERN_SYNTAX = /^(\+?[\dX*#]+!?|\+?!)$/;

/** A wildcard never matches `*`, `#` or `+`, which a PBX reads as a feature code or an international prefix. */
export function matchesNumberPattern(phoneNumber: string, pattern: string): boolean {
  const source = pattern.replace(/[+*]/g, '\\$&').replaceAll('X', '\\d').replace('!', '\\d+');
  return new RegExp(`^${source}$`).test(phoneNumber);
}
