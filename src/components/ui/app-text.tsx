import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useTheme } from '@/theme/theme.provider';
import type { ColorToken, FontWeight, TextVariant } from '@/theme/tokens';

const VARIANT_STYLES: Record<TextVariant, { className: string; defaultWeight: FontWeight }> = {
  display: { className: 'text-display tracking-[-0.6px]', defaultWeight: 'bold' },
  title: { className: 'text-title tracking-[-0.4px]', defaultWeight: 'bold' },
  subtitle: { className: 'text-subtitle', defaultWeight: 'semibold' },
  body: { className: 'text-body', defaultWeight: 'regular' },
  secondary: { className: 'text-secondary', defaultWeight: 'regular' },
  caption: { className: 'text-caption', defaultWeight: 'regular' },
};

const WEIGHT_CLASS_NAMES: Record<FontWeight, string> = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

export interface AppTextProps extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  color?: ColorToken;
}

export function AppText({
  variant = 'body',
  weight = VARIANT_STYLES[variant].defaultWeight,
  color = 'foreground',
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text
      className={clsx(VARIANT_STYLES[variant].className, WEIGHT_CLASS_NAMES[weight], className)}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
