import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import type { MailSummary } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';

import { formatNames } from '../../rules/mail.rules';

interface MailRowProps {
  mail: MailSummary;
  /** Shows the recipients in place of the sender. */
  isOutgoing: boolean;
  onPress: () => void;
}

export function MailRow({ mail, isOutgoing, onPress }: MailRowProps): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const { subject, receivedAt, isUnread, attachments } = mail;
  const names = formatNames(t, isOutgoing ? mail.to : mail.from) || t('plugins.mail.noName');

  return (
    <PressableRow onPress={onPress} className="min-h-16 py-2.5">
      <View className="self-start">
        <Avatar id={names} name={names} size={44} />
      </View>
      <View className="flex-1">
        <View className="flex-row items-center gap-1.5">
          <AppText weight={isUnread ? 'bold' : 'medium'} numberOfLines={1} className="flex-1">
            {names}
          </AppText>
          {isUnread && (
            <View
              role="img"
              aria-label={t('plugins.mail.unread')}
              className="h-2 w-2 rounded-full bg-accent"
            />
          )}
          {receivedAt !== null && (
            <AppText variant="caption" color={isUnread ? 'accent' : 'foreground-muted'}>
              {dateFormat.formatRecency(receivedAt)}
            </AppText>
          )}
        </View>
        <AppText variant="secondary" color={isUnread ? 'foreground' : 'foreground-muted'} numberOfLines={1}>
          {subject || t('plugins.mail.noSubject')}
        </AppText>
        {attachments.length > 0 && (
          <View className="flex-row items-center gap-0.5 pt-0.5">
            <Icon name="attach" size={14} />
            <AppText variant="caption" color="foreground-muted" numberOfLines={1} className="flex-1">
              {attachments.map(({ fileName }) => fileName).join(t('ui.listSeparator'))}
            </AppText>
          </View>
        )}
      </View>
    </PressableRow>
  );
}
