import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { useUsers } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';

import { getJoinedParticipants } from '../call.rules';
import { useCalling } from '../calling.provider';
import { useStartCall } from '../hooks/use-start-call.hook';

/** Offers the conversation's running call to a member who is not in it on this device. */
export function RunningCallBanner({ conversationId }: { conversationId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { calls, runningCalls } = useCalling();
  const startCall = useStartCall();
  const getUserName = useUserName();
  const call = useStore(runningCalls.state, (state) =>
    [...state.calls.values()].find((runningCall) => runningCall.conversationId === conversationId),
  );
  const isInCall = useStore(
    calls.state,
    ({ phase, activeCall }) => phase === 'inCall' && activeCall?.callId === call?.id,
  );
  const participants = call === undefined ? [] : getJoinedParticipants(call);
  const users = useUsers(participants.flatMap(({ userId }) => userId ?? []));
  if (call === undefined || isInCall) return null;

  const phoneNames = participants
    .filter(({ userId }) => userId === null)
    .map(({ phoneNumber }) => phoneNumber ?? t('telephony.unknownNumber'));
  const hasVideo = call.kind === 'video';
  return (
    <View className="flex-row items-center gap-3 bg-success-tint px-4 py-2">
      <Icon name={hasVideo ? 'videocam' : 'call'} size={20} color="success" />
      <View className="flex-1">
        <AppText variant="secondary" weight="semibold" color="success" numberOfLines={1}>
          {t('calls.inProgress')}
        </AppText>
        <AppText variant="caption" color="success" numberOfLines={1}>
          {[...users.map(getUserName), ...phoneNames].join(t('ui.listSeparator'))}
        </AppText>
      </View>
      <Button
        size="compact"
        label={t('calls.join')}
        isLoading={startCall.isRunning}
        onPress={() => startCall.run({ kind: hasVideo ? 'video' : 'voice', conversationId })}
      />
    </View>
  );
}
