import type { ReactElement } from 'react';

import { TimelineMediaViewer } from '@/features/attachments/components/viewer/timeline-media-viewer';
import { SaveToDrivePanel } from '@/features/plugins/components/drive/save-to-drive-panel';
import { SendMailPanel } from '@/features/plugins/components/mail/send-mail-panel';
import type { Conversation } from '@/infrastructure/api/api.generated';

import type { ThreadSheet } from '../../thread.context';
import { DateJumpSheet } from '../date-jump/date-jump-sheet';
import { ForwardSheet } from './forward-sheet';
import { MessageActionSheet } from './message-action-sheet';
import { ReactionListSheet } from './reaction-list-sheet';
import { ReceiptSheet } from './receipt-sheet';
import { UnsentActionSheet } from './unsent-action-sheet';

interface ActiveSheetProps {
  sheet: ThreadSheet;
  conversation: Conversation;
  onSelectDay: (localDay: string) => void;
  onClosed: () => void;
}

export function ActiveSheet({ sheet, conversation, onSelectDay, onClosed }: ActiveSheetProps): ReactElement {
  switch (sheet.type) {
    case 'actions':
      return (
        <MessageActionSheet
          message={sheet.message}
          conversation={conversation}
          anchor={sheet.anchor}
          onClosed={onClosed}
        />
      );
    case 'unsentActions':
      return <UnsentActionSheet entry={sheet.entry} anchor={sheet.anchor} onClosed={onClosed} />;
    case 'forward':
      return <ForwardSheet message={sheet.message} onClosed={onClosed} />;
    case 'media':
      return <TimelineMediaViewer key={sheet.message.id} message={sheet.message} onClose={onClosed} />;
    case 'saveToDrive':
      return <SaveToDrivePanel message={sheet.message} onClosed={onClosed} />;
    case 'sendByMail':
      return <SendMailPanel message={sheet.message} onClosed={onClosed} />;
    case 'receipts':
      return <ReceiptSheet messageId={sheet.message.id} onClosed={onClosed} />;
    case 'reactions':
      return <ReactionListSheet reactions={sheet.message.reactions} onClosed={onClosed} />;
    case 'calendar':
      return (
        <DateJumpSheet
          conversationId={conversation.id}
          initialDate={sheet.date}
          onSelectDay={onSelectDay}
          onClosed={onClosed}
        />
      );
  }
}
