import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/ui/empty-state';
import { SectionLabel } from '@/components/ui/section-label';
import { VirtualList } from '@/components/ui/virtual-list';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { useCallHistory } from '../../hooks/use-call-history.hook';
import { useIsListVisible } from '../../hooks/use-is-list-visible.hook';
import { useMarkMissedCallsSeen } from '../../hooks/use-missed-calls.hook';
import { CallHistoryRow } from './call-history-row';

const ESTIMATED_ROW_HEIGHT_PX = 64;

/** The user's calls, the newest first. `header` scrolls with them. */
export function CallHistoryList({ header }: { header: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const history = useCallHistory();
  const entries = history.data ?? [];
  const refresh = useAction(() => history.refetch({ throwOnError: true }));
  useMarkMissedCallsSeen(useIsListVisible() && history.isSuccess);

  return (
    <VirtualList
      data={entries}
      keyExtractor={(entry) => entry.id}
      renderItem={({ item }) => <CallHistoryRow entry={item} />}
      estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
      ListHeaderComponent={
        <>
          {header}
          {history.isPending || entries.length > 0 ? (
            <SectionLabel label={t('calls.history.recent')} />
          ) : (
            <View className="h-12" />
          )}
        </>
      }
      ListEmptyComponent={
        history.data === undefined ? (
          <QueryFallback query={history} />
        ) : (
          <EmptyState
            icon="call-outline"
            title={t('calls.history.empty')}
            description={t('calls.history.emptyHint')}
          />
        )
      }
      onEndReached={() => {
        if (history.hasNextPage) void history.fetchNextPage({ cancelRefetch: false });
      }}
      onEndReachedThreshold={1}
      refreshing={refresh.isRunning}
      onRefresh={() => refresh.run()}
    />
  );
}
