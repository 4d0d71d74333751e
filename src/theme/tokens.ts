/** The design tokens. Tailwind's configuration and the components both read them from this file. */

const lightColors = {
  background: '#FFFFFF',
  surface: '#F4F6FB',
  'surface-elevated': '#FFFFFF',
  'input-background': '#F4F6FB',
  divider: '#E4E8F0',
  outline: '#8791A7',
  foreground: '#1E2538',
  'foreground-muted': '#5B6478',
  heading: '#00338D',
  brand: '#00338D',
  primary: '#00338D',
  'on-primary': '#FFFFFF',
  'on-primary-muted': '#C9D6F2',
  'on-primary-danger': '#FF8A8A',
  accent: '#00338D',
  'accent-tint': '#E4EAF7',
  'bubble-outgoing': '#00338D',
  highlight: '#4DD4FF',
  success: '#047857',
  'success-tint': '#E3F6EF',
  'success-fill': '#047857',
  warning: '#9A5B00',
  'warning-tint': '#FEF3DC',
  danger: '#C62828',
  'danger-tint': '#FDECEC',
  'danger-fill': '#C62828',
  'presence-online': '#10B981',
  'presence-away': '#F59E0B',
  'call-background': '#0E1322',
  'call-tile': '#222A42',
  scrim: '#0E1322',
};

export type ColorToken = keyof typeof lightColors;
export type ColorPalette = Record<ColorToken, string>;
export type ColorScheme = 'light' | 'dark';

const darkColors: ColorPalette = {
  ...lightColors,
  background: '#1E2538',
  surface: '#151B2E',
  'surface-elevated': '#2B344C',
  'input-background': '#2B344C',
  divider: '#313A54',
  outline: '#737E9C',
  foreground: '#FFFFFF',
  'foreground-muted': '#A0A8C1',
  heading: '#FFFFFF',
  primary: '#0A6CDB',
  accent: '#5CB0FF',
  'accent-tint': '#1B3560',
  'bubble-outgoing': '#1657B0',
  success: '#34D399',
  'success-tint': '#173A3A',
  warning: '#FBBF24',
  'warning-tint': '#3D3524',
  danger: '#FF8A8A',
  'danger-tint': '#43262F',
  scrim: '#000000',
};

export const colorPalettes: Record<ColorScheme, ColorPalette> = { light: lightColors, dark: darkColors };

/** In the light scheme `pale` is the background and `deep` the initials; the dark scheme swaps them. */
export const avatarColorPairs = [
  { pale: '#DCE6FA', deep: '#00338D' },
  { pale: '#D9F2EA', deep: '#06624A' },
  { pale: '#FBE7D3', deep: '#8A4300' },
  { pale: '#E9E0F8', deep: '#53309A' },
  { pale: '#D6F1F8', deep: '#005A70' },
  { pale: '#FADFE5', deep: '#9B1C3F' },
] as const;

/** Street tiles are images, so maps have the same colours in both schemes. */
export const mapColors = {
  land: '#E9EDF3',
  water: '#B9D7F1',
  border: '#B4BDCF',
  grid: '#D9DFEA',
  pin: '#00338D',
  label: '#4A5368',
  halo: '#FFFFFF',
} as const;

/** Android selects a bundled font by family name only, so each weight is a family of its own. */
export const fontFamilies = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

/** What a browser tries after the bundled fonts. Linux's `system-ui` has black outlines for some emoji. */
export const systemFontFamilies = ['"Noto Color Emoji"', 'system-ui', 'sans-serif'];

export type FontWeight = keyof typeof fontFamilies;

export const textSizesPx = {
  display: { fontSize: 32, lineHeight: 40 },
  title: { fontSize: 25, lineHeight: 32 },
  subtitle: { fontSize: 18, lineHeight: 24 },
  body: { fontSize: 16, lineHeight: 22 },
  secondary: { fontSize: 14, lineHeight: 20 },
  caption: { fontSize: 12, lineHeight: 16 },
} as const;

export type TextVariant = keyof typeof textSizesPx;

export const radiiPx = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, full: 9999 } as const;

/** Values for the `boxShadow` style, which NativeWind's shadow classes only approximate on phones. */
export const shadows = {
  raised: '0 1px 2px rgba(14, 19, 34, 0.08)',
  floating: '0 2px 10px rgba(14, 19, 34, 0.22)',
  overlay: '0 8px 28px rgba(14, 19, 34, 0.18)',
} as const;

export const paneWidthsPx = { rail: 88, 'list-narrow': 290, list: 350, info: 300, content: 680 } as const;

export const breakpointsPx = { medium: 640, large: 1024, 'extra-large': 1280 } as const;

export const MOTION_DURATION_MS = 200;
