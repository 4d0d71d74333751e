import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { AppText } from '@/components/ui/app-text';
import { Avatar } from '@/components/ui/avatar';

import type { CallSubject } from '../../hooks/use-call-subject.hook';

const MAX_AVATAR_SIZE_PX = 120;
const AVATAR_WINDOW_HEIGHT_RATIO = 0.15;
const HALO_AVATAR_RATIO = 0.27;
const MAX_LARGE_TITLE_LENGTH = 40;
const PULSE_DURATION_MS = 900;

interface CallPortraitProps {
  subject: CallSubject;
  isPulsing?: boolean;
  /** The lines below the name. */
  children?: ReactNode;
}

/** The large avatar and the name of the call's `subject`. */
export function CallPortrait({ subject, isPulsing = false, children }: CallPortraitProps): ReactElement {
  const avatarSize = Math.min(MAX_AVATAR_SIZE_PX, useWindowDimensions().height * AVATAR_WINDOW_HEIGHT_RATIO);
  const haloWidth = avatarSize * HALO_AVATAR_RATIO;
  const borderRadius = subject.avatar.shape === 'circle' ? '50%' : '38%';
  const haloScale = useSharedValue(1);
  const haloStyle = useAnimatedStyle(() => ({ transform: [{ scale: haloScale.get() }] }));

  useEffect(() => {
    haloScale.set(
      isPulsing ? withRepeat(withTiming(0.88, { duration: PULSE_DURATION_MS }), -1, true) : withTiming(1),
    );
  }, [haloScale, isPulsing]);

  return (
    <ScrollView
      className="flex-1"
      contentContainerClassName="grow items-center justify-center gap-1 px-6 py-2"
    >
      <View style={{ padding: haloWidth, marginBottom: haloWidth / 2 }}>
        <Animated.View style={[StyleSheet.absoluteFill, haloStyle]}>
          <View className="flex-1 bg-on-primary/5" style={{ borderRadius, padding: haloWidth / 2 }}>
            <View className="flex-1 bg-on-primary/10" style={{ borderRadius }} />
          </View>
        </Animated.View>
        <Avatar {...subject.avatar} size={avatarSize} />
      </View>
      <AppText
        role="heading"
        variant={subject.title.length > MAX_LARGE_TITLE_LENGTH ? 'subtitle' : 'title'}
        direction={subject.titleDirection}
        color="on-primary"
        className="max-w-full text-center"
      >
        {subject.title}
      </AppText>
      {children}
    </ScrollView>
  );
}
