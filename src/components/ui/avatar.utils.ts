import { avatarColorPairs } from '@/theme/tokens';

type AvatarColorPair = (typeof avatarColorPairs)[number];

/** Returns the first letter or digit of the first and last word; a name without any gives its first symbol. */
export function getInitials(name: string): string {
  const letters = name.split(/\s+/).flatMap((word) => /[\p{L}\p{N}]/u.exec(word)?.[0] ?? []);
  const [firstLetter, ...otherLetters] = letters;
  if (firstLetter === undefined) return Array.from(name.trim())[0] ?? '';
  return (firstLetter + (otherLetters.at(-1) ?? '')).toUpperCase();
}

export function getAvatarColorPair(id: string): AvatarColorPair {
  const checksum = Array.from(id).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return avatarColorPairs[checksum % avatarColorPairs.length] ?? avatarColorPairs[0];
}
