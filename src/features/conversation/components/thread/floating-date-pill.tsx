import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';

import type { ThreadRow } from '../../rules/thread-rows.rules';
import { DatePill } from './date-pill';

/** Names the day of the top row, unless a separator is so close to the top that the two would overlap. */
export function FloatingDatePill({ visibleRows }: { visibleRows: ThreadRow[] }): ReactElement | null {
  const [topRow, secondRow] = visibleRows;
  if (topRow === undefined || topRow.type === 'date' || secondRow?.type === 'date') return null;
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', top: 0, alignSelf: 'center' }}
    >
      <DatePill date={topRow.createdAt} isFloating />
    </Animated.View>
  );
}
