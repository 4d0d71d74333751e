import { createContext, use } from 'react';
import type { TextStyle } from 'react-native';

import { getScriptTextStyle, type ScriptFont } from './script-font';
import type { FontWeight, TextVariant } from './tokens';

/** Undefined while Inter covers the interface language. */
export const ScriptFontContext = createContext<ScriptFont | undefined>(undefined);

/** Returns the style that sets text in the language's own font. With `variant` it includes the line height. */
export function useScriptTextStyle(weight: FontWeight, variant?: TextVariant): TextStyle | undefined {
  const font = use(ScriptFontContext);
  return font && getScriptTextStyle(font, weight, variant);
}
