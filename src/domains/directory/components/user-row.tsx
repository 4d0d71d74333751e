import { memo, type ReactElement, type ReactNode } from 'react';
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

/** Memoised, because a list renders every row again for each keystroke and selection. */
const UserIdentity = memo(function UserIdentity({ user }: { user: User }): ReactElement {
  const getUserName = useUserName();
  const jobDescription = formatJobDescription(user);
  return (
    <>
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
    </>
  );
});

export function UserRow({ user, accessory, ...rowProps }: UserRowProps): ReactElement {
  return (
    <PressableRow className="min-h-[60px] py-2" {...rowProps}>
      <UserIdentity user={user} />
      {accessory}
    </PressableRow>
  );
}
