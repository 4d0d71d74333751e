import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';

import { applyColorScheme } from './apply-color-scheme';
import { type ColorPalette, colorPalettes, type ColorScheme } from './tokens';

export type Appearance = ColorScheme | 'system';

interface Theme {
  colorScheme: ColorScheme;
  colors: ColorPalette;
  /** Declares the CSS variables that the colour classes of a view's subtree read. */
  variablesClassName: string;
}

export const THEMES: Record<ColorScheme, Theme> = {
  light: { colorScheme: 'light', colors: colorPalettes.light, variablesClassName: 'scheme-light' },
  dark: { colorScheme: 'dark', colors: colorPalettes.dark, variablesClassName: 'scheme-dark' },
};

export const ThemeContext = createContext(THEMES.light);

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = appearance === 'system';
  const colorScheme = followsSystem ? systemColorScheme : appearance;

  useLayoutEffect(() => {
    applyColorScheme({ colorScheme, followsSystem });
    void setBackgroundColorAsync(colorPalettes[colorScheme].background);
  }, [colorScheme, followsSystem]);

  return (
    <ThemeContext value={THEMES[colorScheme]}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
