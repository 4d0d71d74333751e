import { chunk, sortBy } from 'es-toolkit/array';

import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { EMOJI_CATEGORIES, type EmojiCategory, type EmojiEntry } from '../emoji.catalog';
import type { EmojiPreferences } from './emoji-preferences.rules';

/** As many 44 pt targets as fit 320 px. */
export const EMOJI_COLUMN_COUNT = 7;

export type EmojiSection = EmojiCategory | 'recent' | 'results';

export type EmojiRow = { key: string; section: EmojiSection } & (
  { type: 'heading' } | { type: 'emojis'; emojis: string[] }
);

function createSection(section: EmojiSection, sectionEmojis: string[]): EmojiRow[] {
  if (sectionEmojis.length === 0) return [];
  return [
    { key: section, section, type: 'heading' },
    ...chunk(sectionEmojis, EMOJI_COLUMN_COUNT).map((emojis, index): EmojiRow => ({
      key: `${section}:${index}`,
      section,
      type: 'emojis',
      emojis,
    })),
  ];
}

function applySkinTone(entries: EmojiEntry[], skinTone: number): string[] {
  return entries.map(({ emoji, skinToneVariants }) => skinToneVariants[skinTone - 1] ?? emoji);
}

/** Orders the matches by exact name, then exact keyword, then keyboard order. */
function searchCatalog(catalog: EmojiEntry[], query: string): EmojiEntry[] {
  const matches = catalog.filter(
    ({ emoji, name, keywords }) => emoji === query || matchesQuery([name, ...keywords].join(' '), query),
  );
  return sortBy(matches, [
    ({ name }) => Number(name !== query),
    ({ keywords }) => Number(!keywords.includes(query)),
  ]);
}

/** Returns the matches of `query` or, when it is blank, the recently used emoji and every category. */
export function buildEmojiRows(
  catalog: EmojiEntry[],
  { recentEmojis, skinTone }: EmojiPreferences,
  query: string,
): EmojiRow[] {
  const normalizedQuery = query.trim().toLowerCase();
  if (normalizedQuery !== '')
    return createSection('results', applySkinTone(searchCatalog(catalog, normalizedQuery), skinTone));

  const categoryRows = EMOJI_CATEGORIES.flatMap(({ name }) => {
    const entries = catalog.filter(({ category }) => category === name);
    return createSection(name, applySkinTone(entries, skinTone));
  });
  return [...createSection('recent', recentEmojis), ...categoryRows];
}
