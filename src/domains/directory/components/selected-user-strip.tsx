import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Pressable, View } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { User } from '@/infrastructure/api/api.generated';

interface SelectedUserStripProps {
  users: User[];
  onRemove: (user: User) => void;
}

export function SelectedUserStrip({ users, onRemove }: SelectedUserStripProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <FlatList
        horizontal
        data={users}
        keyExtractor={(user) => user.id}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
        renderItem={({ item: user }) => (
          <Pressable
            role="button"
            aria-label={t('contacts.deselect', { name: user.displayName })}
            onPress={() => onRemove(user)}
            className="min-h-11 justify-center rounded-full hover:opacity-80 active:opacity-60"
          >
            <View className="flex-row items-center gap-1 rounded-full bg-accent-tint py-1.5 pe-2 ps-3">
              <AppText variant="secondary" weight="medium" color="accent">
                {user.displayName}
              </AppText>
              <Icon name="close" size={16} color="accent" />
            </View>
          </Pressable>
        )}
      />
    </View>
  );
}
