import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { DetailHeader } from '@/components/ui/detail-header';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { useMessagingState } from '@/domains/messaging/hooks/use-messaging-state.hook';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

/** The screen for a conversation that has not loaded yet, or of which the user is not a member. */
export function MissingConversation(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = useBackAction();
  const { sync } = useMessaging();
  // The cached list lacks a conversation that began while the app was closed.
  const hasServerList = useMessagingState((state) => state.listSource === 'server');
  const syncError = useMessagingState((state) => state.syncError);

  return (
    <Screen>
      <DetailHeader title={t('chats.title')} onBack={goBack} />
      {hasServerList ? (
        <EmptyState
          icon="chatbubbles-outline"
          title={t('conversation.missing.title')}
          description={t('conversation.missing.description')}
          action={
            <Button
              size="compact"
              variant="tonal"
              label={t('chats.showAll')}
              onPress={() => navigation.dispatch(StackActions.popToTop())}
            />
          }
        />
      ) : (
        <QueryFallback query={{ error: syncError, refetch: () => sync.synchronise() }} />
      )}
    </Screen>
  );
}
