import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionTile } from '@/components/ui/action-tile';
import { Screen } from '@/components/ui/screen';
import { TitleHeader } from '@/components/ui/title-header';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { UpcomingMeetings } from '@/features/meetings/components/upcoming-meetings';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';
import { usePermissionStatus } from '@/infrastructure/permissions/use-permission-status.hook';

import { CallHistoryList } from '../components/history/call-history-list';

export function CallListScreen(): ReactElement {
  const { t } = useTranslation();
  const openDetail = useOpenDetail();
  const isMicrophoneDenied = usePermissionStatus('microphone') === 'denied';

  return (
    <Screen hasBottomInset={false}>
      <TitleHeader title={t('navigation.tabs.Calls')} />
      <ConnectionBanner offlineMessage={t('calls.offline')} />
      {isMicrophoneDenied && (
        <PermissionNotice shape="banner" message={t('calls.refusals.microphoneDenied.message')} />
      )}
      <CallHistoryList
        header={
          <>
            <View className="flex-row gap-2 px-4 pt-2">
              <ActionTile
                icon="videocam"
                label={t('meetings.new')}
                onPress={() => openDetail('Calls', 'NewMeeting')}
              />
              <ActionTile
                icon="enter-outline"
                label={t('meetings.joinByCode')}
                onPress={() => openDetail('Calls', 'JoinMeeting')}
              />
              <ActionTile
                icon="keypad"
                label={t('calls.dialPad.title')}
                onPress={() => openDetail('Calls', 'DialPad')}
              />
            </View>
            <UpcomingMeetings />
          </>
        }
      />
    </Screen>
  );
}
