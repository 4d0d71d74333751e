import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDirectionSign } from '@/theme/direction.context';
import { shadows } from '@/theme/tokens';
import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { ConfirmProvider } from './confirm.provider';
import { DetailHeader } from './detail-header';
import { IconButton } from './icon-button';
import { KeyboardSpacer } from './keyboard-spacer';
import { Screen } from './screen';
import { ConfirmSheet, getDiscardOptions } from './sheet/confirm-sheet';
import { SheetModal } from './sheet/sheet-modal';
import { useSheetTransition } from './sheet/use-sheet-transition.hook';
import { ToastProvider } from './toast.provider';

const PANEL_WIDTH_PX = 480;

interface SidePanelProps {
  title: string;
  /** While true, the user is asked before they dismiss the panel. `useCloseSheet` closes it without asking. */
  hasUnsavedInput?: boolean;
  footer?: ReactNode;
  /** Defined while the panel has a previous step. The header, Android's back button and Escape lead there. */
  onBack?: () => void;
  /** Called after the closing animation. The parent then unmounts the panel. */
  onClosed: () => void;
  children: ReactNode;
}

/** A modal editor, open while mounted: at the end of a wide window, and the full screen on a phone. */
export function SidePanel({
  title,
  hasUnsavedInput = false,
  footer,
  onBack,
  onClosed,
  children,
}: SidePanelProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useBreakpoint('medium');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { progress, closeSheet } = useSheetTransition(onClosed);
  const directionSign = useDirectionSign();
  const insets = useSafeAreaInsets();
  const endInset = directionSign === 1 ? insets.right : insets.left;
  const closedOffsetPercent = 100 * directionSign;
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${(1 - progress.get()) * closedOffsetPercent}%` as const }],
  }));
  const frameStyle = {
    flex: 1,
    alignSelf: 'flex-end',
    width: isWide ? PANEL_WIDTH_PX : '100%',
    boxShadow: shadows.overlay,
  } as const;

  function dismissPanel(): void {
    Keyboard.dismiss();
    if (hasUnsavedInput) setIsConfirmingDiscard(true);
    else closeSheet();
  }

  function settleDiscard(isConfirmed: boolean): void {
    setIsConfirmingDiscard(false);
    if (isConfirmed) closeSheet();
  }

  const closeButton = (
    <IconButton icon="close" iconColor="foreground-muted" label={t('common.close')} onPress={dismissPanel} />
  );
  return (
    <SheetModal
      title={title}
      progress={progress}
      closeSheet={closeSheet}
      hasScrim
      onDismiss={dismissPanel}
      onBack={onBack}
    >
      <Animated.View style={[frameStyle, slideStyle]}>
        {/* The modal covers the app's toasts, and iOS presents a second modal only from inside the first. */}
        <ToastProvider>
          <ConfirmProvider>
            <View className="flex-1 bg-background" style={{ paddingEnd: endInset }}>
              <Screen>
                <DetailHeader title={title} onBack={onBack} actions={closeButton} />
                <View className="flex-1">{children}</View>
                {footer !== undefined && (
                  <View className="gap-2 border-t border-divider px-4 py-3">{footer}</View>
                )}
                <KeyboardSpacer />
              </Screen>
            </View>
          </ConfirmProvider>
        </ToastProvider>
      </Animated.View>
      {isConfirmingDiscard && <ConfirmSheet {...getDiscardOptions(t)} onAnswer={settleDiscard} />}
    </SheetModal>
  );
}
