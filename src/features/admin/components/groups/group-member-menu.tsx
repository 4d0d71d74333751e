import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { useConfirmation } from '@/components/ui/confirm.provider';
import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetAction } from '@/components/ui/sheet/sheet-action';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSession } from '@/domains/session/session.provider';
import type { AdminGroup, User } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';

export interface MemberMenuTarget {
  user: User;
  anchor: AnchorPoint | undefined;
}

interface GroupMemberMenuProps extends MemberMenuTarget {
  group: AdminGroup;
  onClosed: () => void;
}

export function GroupMemberMenu({ group, user, anchor, onClosed }: GroupMemberMenuProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const requestConfirmation = useConfirmation();
  const ownerCandidates = group.members.filter(
    (member) => member.id !== group.ownerId && member.active && hasMemberRole(member),
  );
  const needsOtherOwner = user.id === group.ownerId && ownerCandidates.length > 0;

  const ownerChange = useAdminMutation(() =>
    api.put('/admin/groups/{id}/owner', { path: { id: group.id }, body: { userId: user.id } }),
  );
  const removal = useAdminMutation(() =>
    api.delete('/admin/groups/{id}/members/{userId}', { path: { id: group.id, userId: user.id } }),
  );
  const makeOwner = useAction(() => ownerChange.mutateAsync());
  const removeMember = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('groups.removal.title', { name: user.displayName }),
      message: t('groups.removal.message'),
      confirmLabel: t('groups.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await removal.mutateAsync();
  });

  return (
    <Sheet title={user.displayName} anchor={anchor} onClosed={onClosed}>
      {ownerCandidates.some(({ id }) => id === user.id) && (
        <SheetAction icon="key-outline" label={t('groups.makeOwner')} onSelect={() => makeOwner.run()} />
      )}
      {needsOtherOwner ? (
        <AppText variant="secondary" color="foreground-muted" className="px-4 py-2">
          {t('admin.groups.ownerRemovalHint')}
        </AppText>
      ) : (
        <SheetAction
          icon="person-remove-outline"
          label={t('groups.remove')}
          isDestructive
          onSelect={() => removeMember.run()}
        />
      )}
    </Sheet>
  );
}
