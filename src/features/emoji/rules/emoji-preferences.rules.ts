const MAX_RECENT_EMOJI_COUNT = 14;

export interface EmojiPreferences {
  /** The most recent first. */
  recentEmojis: string[];
  /** 0 for the default yellow, then 1 (light) to 5 (dark). */
  skinTone: number;
}

export const DEFAULT_EMOJI_PREFERENCES: EmojiPreferences = { recentEmojis: [], skinTone: 0 };

export function addRecentEmoji(preferences: EmojiPreferences, emoji: string): EmojiPreferences {
  const recentEmojis = [...new Set([emoji, ...preferences.recentEmojis])].slice(0, MAX_RECENT_EMOJI_COUNT);
  return { ...preferences, recentEmojis };
}
