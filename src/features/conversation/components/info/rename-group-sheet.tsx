import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { Sheet } from '@/components/ui/sheet/sheet';
import { GroupTitleField } from '@/domains/messaging/components/group-title-field';
import { useMessaging } from '@/domains/messaging/messaging.provider';
import type { Conversation } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

interface RenameGroupSheetProps {
  group: Conversation;
  onClosed: () => void;
}

export function RenameGroupSheet({ group, onClosed }: RenameGroupSheetProps): ReactElement {
  const { t } = useTranslation();
  const { conversations } = useMessaging();
  const [title, setTitle] = useState(group.title ?? '');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const rename = useMutation({
    mutationFn: () => conversations.renameGroup(group.id, title.trim()),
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
