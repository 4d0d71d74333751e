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

import { useParty } from '../../hooks/use-party.hook';
import { PhoneRow } from './phone-row';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 10;

interface ParticipantRowProps {
  call: Call;
  participant: CallParticipant;
  onSetMuted: (isMuted: boolean) => void;
  onShowKeypad: () => void;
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

function ParticipantAccessory({
  call,
  participant,
  onSetMuted,
  onShowKeypad,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useSession().user.id;
  const closeSheet = useCloseSheet();
  const { name } = useParty(participant);
  const { userId, state, media } = participant;

  if (state !== 'joined') {
    return <StatusBadge label={t(`calls.participants.states.${state}`)} tone="foreground-muted" />;
  }
  const canModerate = call.hostId === ownUserId && userId !== ownUserId;
  const canUnmute = canModerate && userId === null && !media.isMicrophoneOn;
  return (
    <>
      {userId === null && (
        <IconButton
          icon="keypad-outline"
          iconSize={20}
          label={t('telephony.keypadFor', { name })}
          onPress={() => closeSheet(onShowKeypad)}
        />
      )}
      {userId !== null && userId === call.hostId && <StatusBadge label={t('calls.host.label')} />}
      {canUnmute && (
        <IconButton
          icon="mic-off"
          iconSize={22}
          iconColor="danger"
          label={t('telephony.unmute', { name })}
          onPress={() => onSetMuted(false)}
        />
      )}
      {!media.isMicrophoneOn && !canUnmute && (
        <Icon name="mic-off" size={20} color="danger" label={t('calls.muted')} />
      )}
      {canModerate && media.isMicrophoneOn && (
        <IconButton
          icon="mic-off-outline"
          iconSize={22}
          label={t('calls.host.mute', { name })}
          onPress={() => onSetMuted(true)}
        />
      )}
      {canModerate && <RemoveButton participant={participant} name={name} />}
    </>
  );
}

function ParticipantRow(props: ParticipantRowProps): ReactElement | null {
  const { t } = useTranslation();
  const { userId, phoneNumber } = props.participant;
  const user = useUser(userId);
  const accessory = <ParticipantAccessory {...props} />;
  if (userId === null) {
    return <PhoneRow phoneNumber={phoneNumber} description={t('telephony.phone')} accessory={accessory} />;
  }
  return user === undefined ? null : <UserRow user={user} accessory={accessory} />;
}

interface ParticipantsSheetProps {
  call: Call;
  onShowKeypad: (phone: CallParticipant) => void;
  onClosed: () => void;
}

/** Lists who is in the call, then who was rung or has left. A meeting's host can mute and remove here. */
export function ParticipantsSheet({ call, onShowKeypad, onClosed }: ParticipantsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { api } = useSession();
  const muting = useMutation({
    mutationFn: ({ participantId, isMuted }: { participantId: string; isMuted: boolean }) =>
      api.post(`/calls/{id}/participants/{participantId}/${isMuted ? 'mute' : 'unmute'}`, {
        path: { id: call.id, participantId },
      }),
  });
  const [query, setQuery] = useState('');
  const joinedParticipants = getJoinedParticipants(call);
  const participants = [...new Set([...joinedParticipants, ...call.participants])];
  const users = useUsers(participants.flatMap(({ userId }) => userId ?? []));
  const getSearchText = ({ userId, phoneNumber }: CallParticipant): string =>
    phoneNumber ?? users.find((user) => user?.id === userId)?.displayName ?? '';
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
        items={participants.filter((participant) => matchesQuery(getSearchText(participant), query))}
        hasFixedHeight={isSearchable}
        fallback={<EmptyState icon="search" title={t('conferences.noMatchingParticipant')} />}
        getKey={(participant) => participant.id}
        renderItem={(participant) => (
          <ParticipantRow
            call={call}
            participant={participant}
            onSetMuted={(isMuted) => muting.mutate({ participantId: participant.id, isMuted })}
            onShowKeypad={() => onShowKeypad(participant)}
          />
        )}
      />
    </Sheet>
  );
}
