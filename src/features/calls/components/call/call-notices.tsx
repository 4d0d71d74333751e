import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import type { ActiveCall } from '@/domains/calling/active-call';
import { hasFreeVideoTile, isWaitingPhone } from '@/domains/calling/call.rules';
import { useSession } from '@/domains/session/session.provider';
import { PermissionNotice } from '@/infrastructure/permissions/permission-notice';

import { FreeTileNotice } from './free-tile-notice';
import { WaitingPhoneNotice } from './waiting-phone-notice';

/** Shows the most urgent problem of the call, if there is one. */
export function CallNotices({ activeCall }: { activeCall: ActiveCall }): ReactElement | null {
  const { t } = useTranslation();
  const { localMedia } = activeCall;
  const isReconnecting = useStore(activeCall.state, ({ status }) => status === 'reconnecting');
  const call = useStore(activeCall.state, (state) => state.call);
  const isHost = useSession().user.id === call.hostId;
  const { notice, refusedVideoSource } = useStore(localMedia.state);

  function renderNotice(): ReactElement | null {
    if (isReconnecting)
      return (
        <InlineAlert tone="warning" icon="cloud-offline-outline" message={t('calls.notices.reconnecting')} />
      );
    const waitingPhone = call.participants.find(isWaitingPhone);
    if (isHost && waitingPhone) return <WaitingPhoneNotice key={waitingPhone.id} phone={waitingPhone} />;
    const canRetryVideo = refusedVideoSource !== 'none' && hasFreeVideoTile(call);
    if (canRetryVideo && (notice === null || notice === 'videoLimitReached')) {
      return <FreeTileNotice localMedia={localMedia} />;
    }
    if (notice === null) return null;
    const message =
      notice === 'videoLimitReached' ? t('conferences.videoLimitReached') : t(`calls.notices.${notice}`);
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
