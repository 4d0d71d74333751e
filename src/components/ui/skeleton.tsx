import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

const PULSE_DURATION_MS = 900;
const CARD_COUNT = 3;
const ROW_TEXT_WIDTHS = ['45%', '60%', '38%', '52%', '66%', '42%', '56%'] as const;

/** Pulses placeholder shapes and announces them as one loading indicator. */
export function Skeleton({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View accessible role="progressbar" aria-label={t('ui.loading')} className="flex-1 overflow-hidden">
      <Animated.View style={[{ flex: 1 }, pulseStyle]}>{children}</Animated.View>
    </View>
  );
}

function TextPlaceholder({ titleWidth }: { titleWidth: DimensionValue }): ReactElement {
  return (
    <View className="max-w-md flex-1 gap-2.5">
      <View className="h-3.5 rounded-full bg-divider" style={{ width: titleWidth }} />
      <View className="h-3 w-4/5 rounded-full bg-divider/60" />
    </View>
  );
}

/** The placeholder of a list whose rows have an avatar and two lines of text. */
export function ListSkeleton({ rowCount = ROW_TEXT_WIDTHS.length }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {ROW_TEXT_WIDTHS.slice(0, rowCount).map((width) => (
        <View key={width} className="flex-row items-center gap-3 px-4 py-3">
          <View className="h-12 w-12 rounded-full bg-divider" />
          <TextPlaceholder titleWidth={width} />
        </View>
      ))}
    </Skeleton>
  );
}

/** The placeholder of a column of cards. `className` sets the page's margins. */
export function CardSkeleton({ className }: { className?: string }): ReactElement {
  return (
    <Skeleton>
      <View className={clsx('gap-3', className)}>
        {ROW_TEXT_WIDTHS.slice(0, CARD_COUNT).map((width) => (
          <View key={width} className="rounded-lg border border-divider bg-background">
            <View className="flex-row items-center gap-3 border-b border-divider p-4">
              <View className="h-12 w-12 rounded-md bg-divider" />
              <TextPlaceholder titleWidth={width} />
            </View>
            <View className="m-4 h-3.5 w-28 rounded-full bg-divider/60" />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}
