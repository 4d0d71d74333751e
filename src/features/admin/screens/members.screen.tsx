import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PageAction } from '@/components/ui/page-action';
import { FilterSelect } from '@/components/ui/select/filter-select';
import type { AccountStatus, AdminUser, Role } from '@/infrastructure/api/api.generated';
import { joinDetails } from '@/infrastructure/text/bidi.utils';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

import { ROLES } from '../admin.constants';
import { AdminPage } from '../components/admin-page';
import { ImportPanel } from '../components/import/import-panel';
import { MemberEditor } from '../components/members/member-editor';
import { MemberTable } from '../components/members/member-table';
import { useAccounts } from '../hooks/use-admin-lists.hook';

const STATUSES: AccountStatus[] = ['active', 'invited', 'inactive'];

type Panel = { type: 'import' } | { type: 'editor'; account?: AdminUser };

export function MembersScreen(): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [role, setRole] = useState<Role>();
  const [status, setStatus] = useState<AccountStatus>();
  const [panel, setPanel] = useState<Panel | null>(null);
  const accounts = useAccounts({ query: normaliseDigits(query), role, status });
  const statusCounts = accounts.firstPage?.statusCounts;

  const subtitle = statusCounts
    ? joinDetails(
        STATUSES.filter((name) => statusCounts[name] > 0).map((name) =>
          t(`admin.members.statusCount.${name}`, { count: statusCounts[name] }),
        ),
      )
    : t('admin.members.subtitle');

  return (
    <AdminPage
      section="members"
      subtitle={subtitle}
      search={{ value: query, onChangeText: setQuery, placeholder: t('admin.members.search') }}
      actions={
        <>
          <PageAction
            icon="cloud-upload-outline"
            label={t('admin.import.open')}
            variant="tonal"
            onPress={() => setPanel({ type: 'import' })}
          />
          <PageAction
            icon="add"
            label={t('admin.members.new')}
            onPress={() => setPanel({ type: 'editor' })}
          />
        </>
      }
      filters={
        <>
          <FilterSelect
            label={t('admin.fields.roles')}
            anyLabel={t('admin.members.anyRole')}
            options={ROLES.map((value) => ({ value, label: t(`admin.roles.${value}`) }))}
            selectedValue={role}
            onSelect={setRole}
          />
          <FilterSelect
            label={t('admin.fields.active')}
            anyLabel={t('admin.anyStatus')}
            options={STATUSES.map((value) => ({ value, label: t(`admin.status.${value}`) }))}
            selectedValue={status}
            onSelect={setStatus}
          />
        </>
      }
    >
      <MemberTable accounts={accounts} onSelect={(account) => setPanel({ type: 'editor', account })} />
      {panel?.type === 'editor' && <MemberEditor account={panel.account} onClosed={() => setPanel(null)} />}
      {panel?.type === 'import' && <ImportPanel onClosed={() => setPanel(null)} />}
    </AdminPage>
  );
}
