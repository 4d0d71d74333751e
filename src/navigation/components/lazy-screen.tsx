import type { ComponentType, ReactElement } from 'react';

import { useLazyImport } from '@/infrastructure/use-lazy-import.hook';

import { FallbackScreen } from './fallback-screen';

/** Returns a screen whose code a browser downloads when it is first opened. */
export function createLazyScreen<Props extends object>(
  routeName: string,
  loadScreen: () => Promise<ComponentType<Props>>,
): ComponentType<Props> {
  return function LazyScreen(props: Props): ReactElement {
    const { data: LoadedScreen, error, refetch } = useLazyImport(routeName, loadScreen);
    return LoadedScreen ? <LoadedScreen {...props} /> : <FallbackScreen error={error} onRetry={refetch} />;
  };
}
