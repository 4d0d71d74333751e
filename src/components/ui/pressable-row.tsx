import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

const LAYOUT_CLASS_NAME = 'flex-row items-center gap-3 px-4';

export interface PressableRowProps extends Omit<PressableProps, 'children'> {
  children: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
}

/** The frame of every list row: its hover, pressed and selected states. Without `onPress` it only displays. */
export function PressableRow({
  children,
  isSelected = false,
  className,
  ...pressableProps
}: PressableRowProps): ReactElement {
  if (pressableProps.onPress === undefined) {
    return <View className={clsx(LAYOUT_CLASS_NAME, className)}>{children}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-current={isSelected}
      className={clsx(
        LAYOUT_CLASS_NAME,
        'active:bg-accent/10',
        isSelected ? 'bg-accent-tint hover:bg-accent-tint' : 'bg-accent/0 hover:bg-accent/5',
        className,
      )}
      {...pressableProps}
    >
      {isSelected && <View className="absolute bottom-0 start-0 top-0 w-[3px] bg-accent" />}
      {children}
    </Pressable>
  );
}
