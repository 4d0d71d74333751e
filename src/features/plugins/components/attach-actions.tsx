import type { ReactElement } from 'react';

import { SheetAction } from '@/components/ui/sheet/sheet-action';
import type { ProviderId } from '@/infrastructure/api/api.generated';

import { useEnabledProviders, usePluginName } from '../hooks/use-plugins.hook';
import { PROVIDER_ICONS } from '../plugins.constants';

/** The attach menu's row for each enabled plug-in. */
export function AttachActions({ onSelect }: { onSelect: (provider: ProviderId) => void }): ReactElement[] {
  const getPluginName = usePluginName();
  return useEnabledProviders().map((provider) => (
    <SheetAction
      key={provider}
      icon={`${PROVIDER_ICONS[provider]}-outline`}
      label={getPluginName(provider)}
      onSelect={() => onSelect(provider)}
    />
  ));
}
