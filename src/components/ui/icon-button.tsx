import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { type GestureResponderEvent, Pressable } from 'react-native';

import type { ColorToken } from '@/theme/tokens';

import { BUTTON_VARIANT_STYLES, type ButtonVariant } from './button';
import { Icon, type IconName } from './icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: (event: GestureResponderEvent) => void;
  variant?: ButtonVariant;
  iconSize?: number;
  iconColor?: ColorToken;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  iconSize = 24,
  iconColor = BUTTON_VARIANT_STYLES[variant].contentColor,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full',
        BUTTON_VARIANT_STYLES[variant].className,
        isDisabled && 'opacity-40',
      )}
    >
      <Icon name={icon} size={iconSize} color={iconColor} />
    </Pressable>
  );
}
