import { clsx } from 'clsx';
import type { MouseEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/icon-button';
import { type AnchorPoint, getAnchorPoint } from '@/components/ui/sheet/popover-panel';
import { hasHoverPointer } from '@/infrastructure/feedback/pointer.web';

import type { MessageInteractionsProps } from './message-interactions.types';
import { TouchInteractions } from './touch-interactions';

/** With a mouse: buttons that appear on hover or focus, and the right-click menu. */
function HoverInteractions({
  isOwn,
  hasActions,
  onOpenActions,
  onReply,
  children,
}: MessageInteractionsProps): ReactElement {
  const { t } = useTranslation();

  function handleContextMenu(event: MouseEvent): void {
    // Selected text keeps the browser's own menu, which copies just that part.
    if (!hasActions || window.getSelection()?.isCollapsed === false) return;
    event.preventDefault();
    onOpenActions({ x: event.clientX, y: event.clientY });
  }

  return (
    <div
      className={clsx('group flex items-center', isOwn && 'flex-row-reverse')}
      onContextMenu={handleContextMenu}
    >
      {children}
      {hasActions && (
        <div
          className={clsx(
            '-my-2 flex opacity-0 focus-within:opacity-100 group-hover:opacity-100',
            isOwn && 'flex-row-reverse',
          )}
        >
          {onReply !== undefined && (
            <IconButton
              icon="arrow-undo-outline"
              iconSize={18}
              iconColor="foreground-muted"
              label={t('conversation.actions.reply')}
              onPress={onReply}
            />
          )}
          <IconButton
            icon="ellipsis-horizontal"
            iconSize={18}
            iconColor="foreground-muted"
            label={t('conversation.actions.title')}
            onPress={(event) => onOpenActions(getAnchorPoint(event))}
          />
        </div>
      )}
    </div>
  );
}

/** Lifting the finger would click the row of the sheet that has opened below it. */
function preventClickAfterLongPress(): void {
  const controller = new AbortController();
  const options = { capture: true, signal: controller.signal };
  document.addEventListener('touchend', (event) => event.preventDefault(), options);
  // The press can also end in `touchcancel`, so it is the next touch that removes the listeners.
  document.addEventListener('touchstart', () => controller.abort(), options);
}

export function MessageInteractions(props: MessageInteractionsProps): ReactElement {
  function handleLongPress(anchor?: AnchorPoint): void {
    if (anchor !== undefined) preventClickAfterLongPress();
    props.onOpenActions(anchor);
  }

  if (hasHoverPointer()) return <HoverInteractions {...props} />;
  return <TouchInteractions {...props} onOpenActions={handleLongPress} />;
}
