import './browser-defaults.css';

import { colorScheme as nativeWindColorScheme } from 'nativewind';

import type { ColorSchemeSelection } from './apply-color-scheme';

/** NativeWind sets the root element's `dark` class only for an explicit scheme, never for "system". */
export function applyColorScheme({ colorScheme }: ColorSchemeSelection): void {
  nativeWindColorScheme.set(colorScheme);
}
