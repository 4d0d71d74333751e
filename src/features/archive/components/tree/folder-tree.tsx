import { xor } from 'es-toolkit/array';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { VirtualList } from '@/components/ui/virtual-list';
import { useSession } from '@/domains/session/session.provider';
import type { ArchiveFolder, ConversationType } from '@/infrastructure/api/api.generated';
import { usePagedSearch } from '@/infrastructure/api/use-paged-search.hook';
import { PageError } from '@/infrastructure/feedback/page-error';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { ARCHIVE_QUERY_KEY } from '../../archive.constants';
import { useArchiveOverview } from '../../hooks/use-archive-overview.hook';
import { RestoreNotice } from '../restore-notice';
import { BranchRow } from './branch-row';
import { FailureAlerts } from './failure-alerts';
import { FolderRow } from './folder-row';
import type { SelectionProps } from './tree.types';

const BRANCH_TYPES: ConversationType[] = ['group', 'direct'];
const ESTIMATED_ROW_HEIGHT_PX = 60;

type TreeRow = ConversationType | ArchiveFolder;

export function FolderTree({ selection, onSelect }: SelectionProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const [expandedTypes, setExpandedTypes] = useState(BRANCH_TYPES);
  const overview = useArchiveOverview();
  const onlyType = expandedTypes.length === 1 ? expandedTypes[0] : undefined;
  const folders = usePagedSearch({
    queryKey: [...ARCHIVE_QUERY_KEY, 'tree', onlyType],
    query: '',
    staleTimeMs: 0,
    fetchPage: (_query, cursor) => api.get('/archive/folders', { query: { type: onlyType, cursor } }),
  });
  const refresh = useAction(() => Promise.all([overview.refetch(), folders.refetch()]));

  if (overview.data === undefined || folders.isLoading) {
    return <QueryFallback query={{ error: folders.error ?? overview.error, refetch: () => refresh.run() }} />;
  }
  const { groupCount, directCount, failedFolders, restores } = overview.data;
  if (groupCount + directCount + failedFolders.length + restores.length === 0) {
    return (
      <EmptyState icon="file-tray-outline" title={t('archive.empty')} description={t('archive.emptyHint')} />
    );
  }

  const rows = BRANCH_TYPES.flatMap((type): TreeRow[] => [
    type,
    ...folders.items.filter((folder) => folder.type === type && expandedTypes.includes(type)),
  ]);

  function renderRow(row: TreeRow): ReactElement {
    return typeof row === 'string' ? (
      <BranchRow
        label={t(`archive.branches.${row}`)}
        folderCount={row === 'group' ? groupCount : directCount}
        isExpanded={expandedTypes.includes(row)}
        onToggle={() => setExpandedTypes(xor(expandedTypes, [row]))}
      />
    ) : (
      <FolderRow
        folder={row}
        isIndented
        isSelected={row.id === selection?.folderId}
        onPress={() => onSelect({ folderId: row.id })}
      />
    );
  }

  return (
    <VirtualList
      data={rows}
      extraData={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
      renderItem={({ item }) => renderRow(item)}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListHeaderComponent={
        <>
          <FailureAlerts folders={failedFolders} />
          <RestoreNotice records={restores} />
        </>
      }
      ListFooterComponent={<PageError list={folders} />}
      onEndReached={() => folders.loadMore()}
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.run()}
    />
  );
}
