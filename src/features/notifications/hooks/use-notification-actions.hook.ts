import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { findCallingPhone } from '@/domains/calling/call.rules';
import { useCalling } from '@/domains/calling/calling.provider';
import { useSession } from '@/domains/session/session.provider';
import type { PushNotification } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import { useOpenDetail } from '@/infrastructure/navigation/use-open-detail.hook';
import type { PushAction } from '@/infrastructure/push/push.types';

import { getNotificationTag } from '../rules/notification-content.rules';

/** Responds to presses on notifications and their buttons. */
export function useNotificationActions(): void {
  const { appActivity, device, pushGateway } = useDependencies();
  const { api } = useSession();
  const { calls } = useCalling();
  const navigation = useNavigation();
  const openDetail = useOpenDetail();
  // Behind the app lock the state is `background`. The gateway keeps the action until the app is unlocked.
  const canRespond = useStore(
    appActivity.state,
    (state) => state !== 'background' || device.platform === 'web',
  );

  function openSubject(notification: PushNotification): void {
    if ('conversationId' in notification) {
      openDetail('Chats', 'Conversation', { conversationId: notification.conversationId });
    } else if ('meetingId' in notification) {
      openDetail('Calls', 'Meeting', { meetingId: notification.meetingId });
    } else if (notification.kind === 'missedCall') {
      navigation.dispatch(StackActions.popTo('Home', { screen: 'Calls' }));
    }
  }

  const { run: runAction } = useAction(async ({ type, notification }: PushAction) => {
    // Android keeps a notification after a press on one of its buttons.
    pushGateway.dismissNotification(getNotificationTag(notification)).catch(logBackgroundError);
    if (type === 'open' || !('callId' in notification)) return openSubject(notification);
    if (type === 'answer') return calls.answerCall(notification.callId, { isCameraOn: false });
    if (type === 'decline') return calls.declineCall(notification.callId);
    if (!notification.callerId) {
      // A push payload passes through other companies' servers, so it holds no number.
      const call = await api.get('/calls/{id}', { path: { id: notification.callId } });
      const extension = findCallingPhone(call)?.phoneNumber;
      return extension ? calls.startCall({ kind: 'extension', extension }) : openSubject(notification);
    }
    return calls.startCall({ kind: type === 'videoCall' ? 'video' : 'voice', userId: notification.callerId });
  });

  useEffect(
    () => (canRespond ? pushGateway.onAction(runAction) : undefined),
    [canRespond, pushGateway, runAction],
  );
}
