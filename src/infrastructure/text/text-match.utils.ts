const COMBINING_ACCENT_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` in lower case and without accents. */
export function foldText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_ACCENT_PATTERN, '').toLowerCase();
}

/** Returns whether `text` contains every word of `query`, ignoring case and accents. */
export function matchesQuery(text: string, query: string): boolean {
  const foldedText = foldText(text);
  return foldText(query)
    .split(/\s+/)
    .every((word) => foldedText.includes(word));
}
