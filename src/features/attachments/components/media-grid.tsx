import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { VirtualList } from '@/components/ui/virtual-list';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import type { FileMessage } from '../file-message.rules';
import { MediaThumbnail } from './media-thumbnail';
import { MediaViewer } from './viewer/media-viewer';

export interface FileListProps {
  messages: FileMessage[];
  onEndReached: () => void;
}

export function MediaGrid({ messages, onEndReached }: FileListProps): ReactElement {
  const columnCount = useBreakpoint('large') ? 5 : 3;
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
