import type { ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SidePanel } from '@/components/ui/side-panel';
import { useToast } from '@/components/ui/toast.provider';
import { useUser } from '@/domains/directory/use-user.hook';
import { MEGABYTE_BYTES } from '@/domains/messaging/attachments/attachment.rules';
import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type { Message, TransferResult } from '@/infrastructure/api/api.generated';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { usePlugins } from '../../hooks/use-plugins.hook';
import { useTransfer } from '../../hooks/use-transfer.hook';
import { MAX_MAIL_FILE_MEGABYTES, parseRecipients } from '../../rules/mail.rules';
import { ArchiveNotice } from '../archive-notice';
import { ConnectForm } from '../links/connect-form';
import { TransferSubmit } from '../transfer-submit';
import { type MailValues, SendMailFields } from './send-mail-fields';

interface SendMailFormProps {
  form: UseFormReturn<MailValues>;
  message: Message;
  authorName: string;
  /** Called once the panel has closed. */
  onSent: () => void;
}

function SendMailForm({ form, message, authorName, onSent }: SendMailFormProps): ReactElement {
  const { t } = useTranslation();
  const closePanel = useCloseSheet();
  const plugins = usePlugins();
  const transfer = useTransfer();
  if (plugins.data === undefined) return <QueryFallback query={plugins} />;

  const plugin = plugins.data.find(({ provider }) => provider === 'mail');
  const isExpired = hasErrorCode(transfer.error, 'plugin_credentials_rejected');
  if (plugin && (plugin.link === null || isExpired))
    return <ConnectForm plugin={plugin} isExpired={isExpired} onConnected={transfer.clearError} />;

  function reportResult({ rejectedRecipients = [] }: TransferResult): void {
    if (rejectedRecipients.length === 0) return closePanel(onSent);
    form.setValue('recipients', rejectedRecipients.join(', '));
    form.setError('recipients', { message: t('plugins.send.partlyRejected') }, { shouldFocus: true });
  }

  const submitForm = form.handleSubmit(({ recipients, subject, note }) =>
    transfer.start(
      { type: 'send_mail', messageId: message.id, recipients: parseRecipients(recipients), subject, note },
      reportResult,
    ),
  );
  const isTooLarge = (message.attachment?.sizeBytes ?? 0) > MAX_MAIL_FILE_MEGABYTES * MEGABYTE_BYTES;

  return (
    <>
      <SendMailFields form={form} message={message} authorName={authorName} />
      <View className="gap-2 border-t border-divider px-4 py-3">
        {isTooLarge && (
          <InlineAlert
            tone="warning"
            message={t('plugins.send.sizeLimit', { limit: MAX_MAIL_FILE_MEGABYTES })}
          />
        )}
        <TransferSubmit
          transfer={transfer}
          label={t('plugins.send.submit')}
          progressLabel={t('plugins.send.progress')}
          isDisabled={isTooLarge}
          onPress={() => void submitForm()}
        />
        <ArchiveNotice conversationId={message.conversationId} />
      </View>
    </>
  );
}

export function SendMailPanel({
  message,
  onClosed,
}: {
  message: Message;
  onClosed: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const authorName = useUser(message.senderId)?.displayName ?? '';
  const subject =
    message.attachment?.fileName ?? (authorName && t('plugins.send.defaultSubject', { name: authorName }));
  const form = useForm<MailValues>({ defaultValues: { recipients: '', subject, note: '' } });

  return (
    <SidePanel title={t('plugins.send.title')} hasUnsavedInput={form.formState.isDirty} onClosed={onClosed}>
      <SendMailForm
        form={form}
        message={message}
        authorName={authorName}
        onSent={() => showToast(t('plugins.send.done'), 'success')}
      />
    </SidePanel>
  );
}
