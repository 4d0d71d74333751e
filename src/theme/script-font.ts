import type { FontSource } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

import { fontFamilies, type FontWeight, textSizesPx, type TextVariant } from './tokens';

/** Fits stacked vowel and tone marks above a line, and conjuncts and descenders below it. */
const TALL_LINE_HEIGHT_RATIO = 1.6;

/** A bundled font for a script that Inter lacks. */
export interface ScriptFont {
  name: string;
  regular: FontSource;
  semibold: FontSource;
  /** The script needs more height than the lines of `textSizesPx` have. */
  isTall?: boolean;
}

/** Returns the font's files by family name, as expo-font loads them. */
export function getFontSources({ name, regular, semibold }: ScriptFont): Record<string, FontSource> {
  return { [`${name}_regular`]: regular, [`${name}_semibold`]: semibold };
}

/** A phone takes one family and draws the characters that it lacks in a system font. */
export function createFontStack(family: string, weight: FontWeight): string {
  return Platform.OS === 'web' ? `${fontFamilies[weight]}, ${family}, system-ui, sans-serif` : family;
}

export function getScriptTextStyle(font: ScriptFont, weight: FontWeight, variant?: TextVariant): TextStyle {
  const isHeavy = weight === 'semibold' || weight === 'bold';
  const fontFamily = createFontStack(`${font.name}_${isHeavy ? 'semibold' : 'regular'}`, weight);
  // Letter spacing turns off ligatures and separates joined letters.
  const style = { fontFamily, letterSpacing: 0 };
  if (!font.isTall || variant === undefined) return style;
  return { ...style, lineHeight: Math.ceil(textSizesPx[variant].fontSize * TALL_LINE_HEIGHT_RATIO) };
}
