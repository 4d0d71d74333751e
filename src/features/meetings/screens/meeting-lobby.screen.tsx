import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { ConnectionBanner } from '@/domains/messaging/components/connection-banner';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

import { hasPermanentError, MeetingFallback } from '../components/meeting-fallback';
import { MeetingLobby } from '../components/meeting-lobby';
import { useMeetingSummary } from '../hooks/use-meetings.hook';

export function MeetingLobbyScreen({ route }: StaticScreenProps<{ code: string }>): ReactElement {
  const { t } = useTranslation();
  const goBack = useBackAction();
  const query = useMeetingSummary(route.params.code);
  return (
    <Screen>
      <DetailHeader title={t('meetings.lobby.title')} onBack={goBack} />
      <ConnectionBanner offlineMessage={t('calls.offline')} />
      {query.data && !hasPermanentError(query) ? (
        <MeetingLobby meeting={query.data} />
      ) : (
        <MeetingFallback query={query} />
      )}
    </Screen>
  );
}
