import { type PropsWithChildren, type ReactNode, useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalling } from '@/domains/calling/calling.provider';
import { useDirectory } from '@/domains/directory/directory.provider';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { useSession } from '@/domains/session/session.provider';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';

import { useNotificationActions } from './hooks/use-notification-actions.hook';
import { NotificationSettingsContext } from './notification-settings.context';
import { getPushLabels } from './rules/notification-content.rules';
import { NotificationSettingsService } from './services/notification-settings.service';
import { SocketNotifier } from './services/socket.notifier';

/** Mounted inside MessagingProvider and CallingProvider. */
export function NotificationsProvider({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const { user, api, cache, deviceId, realtime } = useSession();
  const { appActivity, device, pushGateway } = useDependencies();
  const { users } = useDirectory();
  const messaging = useMessaging();
  const { runningCalls } = useCalling();
  const settings = useMemo(
    () =>
      new NotificationSettingsService({ api, cache, deviceId, realtime, appActivity, device, pushGateway }),
    [api, cache, deviceId, realtime, appActivity, device, pushGateway],
  );

  useEffect(() => settings.start(getPushLabels(t)), [settings, t]);

  useEffect(
    () =>
      new SocketNotifier({
        userId: user.id,
        api,
        realtime,
        appActivity,
        device,
        pushGateway,
        messaging,
        runningCalls,
        users,
        settings,
        t,
      }).start(),
    [user.id, api, realtime, appActivity, device, pushGateway, messaging, runningCalls, users, settings, t],
  );

  useEffect(
    () =>
      pushGateway.onNotification((notification) => {
        if (notification.kind === 'ringEnded') {
          pushGateway.dismissNotification(notification.callId).catch(logBackgroundError);
        }
        if (realtime.status.getState() !== 'connected') void messaging.sync.synchronise();
      }),
    [pushGateway, realtime, messaging],
  );

  useNotificationActions();

  return <NotificationSettingsContext value={settings}>{children}</NotificationSettingsContext>;
}
