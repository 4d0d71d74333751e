import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { DirectionView } from '@/components/ui/direction-view';
import type { Mention } from '@/infrastructure/api/api.generated';
import { useLayoutDirection } from '@/theme/direction.context';

import {
  getTextDirection,
  isEmojiOnly,
  type MessageSegment,
  splitMessageText,
} from '../../rules/message-text.rules';
import type { BubbleColors } from './bubble.styles';
import { BubbleFooter, type BubbleFooterProps } from './bubble-footer';
import { MentionLink, UrlLink } from './text-links';

/** As wide as a digit, and neither collapsed nor wrapped at the end of a line. */
const FIGURE_SPACE = '\u2007';
const DELIVERY_ICON_WIDTH_IN_DIGITS = 3;

function createFooterPlaceholder({ label, deliveryState }: BubbleFooterProps): string {
  return ` ${FIGURE_SPACE.repeat(label.length + (deliveryState === null ? 0 : DELIVERY_ICON_WIDTH_IN_DIGITS))}`;
}

interface MessageTextProps {
  body: string;
  mentions: Mention[];
  colors: BubbleColors;
  footer: BubbleFooterProps;
}

/**
 * A message's text with its footer. Blank characters after the text reserve the footer's width, so that it
 * shares the last line when it fits. Text in the other direction ends on the opposite side and has it below.
 */
export function MessageText({ body, mentions, colors, footer }: MessageTextProps): ReactElement {
  const segments = useMemo(() => splitMessageText(body, mentions), [body, mentions]);
  const textDirection = getTextDirection(segments);
  const isFooterInline = textDirection === useLayoutDirection();

  function renderSegment({ start, text, range }: MessageSegment): ReactElement | string {
    if (range === undefined) return text;
    if ('url' in range) return <UrlLink key={start} text={text} url={range.url} color={colors.accent} />;
    return <MentionLink key={start} text={text} userId={range.userId} color={colors.accent} />;
  }

  return (
    <View>
      <DirectionView direction={textDirection}>
        <AppText
          variant={isEmojiOnly(body) ? 'display' : 'body'}
          color={colors.text}
          direction={textDirection}
        >
          {segments.map(renderSegment)}
          {isFooterInline && (
            <AppText variant="caption" className="select-none">
              {createFooterPlaceholder(footer)}
            </AppText>
          )}
        </AppText>
      </DirectionView>
      <BubbleFooter {...footer} className={isFooterInline ? 'absolute bottom-0 end-0' : 'relative'} />
    </View>
  );
}
