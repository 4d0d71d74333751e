import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './app-text';

interface ProfileHeaderProps {
  avatar: ReactElement;
  title: string;
  subtitle?: string;
  /** A status badge. */
  children?: ReactNode;
}

/** The centred avatar and name at the top of a person's or a group's page. */
export function ProfileHeader({ avatar, title, subtitle = '', children }: ProfileHeaderProps): ReactElement {
  return (
    <View className="items-center gap-1 pt-2">
      {avatar}
      <AppText role="heading" aria-level={2} variant="subtitle" className="pt-2 text-center">
        {title}
      </AppText>
      {subtitle !== '' && (
        <AppText variant="secondary" color="foreground-muted" className="text-center">
          {subtitle}
        </AppText>
      )}
      <View className="min-h-7 justify-end">{children}</View>
    </View>
  );
}
