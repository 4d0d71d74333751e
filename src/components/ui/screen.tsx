import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ScreenProps {
  children: ReactNode;
  /** "surface" is the background of grouped lists. */
  background?: 'background' | 'surface';
  /** False when a tab bar or a composer already keeps clear of the home indicator. */
  hasBottomInset?: boolean;
}

/** The root of a screen. The navigator's layout applies the left and right safe area insets. */
export function Screen({
  children,
  background = 'background',
  hasBottomInset = true,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className={clsx('flex-1', background === 'surface' ? 'bg-surface' : 'bg-background')}
      style={{ paddingTop: insets.top, paddingBottom: hasBottomInset ? insets.bottom : 0 }}
    >
      {children}
    </View>
  );
}
