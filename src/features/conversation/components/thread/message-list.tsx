import type { LegendListRef } from '@legendapp/list/react-native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';

import { VirtualList } from '@/components/ui/virtual-list';
import type { Conversation } from '@/infrastructure/api/api.generated';

import { usePageLoader } from '../../hooks/use-page-loader.hook';
import { useReadReceipt } from '../../hooks/use-read-receipt.hook';
import { useScrollTarget } from '../../hooks/use-scroll-target.hook';
import type { ScrollTarget } from '../../hooks/use-thread-jump.hook';
import { includesMessage, type ThreadRow } from '../../rules/thread-rows.rules';
import { FloatingDatePill } from './floating-date-pill';
import { PageStatus } from './page-status';
import { ScrollToLatestButton } from './scroll-to-latest-button';
import { ThreadRowView } from './thread-row-view';

const PREFETCH_ROW_COUNT = 20;
/** An estimate that is too low makes the first render include bubbles outside the viewport. */
const ESTIMATED_ROW_HEIGHT_PX = 96;

/** A row that only flashes past during a jump does not count as seen. */
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 1, minimumViewTime: 80 };

/** A date separator moves up when older messages of its day load, so it cannot anchor the viewport. */
const POSITION_MAINTENANCE = {
  data: true,
  shouldRestorePosition: (row: ThreadRow): boolean => row.type !== 'date',
};

interface MessageListProps {
  conversation: Conversation;
  rows: ThreadRow[];
  hasOlder: boolean;
  hasNewer: boolean;
  target: ScrollTarget | null;
  onJumpToLatest: () => void;
}

export function MessageList({
  conversation,
  rows,
  hasOlder,
  hasNewer,
  target,
  onJumpToLatest,
}: MessageListProps): ReactElement {
  const { t } = useTranslation();
  const listRef = useRef<LegendListRef>(null);
  const [viewport, setViewport] = useState<{ rows: ThreadRow[]; isAtEnd: boolean }>({
    rows: [],
    isAtEnd: true,
  });
  const isShowingLatest = viewport.isAtEnd && !hasNewer;
  const { initialPosition, correctInitialPosition, highlightedSequence } = useScrollTarget(
    listRef,
    rows,
    target,
    isShowingLatest,
  );

  const visibleMessages = viewport.rows.flatMap((row) => ('message' in row ? row.message : []));
  const olderPage = usePageLoader(conversation.id, 'loadOlder', {
    hasMore: hasOlder,
    isNear: includesMessage(rows.slice(0, PREFETCH_ROW_COUNT), visibleMessages.at(0)),
  });
  const newerPage = usePageLoader(conversation.id, 'loadNewer', {
    hasMore: hasNewer,
    isNear: includesMessage(rows.slice(-PREFETCH_ROW_COUNT), visibleMessages.at(-1)),
  });

  useReadReceipt(visibleMessages.at(-1));

  // A browser lays out a narrowed window before React removes the list pane, which can leave this pane no
  // width. Without a minimum width, the rows would then have no area and the scroll offset would reset to 0.
  return (
    <View role="log" aria-label={t('conversation.messages')} aria-live="off" className="flex-1 web:min-w-40">
      <VirtualList
        ref={listRef}
        data={rows}
        extraData={highlightedSequence}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        itemsAreEqual={shallow}
        renderItem={({ item }) => (
          <ThreadRowView
            row={item}
            isGroup={conversation.type === 'group'}
            highlightedSequence={highlightedSequence}
          />
        )}
        recycleItems={false}
        estimatedItemSize={ESTIMATED_ROW_HEIGHT_PX}
        alignItemsAtEnd
        initialScrollAtEnd={initialPosition === undefined}
        initialScrollIndex={initialPosition}
        onLoad={correctInitialPosition}
        maintainScrollAtEnd={!hasNewer}
        maintainVisibleContentPosition={POSITION_MAINTENANCE}
        ListHeaderComponent={<PageStatus loader={olderPage} hasArchiveNotice={conversation.archived} />}
        ListFooterComponent={<PageStatus loader={newerPage} />}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={({ viewableItems }) =>
          setViewport({
            rows: viewableItems.map(({ item }) => item),
            isAtEnd: viewableItems.some(({ index }) => index >= rows.length - 2),
          })
        }
      />
      {!isShowingLatest && <FloatingDatePill visibleRows={viewport.rows} />}
      {!isShowingLatest && (
        <ScrollToLatestButton unreadCount={conversation.unreadCount} onPress={onJumpToLatest} />
      )}
    </View>
  );
}
