import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';

import { AuthLayout } from './auth-layout';

export function SignInSkeleton(): ReactElement {
  return (
    <AuthLayout actions={<View className="h-[52px] rounded-md bg-divider/60" />}>
      <View className="h-80">
        <Skeleton>
          <View className="h-16 rounded-md bg-divider" />
          <View className="mt-5 h-7 w-28 rounded-full bg-divider" />
          <View className="mt-10 h-[52px] rounded-md bg-divider/60" />
          <View className="mt-10 h-[52px] rounded-md bg-divider/60" />
        </Skeleton>
      </View>
    </AuthLayout>
  );
}
