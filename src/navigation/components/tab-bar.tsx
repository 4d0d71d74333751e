import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TabButtons, type TabSelectionProps } from './tab-buttons';

export function TabBar(props: TabSelectionProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      className="border-t border-divider bg-background"
      style={{ paddingBottom: insets.bottom }}
    >
      <TabButtons direction="row" {...props} />
    </View>
  );
}
