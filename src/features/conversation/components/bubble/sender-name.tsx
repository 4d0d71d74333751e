import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import type { User } from '@/infrastructure/api/api.generated';

export function SenderName({ sender }: { sender: User | undefined }): ReactElement {
  const getUserName = useUserName();
  return (
    <AppText variant="secondary" weight="semibold" color="accent" numberOfLines={1}>
      {getUserName(sender)}
    </AppText>
  );
}
