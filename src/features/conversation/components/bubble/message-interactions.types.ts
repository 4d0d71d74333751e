import type { ReactNode } from 'react';

import type { AnchorPoint } from '@/components/ui/sheet/popover-panel';

export interface MessageInteractionsProps {
  isOwn: boolean;
  /** False for a deleted message. */
  hasActions: boolean;
  onOpenActions: (anchor?: AnchorPoint) => void;
  /** Undefined for a message that is not sent yet. */
  onReply?: () => void;
  children: ReactNode;
}
