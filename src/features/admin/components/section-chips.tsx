import { CommonActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '@/components/ui/chip-group';
import { useConfirmation } from '@/components/ui/confirm.provider';
import { getDiscardOptions } from '@/components/ui/sheet/confirm-sheet';
import { useIsPageWide } from '@/components/ui/use-is-page-wide.hook';

import { ADMIN_SECTIONS, type AdminSection } from '../admin.constants';

interface SectionChipsProps {
  selectedSection: AdminSection;
  hasUnsavedInput: boolean;
}

export function SectionChips({ selectedSection, hasUnsavedInput }: SectionChipsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isWide = useIsPageWide();
  const requestConfirmation = useConfirmation();

  async function selectSection(section: AdminSection): Promise<void> {
    if (section === selectedSection) return;
    if (hasUnsavedInput && !(await requestConfirmation(getDiscardOptions(t)))) return;
    navigation.dispatch(CommonActions.setParams({ section }));
  }

  return (
    <ChipGroup
      options={ADMIN_SECTIONS.map((section) => ({ value: section, label: t(`admin.sections.${section}`) }))}
      isWrapped={isWide}
      selectedValue={selectedSection}
      onSelect={(section) => void selectSection(section)}
    />
  );
}
