import type { TFunction } from 'i18next';

import type { ImportColumn, ImportFileError, ImportRowError } from '@/infrastructure/api/api.generated';

export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;

/** The server reads these words in every file, so they are the same in every interface language. */
export const IMPORT_HEADINGS: Record<ImportColumn, string> = {
  displayName: 'Name',
  email: 'Email',
  extension: 'Extension',
  title: 'Job title',
  department: 'Department',
  roles: 'Role',
  active: 'Status',
  language: 'Language',
};
const IMPORT_VALUES = {
  member: 'Member',
  admin: 'Admin',
  auditor: 'Auditor',
  active: 'Active',
  inactive: 'Inactive',
};

export function describeColumnRule(t: TFunction, column: ImportColumn): string {
  return t(`admin.import.rules.${column}`, IMPORT_VALUES);
}

export function describeFileError(t: TFunction, error: ImportFileError): string {
  if ('columns' in error) {
    const columns = error.columns.map((column) => IMPORT_HEADINGS[column]).join(t('ui.listSeparator'));
    return t(`admin.import.fileErrors.${error.code}`, { columns });
  }
  if (error.code === 'unclosed_quote') {
    return t('admin.import.fileErrors.unclosed_quote', { rowNumber: error.rowNumber });
  }
  return t(`admin.import.fileErrors.${error.code}`);
}

export function describeRowError(t: TFunction, error: ImportRowError): string {
  const { value } = error;
  if (error.code === 'extra_cell') return t('admin.import.rowErrors.extra_cell', { value });

  const field = IMPORT_HEADINGS[error.column];
  if (error.code === 'duplicate') {
    return t('admin.import.rowErrors.duplicate', { field, value, rowNumber: error.firstRowNumber });
  }
  const rule = describeColumnRule(t, error.column);
  return t(`admin.import.rowErrors.${error.code}`, { field, value, rule });
}
