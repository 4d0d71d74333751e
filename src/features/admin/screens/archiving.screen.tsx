import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { FilterSelect } from '@/components/ui/select/filter-select';
import type { TableColumn } from '@/components/ui/table/table.types';
import { TableText } from '@/components/ui/table/table-text';
import { useSession } from '@/domains/session/session.provider';
import type { AdminConversation, ConversationType } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { ADMIN_QUERY_KEY } from '../admin.constants';
import { AdminPage } from '../components/admin-page';
import { AdminTable } from '../components/admin-table';
import { ArchivingBadge } from '../components/archiving/archiving-badge';
import { ArchivingDefault } from '../components/archiving/archiving-default';
import { ArchivingSwitch } from '../components/archiving/archiving-switch';
import { ConversationNameCell } from '../components/conversation-name-cell';
import { useAllConversations } from '../hooks/use-admin-lists.hook';

const CONVERSATION_TYPES: ConversationType[] = ['group', 'direct'];
const ARCHIVING_STATES = ['on', 'off'] as const;

export function ArchivingScreen(): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const dateFormat = useDateFormat();
  const [query, setQuery] = useState('');
  const [type, setType] = useState<ConversationType>();
  const [archiving, setArchiving] = useState<(typeof ARCHIVING_STATES)[number]>();
  const conversations = useAllConversations({ query, type, archiving });
  const isFiltered = query !== '' || type !== undefined || archiving !== undefined;
  const settings = useQuery({
    queryKey: [...ADMIN_QUERY_KEY, 'organisation'],
    queryFn: () => api.get('/admin/organisation'),
    staleTime: 0,
  });

  const columns: TableColumn<AdminConversation>[] = [
    {
      title: t('admin.archiving.conversation'),
      className: 'flex-[3]',
      renderCell: (conversation) => <ConversationNameCell conversation={conversation} />,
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
      renderCell: (conversation) => (
        <View className="flex-row items-center justify-between">
          <ArchivingBadge isArchived={conversation.archived} />
          <ArchivingSwitch conversation={conversation} />
        </View>
      ),
    },
  ];

  return (
    <AdminPage
      section="archiving"
      subtitle={t('admin.archiving.subtitle')}
      search={{ value: query, onChangeText: setQuery, placeholder: t('admin.archiving.search') }}
      filters={
        <>
          <FilterSelect
            label={t('admin.archiving.conversation')}
            anyLabel={t('admin.archiving.anyType')}
            options={CONVERSATION_TYPES.map((value) => ({
              value,
              label: t(`admin.archiving.types.${value}`),
            }))}
            selectedValue={type}
            onSelect={setType}
          />
          <FilterSelect
            label={t('admin.sections.archiving')}
            anyLabel={t('admin.anyStatus')}
            options={ARCHIVING_STATES.map((value) => ({ value, label: t(`admin.archiving.${value}`) }))}
            selectedValue={archiving}
            onSelect={setArchiving}
          />
        </>
      }
    >
      <AdminTable
        label={t('admin.sections.archiving')}
        header={<ArchivingDefault settings={settings} />}
        list={conversations}
        totalCount={conversations.firstPage?.totalCount}
        columns={columns}
        renderListRow={(conversation) => (
          <>
            <ConversationNameCell conversation={conversation} />
            <ArchivingSwitch conversation={conversation} />
          </>
        )}
        emptyState={
          !isFiltered && (
            <EmptyState
              icon="lock-closed-outline"
              title={t('admin.archiving.empty')}
              description={t('admin.archiving.emptyHint')}
            />
          )
        }
      />
    </AdminPage>
  );
}
