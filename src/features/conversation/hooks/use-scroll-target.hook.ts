import type { LegendListRef } from '@legendapp/list/react-native';
import { type RefObject, useEffect, useEffectEvent, useLayoutEffect, useState } from 'react';

import { findRowIndexBySequence, type ThreadRow } from '../rules/thread-rows.rules';
import type { ScrollTarget } from './use-thread-jump.hook';

const HIGHLIGHT_DURATION_MS = 2500;
/** Leaves room above a row for its date separator. */
const TOP_OFFSET_PX = 56;

interface ScrollPosition {
  index: number;
  viewPosition: number;
  viewOffset?: number;
}

/** Returns undefined for the end of the list. Without a target, the position is the unread marker's. */
function findScrollPosition(rows: ThreadRow[], target: ScrollTarget | null): ScrollPosition | undefined {
  if (target?.type === 'latest') return undefined;
  const index =
    target === null
      ? rows.findIndex((row) => row.type === 'unread')
      : findRowIndexBySequence(rows, target.sequence);
  if (index === -1) return undefined;
  return target?.type === 'message'
    ? { index, viewPosition: 0.4 }
    : { index, viewPosition: 0, viewOffset: TOP_OFFSET_PX };
}

interface ScrollState {
  initialPosition: ScrollPosition | undefined;
  /** Call it when the first rows have been measured: the list applies `initialPosition` with estimated heights. */
  correctInitialPosition: () => void;
  highlightedSequence: number | null;
}

/**
 * Scrolls the list to each new `target` and highlights its message for a moment. While `isShowingLatest`, it
 * also stops at a new unread marker, which the messages below it would otherwise push out of view.
 */
export function useScrollTarget(
  listRef: RefObject<LegendListRef | null>,
  rows: ThreadRow[],
  target: ScrollTarget | null,
  isShowingLatest: boolean,
): ScrollState {
  const markerKey = rows.find((row) => row.type === 'unread')?.key;
  const [initial] = useState(() => ({ target, markerKey, position: findScrollPosition(rows, target) }));
  const [expiredTarget, setExpiredTarget] = useState<ScrollTarget | null>(null);

  const scrollToTarget = useEffectEvent(async () => {
    const position = findScrollPosition(rows, target);
    if (position === undefined) await listRef.current?.scrollToEnd({ animated: false });
    else await listRef.current?.scrollToIndex({ ...position, animated: false });
  });

  useLayoutEffect(() => {
    // The first scroll uses estimated row heights. It gets the rows measured, so the second is exact.
    if (target !== initial.target) void scrollToTarget().then(() => scrollToTarget());
  }, [initial, target]);

  function correctInitialPosition(): void {
    const position = findScrollPosition(rows, target);
    if (position !== undefined) void listRef.current?.scrollToIndex({ ...position, animated: false });
  }

  const scrollToMarker = useEffectEvent(() => {
    const position = findScrollPosition(rows, null);
    if (isShowingLatest && position !== undefined)
      void listRef.current?.scrollToIndex({ ...position, animated: false });
  });

  useLayoutEffect(() => {
    if (markerKey !== initial.markerKey) scrollToMarker();
  }, [initial, markerKey]);

  useEffect(() => {
    if (target === null) return undefined;
    const timer = setTimeout(() => setExpiredTarget(target), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [target]);

  const isHighlighted = target !== null && target.type !== 'latest' && target !== expiredTarget;
  return {
    initialPosition: initial.position,
    correctInitialPosition,
    highlightedSequence: isHighlighted ? target.sequence : null,
  };
}
