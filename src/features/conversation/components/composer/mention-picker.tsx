import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { AppText } from '@/components/ui/app-text';
import { PressableRow } from '@/components/ui/pressable-row';
import { UserAvatar } from '@/domains/directory/components/user-avatar';
import { formatJobDescription } from '@/domains/directory/user.utils';
import type { User } from '@/infrastructure/api/api.generated';

interface MentionPickerProps {
  users: User[];
  activeUser: User;
  onSelect: (user: User) => void;
}

export function MentionPicker({ users, activeUser, onSelect }: MentionPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="always" className="grow-0 border-b border-divider">
      {users.map((user) => (
        <PressableRow
          key={user.id}
          aria-label={t('conversation.composer.mention', { name: user.displayName })}
          isSelected={user === activeUser}
          onPress={() => onSelect(user)}
          className="min-h-11"
        >
          <UserAvatar user={user} size={28} />
          <AppText weight="medium" numberOfLines={1} className="shrink">
            {user.displayName}
          </AppText>
          <AppText variant="secondary" color="foreground-muted" numberOfLines={1} className="flex-1">
            {formatJobDescription(user)}
          </AppText>
        </PressableRow>
      ))}
    </ScrollView>
  );
}
