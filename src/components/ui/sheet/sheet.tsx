import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { MOTION_DURATION_MS } from '@/theme/tokens';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { AppText } from '../app-text';
import { BottomPanel } from './bottom-panel';
import { DialogPanel } from './dialog-panel';
import { type AnchorPoint, PopoverPanel } from './popover-panel';
import { CloseSheetContext } from './sheet.context';

interface SheetProps {
  title: string;
  /** Keeps the title for screen readers only. */
  isTitleHidden?: boolean;
  /** In a wide window, opens a popover at this window position in place of a centred dialog. */
  anchor?: AnchorPoint;
  /** Called after the closing animation. The parent then unmounts the sheet. */
  onClosed: () => void;
  children: ReactNode;
}

/** A modal surface, open while mounted: a bottom sheet on a phone, a dialog or popover when wide. */
export function Sheet({
  title,
  isTitleHidden = false,
  anchor,
  onClosed,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useBreakpoint('medium');
  const isClosingRef = useRef(false);
  const progress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const isPopover = isWide && anchor !== undefined;

  useEffect(() => {
    progress.set(withTiming(1, { duration: MOTION_DURATION_MS }));
  }, [progress]);

  function closeSheet(afterClose?: () => void): void {
    if (isClosingRef.current) return;
    isClosingRef.current = true;
    progress.set(withTiming(0, { duration: MOTION_DURATION_MS }));
    setTimeout(() => {
      onClosed();
      // iOS presents a modal or the keyboard only after the previous modal has unmounted.
      if (afterClose !== undefined) requestAnimationFrame(() => afterClose());
    }, MOTION_DURATION_MS);
  }

  const heading = !isTitleHidden && (
    <AppText role="heading" variant="subtitle" className="px-4 pb-2 pt-2">
      {title}
    </AppText>
  );

  function renderPanel(): ReactElement {
    if (isPopover) {
      return (
        <PopoverPanel progress={progress} anchor={anchor}>
          {children}
        </PopoverPanel>
      );
    }
    const Panel = isWide ? DialogPanel : BottomPanel;
    return (
      <Panel progress={progress} heading={heading} onDismiss={() => closeSheet()}>
        {children}
      </Panel>
    );
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={() => closeSheet()}
    >
      <CloseSheetContext value={closeSheet}>
        {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
        <GestureHandlerRootView>
          <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
            <Pressable
              role="button"
              aria-label={t('ui.dismiss')}
              onPress={() => closeSheet()}
              className={
                isPopover ? 'flex-1 cursor-auto outline-none' : 'flex-1 cursor-auto bg-scrim/50 outline-none'
              }
            />
          </Animated.View>
          {renderPanel()}
        </GestureHandlerRootView>
      </CloseSheetContext>
    </Modal>
  );
}
