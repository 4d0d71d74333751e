const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** Wraps `text` in Unicode's isolate marks, so that it and the sentence around it do not reorder each other. */
export function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}
