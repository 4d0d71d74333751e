import type { ReactElement } from 'react';

import { AppText } from '../app-text';
import { Icon, type IconName } from '../icon';
import { PressableRow } from '../pressable-row';
import { useCloseSheet } from './sheet.context';

interface SheetActionProps {
  icon: IconName;
  label: string;
  /** Runs after the sheet has closed, or at once with `keepsSheetOpen`. */
  onSelect: () => void;
  keepsSheetOpen?: boolean;
  isDestructive?: boolean;
}

export function SheetAction({
  icon,
  label,
  onSelect,
  keepsSheetOpen = false,
  isDestructive = false,
}: SheetActionProps): ReactElement {
  const closeSheet = useCloseSheet();
  return (
    <PressableRow
      onPress={() => (keepsSheetOpen ? onSelect() : closeSheet(onSelect))}
      className="min-h-[50px] py-2 medium:min-h-11"
    >
      <Icon name={icon} color={isDestructive ? 'danger' : 'foreground-muted'} />
      <AppText color={isDestructive ? 'danger' : 'foreground'} className="flex-1 ps-1">
        {label}
      </AppText>
    </PressableRow>
  );
}
