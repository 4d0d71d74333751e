import { colorScheme as nativeWindColorScheme } from 'nativewind';

import type { ColorScheme } from './tokens';

export interface ColorSchemeSelection {
  colorScheme: ColorScheme;
  followsSystem: boolean;
}

/** An explicit scheme overrides the value that the phone reports, so following the system removes the override. */
export function applyColorScheme({ colorScheme, followsSystem }: ColorSchemeSelection): void {
  nativeWindColorScheme.set(followsSystem ? 'system' : colorScheme);
}
