import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface TitleHeaderProps {
  title: string;
  action?: ReactNode;
}

/** The large title of a tab's screen. */
export function TitleHeader({ title, action }: TitleHeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
      <AppText
        role="heading"
        variant="title"
        color="heading"
        numberOfLines={1}
        adjustsFontSizeToFit
        className="flex-1"
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}
