import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { useIsPageWide } from '@/components/ui/use-is-page-wide.hook';

interface NameCellProps {
  id: string;
  name: string;
  description: string;
  shape?: 'circle' | 'square';
}

/** The start of a row, in a table and in a list. */
export function NameCell({ description, ...avatarProps }: NameCellProps): ReactElement {
  const isWide = useIsPageWide();
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <Avatar {...avatarProps} size={isWide ? 36 : 42} />
      <View className="flex-1">
        <AppText variant={isWide ? 'secondary' : 'body'} weight="semibold" numberOfLines={2}>
          {avatarProps.name}
        </AppText>
        <AppText variant={isWide ? 'caption' : 'secondary'} color="foreground-muted" numberOfLines={1}>
          {description}
        </AppText>
      </View>
    </View>
  );
}
