import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

/** The placeholder of a map above a `LocationSummary`. */
export function LocationSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-1 bg-divider" />
      <View className="flex-row items-center gap-3 p-4">
        <View className="h-11 w-11 rounded-full bg-divider" />
        <View className="flex-1 gap-2.5">
          <View className="h-3.5 w-48 rounded-full bg-divider" />
          <View className="h-3 w-36 rounded-full bg-divider/60" />
        </View>
      </View>
    </Skeleton>
  );
}
