import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/text-field';

import { MAX_GROUP_TITLE_LENGTH } from '../conversations/group.constants';

interface GroupTitleFieldProps {
  value: string;
  onChangeText: (value: string) => void;
  /** An empty title is reported only after the first attempt to submit. */
  isSubmitted: boolean;
  onSubmit?: () => void;
}

export function GroupTitleField({
  value,
  onChangeText,
  isSubmitted,
  onSubmit,
}: GroupTitleFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('groups.title')}
      icon="people-outline"
      value={value}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      errorMessage={isSubmitted && value.trim() === '' ? t('groups.titleRequired') : undefined}
      maxLength={MAX_GROUP_TITLE_LENGTH}
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      enterKeyHint="done"
    />
  );
}
