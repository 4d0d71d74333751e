import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { CardSkeleton } from '@/components/ui/skeleton';
import { Footnote } from '@/features/settings/components/footnote';
import { SettingsPage } from '@/features/settings/components/settings-page';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

import { LinkedAccountCard } from '../components/links/linked-account-card';
import { usePlugins } from '../hooks/use-plugins.hook';

export function LinkedAccountsScreen(): ReactElement {
  const { t } = useTranslation();
  const plugins = usePlugins();

  function renderContent(): ReactElement {
    if (plugins.data === undefined) return <QueryFallback query={plugins} skeleton={<CardSkeleton />} />;
    if (plugins.data.length === 0)
      return (
        <EmptyState
          icon="cloud-outline"
          title={t('plugins.empty.title')}
          description={t('plugins.empty.description')}
        />
      );
    return (
      <>
        {plugins.data.map((plugin) => (
          <LinkedAccountCard key={plugin.provider} plugin={plugin} />
        ))}
        <Footnote text={t('plugins.footnote')} />
      </>
    );
  }

  return <SettingsPage title={t('plugins.title')}>{renderContent()}</SettingsPage>;
}
