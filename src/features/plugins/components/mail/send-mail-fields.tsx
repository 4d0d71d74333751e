import type { ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NEXT_FIELD_PROPS, VERBATIM_FIELD_PROPS } from '@/components/form/field-presets';
import { FormField } from '@/components/form/form-field';
import { FormScrollView } from '@/components/form/form-scroll-view';
import { AppText } from '@/components/ui/app-text';
import { MessageSummary } from '@/domains/messaging/components/message-summary';
import { DocumentCard } from '@/features/attachments/components/document-card';
import type { Message } from '@/infrastructure/api/api.generated';

import { findInvalidRecipient, MAX_RECIPIENT_COUNT, parseRecipients } from '../../rules/mail.rules';

const MAX_SUBJECT_LENGTH = 255;
const MAX_NOTE_LENGTH = 4000;

export interface MailValues {
  recipients: string;
  subject: string;
  note: string;
}

interface SendMailFieldsProps {
  form: UseFormReturn<MailValues>;
  message: Message;
  authorName: string;
}

export function SendMailFields({ form, message, authorName }: SendMailFieldsProps): ReactElement {
  const { t } = useTranslation();

  function validateRecipients(text: string): string | true {
    const recipients = parseRecipients(text);
    const invalidRecipient = findInvalidRecipient(recipients);
    if (recipients.length === 0) return t('plugins.send.recipientRequired');
    if (invalidRecipient !== undefined) return t('plugins.send.recipientInvalid', { text: invalidRecipient });
    return (
      recipients.length <= MAX_RECIPIENT_COUNT ||
      t('plugins.send.recipientLimit', { count: MAX_RECIPIENT_COUNT })
    );
  }

  function validateLength(text: string, limit: number): string | true {
    return text.length <= limit || t('plugins.send.lengthLimit', { count: limit });
  }

  return (
    <FormScrollView>
      <View className="gap-4 p-4">
        <FormField
          {...VERBATIM_FIELD_PROPS}
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="recipients"
          label={t('plugins.send.recipients')}
          hint={t('plugins.send.recipientsHint')}
          icon="at"
          inputMode="email"
          autoComplete="off"
          validate={validateRecipients}
          onSubmitEditing={() => form.setFocus('subject')}
        />
        <FormField
          {...NEXT_FIELD_PROPS}
          control={form.control}
          name="subject"
          label={t('plugins.send.subject')}
          validate={(text) =>
            text.trim() === '' ? t('plugins.send.subjectRequired') : validateLength(text, MAX_SUBJECT_LENGTH)
          }
          onSubmitEditing={() => form.setFocus('note')}
        />
        <FormField
          control={form.control}
          name="note"
          label={t('plugins.send.note')}
          multiline
          numberOfLines={4}
          textAlignVertical="top"
          validate={(text) => validateLength(text, MAX_NOTE_LENGTH)}
        />
        <View className="gap-1.5 rounded-md bg-surface p-3">
          <AppText variant="secondary" weight="semibold" color="accent">
            {authorName}
          </AppText>
          {message.attachment !== null && <DocumentCard file={message.attachment} />}
          {(message.attachment === null || message.body !== null) && (
            <AppText variant="secondary">{message.body ?? <MessageSummary content={message} />}</AppText>
          )}
        </View>
      </View>
    </FormScrollView>
  );
}
