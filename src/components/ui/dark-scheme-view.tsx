import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { ThemeContext, THEMES } from '@/theme/theme.provider';

/** Renders its subtree, modals included, in the dark colours. `dark:` classes still follow the app's theme. */
export function DarkSchemeView({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <ThemeContext value={THEMES.dark}>
      <View className={clsx(THEMES.dark.variablesClassName, className)} {...viewProps} />
    </ThemeContext>
  );
}
