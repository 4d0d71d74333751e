import { useQuery } from '@tanstack/react-query';
import type { ComponentType, ReactElement } from 'react';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { NetworkError } from '@/infrastructure/api/api.errors';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';

/**
 * Returns a screen whose code a browser downloads when it is first opened. Unlike with `React.lazy`, a failed
 * download can be retried.
 */
export function createLazyScreen<Props extends object>(
  routeName: string,
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const goBack = useBackAction();
    const screenQuery = useQuery({
      queryKey: ['screen', routeName],
      queryFn: () =>
        loadScreen().catch((cause: unknown) => {
          throw new NetworkError(`code of route ${routeName} failed to load`, { cause });
        }),
      staleTime: 'static',
      gcTime: Infinity,
    });

    if (screenQuery.data !== undefined) return <screenQuery.data {...props} />;
    return (
      <Screen>
        {goBack !== undefined && <DetailHeader title={<></>} onBack={goBack} />}
        <QueryFallback query={screenQuery} />
      </Screen>
    );
  };
}
