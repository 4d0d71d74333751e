import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import type { Direction } from '@/theme/direction.context';
import { useScriptTextStyle } from '@/theme/script-font.context';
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
  /** Fixes the reading order, which otherwise follows the first letter: `ltr` for numbers and addresses. */
  direction?: Direction;
}

export function AppText({
  variant = 'body',
  weight = VARIANT_STYLES[variant].defaultWeight,
  color = 'foreground',
  direction,
  className,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const { colors } = useTheme();
  const scriptStyle = useScriptTextStyle(weight, variant);
  return (
    <Text
      className={clsx(
        // React Native mirrors a Text's alignment, so this is the start. iOS's default ignores the layout.
        'text-left',
        VARIANT_STYLES[variant].className,
        WEIGHT_CLASS_NAMES[weight],
        direction && 'explicit-direction',
        className,
      )}
      style={[{ color: colors[color] }, scriptStyle, direction && { writingDirection: direction }, style]}
      {...textProps}
    />
  );
}
