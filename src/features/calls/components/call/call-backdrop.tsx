import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useFocusReturn } from '@/components/ui/keyboard/use-focus-return.hook';
import { useTheme } from '@/theme/theme.provider';

interface CallBackdropProps {
  hasGradient: boolean;
  /** Handles Android's back button, which must not reach the covered screens. */
  onBack?: () => void;
  children: ReactNode;
}

/** The background and the safe area of a call screen. */
export function CallBackdrop({ hasGradient, onBack, children }: CallBackdropProps): ReactElement {
  const { colors } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const handleBack = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useFocusReturn();
  useEffect(() => {
    Keyboard.dismiss();
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);

  return (
    <View className="flex-1 bg-call-background">
      <StatusBar style="light" />
      {hasGradient && (
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Defs>
            <LinearGradient id="call-gradient" x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={colors.brand} />
              <Stop offset="0.72" stopColor={colors['call-background']} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#call-gradient)" />
        </Svg>
      )}
      <View
        className="flex-1"
        style={{ paddingTop: top, paddingRight: right, paddingBottom: bottom, paddingLeft: left }}
      >
        {children}
      </View>
    </View>
  );
}
