import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

export interface PressableRowProps extends Omit<PressableProps, 'children'> {
  children: ReactNode;
  /** Marks the row whose detail is open beside the list. */
  isSelected?: boolean;
}

/** The frame of every list row: its hover, pressed and selected states. */
export function PressableRow({
  children,
  isSelected = false,
  className,
  ...pressableProps
}: PressableRowProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx(
        'flex-row items-center gap-3 px-4 active:bg-accent/10',
        isSelected ? 'bg-accent-tint hover:bg-accent-tint' : 'hover:bg-accent/5',
        className,
      )}
      {...pressableProps}
    >
      {isSelected && <View className="absolute bottom-0 start-0 top-0 w-[3px] bg-accent" />}
      {children}
    </Pressable>
  );
}
