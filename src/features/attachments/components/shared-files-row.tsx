import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/list-row';

export function SharedFilesRow({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="images"
      label={t('attachments.shared.title')}
      hasChevron
      onPress={() => navigation.navigate('SharedFiles', { conversationId })}
    />
  );
}
