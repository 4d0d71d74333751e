import { createContext, use } from 'react';

/** Starts the closing animation. `afterClose` runs once the sheet is gone, so it may open another. */
export type CloseSheet = (afterClose?: () => void) => void;

export const CloseSheetContext = createContext<CloseSheet | null>(null);

export function useCloseSheet(): CloseSheet {
  const closeSheet = use(CloseSheetContext);
  if (closeSheet === null) throw new Error('useCloseSheet requires a Sheet ancestor');
  return closeSheet;
}
