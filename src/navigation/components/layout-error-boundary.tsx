import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

import { Screen } from '@/components/ui/screen';
import { QueryFallback } from '@/infrastructure/feedback/query-fallback';

function renderFallback({ error, resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen>
      <QueryFallback query={{ error, refetch: resetErrorBoundary }} />
    </Screen>
  );
}

/** The error boundary of content outside any route, which `renderScreenLayout` does not cover. */
export function LayoutErrorBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary fallbackRender={renderFallback}>{children}</ErrorBoundary>;
}
