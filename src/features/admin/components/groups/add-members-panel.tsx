import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SidePanel } from '@/components/ui/side-panel';
import { MemberPicker } from '@/domains/directory/components/member-picker';
import { MAX_GROUP_MEMBER_COUNT } from '@/domains/messaging/conversations/group.constants';
import { useSession } from '@/domains/session/session.provider';
import type { AdminGroup, User } from '@/infrastructure/api/api.generated';

import { PanelSubmit } from '../panel-submit';

interface AddMembersPanelProps {
  group: AdminGroup;
  onClosed: () => void;
}

export function AddMembersPanel({ group, onClosed }: AddMembersPanelProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [users, setUsers] = useState<User[]>([]);

  function addMembers(): Promise<void> {
    const userIds = users.map(({ id }) => id);
    return api.post('/admin/groups/{id}/members', { path: { id: group.id }, body: { userIds } });
  }

  return (
    <SidePanel
      title={t('groups.addMembers')}
      hasUnsavedInput={users.length > 0}
      footer={<PanelSubmit label={t('groups.add')} applyChange={users.length > 0 ? addMembers : undefined} />}
      onClosed={onClosed}
    >
      <MemberPicker
        selectedUsers={users}
        onChange={setUsers}
        fixedUserIds={group.members.map(({ id }) => id)}
        maxUserCount={MAX_GROUP_MEMBER_COUNT}
      />
    </SidePanel>
  );
}
