import './node-text-decoder';

import { existsSync, readFileSync } from 'node:fs';

import { kebabCase, memoize, uniq } from 'es-toolkit';
import { create, type Font } from 'fontkit';

const INTER_PATH = 'node_modules/@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf';
/** White space and direction marks have no shape, and emoji come from the system. */
const FONTLESS_CHARACTER_PATTERN = /[\s\p{Default_Ignorable_Code_Point}\p{Emoji_Presentation}]/gu;

const openFont = memoize((fontPath: string) => create(readFileSync(fontPath)) as Font);

/** Returns the file of a `ScriptFont`'s regular weight: a subset, or the complete font in its package. */
export function getFontPath(fontName: string) {
  const fileName = `${fontName}_400Regular.ttf`;
  const packagePath = `node_modules/@expo-google-fonts/${kebabCase(fontName)}/400Regular/${fileName}`;
  return existsSync(packagePath) ? packagePath : `assets/fonts/${fileName}`;
}

/** Returns the characters of `text` that neither Inter nor a font in `fontPaths` has. */
export function findMissingCharacters(text: string, fontPaths: string[]) {
  const fonts = [INTER_PATH, ...fontPaths].map((fontPath) => openFont(fontPath));
  return uniq([...text.replace(FONTLESS_CHARACTER_PATTERN, '')]).filter(
    (character) => !fonts.some((font) => font.hasGlyphForCodePoint(character.codePointAt(0)!)),
  );
}
