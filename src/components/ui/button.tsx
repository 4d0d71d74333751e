import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { AppText } from './app-text';
import { Icon, type IconName } from './icon';
import { Spinner } from './spinner';

export type ButtonVariant = 'primary' | 'tonal' | 'plain' | 'danger';

/** The default focus ring is drawn inside the control, where a fill would hide it. */
const FILLED_CLASS_NAME = 'active:opacity-80 web:focus-visible:outline-offset-2';

export const BUTTON_VARIANT_STYLES: Record<ButtonVariant, { className: string; contentColor: ColorToken }> = {
  primary: { className: `bg-primary hover:bg-primary/90 ${FILLED_CLASS_NAME}`, contentColor: 'on-primary' },
  tonal: { className: 'bg-accent-tint hover:bg-accent/20 active:opacity-70', contentColor: 'accent' },
  plain: { className: 'hover:bg-accent/10 active:bg-accent/20', contentColor: 'accent' },
  danger: {
    className: `bg-danger-fill hover:bg-danger-fill/90 ${FILLED_CLASS_NAME}`,
    contentColor: 'on-primary',
  },
};

interface ButtonProps {
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  variant?: ButtonVariant;
  /** "large" is a form's main action; "compact" is a pill for headers and inline actions. */
  size?: 'large' | 'compact';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon,
  isLoading = false,
  isDisabled = false,
  className,
}: ButtonProps): ReactElement {
  const { className: variantClassName, contentColor } = BUTTON_VARIANT_STYLES[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled}
      // A disabled button would lose the keyboard focus while it loads.
      onPress={(event) => !isLoading && onPress(event)}
      className={clsx(
        'flex-row items-center justify-center gap-1.5 py-2',
        size === 'large' ? 'min-h-[52px] rounded-md px-6' : 'min-h-11 rounded-full px-4',
        variantClassName,
        isDisabled && 'opacity-40',
        className,
      )}
    >
      {isLoading && <Spinner color={contentColor} />}
      {icon !== undefined && !isLoading && <Icon name={icon} size={20} color={contentColor} />}
      <AppText weight="semibold" color={contentColor} className="shrink text-center">
        {label}
      </AppText>
    </Pressable>
  );
}
