import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SidePanel } from '@/components/ui/side-panel';
import { StatusBadge } from '@/components/ui/status-badge';
import { useSession } from '@/domains/session/session.provider';
import type { Plugin } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import { refreshPlugin } from '../../hooks/use-plugins.hook';
import { ProviderTile } from '../provider-tile';
import { ConnectForm } from './connect-form';

function PanelConnectForm({ plugin }: { plugin: Plugin }): ReactElement {
  const closePanel = useCloseSheet();
  return <ConnectForm plugin={plugin} onConnected={closePanel} />;
}

export function LinkedAccountCard({ plugin }: { plugin: Plugin }): ReactElement {
  const { t } = useTranslation();
  const { api, queryClient } = useSession();
  const requestConfirmation = useConfirmation();
  const [isConnecting, setIsConnecting] = useState(false);
  const { provider, name, enabled, link } = plugin;

  const disconnectAccount = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('plugins.disconnect.title', { name }),
      message: t('plugins.disconnect.message'),
      confirmLabel: t('plugins.disconnect.submit'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete('/plugins/links/{provider}', { path: { provider } });
    await refreshPlugin(queryClient, provider);
  });

  return (
    <View role="group" aria-label={name} className="pb-2">
      <ListGroup>
        <View className="flex-row items-center gap-3 p-4">
          <ProviderTile provider={provider} />
          <View className="flex-1">
            <View className="flex-row flex-wrap items-center justify-between gap-x-2">
              <AppText role="heading" weight="semibold" className="shrink">
                {name}
              </AppText>
              {!enabled && <StatusBadge tone="foreground-muted" label={t('plugins.turnedOff')} />}
              {enabled && link !== null && (
                <StatusBadge tone="success" icon="checkmark-circle" label={t('plugins.connected')} />
              )}
            </View>
            <AppText variant="secondary" color="foreground-muted">
              {link?.accountLabel ??
                t(provider === 'mail' ? 'plugins.mail.purpose' : 'plugins.drive.purpose')}
            </AppText>
          </View>
        </View>
        {enabled && (
          <ListRow
            icon={link === null ? 'link' : 'key'}
            label={t(link === null ? 'plugins.connect.submit' : 'plugins.connect.update')}
            hasChevron
            onPress={() => setIsConnecting(true)}
          />
        )}
        {link !== null && (
          <ListRow
            icon="unlink"
            label={t('plugins.disconnect.submit')}
            isDestructive
            onPress={() => disconnectAccount.run()}
          />
        )}
      </ListGroup>
      {isConnecting && (
        <SidePanel title={name} onClosed={() => setIsConnecting(false)}>
          <PanelConnectForm plugin={plugin} />
        </SidePanel>
      )}
    </View>
  );
}
