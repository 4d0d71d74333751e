import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, use } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useLayoutDirection } from '@/theme/direction.context';
import { DirectionView } from '@/components/ui/direction-view';

import { ModalSuspensionContext } from './modal-suspension.context';
import { useIsAppInactive } from './sheet/use-is-app-inactive.hook';

interface ModalWindowProps {
  title: string;
  /** Covers the screen below with a dark background. */
  isOpaque?: boolean;
  /** Called for Android's back button and the Escape key. */
  onDismiss: () => void;
  children: ReactNode;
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
  return (
    <Modal
      visible={!isSuspended}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <DirectionView direction={direction} className={clsx('flex-1', isOpaque && 'bg-scrim')}>
        {/* On Android a modal is a separate window, which the app's gesture root does not cover. */}
        <GestureHandlerRootView style={{ flex: 1, opacity: isHidden ? 0 : 1 }}>
          {children}
        </GestureHandlerRootView>
      </DirectionView>
    </Modal>
  );
}
