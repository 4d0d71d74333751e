import type { TFunction } from 'i18next';

import type { ImportFileError, ImportRowError } from '@/infrastructure/api/api.generated';

export const MAX_IMPORT_SIZE_BYTES = 5 * 1024 * 1024;

export function describeFileError(t: TFunction, error: ImportFileError): string {
  if ('columns' in error) {
    const columns = error.columns.map((column) => t(`admin.fields.${column}`)).join(t('ui.listSeparator'));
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

  const field = t(`admin.fields.${error.column}`);
  if (error.code === 'duplicate') {
    return t('admin.import.rowErrors.duplicate', { field, value, rowNumber: error.firstRowNumber });
  }
  const rule = t(`admin.import.rules.${error.column}`);
  return t(`admin.import.rowErrors.${error.code}`, { field, value, rule });
}
