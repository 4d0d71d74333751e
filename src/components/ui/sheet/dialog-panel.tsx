import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { shadows } from '@/theme/tokens';

import { IconButton } from '../icon-button';
import { KeyboardAvoidingView } from '../keyboard/keyboard-controller';
import type { PanelProps } from './panel.types';

export function DialogPanel({ progress, heading, onDismiss, children }: PanelProps): ReactElement {
  const { t } = useTranslation();
  const zoomStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ scale: 0.96 + progress.get() * 0.04 }],
  }));

  return (
    <KeyboardAvoidingView
      behavior="padding"
      pointerEvents="box-none"
      style={{ flex: 1, alignItems: 'center', justifyContent: 'center' }}
    >
      <Animated.View style={[{ flexShrink: 1 }, zoomStyle]}>
        <View
          className="my-6 w-[420px] shrink rounded-xl bg-background p-2"
          style={{ boxShadow: shadows.overlay }}
        >
          <View className="flex-row">
            <View className="flex-1 justify-center">{heading}</View>
            <IconButton
              icon="close"
              iconColor="foreground-muted"
              label={t('common.close')}
              onPress={onDismiss}
            />
          </View>
          {children}
        </View>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}
