import { type ReactElement, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { SaveToDriveButton } from '@/features/plugins/components/drive/save-to-drive-button';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import type { FileMessage } from '../../file-message.rules';
import { useFileExport } from '../../hooks/use-file-export.hook';
import { FullScreenModal } from '../full-screen-modal';
import { TransferButton } from '../transfer-button';
import { MediaGallery } from './media-gallery';

interface MediaViewerProps {
  /** Photos and videos, in page order. */
  messages: FileMessage[];
  initialMessageId: string;
  onClose: () => void;
}

/** The full-screen viewer. It disappears when the message that it shows is deleted. */
export function MediaViewer({ messages, initialMessageId, onClose }: MediaViewerProps): ReactElement | null {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const getUserName = useUserName();
  const [page, setPage] = useState({ messageId: initialMessageId, isPlaying: true });
  const message = messages.find(({ id }) => id === page.messageId);
  const sender = useUser(message?.senderId ?? null);
  const fileExport = useFileExport(message?.attachment ?? null);
  if (message === undefined) return null;

  const { createdAt, body } = message;
  const exportButtons = fileExport.actions.map(({ icon, label, run }) => (
    <IconButton key={label} icon={icon} iconColor="on-primary" label={label} onPress={run} />
  ));

  function activatePage(messageId: string): void {
    setPage((current) => (current.messageId === messageId ? current : { messageId, isPlaying: false }));
  }

  return (
    <FullScreenModal
      title={getUserName(sender)}
      subtitle={t('attachments.viewer.sentAt', {
        day: dateFormat.formatDay(createdAt),
        time: dateFormat.formatTime(createdAt),
      })}
      actions={
        <>
          <SaveToDriveButton message={message} />
          {fileExport.transfer ? <TransferButton {...fileExport.transfer} /> : exportButtons}
        </>
      }
      onClose={onClose}
    >
      {fileExport.hasFailed && (
        <InlineAlert shape="banner" message={t('attachments.viewer.downloadFailed')} />
      )}
      <Suspense>
        <MediaGallery
          messages={messages}
          activeMessage={message}
          isPlaying={page.isPlaying}
          onActivate={activatePage}
          onPlay={() => setPage({ ...page, isPlaying: true })}
          onClose={onClose}
        />
        {body !== null && (
          <ScrollView className="max-h-32 grow-0" contentContainerClassName="items-center p-4">
            <AppText color="on-primary" className="max-w-content">
              {body}
            </AppText>
          </ScrollView>
        )}
      </Suspense>
    </FullScreenModal>
  );
}
