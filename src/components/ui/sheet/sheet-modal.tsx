import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { ModalWindow } from '../modal-window';
import { CloseSheetContext } from './sheet.context';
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

  return (
    <ModalWindow title={title} onDismiss={onDismiss}>
      <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
        <Pressable
          role="button"
          aria-label={t('ui.dismiss')}
          onPress={onDismiss}
          className={clsx('flex-1 cursor-auto outline-none', hasScrim && 'bg-scrim/50')}
        />
      </Animated.View>
      <CloseSheetContext value={closeSheet}>{children}</CloseSheetContext>
    </ModalWindow>
  );
}
