import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/icon';
import { getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { StatusBadge } from '@/components/ui/status-badge';
import { UserRow } from '@/domains/directory/components/user-row';
import type { User } from '@/infrastructure/api/api.generated';

import type { MemberMenuTarget } from './group-member-menu';

interface GroupMemberRowProps {
  user: User;
  isOwner: boolean;
  onOpenMenu: (target: MemberMenuTarget) => void;
}

export function GroupMemberRow({ user, isOwner, onOpenMenu }: GroupMemberRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <UserRow
      user={user}
      onPress={(event) => onOpenMenu({ user, anchor: getAnchorPoint(event) })}
      accessory={
        isOwner ? <StatusBadge label={t('groups.owner')} /> : <Icon name="ellipsis-horizontal" size={18} />
      }
    />
  );
}
