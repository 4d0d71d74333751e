import { range } from 'es-toolkit/math';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import { VirtualList } from '@/components/ui/virtual-list';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import type { FileMessage } from '../file-message.rules';
import { MediaThumbnail } from './media-thumbnail';
import { MediaViewer } from './viewer/media-viewer';

const SKELETON_ROW_COUNT = 3;

export interface FileListProps {
  messages: FileMessage[];
  onEndReached: () => void;
}

function useColumnCount(): number {
  return useBreakpoint('large') ? 5 : 3;
}

export function MediaGridSkeleton(): ReactElement {
  const columnCount = useColumnCount();
  return (
    <Skeleton>
      {range(SKELETON_ROW_COUNT).map((rowIndex) => (
        <View key={rowIndex} className="flex-row">
          {range(columnCount).map((columnIndex) => (
            <View key={columnIndex} className="m-px aspect-square flex-1 bg-divider" />
          ))}
        </View>
      ))}
    </Skeleton>
  );
}

export function MediaGrid({ messages, onEndReached }: FileListProps): ReactElement {
  const columnCount = useColumnCount();
  const [openMessageId, setOpenMessageId] = useState<string | null>(null);
  return (
    <>
      <VirtualList
        key={columnCount}
        data={messages}
        numColumns={columnCount}
        keyExtractor={(message) => message.id}
        renderItem={({ item: message }) => (
          <View className="m-px aspect-square">
            <MediaThumbnail file={message.attachment} onPress={() => setOpenMessageId(message.id)} />
          </View>
        )}
        recycleItems={false}
        onEndReached={onEndReached}
      />
      {openMessageId !== null && (
        <MediaViewer
          key={openMessageId}
          messages={messages}
          initialMessageId={openMessageId}
          onClose={() => setOpenMessageId(null)}
        />
      )}
    </>
  );
}
