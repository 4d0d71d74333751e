import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionRow } from '@/components/ui/action-row';
import { InlineAlert } from '@/components/ui/inline-alert';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import { GroupTitleSheet } from '@/domains/messaging/components/group-title-sheet';
import { useSession } from '@/domains/session/session.provider';
import type { AdminGroup } from '@/infrastructure/api/api.generated';

import { useAdminMutation } from '../../hooks/use-admin-mutation.hook';
import { ArchivingSwitch } from '../archiving/archiving-switch';
import { AddMembersPanel } from './add-members-panel';

export function GroupSettings({ group }: { group: AdminGroup }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [openEditor, setOpenEditor] = useState<'title' | 'members' | null>(null);
  const rename = useAdminMutation((title: string) =>
    api.patch('/admin/groups/{id}', { path: { id: group.id }, body: { title } }),
  );

  return (
    <View>
      <View className="px-4 pb-2 pt-4">
        <InlineAlert tone="accent" message={t('admin.groups.changeNotice')} />
      </View>
      <ListRow
        icon="create-outline"
        label={t('groups.renameTitle')}
        hasChevron
        onPress={() => setOpenEditor('title')}
      />
      <ListRow
        icon="lock-closed-outline"
        label={t('admin.sections.archiving')}
        accessory={<ArchivingSwitch conversation={group} />}
      />
      <SectionLabel label={t('groups.memberCount', { count: group.memberCount })} />
      <ActionRow
        icon="person-add-outline"
        label={t('groups.addMembers')}
        onPress={() => setOpenEditor('members')}
      />
      {openEditor === 'title' && (
        <GroupTitleSheet
          initialTitle={group.name}
          onSave={rename.mutateAsync}
          onClosed={() => setOpenEditor(null)}
        />
      )}
      {openEditor === 'members' && <AddMembersPanel group={group} onClosed={() => setOpenEditor(null)} />}
    </View>
  );
}
