import type { ReactElement } from 'react';

import { IconTile } from '@/components/ui/icon-tile';
import type { ProviderId } from '@/infrastructure/api/api.generated';

import { PROVIDER_ICONS } from '../plugins.constants';

export function ProviderTile({ provider }: { provider: ProviderId }): ReactElement {
  return <IconTile icon={PROVIDER_ICONS[provider]} />;
}
