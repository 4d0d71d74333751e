import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Button } from '@/components/ui/button';
import { Icon, type IconName } from '@/components/ui/icon';
import { StatusBadge } from '@/components/ui/status-badge';
import { Switch } from '@/components/ui/switch';
import { useSession } from '@/domains/session/session.provider';
import { useAdminMutation } from '@/features/admin/hooks/use-admin-mutation.hook';
import type { AdminPlugin } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { formatUrl } from '../../rules/plugin-form.rules';
import { ProviderTile } from '../provider-tile';

function DetailLine({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-2">
      <Icon name={icon} size={16} />
      <AppText variant="secondary" numberOfLines={1} selectable className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

export function PluginCard({ plugin, onEdit }: { plugin: AdminPlugin; onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const { provider, address, enabled, linkCount } = plugin;
  const name = plugin.name ?? t(`plugins.providers.${provider}.name`);

  const update = useAdminMutation((isEnabled: boolean) =>
    api.patch('/admin/plugins/{provider}', { path: { provider }, body: { enabled: isEnabled } }),
  );
  const setEnabled = useAction(update.mutateAsync);

  return (
    <View role="group" aria-label={name} className="rounded-lg border border-divider large:flex-1">
      <View className="grow gap-3 p-4">
        <View className="flex-row items-center gap-3">
          <ProviderTile provider={provider} />
          <View className="flex-1">
            <AppText role="heading" weight="semibold">
              {name}
            </AppText>
            <AppText variant="secondary" color="foreground-muted">
              {t(`plugins.providers.${provider}.protocol`)}
            </AppText>
          </View>
          {address !== null && (
            <Switch
              label={name}
              value={enabled}
              isDisabled={setEnabled.isRunning}
              onChange={setEnabled.run}
            />
          )}
        </View>
        <AppText variant="secondary" color="foreground-muted">
          {t(`plugins.providers.${provider}.description`)}
        </AppText>
        {address !== null && (
          <View className="gap-2">
            <DetailLine icon="people-outline" text={t('plugins.admin.linkCount', { count: linkCount })} />
            <DetailLine icon="globe-outline" text={formatUrl(address.url)} />
            {address.smtpUrl !== undefined && (
              <DetailLine icon="paper-plane-outline" text={address.smtpUrl} />
            )}
          </View>
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-divider px-4 py-2.5">
        {enabled ? (
          <StatusBadge tone="success" icon="checkmark-circle" label={t('plugins.admin.on')} />
        ) : (
          <StatusBadge
            tone="foreground-muted"
            label={t(address === null ? 'plugins.admin.notSetUp' : 'plugins.admin.off')}
          />
        )}
        <Button
          icon={address === null ? 'add' : 'create-outline'}
          label={t(address === null ? 'plugins.admin.setUp' : 'plugins.admin.edit')}
          variant="tonal"
          size="compact"
          onPress={onEdit}
        />
      </View>
    </View>
  );
}
