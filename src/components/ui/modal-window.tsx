import { clsx } from 'clsx';
import { createContext, type ReactElement, type ReactNode, use, useEffect, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayoutDirection } from '@/theme/direction.context';
import { useTheme } from '@/theme/theme.provider';

import { DirectionView } from './direction-view';
import { ModalSuspensionContext } from './modal-suspension.context';
import { useIsAppInactive } from './use-is-app-inactive.hook';

interface ModalWindowProps {
  title: string;
  /** Covers the screen below with a dark background. */
  isOpaque?: boolean;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
}

const NestedModalContext = createContext<((isPresented: boolean) => void) | null>(null);

/** Mounted for as long as its modal is on screen, which on iOS lasts until the dismissal has finished. */
function PresentationReporter(): null {
  const setIsPresented = use(NestedModalContext);
  useEffect(() => {
    setIsPresented?.(true);
    return () => setIsPresented?.(false);
  }, [setIsPresented]);
  return null;
}

/** A modal, open while mounted, whose content is absent from the app switcher's snapshot. */
export function ModalWindow({
  title,
  isOpaque = false,
  onDismiss,
  children,
}: ModalWindowProps): ReactElement {
  // On iOS, the app switcher protection blurs the root view but not a modal above it.
  const isHidden = useIsAppInactive() && Platform.OS === 'ios';
  const isSuspended = use(ModalSuspensionContext);
  const direction = useLayoutDirection();
  const { variablesClassName } = useTheme();
  const [hasNestedModal, setHasNestedModal] = useState(false);
  return (
    <Modal
      // On iOS, dismissing a modal that presents another dismisses only that other one.
      visible={!isSuspended || hasNestedModal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <PresentationReporter />
      {/* A modal's window inherits neither the layout direction nor the CSS variables of its React parent. */}
      <DirectionView
        direction={direction}
        className={clsx('flex-1', variablesClassName, isOpaque && 'bg-scrim')}
      >
        {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
        <GestureHandlerRootView style={{ flex: 1, opacity: isHidden ? 0 : 1 }}>
          <NestedModalContext value={setHasNestedModal}>{children}</NestedModalContext>
        </GestureHandlerRootView>
      </DirectionView>
    </Modal>
  );
}
