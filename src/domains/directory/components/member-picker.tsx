import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Checkmark } from '@/components/ui/checkmark';
import { SearchField } from '@/components/ui/search-field';
import { useToast } from '@/components/ui/toast.provider';
import type { User } from '@/infrastructure/api/api.generated';

import { DirectoryList } from './directory-list';
import { SelectedUserStrip } from './selected-user-strip';
import { UserRow } from './user-row';

interface MemberPickerProps {
  selectedUsers: User[];
  onChange: (selectedUsers: User[]) => void;
  /** Users who already take part: shown as checked and counted towards `maxUserCount`. */
  fixedUserIds: string[];
  maxUserCount: number;
  /** Replaces the sentence about a group's limit. */
  limitMessage?: string;
}

export function MemberPicker({
  selectedUsers,
  onChange,
  fixedUserIds,
  maxUserCount,
  limitMessage,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const [query, setQuery] = useState('');

  function addUser(user: User): void {
    if (fixedUserIds.length + selectedUsers.length >= maxUserCount) {
      showToast(limitMessage ?? t('contacts.selectionLimit', { count: maxUserCount }), 'warning');
      return;
    }
    onChange([user, ...selectedUsers]);
    setQuery('');
  }

  function removeUser(user: User): void {
    onChange(selectedUsers.filter(({ id }) => id !== user.id));
  }

  function renderUser(user: User): ReactElement {
    const isFixed = fixedUserIds.includes(user.id);
    const isChecked = isFixed || selectedUsers.some(({ id }) => id === user.id);
    return (
      <UserRow
        user={user}
        role="checkbox"
        aria-checked={isChecked}
        disabled={isFixed}
        onPress={() => (isChecked ? removeUser(user) : addUser(user))}
        accessory={<Checkmark isChecked={isChecked} isDisabled={isFixed} />}
      />
    );
  }

  return (
    <View className="w-full max-w-content flex-1 self-center">
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={t('contacts.search')}
        className="mx-4 mb-2 mt-3"
      />
      {selectedUsers.length > 0 && <SelectedUserStrip users={selectedUsers} onRemove={removeUser} />}
      <DirectoryList query={query} renderUser={renderUser} />
    </View>
  );
}
