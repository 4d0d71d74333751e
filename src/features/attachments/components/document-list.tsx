import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { VirtualList } from '@/components/ui/virtual-list';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { fetchAttachmentUrl } from '@/domains/messaging/attachments/attachment-link.service';
import { useSession } from '@/domains/session/session.provider';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import type { FileMessage } from '../file-message.rules';
import { DocumentCard } from './document-card';
import type { FileListProps } from './media-grid';

function DocumentRow({ message }: { message: FileMessage }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const openDetail = useOpenDetail();
  const dateFormat = useDateFormat();
  const getUserName = useUserName();
  const { attachment, conversationId, sequence, senderId, createdAt } = message;
  const sender = useUser(senderId);
  return (
    <View className="max-w-content gap-1 py-2 pe-2 ps-4">
      <AppText variant="caption" color="foreground-muted" numberOfLines={1}>
        {joinDetails([getUserName(sender), dateFormat.formatRecency(createdAt)])}
      </AppText>
      <View className="flex-row items-center gap-1">
        <View className="flex-1">
          <DocumentCard file={attachment} getUrl={() => fetchAttachmentUrl(api, attachment.id)} />
        </View>
        <IconButton
          icon="chatbubble-outline"
          iconSize={20}
          label={t('attachments.shared.showInChat', { fileName: attachment.fileName })}
          onPress={() => openDetail('Chats', 'Conversation', { conversationId, sequence })}
        />
      </View>
    </View>
  );
}

export function DocumentList({ messages, onEndReached }: FileListProps): ReactElement {
  return (
    <VirtualList
      data={messages}
      keyExtractor={(message) => message.id}
      renderItem={({ item: message }) => <DocumentRow message={message} />}
      recycleItems={false}
      onEndReached={onEndReached}
    />
  );
}
