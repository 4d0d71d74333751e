import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { VirtualList } from '@/components/ui/virtual-list';
import type { ImportPreview, ImportRowError } from '@/infrastructure/api/api.generated';

import type { PreviewedFile } from '../../hooks/use-import-file.hook';
import { describeRowError } from '../../rules/import-message.rules';
import { formatRoles } from '../../rules/value-format.rules';
import { NameCell } from '../name-cell';
import { ImportSummary } from './import-summary';

const ESTIMATED_ROW_HEIGHT_PX = 56;

type PreviewItem = ImportRowError | ImportPreview['newMembers'][number];

/** Lists the file's errors, or without any, the members that it adds. */
export function ImportPreviewList({ fileName, preview }: Omit<PreviewedFile, 'csvBytes'>): ReactElement {
  const { t } = useTranslation();
  const { rowErrors, invalidCount, newMembers, newCount } = preview;
  const items: PreviewItem[] = invalidCount > 0 ? rowErrors : newMembers;
  const unlistedCount =
    invalidCount > 0
      ? invalidCount - new Set(rowErrors.map(({ rowNumber }) => rowNumber)).size
      : newCount - newMembers.length;

  function renderItem(item: PreviewItem): ReactElement {
    if ('code' in item) {
      return (
        <View className="mx-4 flex-row gap-3 border-t border-divider py-2.5">
          <AppText variant="secondary" weight="semibold" color="danger" className="min-w-20">
            {t('admin.import.row', { rowNumber: item.rowNumber })}
          </AppText>
          <AppText variant="secondary" numberOfLines={8} className="flex-1">
            {describeRowError(t, item)}
          </AppText>
        </View>
      );
    }
    return (
      <View className="flex-row items-center gap-3 px-4 py-2">
        <NameCell id={item.email} name={item.displayName} description={item.email} />
        <View className="items-end">
          <AppText variant="secondary">{item.extension}</AppText>
          <AppText variant="caption" color="foreground-muted">
            {formatRoles(t, item.roles)}
          </AppText>
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      tabIndex={0}
      data={items}
      keyExtractor={(item) => JSON.stringify(item)}
      renderItem={({ item }) => renderItem(item)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListHeaderComponent={<ImportSummary fileName={fileName} preview={preview} />}
      ListFooterComponent={
        unlistedCount > 0 ? (
          <View className="items-center p-4">
            <AppText variant="secondary" color="foreground-muted">
              {t('admin.import.moreRows', { count: unlistedCount })}
            </AppText>
          </View>
        ) : null
      }
    />
  );
}
