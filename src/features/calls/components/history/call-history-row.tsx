import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { PressableRow } from '@/components/ui/pressable-row';
import { formatCallLength } from '@/domains/calling/call-text.utils';
import { useStartCall } from '@/domains/calling/hooks/use-start-call.hook';
import type { CallHistoryEntry, User } from '@/infrastructure/api/api.generated';
import { useDateFormat } from '@/infrastructure/dates/use-date-format.hook';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';

import { useCallSubject } from '../../hooks/use-call-subject.hook';
import { getCallBackRequest, isPhoneCall } from '../../rules/call-target.rules';
import { AddedPhoneRow } from './added-phone-row';

/** Ionicons has no diagonal arrows. */
const DIAGONAL_STYLE = { transform: [{ rotate: '45deg' }] };

/** "Missed voice call", "Outgoing video · 32 min" or "Outgoing · ext. 2215 · 48 s". */
function describeEntry(t: TFunction, entry: CallHistoryEntry, peer: User | undefined): string {
  const { direction, outcome, kind } = entry;
  const medium = kind === 'video' ? 'video' : 'voice';
  if (direction === 'incoming' && outcome === 'missed') {
    return isPhoneCall(entry) ? t('telephony.history.missed') : t(`calls.events.missed.${medium}`);
  }

  const result =
    outcome === 'answered'
      ? formatCallLength(t, entry.durationSeconds)
      : t(`calls.history.outcomes.${outcome}`);
  if (entry.meetingId !== null) return t('calls.history.meeting', { result });
  if (isPhoneCall(entry)) return t(`telephony.history.${direction}`, { result });
  if (kind === 'extension' && direction === 'outgoing' && peer !== undefined) {
    return t('calls.history.extension', { extension: peer.extension, result });
  }
  return t(`calls.history.${direction}.${medium}`, { result });
}

/** The row opens the person or the group. Only the button calls, so a stray tap rings nobody. */
function SubjectRow({ entry }: { entry: CallHistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const dateFormat = useDateFormat();
  const openDetail = useOpenDetail();
  const startCall = useStartCall();
  const { avatar, title, titleDirection, peer } = useCallSubject(entry);
  const request = getCallBackRequest(entry);
  const color = entry.direction === 'incoming' && entry.outcome === 'missed' ? 'danger' : 'foreground-muted';

  function openSubject(): void {
    if (request?.userId) openDetail('Calls', 'ContactProfile', { userId: request.userId });
    if (request?.conversationId)
      openDetail('Calls', 'Conversation', { conversationId: request.conversationId });
  }

  return (
    <View className="justify-center">
      <PressableRow
        onPress={request === null || isPhoneCall(entry) ? undefined : openSubject}
        className="min-h-16 py-2"
      >
        <Avatar {...avatar} size={44} />
        <View className="flex-1 pe-8">
          <View className="flex-row items-baseline gap-2">
            <AppText weight="semibold" direction={titleDirection} numberOfLines={1} className="flex-1">
              {title}
            </AppText>
            <AppText variant="caption" color="foreground-muted">
              {dateFormat.formatRecency(entry.startedAt)}
            </AppText>
          </View>
          <View className="flex-row items-center gap-1">
            <View style={DIAGONAL_STYLE}>
              <Icon
                name={entry.direction === 'incoming' ? 'arrow-down' : 'arrow-up'}
                size={14}
                color={color}
              />
            </View>
            <AppText variant="secondary" color={color} numberOfLines={2} className="flex-1">
              {describeEntry(t, entry, peer)}
            </AppText>
          </View>
        </View>
      </PressableRow>
      {request !== null && (
        <View className="absolute end-1">
          <IconButton
            icon={request.kind === 'video' ? 'videocam-outline' : 'call-outline'}
            iconSize={22}
            label={
              request.kind === 'video'
                ? t('calls.history.videoCallName', { name: title })
                : t('calls.history.callName', { name: title })
            }
            isDisabled={startCall.isRunning}
            onPress={() => startCall.run(request)}
          />
        </View>
      )}
    </View>
  );
}

export function CallHistoryRow({ entry }: { entry: CallHistoryEntry }): ReactElement {
  const addedNumbers = new Set(entry.phoneNumbers.slice(isPhoneCall(entry) ? 1 : 0));
  return (
    <>
      <SubjectRow entry={entry} />
      {[...addedNumbers].map((phoneNumber) => (
        <AddedPhoneRow key={phoneNumber} phoneNumber={phoneNumber} />
      ))}
    </>
  );
}
