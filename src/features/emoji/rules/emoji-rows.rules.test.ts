import { type EmojiEntry, loadEmojiCatalog } from '../emoji.catalog';
import { addRecentEmoji, DEFAULT_EMOJI_PREFERENCES } from './emoji-preferences.rules';
import { buildEmojiRows, type EmojiSection } from './emoji-rows.rules';

let catalog: EmojiEntry[];

beforeAll(async () => {
  catalog = await loadEmojiCatalog();
});

function listEmojis(section: EmojiSection, query: string, preferences = DEFAULT_EMOJI_PREFERENCES) {
  return buildEmojiRows(catalog, preferences, query).flatMap((row) =>
    row.type === 'emojis' && row.section === section ? row.emojis : [],
  );
}

it('offers only the spellings that the server stores as a reaction', () => {
  const serverPattern = new RegExp('^\\p{RGI_Emoji}$', 'v');

  const emojis = catalog.flatMap(({ emoji, skinToneVariants }) => [emoji, ...skinToneVariants]);

  expect(emojis.length).toBeGreaterThan(3000);
  expect(emojis.filter((emoji) => !serverPattern.test(emoji))).toEqual([]);
});

it('has all five skin tones of an emoji or none', () => {
  expect(new Set(catalog.map(({ skinToneVariants }) => skinToneVariants.length))).toEqual(new Set([0, 5]));
});

it.each([
  [' Rocket ', '🚀'],
  ['fire', '🔥'],
  ['thumbs u', '👍'],
  ['+1', '👍'],
  ['🥂', '🥂'],
])('ranks first for the query "%s" the emoji %s', (query, expected) => {
  expect(listEmojis('results', query)[0]).toBe(expected);
});

it('applies the chosen skin tone', () => {
  expect(listEmojis('results', 'handshake', { recentEmojis: [], skinTone: 4 })[0]).toBe('🤝🏾');
});

it('lists a recently used emoji once, the latest first', () => {
  const preferences = ['🚀', '🔥', '🚀'].reduce(addRecentEmoji, DEFAULT_EMOJI_PREFERENCES);

  expect(listEmojis('recent', '', preferences)).toEqual(['🚀', '🔥']);
});

it('keeps two rows of recently used emoji', () => {
  const preferences = listEmojis('food', '').reduce(addRecentEmoji, DEFAULT_EMOJI_PREFERENCES);

  expect(listEmojis('recent', '', preferences)).toHaveLength(14);
});
