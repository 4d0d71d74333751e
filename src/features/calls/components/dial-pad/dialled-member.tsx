import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import type { User } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

export function DialledMember({ user }: { user: User }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-2 rounded-full bg-input-background py-1 pe-4 ps-1">
      <UserAvatar user={user} size={28} />
      <AppText aria-live="polite" variant="secondary" weight="medium" numberOfLines={1} className="shrink">
        {joinDetails([user.displayName, user.department])}
      </AppText>
    </View>
  );
}
