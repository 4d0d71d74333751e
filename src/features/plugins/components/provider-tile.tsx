import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import type { ProviderId } from '@/infrastructure/api/api.generated';

import { PROVIDER_ICONS } from '../plugins.constants';

export function ProviderTile({ provider }: { provider: ProviderId }): ReactElement {
  return (
    <View className="h-12 w-12 items-center justify-center rounded-md bg-accent-tint">
      <Icon name={PROVIDER_ICONS[provider]} color="accent" />
    </View>
  );
}
