import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import { getScriptTextStyle, type ScriptFont } from './script-font';
import type { FontWeight, TextVariant } from './tokens';

/** The fonts that text needs besides Inter, the interface language's first. */
export const ScriptFontsContext = createContext<ScriptFont[]>([]);

/** Returns the style that sets text in the language's own font. With `variant` it includes the line height. */
export function useScriptTextStyle(weight: FontWeight, variant?: TextVariant): TextStyle | undefined {
  const fonts = use(ScriptFontsContext);
  return fonts.length === 0 ? undefined : getScriptTextStyle(fonts, weight, variant);
}
