import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Spinner } from '@/components/ui/spinner';

import type { PageLoader } from '../../hooks/use-page-loader.hook';
import { ThreadNotice } from './thread-notice';

interface PageStatusProps {
  loader: PageLoader;
  hasArchiveNotice?: boolean;
}

/** One end of the message list: a spinner while its next page loads, or a retry after a failure. */
export function PageStatus({ loader, hasArchiveNotice = false }: PageStatusProps): ReactElement {
  const { t } = useTranslation();
  if (!loader.hasMore) {
    return (
      <View className="pt-3">
        {hasArchiveNotice && (
          <ThreadNotice icon="lock-closed">{t('conversation.archive.notice')}</ThreadNotice>
        )}
      </View>
    );
  }
  return (
    <View className="min-h-14 items-center justify-center">
      {loader.isLoading && <Spinner />}
      {loader.hasFailed && (
        <Button
          size="compact"
          variant="plain"
          icon="refresh"
          label={t('conversation.loadMore')}
          onPress={loader.loadPage}
        />
      )}
    </View>
  );
}
