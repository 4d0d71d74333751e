import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/app-text';
import { findExcerptStart, splitByRanges, type TextRange } from '@/infrastructure/text/text-range.utils';

const ELLIPSIS = '…';

interface MatchExcerptProps {
  text: string;
  highlights: TextRange[];
}

export function MatchExcerpt({ text, highlights }: MatchExcerptProps): ReactElement {
  const singleLineText = text.replace(/\s/g, ' ');
  const excerptStart = findExcerptStart(singleLineText, highlights[0]?.start ?? 0);
  return (
    <AppText variant="secondary" color="foreground-muted" numberOfLines={2}>
      {excerptStart > 0 && ELLIPSIS}
      {splitByRanges(singleLineText, highlights, excerptStart).map((segment) =>
        segment.range === undefined ? (
          segment.text
        ) : (
          <AppText key={segment.start} variant="secondary" weight="semibold" className="bg-highlight/30">
            {segment.text}
          </AppText>
        ),
      )}
    </AppText>
  );
}
