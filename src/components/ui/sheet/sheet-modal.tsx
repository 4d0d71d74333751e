import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useFocusReturn } from '../keyboard/use-focus-return.hook';
import { ModalWindow } from '../modal-window';
import { CloseSheetContext } from './sheet.context';
import type { SheetTransition } from './use-sheet-transition.hook';

interface SheetModalProps extends SheetTransition {
  title: string;
  hasScrim: boolean;
  /** Called for a press outside the panel, Android's back button and the Escape key. */
  onDismiss: () => void;
  /** Replaces `onDismiss` for Android's back button and the Escape key. */
  onBack?: () => void;
  children: ReactNode;
}

/** The modal window that holds a `Sheet` or a `SidePanel`. */
export function SheetModal({
  title,
  progress,
  closeSheet,
  hasScrim,
  onDismiss,
  onBack = onDismiss,
  children,
}: SheetModalProps): ReactElement {
  const { t } = useTranslation();
  const scrimStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  useFocusReturn();

  return (
    <ModalWindow title={title} onDismiss={onBack}>
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
      {/* After the panel, so that the keyboard and screen readers start with the content. */}
      <Animated.View style={[StyleSheet.absoluteFill, { zIndex: -1 }, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('ui.dismiss')}
          onPress={onDismiss}
          className={clsx('flex-1 cursor-auto', hasScrim && 'bg-scrim/50')}
        />
      </Animated.View>
    </ModalWindow>
  );
}
