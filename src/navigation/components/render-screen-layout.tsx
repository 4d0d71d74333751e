import type { ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { FallbackScreen } from './fallback-screen';
import { ScreenFocusScope } from './screen-focus-scope';

function renderFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return <FallbackScreen error={error} onRetry={resetErrorBoundary} />;
}

/** The `screenLayout` of every navigator. Without the boundary, one screen's error would unmount the app. */
export function renderScreenLayout({ children }: { children: ReactElement }): ReactElement {
  return (
    <ScreenFocusScope>
      <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>
    </ScreenFocusScope>
  );
}
