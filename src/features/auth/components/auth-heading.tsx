import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';

interface AuthHeadingProps {
  title: string;
  description?: string;
}

export function AuthHeading({ title, description }: AuthHeadingProps): ReactElement {
  return (
    <View className="gap-1.5">
      <AppText role="heading" variant="title" color="heading">
        {title}
      </AppText>
      {description !== undefined && <AppText color="foreground-muted">{description}</AppText>}
    </View>
  );
}
