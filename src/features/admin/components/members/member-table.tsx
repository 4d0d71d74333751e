import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TableColumn } from '@/components/ui/table/table.types';
import { TableText } from '@/components/ui/table/table-text';
import type { AdminUser, AdminUserList } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import type { AdminList } from '../../hooks/use-admin-lists.hook';
import { formatRoles } from '../../rules/value-format.rules';
import { AdminTable } from '../admin-table';
import { EditableCell } from '../editable-cell';
import { NameCell } from '../name-cell';
import { AccountStatusBadge } from './account-status-badge';

interface MemberTableProps {
  accounts: AdminList<AdminUser, AdminUserList>;
  onSelect: (account: AdminUser) => void;
}

export function MemberTable({ accounts, onSelect }: MemberTableProps): ReactElement {
  const { t } = useTranslation();

  const columns: TableColumn<AdminUser>[] = [
    {
      title: t('admin.fields.displayName'),
      className: 'flex-[2]',
      renderCell: ({ id, displayName, email }) => <NameCell id={id} name={displayName} description={email} />,
    },
    {
      title: t('admin.fields.department'),
      className: 'flex-1',
      isSecondary: true,
      renderCell: ({ department }) => <TableText text={department} />,
    },
    {
      title: t('admin.fields.roles'),
      className: 'flex-1',
      renderCell: ({ roles }) => <TableText text={formatRoles(t, roles)} />,
    },
    {
      title: t('admin.fields.extension'),
      className: 'w-24 large:w-28',
      renderCell: ({ extension }) => <TableText text={extension} />,
    },
    {
      title: t('admin.fields.active'),
      className: 'w-36 large:w-44',
      renderCell: ({ status }) => (
        <EditableCell>
          <AccountStatusBadge status={status} />
        </EditableCell>
      ),
    },
  ];

  return (
    <AdminTable
      label={t('admin.sections.members')}
      list={accounts}
      totalCount={accounts.firstPage?.totalCount}
      columns={columns}
      renderListRow={({ id, displayName, roles, extension, status }) => (
        <>
          <NameCell
            id={id}
            name={displayName}
            description={joinDetails([extension, formatRoles(t, roles)])}
          />
          {status !== 'active' && <AccountStatusBadge status={status} />}
        </>
      )}
      onPressItem={onSelect}
    />
  );
}
