import { create } from 'zustand';

import { useBreakpoint } from '@/theme/use-breakpoint.hook';

/** Outlives the screen, so the choice holds when another conversation opens. Null until the user chooses. */
const usePanelChoice = create<boolean | null>(() => null);

interface InfoPanel {
  /** False when the window is too narrow for a panel beside the thread. */
  isAvailable: boolean;
  isOpen: boolean;
  togglePanel: () => void;
}

export function useInfoPanel(): InfoPanel {
  const isAvailable = useBreakpoint('large');
  const isOpenByDefault = useBreakpoint('extra-large');
  const isOpen = (usePanelChoice() ?? isOpenByDefault) && isAvailable;
  return { isAvailable, isOpen, togglePanel: () => usePanelChoice.setState(!isOpen) };
}
