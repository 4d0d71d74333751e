import { StackActions, useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { StatusBadge } from '@/components/ui/status-badge';
import { useCalling } from '@/domains/calling/calling.provider';
import type { MediaChoice } from '@/domains/calling/calling.types';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { useUser } from '@/domains/directory/use-user.hook';
import { useUserName } from '@/domains/directory/use-user-name.hook';
import { useSession } from '@/domains/session/session.provider';
import type { MeetingSummary } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

import { useMeetingFormat } from '../hooks/use-meeting-format.hook';
import { DeviceCheck } from './device-check';

export function MeetingLobby({ meeting }: { meeting: MeetingSummary }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { appActivity, permissions } = useDependencies();
  const { calls } = useCalling();
  const { formatSchedule } = useMeetingFormat();
  const navigation = useNavigation();
  const getUserName = useUserName();
  const host = useUser(meeting.hostId);
  const hasCall = useHasCall();
  const isFocused = useIsFocused();
  const isInForeground = useStore(appActivity.state) !== 'background';
  const isMicrophoneDenied = usePermissionStatus('microphone') === 'denied';
  const isCameraDenied = usePermissionStatus('camera') === 'denied';
  const [preference, setPreference] = useState<MediaChoice>({ isMicrophoneOn: true, isCameraOn: true });
  const choice = {
    isMicrophoneOn: preference.isMicrophoneOn && !isMicrophoneDenied,
    isCameraOn: preference.isCameraOn && !isCameraDenied,
  };
  const deviceChange = useAction(async (changes: Partial<MediaChoice>) => {
    setPreference({ ...preference, ...changes });
    // After a refusal the system may ask once more.
    if (changes.isMicrophoneOn && isMicrophoneDenied) await permissions.requestPermission('microphone');
    if (changes.isCameraOn && isCameraDenied) await permissions.requestPermission('camera');
  });
  const joining = useAction(async () => {
    await calls.enterCall(await api.post('/meetings/join', { body: { code: meeting.code } }), choice);
    if (calls.state.getState().phase === 'inCall')
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Calls' }));
  });

  return (
    <ScrollView contentContainerClassName="w-full max-w-content grow gap-4 self-center p-4 medium:justify-center">
      <DeviceCheck
        choice={choice}
        isCapturing={isFocused && isInForeground && !hasCall && !joining.isRunning}
        onChange={deviceChange.run}
      />
      <View className="items-center gap-1">
        <AppText role="heading" variant="title" className="text-center">
          {meeting.title}
        </AppText>
        <AppText color="foreground-muted" className="text-center">
          {formatSchedule(meeting)}
        </AppText>
        <AppText variant="secondary" color="foreground-muted" className="text-center">
          {t('meetings.lobby.hostedBy', { name: getUserName(host) })}
        </AppText>
        {meeting.hasRunningCall && <StatusBadge tone="success" label={t('meetings.status.running')} />}
      </View>
      <View className="mt-auto gap-3 medium:mt-0">
        {isMicrophoneDenied && <PermissionNotice message={t('meetings.lobby.microphoneDenied')} />}
        {isCameraDenied && !isMicrophoneDenied && (
          <PermissionNotice message={t('meetings.lobby.cameraDenied')} />
        )}
        {hasCall && !joining.isRunning && <InlineAlert tone="warning" message={t('meetings.lobby.inCall')} />}
        <Button
          label={t('meetings.lobby.joinNow')}
          isLoading={joining.isRunning}
          isDisabled={isMicrophoneDenied}
          onPress={() => joining.run()}
        />
      </View>
    </ScrollView>
  );
}
