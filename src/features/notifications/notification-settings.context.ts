import { createContext } from 'react';

import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

import type { NotificationSettingsService } from './services/notification-settings.service';

export const NotificationSettingsContext = createContext<NotificationSettingsService | null>(null);

export function useNotificationSettings(): NotificationSettingsService {
  return useRequiredContext(NotificationSettingsContext, 'NotificationsProvider');
}
