import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { formatServerAddress } from '@/domains/session/server-address.rules';
import type { SelectedServer } from '@/domains/session/sign-in.flow';

interface OrganisationCardProps {
  server: SelectedServer;
  onChange?: () => void;
}

export function OrganisationCard({ server, onChange }: OrganisationCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-md bg-surface py-3 pe-1 ps-3">
      <View className="h-10 w-10 items-center justify-center rounded-sm bg-accent-tint">
        <Icon name="business" color="accent" />
      </View>
      <View className="flex-1 ps-3">
        <AppText weight="semibold" numberOfLines={2}>
          {server.organisation.name}
        </AppText>
        <View className="flex-row items-center gap-1">
          {server.url.startsWith('https:') && (
            <Icon name="lock-closed" size={12} color="success" label={t('auth.signIn.encryptedConnection')} />
          )}
          <AppText variant="caption" color="foreground-muted" className="shrink">
            {formatServerAddress(server.url)}
          </AppText>
        </View>
      </View>
      {onChange && (
        <Button label={t('auth.signIn.changeServer')} variant="plain" size="compact" onPress={onChange} />
      )}
    </View>
  );
}
