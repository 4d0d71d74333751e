import { useState } from 'react';
import { useStore } from 'zustand';

import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';

/**
 * Follows `isCallScreenOpen`, but keeps its value while the share sheet is open. iOS would dismiss the share
 * sheet instead of the modal below it, which would then stay empty and block every touch.
 */
export function useModalSuspension(isCallScreenOpen: boolean): boolean {
  const isShareSheetOpen = useStore(useDependencies().fileStore.isShareSheetOpen);
  const [isSuspended, setIsSuspended] = useState(isCallScreenOpen);
  if (!isShareSheetOpen && isSuspended !== isCallScreenOpen) setIsSuspended(isCallScreenOpen);
  return isSuspended;
}
