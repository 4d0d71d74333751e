import type { ReactElement } from 'react';

import { AppText } from '../app-text';

export function TableText({ text }: { text: string | null }): ReactElement {
  return (
    <AppText variant="secondary" numberOfLines={2}>
      {text}
    </AppText>
  );
}
