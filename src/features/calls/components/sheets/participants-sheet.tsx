import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/empty-state';
import { InlineAlert } from '@/components/ui/inline-alert';
import { SearchField } from '@/components/ui/search-field';
import { Sheet } from '@/components/ui/sheet/sheet';
import { SheetList } from '@/components/ui/sheet/sheet-list';
import { getJoinedParticipants, isWaitingPhone } from '@/domains/calling/call.rules';
import { UserRow } from '@/domains/directory/components/user-row';
import { useUser, useUsers } from '@/domains/directory/use-user.hook';
import type { Call, CallParticipant } from '@/infrastructure/api/api.generated';
import { getErrorMessage } from '@/infrastructure/i18n/error-message';
import { matchesQuery } from '@/infrastructure/text/text-match.utils';

import { useParticipantAction } from '../../hooks/use-participant-action.hook';
import { ParticipantControls, type ParticipantControlsProps } from './participant-controls';
import { PhoneRow } from './phone-row';

const MAX_ROW_COUNT_WITHOUT_SEARCH = 10;

function ParticipantRow(props: ParticipantControlsProps): ReactElement | null {
  const { t } = useTranslation();
  const { userId, phoneNumber, state } = props.participant;
  const user = useUser(userId);
  const accessory = <ParticipantControls {...props} />;
  if (userId === null) {
    const description = isWaitingPhone(props.participant)
      ? t('telephony.waiting')
      : t(`calls.participants.states.${state}`);
    return <PhoneRow phoneNumber={phoneNumber} description={description} accessory={accessory} />;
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
  const participantAction = useParticipantAction();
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
      {participantAction.isError && (
        <InlineAlert shape="banner" message={getErrorMessage(t, participantAction.error)} />
      )}
      <SheetList
        items={participants.filter((participant) => matchesQuery(getSearchText(participant), query))}
        hasFixedHeight={isSearchable}
        fallback={<EmptyState icon="search" title={t('conferences.noMatchingParticipant')} />}
        getKey={(participant) => participant.id}
        renderItem={(participant) => (
          <ParticipantRow
            call={call}
            participant={participant}
            onAction={(action) => participantAction.mutate({ participant, action })}
            onShowKeypad={() => onShowKeypad(participant)}
          />
        )}
      />
    </Sheet>
  );
}
