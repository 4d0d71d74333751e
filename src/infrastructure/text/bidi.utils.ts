import { compact } from 'es-toolkit';

const DETAIL_SEPARATOR = ' · ';
const RIGHT_TO_LEFT_PATTERN = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export const RIGHT_TO_LEFT_MARK = '\u200f';
export const ISOLATE_START = '\u2068';
export const ISOLATE_END = '\u2069';

export function hasRightToLeftText(text: string): boolean {
  return RIGHT_TO_LEFT_PATTERN.test(text);
}

/** Wraps `text` in Unicode's isolate marks, so that it and the sentence around it do not reorder each other. */
export function isolateDirection(text: string): string {
  return ISOLATE_START + text + ISOLATE_END;
}

/** Returns "Partner · Tax · Ext. 2140" without the empty `parts`. Parts in different directions keep their order. */
export function joinDetails(parts: readonly (string | null | undefined | false)[]): string {
  const texts = compact(parts);
  if (!texts.some(hasRightToLeftText)) return texts.join(DETAIL_SEPARATOR);
  return RIGHT_TO_LEFT_MARK + texts.map(isolateDirection).join(DETAIL_SEPARATOR);
}
