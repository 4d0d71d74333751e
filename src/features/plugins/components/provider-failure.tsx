import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { ErrorState } from '@/components/ui/error-state';
import { hasErrorCode } from '@/infrastructure/api/api.errors';
import type { ProviderId } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { usePluginName, usePlugins } from '../hooks/use-plugins.hook';
import { ConnectForm } from './links/connect-form';

const FAILURE_STATES = [
  { code: 'plugin_unreachable', icon: 'cloud-offline-outline' },
  { code: 'plugin_timeout', icon: 'hourglass-outline' },
  { code: 'plugin_item_missing', icon: 'help-circle-outline' },
  { code: 'plugin_access_denied', icon: 'lock-closed-outline' },
  { code: 'plugin_disabled', icon: 'power-outline' },
] as const;

interface ProviderFailureProps {
  provider: ProviderId;
  error: Error;
  onRetry: () => void;
}

/** Replaces content that failed to load. When credentials would help, it asks for them. */
export function ProviderFailure({ provider, error, onRetry }: ProviderFailureProps): ReactElement {
  const { t } = useTranslation();
  const plugin = usePlugins().data?.find((candidate) => candidate.provider === provider);
  const name = usePluginName()(provider);

  const isExpired = hasErrorCode(error, 'plugin_credentials_rejected');
  if (plugin && (isExpired || hasErrorCode(error, 'plugin_not_connected')))
    return <ConnectForm plugin={plugin} isExpired={isExpired} />;

  const state = FAILURE_STATES.find(({ code }) => hasErrorCode(error, code));
  if (state === undefined) return <ErrorState message={getErrorMessage(t, error)} onRetry={onRetry} />;
  return (
    <EmptyState
      icon={state.icon}
      tone="warning"
      title={t(`plugins.failures.${state.code}.title`, { name })}
      description={t(`plugins.failures.${state.code}.description`)}
      action={
        <Button label={t('common.retry')} icon="refresh" variant="tonal" size="compact" onPress={onRetry} />
      }
    />
  );
}
