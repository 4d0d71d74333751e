import { isSameDay } from 'date-fns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { Meeting } from '@/infrastructure/api/api.generated';
import { useToday } from '@/infrastructure/dates/use-today.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { formatMeetingCode } from '../rules/meeting-code.rules';

export function NextMeetingCard({ meeting }: { meeting: Meeting }): ReactElement {
  const { t } = useTranslation();
  const { formatHours, formatSchedule } = useMeetingFormat();
  const openDetail = useOpenDetail();
  const isToday = isSameDay(meeting.startAt, useToday());

  return (
    <View className="mx-4 mb-1 flex-row items-center rounded-lg bg-primary pe-4 web:[--color-accent:var(--color-highlight)]">
      <Pressable
        role="button"
        onPress={() => openDetail('Calls', 'Meeting', { meetingId: meeting.id })}
        className="flex-1 rounded-lg py-3.5 pe-2 ps-4 hover:bg-scrim/10 active:opacity-60"
      >
        <AppText weight="semibold" color="on-primary" numberOfLines={2}>
          {meeting.title}
        </AppText>
        <View className="flex-row flex-wrap items-center gap-x-2.5">
          <AppText variant="secondary" color="on-primary" className="shrink">
            {isToday ? formatHours(meeting) : formatSchedule(meeting)}
          </AppText>
          {isToday && (
            <View className="flex-row items-center gap-1">
              <Icon name="keypad" size={12} color="on-primary" />
              <AppText
                variant="secondary"
                color="on-primary"
                direction="ltr"
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="max-w-full"
              >
                {formatMeetingCode(meeting.code)}
              </AppText>
            </View>
          )}
        </View>
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('meetings.joinNamed', { title: meeting.title })}
        onPress={() => openDetail('Calls', 'MeetingLobby', { code: meeting.code })}
        className="min-h-11 justify-center rounded-full bg-on-primary px-4 hover:opacity-90 active:opacity-70 web:focus-visible:outline-offset-2"
      >
        <AppText variant="secondary" weight="semibold" color="brand">
          {t('meetings.join')}
        </AppText>
      </Pressable>
    </View>
  );
}
