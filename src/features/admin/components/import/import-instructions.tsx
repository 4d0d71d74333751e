import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { ListRow } from '@/components/ui/list-row';
import { SectionLabel } from '@/components/ui/section-label';
import type { ImportColumn } from '@/infrastructure/api/api.generated';

import { describeColumnRule, IMPORT_HEADINGS } from '../../rules/import-message.rules';

const REQUIRED_COLUMNS: ImportColumn[] = ['displayName', 'email', 'extension'];
const OPTIONAL_COLUMNS: ImportColumn[] = ['title', 'department', 'roles', 'active', 'language'];

const COLUMN_ICONS = {
  displayName: 'person-outline',
  email: 'mail-outline',
  extension: 'call-outline',
  title: 'briefcase-outline',
  department: 'business-outline',
  roles: 'shield-checkmark-outline',
  active: 'checkmark-circle-outline',
  language: 'language',
} as const;

export function ImportInstructions(): ReactElement {
  const { t } = useTranslation();

  function renderColumn(column: ImportColumn): ReactElement {
    const heading = IMPORT_HEADINGS[column];
    const translation = t(`admin.fields.${column}`);
    return (
      <ListRow
        key={column}
        icon={COLUMN_ICONS[column]}
        label={heading}
        value={translation === heading ? undefined : translation}
        description={describeColumnRule(t, column)}
      />
    );
  }

  return (
    <ScrollView tabIndex={0} contentContainerClassName="py-4">
      <AppText className="px-4">{t('admin.import.introduction')}</AppText>
      <SectionLabel label={t('admin.import.requiredColumns')} />
      {REQUIRED_COLUMNS.map(renderColumn)}
      <SectionLabel label={t('admin.import.optionalColumns')} />
      {OPTIONAL_COLUMNS.map(renderColumn)}
    </ScrollView>
  );
}
