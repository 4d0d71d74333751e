import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

/** A request to scroll. Each request is a new object, so the same target can be requested twice. */
export type ScrollTarget = { type: 'latest' } | { type: 'message' | 'day'; sequence: number };

interface ThreadJump {
  target: ScrollTarget | null;
  /** True until the messages around `initialSequence` have loaded or failed to load. */
  isOpening: boolean;
  jumpToSequence: (sequence: number) => void;
  jumpToDay: (localDay: string) => void;
  jumpToLatest: () => void;
}

/** Loads the messages around a destination, then makes it the list's scroll target. */
export function useThreadJump(conversationId: string, initialSequence: number | undefined): ThreadJump {
  const { t } = useTranslation();
  const showToast = useToast();
  const { timelines } = useMessaging();
  const [target, setTarget] = useState<ScrollTarget | null>(null);
  const [isOpening, setIsOpening] = useState(initialSequence !== undefined);

  const jumpToSequence = useAction(async (sequence: number) => {
    try {
      await timelines.loadAround(conversationId, sequence);
      setTarget({ type: 'message', sequence });
    } finally {
      setIsOpening(false);
    }
  }).run;

  const jumpToDay = useAction(async (localDay: string) => {
    const sequence = await timelines.loadFromDate(conversationId, localDay);
    setTarget(sequence === null ? { type: 'latest' } : { type: 'day', sequence });
    if (sequence === null) showToast(t('conversation.dateJump.noMessages'));
  }).run;

  const jumpToLatest = useAction(async () => {
    await timelines.loadLatest(conversationId);
    setTarget({ type: 'latest' });
  }).run;

  useEffect(() => {
    if (initialSequence !== undefined) jumpToSequence(initialSequence);
  }, [initialSequence, jumpToSequence]);

  return { target, isOpening, jumpToSequence, jumpToDay, jumpToLatest };
}
