import { type ReactElement, useState } from 'react';
import { Keyboard, View } from 'react-native';

import { SidePanel } from '@/components/ui/side-panel';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { MailSummary } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { usePluginName } from '../../hooks/use-plugins.hook';
import { MailReader, type SharedFile } from './mail-reader';
import { MailboxBrowser } from './mailbox-browser';

interface ShareMailPanelProps {
  conversationId: string;
  onClosed: () => void;
}

export function ShareMailPanel({ conversationId, onClosed }: ShareMailPanelProps): ReactElement {
  const { outbox } = useMessaging();
  const getPluginName = usePluginName();
  const [openedMail, setOpenedMail] = useState<MailSummary | null>(null);
  const shareFile = useAction((sharedFile: SharedFile) =>
    outbox.enqueueFile({ conversationId, ...sharedFile }),
  );

  function openMail(mail: MailSummary): void {
    Keyboard.dismiss();
    setOpenedMail(mail);
  }

  return (
    <SidePanel
      title={getPluginName('mail')}
      onBack={openedMail === null ? undefined : () => setOpenedMail(null)}
      onClosed={onClosed}
    >
      {/* The list keeps its search and position. Under `display: none` it would measure its rows as 0 px. */}
      <View
        aria-hidden={openedMail !== null}
        className={openedMail === null ? 'flex-1' : 'pointer-events-none invisible absolute inset-0'}
      >
        <MailboxBrowser onOpenMail={openMail} />
      </View>
      {openedMail !== null && <MailReader summary={openedMail} onShare={shareFile.run} />}
    </SidePanel>
  );
}
