import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { CountBadge } from '@/components/ui/count-badge';
import { IconButton } from '@/components/ui/icon-button';
import { MOTION_DURATION_MS, shadows } from '@/theme/tokens';

interface ScrollToLatestButtonProps {
  unreadCount: number;
  onPress: () => void;
}

export function ScrollToLatestButton({ unreadCount, onPress }: ScrollToLatestButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Animated.View
      entering={FadeIn.duration(MOTION_DURATION_MS)}
      style={{ position: 'absolute', bottom: 12, end: 12 }}
    >
      <View className="rounded-full bg-surface-elevated" style={{ boxShadow: shadows.floating }}>
        <IconButton icon="chevron-down" label={t('conversation.scrollToLatest')} onPress={() => onPress()} />
      </View>
      {unreadCount > 0 && (
        <View className="pointer-events-none absolute -top-3 self-center">
          <CountBadge count={unreadCount} label={t('conversation.unreadMessages', { count: unreadCount })} />
        </View>
      )}
    </Animated.View>
  );
}
