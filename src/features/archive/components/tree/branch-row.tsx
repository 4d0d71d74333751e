import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import { PressableRow } from '@/components/ui/pressable-row';
import { normaliseDigits } from '@/infrastructure/text/digits.utils';

interface BranchRowProps {
  label: string;
  folderCount: number;
  isExpanded: boolean;
  onToggle: () => void;
}

export function BranchRow({ label, folderCount, isExpanded, onToggle }: BranchRowProps): ReactElement {
  const { i18n } = useTranslation();
  return (
    <PressableRow aria-expanded={isExpanded} onPress={onToggle} className="min-h-11 py-2">
      <Icon name={isExpanded ? 'folder-open' : 'folder'} size={20} color="accent" />
      <AppText weight="semibold" className="flex-1">
        {label}
      </AppText>
      <AppText variant="secondary" color="foreground-muted">
        {normaliseDigits(folderCount.toLocaleString(i18n.language))}
      </AppText>
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} />
    </PressableRow>
  );
}
