import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SelectField } from '@/components/ui/select/select-field';
import { SidePanel } from '@/components/ui/side-panel';
import { useToast } from '@/components/ui/toast.provider';
import { MemberPicker } from '@/domains/directory/components/member-picker';
import { GroupTitleField } from '@/domains/messaging/components/group-title-field';
import { MAX_GROUP_MEMBER_COUNT } from '@/domains/messaging/conversations/group.constants';
import { useSession } from '@/domains/session/session.provider';
import type { AdminGroup, User } from '@/infrastructure/api/api.generated';
import { getCollator } from '@/infrastructure/text/collation.utils';

import { PanelSubmit } from '../panel-submit';

export function NewGroupPanel({ onClosed }: { onClosed: () => void }): ReactElement {
  const { t, i18n } = useTranslation();
  const { api } = useSession();
  const showToast = useToast();
  const [title, setTitle] = useState('');
  const [members, setMembers] = useState<User[]>([]);
  const [chosenOwnerId, setChosenOwnerId] = useState<string>();
  // The picker lists the member who was chosen first at the end.
  const owner = members.find(({ id }) => id === chosenOwnerId) ?? members.at(-1);
  const ownerOptions = members
    .map(({ id, displayName }) => ({ value: id, label: displayName }))
    .sort((first, second) => getCollator(i18n.language).compare(first.label, second.label));
  const hasTitle = title.trim() !== '';

  function createGroup(ownerId: string): Promise<AdminGroup> {
    return api.post('/admin/groups', { body: { title, ownerId, memberIds: members.map(({ id }) => id) } });
  }

  const footer = (
    <>
      {owner !== undefined && (
        <View className="pb-1">
          <SelectField
            label={t('groups.owner')}
            options={ownerOptions}
            selectedValue={owner.id}
            onSelect={setChosenOwnerId}
          />
        </View>
      )}
      <PanelSubmit
        label={t('admin.groups.create')}
        applyChange={hasTitle && owner ? () => createGroup(owner.id) : undefined}
        onSaved={({ name }) => showToast(t('admin.groups.created', { name }), 'success')}
      />
    </>
  );

  return (
    <SidePanel
      title={t('chats.newGroup')}
      hasUnsavedInput={hasTitle || members.length > 0}
      footer={footer}
      onClosed={onClosed}
    >
      <View className="px-4 pt-4">
        <GroupTitleField value={title} onChangeText={setTitle} isSubmitted={members.length > 0} />
      </View>
      <MemberPicker
        selectedUsers={members}
        onChange={setMembers}
        fixedUserIds={[]}
        maxUserCount={MAX_GROUP_MEMBER_COUNT}
      />
    </SidePanel>
  );
}
