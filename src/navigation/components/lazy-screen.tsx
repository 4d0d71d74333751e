import type { ComponentType, ReactElement } from 'react';

import { DetailHeader } from '@/components/ui/detail-header';
import { Screen } from '@/components/ui/screen';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';
import { useBackAction } from '@/infrastructure/navigation/use-back-action.hook';
import { useLazyImport } from '@/infrastructure/use-lazy-import.hook';

/** Returns a screen whose code a browser downloads when it is first opened. */
export function createLazyScreen<Props extends object>(
  routeName: string,
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const goBack = useBackAction();
    const screenQuery = useLazyImport(routeName, loadScreen);

    if (screenQuery.data !== undefined) return <screenQuery.data {...props} />;
    return (
      <Screen>
        {goBack !== undefined && <DetailHeader title={<></>} onBack={goBack} />}
        <QueryFallback query={screenQuery} />
      </Screen>
    );
  };
}
