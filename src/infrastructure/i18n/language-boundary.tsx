import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';

/** Tells screen readers the language of `children`. */
export function LanguageBoundary({ language, children }: PropsWithChildren<{ language: string }>): ReactNode {
  return (
    <View className="flex-1" accessibilityLanguage={language}>
      {children}
    </View>
  );
}
