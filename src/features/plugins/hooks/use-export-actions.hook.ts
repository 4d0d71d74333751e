import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/ui/icon';
import type { Message } from '@/infrastructure/api/api.generated';

import { useEnabledProviders } from './use-plugins.hook';

interface ExportAction {
  type: 'saveToDrive' | 'sendByMail';
  icon: IconName;
  label: string;
}

/** Returns the ways in which the enabled plug-ins can send `message` out of Sotto. */
export function useExportActions({ attachment }: Message): ExportAction[] {
  const { t } = useTranslation();
  const providers = useEnabledProviders();
  const actions: ExportAction[] = [];
  if (attachment !== null && providers.some((provider) => provider !== 'mail'))
    actions.push({ type: 'saveToDrive', icon: 'cloud-upload-outline', label: t('plugins.save.title') });
  if (providers.includes('mail'))
    actions.push({ type: 'sendByMail', icon: 'mail-outline', label: t('plugins.send.title') });
  return actions;
}
