import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { PageAction } from '@/components/ui/page-action';
import type { TableColumn } from '@/components/ui/table/table.types';
import { TableText } from '@/components/ui/table/table-text';
import type { AdminConversation } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { AdminPage } from '../components/admin-page';
import { AdminTable } from '../components/admin-table';
import { ArchivingBadge } from '../components/archiving/archiving-badge';
import { ConversationNameCell } from '../components/conversation-name-cell';
import { EditableCell } from '../components/editable-cell';
import { GroupEditor } from '../components/groups/group-editor';
import { NewGroupPanel } from '../components/groups/new-group-panel';
import { useAllConversations } from '../hooks/use-admin-lists.hook';

export function GroupsScreen(): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const [query, setQuery] = useState('');
  const [isCreating, setIsCreating] = useState(false);
  const [editedGroup, setEditedGroup] = useState<AdminConversation | null>(null);
  const groups = useAllConversations({ query, type: 'group' });

  const columns: TableColumn<AdminConversation>[] = [
    {
      title: t('groups.title'),
      className: 'flex-[2]',
      renderCell: (group) => <ConversationNameCell conversation={group} />,
    },
    {
      title: t('groups.owner'),
      className: 'flex-1',
      renderCell: ({ ownerName }) => <TableText text={ownerName} />,
    },
    {
      title: t('admin.createdAt'),
      className: 'flex-1',
      isSecondary: true,
      renderCell: ({ createdAt }) => <TableText text={dateFormat.formatDate(createdAt)} />,
    },
    {
      title: t('admin.sections.archiving'),
      className: 'w-56',
      renderCell: ({ archived }) => (
        <EditableCell>
          <ArchivingBadge isArchived={archived} />
        </EditableCell>
      ),
    },
  ];

  return (
    <AdminPage
      section="groups"
      subtitle={t('admin.groups.subtitle')}
      search={{ value: query, onChangeText: setQuery, placeholder: t('admin.groups.search') }}
      actions={<PageAction icon="add" label={t('chats.newGroup')} onPress={() => setIsCreating(true)} />}
    >
      <AdminTable
        label={t('admin.sections.groups')}
        list={groups}
        totalCount={groups.firstPage?.totalCount}
        columns={columns}
        renderListRow={(group) => (
          <>
            <ConversationNameCell conversation={group} />
            {group.archived && <ArchivingBadge isArchived />}
          </>
        )}
        onPressItem={setEditedGroup}
        emptyState={
          query === '' && (
            <EmptyState
              icon="chatbubbles-outline"
              title={t('admin.groups.empty')}
              action={
                <Button
                  label={t('admin.groups.createFirst')}
                  variant="tonal"
                  size="compact"
                  onPress={() => setIsCreating(true)}
                />
              }
            />
          )
        }
      />
      {isCreating && <NewGroupPanel onClosed={() => setIsCreating(false)} />}
      {editedGroup !== null && (
        <GroupEditor listedGroup={editedGroup} onClosed={() => setEditedGroup(null)} />
      )}
    </AdminPage>
  );
}
