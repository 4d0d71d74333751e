import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import type { ActiveCall } from '@/domains/calling/active-call';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';

/** Shows the most urgent problem of the call, if there is one. */
export function CallNotices({ activeCall }: { activeCall: ActiveCall }): ReactElement | null {
  const { t } = useTranslation();
  const { localMedia } = activeCall;
  const isReconnecting = useStore(activeCall.state, ({ status }) => status === 'reconnecting');
  const notice = useStore(localMedia.state, (state) => state.notice);

  function renderNotice(): ReactElement | null {
    if (isReconnecting)
      return (
        <InlineAlert tone="warning" icon="cloud-offline-outline" message={t('calls.notices.reconnecting')} />
      );
    if (notice === null) return null;
    const message = t(`calls.notices.${notice}`);
    const dismissNotice = (): void => localMedia.dismissNotice();
    if (notice === 'cameraDenied') return <PermissionNotice message={message} onDismiss={dismissNotice} />;
    return (
      <InlineAlert
        tone="warning"
        message={message}
        action={
          <IconButton
            icon="close"
            iconSize={20}
            iconColor="warning"
            label={t('ui.dismiss')}
            onPress={dismissNotice}
          />
        }
      />
    );
  }

  const content = renderNotice();
  return content && <View className="w-full max-w-content self-center px-2 pb-2">{content}</View>;
}
