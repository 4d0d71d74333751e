import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

const BUBBLE_CLASS_NAMES = [
  'h-16 w-3/5',
  'h-10 w-2/5',
  'h-16 w-1/2 self-end',
  'h-10 w-2/3',
  'h-10 w-1/3 self-end',
];

export function TimelineSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="flex-1 justify-end gap-2 p-3">
        {BUBBLE_CLASS_NAMES.map((className) => (
          <View key={className} className={clsx('rounded-lg bg-divider', className)} />
        ))}
      </View>
    </Skeleton>
  );
}
