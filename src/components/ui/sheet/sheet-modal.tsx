import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { CloseSheetContext } from './sheet.context';
import { useIsAppInactive } from './use-is-app-inactive.hook';
import type { SheetTransition } from './use-sheet-transition.hook';

interface SheetModalProps extends SheetTransition {
  title: string;
  hasScrim: boolean;
  /** Called for a press outside the panel, Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

/** The modal window that holds a `Sheet` or a `SidePanel`. */
export function SheetModal({
  title,
  progress,
  closeSheet,
  hasScrim,
  onDismiss,
  children,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  // On iOS, the app switcher protection blurs the root view but not a modal above it.
  const isHidden = useIsAppInactive() && Platform.OS === 'ios';

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <CloseSheetContext value={closeSheet}>
        {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
        <GestureHandlerRootView style={{ flex: 1, opacity: isHidden ? 0 : 1 }}>
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={t('ui.dismiss')}
              onPress={onDismiss}
              className={clsx('flex-1 cursor-auto outline-none', hasScrim && 'bg-scrim/50')}
            />
          </Animated.View>
          {children}
        </GestureHandlerRootView>
      </CloseSheetContext>
    </Modal>
  );
}
