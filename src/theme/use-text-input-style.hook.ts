import type { TextStyle } from 'react-native';

import { useLayoutDirection } from './direction.context';
import { useScriptTextStyle } from './script-font.context';

/** Returns the language's font and start alignment. Unlike a Text, a TextInput never mirrors `textAlign`. */
export function useTextInputStyle(): TextStyle {
  const textAlign = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  return { ...useScriptTextStyle('regular'), textAlign };
}
