import type { ReactElement } from 'react';

import { Icon, type IconName } from '@/components/ui/icon';
import type { MessageKind } from '@/infrastructure/api/api.generated';
import { hasRightToLeftText, ISOLATE_END, ISOLATE_START } from '@/infrastructure/text/bidi.utils';
import type { ColorToken } from '@/theme/tokens';

import { type SummarisedContent, useMessageSummary } from '../hooks/use-message-summary.hook';

const KIND_ICONS: Partial<Record<MessageKind, IconName>> = {
  image: 'image',
  video: 'videocam',
  document: 'document-text',
  voice: 'mic',
  location: 'location',
};

interface MessageSummaryProps {
  content: SummarisedContent;
  iconColor?: ColorToken;
}

/** One line for a message, after the icon of its kind. Its parent must be a text. */
export function MessageSummary({ content, iconColor }: MessageSummaryProps): ReactElement {
  const summary = useMessageSummary()(content);
  const icon = content.deletedAt ? undefined : KIND_ICONS[content.kind ?? 'text'];
  if (icon === undefined) return <>{summary}</>;
  // An icon glyph counts as a left-to-right letter, which would set the direction of the line.
  const isIconIsolated = hasRightToLeftText(summary);
  return (
    <>
      {isIconIsolated && ISOLATE_START}
      <Icon name={icon} size={13} color={iconColor} />
      {isIconIsolated && ISOLATE_END} {summary}
    </>
  );
}
