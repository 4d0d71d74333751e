import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { applyColorScheme } from './apply-color-scheme';
import { type ColorPalette, colorPalettes, type ColorScheme } from './tokens';

export type Appearance = ColorScheme | 'system';

interface Theme {
  colorScheme: ColorScheme;
  colors: ColorPalette;
}

const ThemeContext = createContext<Theme>({ colorScheme: 'light', colors: colorPalettes.light });

interface ThemeProviderProps {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const followsSystem = appearance === 'system';
  const colorScheme = followsSystem ? systemColorScheme : appearance;
  const theme = useMemo<Theme>(() => ({ colorScheme, colors: colorPalettes[colorScheme] }), [colorScheme]);

  useLayoutEffect(() => {
    applyColorScheme({ colorScheme, followsSystem });
    void setBackgroundColorAsync(colorPalettes[colorScheme].background);
  }, [colorScheme, followsSystem]);

  return (
    <ThemeContext value={theme}>
      <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
