import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { AppText } from '@/components/ui/app-text';

interface EmojiButtonProps extends Omit<PressableProps, 'children'> {
  emoji: string;
}

/** The default label is the emoji itself, which a screen reader names in its user's language. */
export function EmojiButton({ emoji, className, ...pressableProps }: EmojiButtonProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={emoji}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full border-2 hover:bg-accent-tint active:opacity-60',
        pressableProps['aria-checked'] ? 'border-accent' : 'border-accent/0',
        className,
      )}
      {...pressableProps}
    >
      <AppText variant="title" weight="regular" allowFontScaling={false}>
        {emoji}
      </AppText>
    </Pressable>
  );
}
