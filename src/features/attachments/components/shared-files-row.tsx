import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';

export function SharedFilesRow({ conversationId }: { conversationId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // In a browser, a button directly inside a list's header would shrink to its content.
  return (
    <View>
      <ListRow
        icon="images"
        label={t('attachments.shared.title')}
        hasChevron
        onPress={() => navigation.navigate('SharedFiles', { conversationId })}
      />
    </View>
  );
}
