import { format } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FilterSelect } from '@/components/ui/select/filter-select';
import type { TableColumn } from '@/components/ui/table/table.types';
import { TableText } from '@/components/ui/table/table-text';
import type { AuditCategory, AuditEntry } from '@/infrastructure/api/api.generated';
import { DateRangeFilter } from '@/infrastructure/dates/date-range-filter';
import { type DayRange, toTimeBounds } from '@/infrastructure/dates/day-range.rules';
import { getTimeZoneLabel } from '@/infrastructure/dates/time-zone';
import { useLanguage } from '@/infrastructure/i18n/language.provider';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { AdminPage } from '../components/admin-page';
import { AdminTable } from '../components/admin-table';
import { AuditEventCell } from '../components/audit-log/audit-event-cell';
import { useAuditEntries } from '../hooks/use-admin-lists.hook';

const CATEGORIES: AuditCategory[] = [
  'sign_in',
  'failed_sign_in',
  'member',
  'group',
  'setting',
  'archive_access',
];

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const [query, setQuery] = useState('');
  const [category, setCategory] = useState<AuditCategory>();
  const [dayRange, setDayRange] = useState<DayRange>();
  const entries = useAuditEntries({ query, category, ...(dayRange && toTimeBounds(dayRange)) });
  const formatTimestamp = ({ createdAt }: AuditEntry): string =>
    format(createdAt, 'PPpp', { locale: dateLocale });

  const columns: TableColumn<AuditEntry>[] = [
    {
      title: t('auditLog.event'),
      className: 'flex-[2]',
      renderCell: (entry) => <AuditEventCell entry={entry} />,
    },
    {
      title: t('auditLog.account'),
      className: 'flex-1',
      isSecondary: true,
      renderCell: ({ actor }) => <TableText text={actor?.email ?? null} />,
    },
    {
      title: t('auditLog.ipAddress'),
      className: 'w-36',
      renderCell: ({ ipAddress }) => <TableText text={ipAddress} />,
    },
    {
      title: t('auditLog.time'),
      className: 'w-44',
      renderCell: (entry) => <TableText text={formatTimestamp(entry)} />,
    },
  ];

  return (
    <AdminPage
      section="audit-log"
      subtitle={t('auditLog.subtitle', { timeZone: getTimeZoneLabel() })}
      search={{ value: query, onChangeText: setQuery, placeholder: t('auditLog.search') }}
      filters={
        <>
          <FilterSelect
            label={t('auditLog.event')}
            anyLabel={t('auditLog.anyEvent')}
            options={CATEGORIES.map((value) => ({ value, label: t(`auditLog.categories.${value}`) }))}
            selectedValue={category}
            onSelect={setCategory}
          />
          <DateRangeFilter range={dayRange} onChange={setDayRange} />
        </>
      }
    >
      <AdminTable
        label={t('admin.sections.audit-log')}
        list={entries}
        columns={columns}
        renderListRow={(entry) => (
          <AuditEventCell entry={entry} footnote={joinDetails([formatTimestamp(entry), entry.ipAddress])} />
        )}
      />
    </AdminPage>
  );
}
