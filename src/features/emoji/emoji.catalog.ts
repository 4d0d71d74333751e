/** Later emoji are blank on iOS 16.4, and a server on Node 20 may reject them as a reaction. */
const MAX_EMOJI_VERSION = 15;

/** `groups` are Emojibase's group numbers. Group 2 holds only components, such as skin tone modifiers. */
export const EMOJI_CATEGORIES = [
  { name: 'people', icon: 'happy-outline', groups: [0, 1] },
  { name: 'nature', icon: 'leaf-outline', groups: [3] },
  { name: 'food', icon: 'cafe-outline', groups: [4] },
  { name: 'travel', icon: 'airplane-outline', groups: [5] },
  { name: 'activities', icon: 'football-outline', groups: [6] },
  { name: 'objects', icon: 'bulb-outline', groups: [7] },
  { name: 'symbols', icon: 'shapes-outline', groups: [8] },
  { name: 'flags', icon: 'flag-outline', groups: [9] },
] as const;

export type EmojiCategory = (typeof EMOJI_CATEGORIES)[number]['name'];

export interface EmojiEntry {
  emoji: string;
  category: EmojiCategory;
  /** In English, like `keywords`. */
  name: string;
  keywords: string[];
  /** From light to dark; empty for an emoji without skin tones. */
  skinToneVariants: string[];
}

/** Returns the emoji in keyboard order. A browser downloads the data on the first call. */
export async function loadEmojiCatalog(): Promise<EmojiEntry[]> {
  const { default: records } = await import('emojibase-data/en/data.json');
  return EMOJI_CATEGORIES.flatMap(({ name: category, groups }) =>
    records
      .filter(
        (record) => record.version <= MAX_EMOJI_VERSION && groups.some((group) => group === record.group),
      )
      .map(({ emoji, label, tags = [], skins = [] }) => ({
        emoji,
        category,
        name: label.toLowerCase(),
        keywords: tags,
        // An array of tones belongs to a variant in which two people differ.
        skinToneVariants: skins
          .filter(({ tone, version }) => !Array.isArray(tone) && version <= MAX_EMOJI_VERSION)
          .map((skin) => skin.emoji),
      })),
  );
}
