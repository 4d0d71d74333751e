import { createContext } from 'react';

import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';
import type { OutboxEntry } from '@/domains/messaging/outbox/outbox.rules';
import type { Message } from '@/infrastructure/api/api.generated';
import { useRequiredContext } from '@/infrastructure/use-required-context.hook';

export type ThreadSheet =
  | { type: 'actions'; message: Message; anchor?: AnchorPoint }
  | { type: 'unsentActions'; entry: OutboxEntry; anchor?: AnchorPoint }
  | { type: 'forward' | 'media' | 'receipts' | 'reactions' | 'saveToDrive' | 'sendByMail'; message: Message }
  | { type: 'calendar'; date: string };

/** What a row can ask of its thread. The value keeps its identity, so that it re-renders no bubble. */
export interface ThreadActions {
  openSheet: (sheet: ThreadSheet) => void;
  startReply: (message: Message) => void;
  startEdit: (message: Message) => void;
  jumpToSequence: (sequence: number) => void;
  toggleReaction: (input: { message: Message; emoji: string }) => void;
}

export const ThreadActionsContext = createContext<ThreadActions | null>(null);

export function useThreadActions(): ThreadActions {
  return useRequiredContext(ThreadActionsContext, 'Thread');
}
