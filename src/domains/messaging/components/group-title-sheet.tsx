import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Sheet } from '@/components/ui/sheet/sheet';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { GroupTitleField } from './group-title-field';

interface GroupTitleSheetProps {
  initialTitle: string;
  onSave: (title: string) => Promise<unknown>;
  onClosed: () => void;
}

export function GroupTitleSheet({ initialTitle, onSave, onClosed }: GroupTitleSheetProps): ReactElement {
  const { t } = useTranslation();
  const [title, setTitle] = useState(initialTitle);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rename = useMutation({
    mutationFn: () => onSave(title.trim()),
    onSuccess: onClosed,
  });

  function submitForm(): void {
    setIsSubmitted(true);
    if (title.trim() !== '') rename.mutate();
  }

  return (
    <Sheet title={t('groups.renameTitle')} onClosed={onClosed}>
      <View className="gap-4 px-4 py-2">
        {rename.error !== null && <InlineAlert message={getErrorMessage(t, rename.error)} />}
        <GroupTitleField
          value={title}
          onChangeText={setTitle}
          isSubmitted={isSubmitted}
          onSubmit={submitForm}
        />
        <Button label={t('common.save')} isLoading={rename.isPending} onPress={submitForm} />
      </View>
    </Sheet>
  );
}
