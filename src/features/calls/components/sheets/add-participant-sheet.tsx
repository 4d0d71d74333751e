import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { StatusBadge } from '@/components/ui/status-badge';
import { findParticipant, getJoinedParticipants, isActiveParticipant } from '@/domains/calling/call.rules';
import { DirectoryList } from '@/domains/directory/components/directory-list';
import { UserRow } from '@/domains/directory/components/user-row';
import { useDirectorySearch } from '@/domains/directory/use-directory-search.hook';
import { useSession } from '@/domains/session/session.provider';
import type { Call, User } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';

import { parseNumberQuery } from '../../rules/dialled-number.rules';
import { AddPhoneRow } from './add-phone-row';

/** Rings each colleague or number that the user taps, and stays open so that several can be added. */
export function AddParticipantSheet({ call, onClosed }: { call: Call; onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { organisation, realtime } = useSession();
  const [query, setQuery] = useState('');
  const invitation = useMutation({
    mutationFn: (userId: string) => realtime.emit('call:invite', { callId: call.id, userId }),
  });
  const isFull = getJoinedParticipants(call).length >= call.maxParticipantCount;
  const { users } = useDirectorySearch(query);
  const phoneNumber = organisation.hasPhoneExchange ? parseNumberQuery(query) : null;
  const hasPhoneRow = phoneNumber !== null && !users.some(({ extension }) => extension === phoneNumber);

  function renderUser(user: User): ReactElement {
    const participant = findParticipant(call, user.id);
    const isActive = isActiveParticipant(participant);
    return (
      <UserRow
        user={user}
        disabled={isActive || isFull}
        onPress={() => invitation.mutate(user.id)}
        accessory={
          <>
            {participant !== undefined && (
              <StatusBadge
                label={t(`calls.participants.states.${participant.state}`)}
                tone={isActive ? 'success' : 'foreground-muted'}
              />
            )}
            {!isActive && !isFull && <Icon name="call-outline" size={20} color="accent" />}
          </>
        }
      />
    );
  }

  return (
    <Sheet title={t('calls.controls.addParticipant')} onClosed={onClosed}>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={organisation.hasPhoneExchange ? t('telephony.searchHint') : t('contacts.search')}
        className="mx-4 mb-2"
      />
      {isFull && (
        <InlineAlert
          shape="banner"
          tone="warning"
          message={t('calls.participants.full', { count: call.maxParticipantCount })}
        />
      )}
      {invitation.isError && <InlineAlert shape="banner" message={getErrorMessage(t, invitation.error)} />}
      <View className="h-96 shrink">
        {hasPhoneRow && <AddPhoneRow key={phoneNumber} call={call} phoneNumber={phoneNumber} />}
        {(!hasPhoneRow || users.length > 0) && <DirectoryList query={query} renderUser={renderUser} />}
      </View>
    </Sheet>
  );
}
