import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';

/** The last cell of a table row that opens an editor. */
export function EditableCell({ children }: PropsWithChildren): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2">
      {children}
      <Icon name="create-outline" size={20} color="accent" />
    </View>
  );
}
