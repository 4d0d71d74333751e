import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { InlineAlert } from '@/components/ui/inline-alert';
import { StatusBadge } from '@/components/ui/status-badge';

import type { PreviewedFile } from '../../hooks/use-import-file.hook';

export function ImportSummary({ fileName, preview }: Omit<PreviewedFile, 'csvBytes'>): ReactElement {
  const { t } = useTranslation();
  const { newCount, existingCount, invalidCount, ignoredColumns } = preview;

  return (
    <View className="gap-3 p-4">
      <View className="gap-3 rounded-md bg-surface p-3">
        <View className="flex-row items-center gap-2">
          <Icon name="document-text" color="accent" />
          <AppText weight="semibold" numberOfLines={1} className="flex-1">
            {fileName}
          </AppText>
        </View>
        <View className="flex-row flex-wrap gap-2">
          <StatusBadge
            tone="success"
            icon="person-add"
            label={t('admin.import.newCount', { count: newCount })}
          />
          {existingCount > 0 && (
            <StatusBadge
              tone="foreground-muted"
              label={t('admin.import.existingCount', { count: existingCount })}
            />
          )}
          {invalidCount > 0 && (
            <StatusBadge
              tone="danger"
              icon="alert-circle"
              label={t('admin.import.invalidCount', { count: invalidCount })}
            />
          )}
        </View>
      </View>
      {invalidCount > 0 && <InlineAlert message={t('admin.import.correctRows')} />}
      {invalidCount === 0 && newCount === 0 && (
        <InlineAlert tone="accent" message={t('admin.import.nobodyNew')} />
      )}
      {ignoredColumns.length > 0 && (
        <InlineAlert
          tone="warning"
          message={t('admin.import.ignoredColumns', { columns: ignoredColumns.join(t('ui.listSeparator')) })}
        />
      )}
    </View>
  );
}
