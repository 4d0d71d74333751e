import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { EmptyState } from '@/components/ui/empty-state';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { StatusBadge } from '@/components/ui/status-badge';
import { getJoinedParticipants } from '@/domains/calling/call.rules';
import { UserRow } from '@/domains/directory/components/user-row';
import { useUser, useUsers } from '@/domains/directory/use-user.hook';
import { useSession } from '@/domains/session/session.provider';
import type { Call, CallParticipant } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 10;

interface ParticipantRowProps {
  call: Call;
  participant: CallParticipant;
  onMute: () => void;
}

function RemoveButton({ participant, name }: { participant: CallParticipant; name: string }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const closeSheet = useCloseSheet();
  const requestConfirmation = useConfirmation();
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('calls.host.removeTitle', { name }),
      message: t('calls.host.removeMessage'),
      confirmLabel: t('calls.host.removeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const path = { id: participant.callId, participantId: participant.id };
    await api.post('/calls/{id}/participants/{participantId}/remove', { path });
  });
  return (
    <IconButton
      icon="person-remove-outline"
      iconSize={20}
      iconColor="danger"
      label={t('calls.host.remove', { name })}
      onPress={() => closeSheet(() => removal.run())}
    />
  );
}

function ParticipantRow({ call, participant, onMute }: ParticipantRowProps): ReactElement | null {
  const { t } = useTranslation();
  const ownUserId = useSession().user.id;
  const user = useUser(participant.userId);
  if (user === undefined) return null;

  if (participant.state !== 'joined') {
    const label = t(`calls.participants.states.${participant.state}`);
    return <UserRow user={user} accessory={<StatusBadge label={label} tone="foreground-muted" />} />;
  }
  const name = user.displayName;
  const { isMicrophoneOn } = participant.media;
  const canModerate = call.hostId === ownUserId && user.id !== ownUserId;
  return (
    <UserRow
      user={user}
      accessory={
        <>
          {user.id === call.hostId && <StatusBadge label={t('calls.host.label')} />}
          {!isMicrophoneOn && <Icon name="mic-off" size={20} color="danger" label={t('calls.muted')} />}
          {canModerate && isMicrophoneOn && (
            <IconButton
              icon="mic-off-outline"
              iconSize={22}
              label={t('calls.host.mute', { name })}
              onPress={onMute}
            />
          )}
          {canModerate && <RemoveButton participant={participant} name={name} />}
        </>
      }
    />
  );
}

/** Lists who is in the call, then who was rung or has left. A meeting's host can mute and remove here. */
export function ParticipantsSheet({ call, onClosed }: { call: Call; onClosed: () => void }): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const muting = useMutation({
    mutationFn: (participantId: string) =>
      api.post('/calls/{id}/participants/{participantId}/mute', { path: { id: call.id, participantId } }),
  });
  const [query, setQuery] = useState('');
  const joinedParticipants = getJoinedParticipants(call);
  const participants = [...new Set([...joinedParticipants, ...call.participants])];
  const users = useUsers(participants.map(({ userId }) => userId));
  const isSearchable = participants.length > MAX_ROW_COUNT_WITHOUT_SEARCH;

  return (
    <Sheet title={t('calls.participants.count', { count: joinedParticipants.length })} onClosed={onClosed}>
      {isSearchable && (
        <SearchField
          value={query}
          onChangeText={setQuery}
          placeholder={t('conferences.searchParticipants')}
          className="mx-4 mb-2"
        />
      )}
      {muting.isError && <InlineAlert shape="banner" message={getErrorMessage(t, muting.error)} />}
      <SheetList
        items={participants.filter((_, index) => matchesQuery(users[index]?.displayName ?? '', query))}
        hasFixedHeight={isSearchable}
        fallback={<EmptyState icon="search" title={t('conferences.noMatchingParticipant')} />}
        getKey={(participant) => participant.id}
        renderItem={(participant) => (
          <ParticipantRow
            call={call}
            participant={participant}
            onMute={() => muting.mutate(participant.id)}
          />
        )}
      />
    </Sheet>
  );
}
