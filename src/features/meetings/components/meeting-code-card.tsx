import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/action-tile';
import { AppText } from '@/components/ui/app-text';
import { useSession } from '@/domains/session/session.provider';
import type { Meeting } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { useCopyText } from '@/infrastructure/feedback/use-copy-text.hook';
import { useLanguage } from '@/infrastructure/i18n/language.provider';

import { formatMeetingCode } from '../rules/meeting-code.rules';
import { shareText } from '../share-text';

export function MeetingCodeCard({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const { dateLocale } = useLanguage();
  const { hasPhoneExchange, serverUrl } = useSession().organisation;
  const copyText = useCopyText();
  const code = formatMeetingCode(meeting.code);
  const invitation = t('meetings.invitation', {
    title: meeting.title,
    time: format(meeting.startAt, 'PPPPp (O)', { locale: dateLocale }),
    code,
    url: `${serverUrl}/app/meetings/join/${meeting.code}`,
  });
  const sharing = useAction(async () => shareText?.(invitation));

  return (
    <View className="gap-3 rounded-lg border border-divider p-4">
      <View className="items-center">
        <AppText variant="secondary" color="foreground-muted">
          {t('meetings.code')}
        </AppText>
        <AppText selectable direction="ltr" variant="display" color="heading" maxFontSizeMultiplier={1.2}>
          {code}
        </AppText>
        {hasPhoneExchange && (
          <AppText variant="caption" color="foreground-muted" className="text-center">
            {t('telephony.dialInHint')}
          </AppText>
        )}
      </View>
      <View className="flex-row gap-2">
        <ActionTile
          icon="copy-outline"
          label={t('meetings.copyCode')}
          onPress={() => copyText(meeting.code)}
        />
        {shareText ? (
          <ActionTile icon="share-outline" label={t('meetings.share')} onPress={() => sharing.run()} />
        ) : (
          <ActionTile icon="link" label={t('meetings.copyInvitation')} onPress={() => copyText(invitation)} />
        )}
      </View>
    </View>
  );
}
