import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

export type PresenceState = 'online' | 'away' | 'offline';

/** Distance from a square's corner to its inscribed circle along one axis, as a fraction of the side. */
const CIRCLE_CORNER_INSET_RATIO = (1 - Math.SQRT1_2) / 2;

interface PresenceDotProps {
  presence: PresenceState;
  avatarSize: number;
}

/** Online is a disc and away a ring, so that the two differ in more than colour. */
export function PresenceDot({ presence, avatarSize }: PresenceDotProps): ReactElement | null {
  const { t } = useTranslation();
  if (presence === 'offline') return null;

  const size = Math.max(14, Math.round(avatarSize * 0.24));
  const offset = Math.round(avatarSize * CIRCLE_CORNER_INSET_RATIO - size / 2) - 1;
  return (
    <View
      role="img"
      aria-label={t(`ui.presence.${presence}`)}
      className={clsx(
        'absolute items-center justify-center rounded-full border-2 border-background',
        presence === 'online' ? 'bg-presence-online' : 'bg-presence-away',
      )}
      style={{ width: size, height: size, bottom: offset, end: offset }}
    >
      {presence === 'away' && <View className="h-2/5 w-2/5 rounded-full bg-background" />}
    </View>
  );
}
