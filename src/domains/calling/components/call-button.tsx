import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon, type IconName } from '@/components/ui/icon';

const TONE_CLASS_NAMES = {
  neutral: 'bg-on-primary/15',
  selected: 'bg-on-primary',
  success: 'bg-success-fill',
  danger: 'bg-danger-fill',
};

const SIZE_STYLES = {
  small: { className: 'h-11 w-11', iconSize: 20 },
  regular: {
    className: 'h-11 w-11 min-[360px]:h-12 min-[360px]:w-12 medium:h-[52px] medium:w-[52px]',
    iconSize: 24,
  },
  large: { className: 'h-[72px] w-[72px]', iconSize: 28 },
};

/** Ionicons has no receiver that lies face down. */
const HANG_UP_STYLE = { transform: [{ rotate: '135deg' }] };

export interface CallButtonProps {
  icon: IconName | 'hang-up';
  /** What a screen reader announces. */
  label: string;
  /** The short text below the button. */
  caption?: string;
  tone?: keyof typeof TONE_CLASS_NAMES;
  size?: keyof typeof SIZE_STYLES;
  isDisabled?: boolean;
  className?: string;
  onPress: () => void;
}

/** A round control. Its caption and its neutral tone need a dark background. */
export function CallButton({
  icon,
  label,
  caption,
  tone = 'neutral',
  size = 'regular',
  isDisabled = false,
  className,
  onPress,
}: CallButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      className={clsx(
        'items-center gap-1.5 rounded-md hover:opacity-90 active:opacity-60 web:focus-visible:outline-offset-2',
        isDisabled && 'opacity-40',
        className,
      )}
    >
      <View
        className={clsx(
          'items-center justify-center rounded-full',
          SIZE_STYLES[size].className,
          TONE_CLASS_NAMES[tone],
        )}
      >
        <View style={icon === 'hang-up' ? HANG_UP_STYLE : undefined}>
          <Icon
            name={icon === 'hang-up' ? 'call' : icon}
            size={SIZE_STYLES[size].iconSize}
            color={tone === 'selected' ? 'call-background' : 'on-primary'}
          />
        </View>
      </View>
      {caption !== undefined && (
        <AppText
          variant="caption"
          color="on-primary-muted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={1.3}
          className="px-0.5"
        >
          {caption}
        </AppText>
      )}
    </Pressable>
  );
}
