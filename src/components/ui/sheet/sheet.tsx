import type { ReactElement, ReactNode } from 'react';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

import { AppText } from '../app-text';
import { BottomPanel } from './bottom-panel';
import { DialogPanel } from './dialog-panel';
import { type AnchorPoint, PopoverPanel } from './popover-panel';
import { SheetModal } from './sheet-modal';
import { useSheetTransition } from './use-sheet-transition.hook';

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
  const isWide = useBreakpoint('medium');
  const { progress, closeSheet } = useSheetTransition(onClosed);
  const isPopover = isWide && anchor !== undefined;

  const heading = !isTitleHidden && (
    <AppText role="heading" aria-level={2} variant="subtitle" className="px-4 pb-2 pt-2">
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
    <SheetModal
      title={title}
      progress={progress}
      closeSheet={closeSheet}
      hasScrim={!isPopover}
      onDismiss={() => closeSheet()}
    >
      {renderPanel()}
    </SheetModal>
  );
}
