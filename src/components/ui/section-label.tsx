import type { ReactElement } from 'react';

import { AppText } from './app-text';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="secondary"
      weight="semibold"
      color="foreground-muted"
      className="px-4 pb-1.5 pt-4"
    >
      {label}
    </AppText>
  );
}
