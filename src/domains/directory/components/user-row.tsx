import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableRow, type PressableRowProps } from '@/components/ui/pressable-row';
import type { User } from '@/infrastructure/api/api.generated';

import { useUserName } from '../use-user-name.hook';
import { formatJobDescription } from '../user.utils';
import { UserAvatar } from './user-avatar';

interface UserRowProps extends Omit<PressableRowProps, 'children'> {
  user: User;
  accessory?: ReactNode;
}

export function UserRow({ user, accessory, ...rowProps }: UserRowProps): ReactElement {
  const getUserName = useUserName();
  const jobDescription = formatJobDescription(user);
  return (
    <PressableRow className="min-h-[60px] py-2" {...rowProps}>
      <UserAvatar user={user} size={42} hasPresence />
      <View className="flex-1">
        <AppText weight="semibold" numberOfLines={1}>
          {getUserName(user)}
        </AppText>
        {jobDescription !== '' && (
          <AppText variant="secondary" color="foreground-muted" numberOfLines={1}>
            {jobDescription}
          </AppText>
        )}
      </View>
      {accessory}
    </PressableRow>
  );
}
