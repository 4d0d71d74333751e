import type { FontSource } from 'expo-font';
import { Platform, type TextStyle } from 'react-native';

import { fontFamilies, type FontWeight, systemFontFamilies, textSizesPx, type TextVariant } from './tokens';

/** A bundled font for a script that Inter lacks. */
export interface ScriptFont {
  name: string;
  regular: FontSource;
  semibold: FontSource;
  /** For a script whose stacked marks and descenders the lines of `textSizesPx` would clip. */
  lineHeightEm?: number;
}

function getFamilyName({ name }: ScriptFont, weight: FontWeight): string {
  return weight === 'semibold' || weight === 'bold' ? `${name}_600SemiBold` : `${name}_400Regular`;
}

/** Returns the files of `fonts` by family name, as expo-font loads them. */
export function getFontSources(fonts: ScriptFont[]): Record<string, FontSource> {
  return Object.fromEntries(
    fonts.flatMap((font) => [
      [getFamilyName(font, 'regular'), font.regular],
      [getFamilyName(font, 'semibold'), font.semibold],
    ]),
  );
}

export function getScriptTextStyle(
  fonts: ScriptFont[],
  weight: FontWeight,
  variant?: TextVariant,
): TextStyle {
  const families = fonts.map((font) => getFamilyName(font, weight));
  // A phone takes one family and draws the characters that it lacks in a system font.
  const fontFamily =
    Platform.OS === 'web'
      ? [fontFamilies[weight], ...families, ...systemFontFamilies].join(', ')
      : families[0];
  // Letter spacing turns off ligatures and separates joined letters.
  const style = { fontFamily, letterSpacing: 0 };
  const lineHeightEm = fonts[0]?.lineHeightEm;
  if (lineHeightEm === undefined || variant === undefined) return style;
  return { ...style, lineHeight: Math.ceil(textSizesPx[variant].fontSize * lineHeightEm) };
}
