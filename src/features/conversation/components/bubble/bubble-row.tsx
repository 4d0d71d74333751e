import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MessageInteractions } from './message-interactions';
import type { MessageInteractionsProps } from './message-interactions.types';

interface BubbleRowProps extends MessageInteractionsProps {
  startsCluster: boolean;
  isHighlighted?: boolean;
  avatar?: ReactNode;
}

/** Positions a bubble on its sender's side of the thread. */
export function BubbleRow({
  startsCluster,
  isHighlighted = false,
  avatar,
  children,
  ...interactionProps
}: BubbleRowProps): ReactElement {
  return (
    <View
      role="article"
      className={clsx(
        // The list toggles the inherited `pointer-events` after its first layout, which would restyle each descendant.
        'px-3 py-px web:pointer-events-auto',
        startsCluster ? 'mt-1.5' : 'mt-0',
        isHighlighted ? 'bg-highlight/25' : 'bg-highlight/0',
      )}
    >
      <MessageInteractions {...interactionProps}>
        <View className="max-w-[86%] shrink flex-row items-end gap-1.5 large:max-w-[76%]">
          {avatar}
          <View
            className={clsx('max-w-content shrink', interactionProps.isOwn ? 'items-end' : 'items-start')}
          >
            {children}
          </View>
        </View>
      </MessageInteractions>
    </View>
  );
}
