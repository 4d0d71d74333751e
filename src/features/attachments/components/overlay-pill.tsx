import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

/** A dark background that keeps white text readable on any image. `className` positions it. */
export function OverlayPill({
  className,
  children,
}: {
  className: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View
      className={clsx(
        'pointer-events-none absolute flex-row items-center gap-1 rounded-full bg-scrim/70 px-2 py-0.5',
        className,
      )}
    >
      {children}
    </View>
  );
}
