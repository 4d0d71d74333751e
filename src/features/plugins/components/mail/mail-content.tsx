import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import type { MailDetails, RemoteFile } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { formatNames } from '../../rules/mail.rules';
import { findRefusalMessage } from '../../rules/remote-file.rules';
import { RemoteFileLabel } from '../remote-file-label';

interface MailContentProps {
  mail: MailDetails;
  onShareAttachment: (file: RemoteFile) => void;
}

/** A mail as plain text, so that opening it loads nothing from its sender. */
export function MailContent({ mail, onShareAttachment }: MailContentProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { from, to, cc, receivedAt } = mail;
  const senderName = formatNames(t, from) || t('plugins.mail.noName');
  const headerLines = [
    ...from.filter(({ name }) => name !== '').map(({ address }) => address),
    to.length > 0 && t('plugins.mail.to', { names: formatNames(t, to) }),
    cc.length > 0 && t('plugins.mail.cc', { names: formatNames(t, cc) }),
    receivedAt && `${dateFormat.formatDay(receivedAt)} · ${dateFormat.formatTime(receivedAt)}`,
  ];

  return (
    <ScrollView tabIndex={0} contentContainerClassName="gap-4 px-4 pb-6 pt-4">
      <AppText role="heading" variant="subtitle" selectable>
        {mail.subject || t('plugins.mail.noSubject')}
      </AppText>
      <View className="flex-row gap-3 border-b border-divider pb-4">
        <Avatar id={senderName} name={senderName} size={44} />
        <View className="flex-1">
          <AppText weight="semibold">{senderName}</AppText>
          <AppText variant="secondary" color="foreground-muted" selectable>
            {headerLines.filter(Boolean).join('\n')}
          </AppText>
        </View>
      </View>
      {mail.attachments.length > 0 && (
        <View className="gap-2">
          {mail.attachments.map((file, index) => {
            const refusalMessage = findRefusalMessage(t, file);
            return (
              <View key={index} className="flex-row items-center gap-3 rounded-md border border-divider p-2">
                <RemoteFileLabel
                  file={file}
                  detail={refusalMessage}
                  isDimmed={refusalMessage !== undefined}
                />
                {refusalMessage === undefined && (
                  <IconButton
                    icon="arrow-redo"
                    iconSize={20}
                    variant="tonal"
                    label={t('plugins.mail.shareAttachment', { fileName: file.fileName })}
                    onPress={() => onShareAttachment(file)}
                  />
                )}
              </View>
            );
          })}
        </View>
      )}
      <AppText selectable color={mail.text ? 'foreground' : 'foreground-muted'}>
        {mail.text || t('plugins.mail.noText')}
      </AppText>
      {mail.isTextTruncated && <InlineAlert tone="foreground-muted" message={t('plugins.mail.truncated')} />}
    </ScrollView>
  );
}
