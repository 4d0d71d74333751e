import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';

export function Footnote({ text }: { text: string }): ReactElement {
  return (
    <AppText variant="secondary" color="foreground-muted" className="px-4">
      {text}
    </AppText>
  );
}
