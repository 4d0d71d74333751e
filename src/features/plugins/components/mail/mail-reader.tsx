import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { ListSkeleton } from '@/components/ui/skeleton';
import { useSession } from '@/domains/session/session.provider';
import type { MailSummary, RemoteFile } from '@/infrastructure/api/api.generated';

import { pluginQueryKeys } from '../../plugins.constants';
import { createMailCaption } from '../../rules/mail.rules';
import { findRefusalMessage } from '../../rules/remote-file.rules';
import { ProviderFailure } from '../provider-failure';
import { MailContent } from './mail-content';

export interface SharedFile {
  file: RemoteFile;
  body?: string;
}

interface MailReaderProps {
  summary: MailSummary;
  /** Called once the panel has closed. */
  onShare: (sharedFile: SharedFile) => void;
}

export function MailReader({
  summary: { mailbox, uidValidity, uid },
  onShare,
}: MailReaderProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const closePanel = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const {
    data: mail,
    error,
    refetch,
  } = useQuery({
    queryKey: pluginQueryKeys.getContentKey('mail', 'message', mailbox, uidValidity, uid),
    queryFn: ({ signal }) =>
      api.get('/plugins/mail/messages/{uid}', { path: { uid }, query: { mailbox, uidValidity }, signal }),
    retry: false,
    gcTime: 0,
  });

  async function shareAttachment(file: RemoteFile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('plugins.mail.confirmAttachment'),
      message: file.fileName,
      confirmLabel: t('plugins.mail.shareFile'),
    });
    if (isConfirmed) closePanel(() => onShare({ file }));
  }

  if (error !== null) return <ProviderFailure provider="mail" error={error} onRetry={() => void refetch()} />;
  if (mail === undefined) return <ListSkeleton rowCount={2} />;

  const refusalMessage = findRefusalMessage(t, mail.original);
  return (
    <>
      <MailContent mail={mail} onShareAttachment={(file) => void shareAttachment(file)} />
      <View className="gap-2 border-t border-divider px-4 py-3">
        <Button
          label={t('plugins.mail.share')}
          isDisabled={refusalMessage !== undefined}
          onPress={() => closePanel(() => onShare({ file: mail.original, body: createMailCaption(mail) }))}
        />
        <AppText variant="caption" color="foreground-muted" className="text-center">
          {refusalMessage ?? t('plugins.mail.shareHint')}
        </AppText>
      </View>
    </>
  );
}
