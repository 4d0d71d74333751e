import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { Icon } from '@/components/ui/icon';
import { IconButton } from '@/components/ui/icon-button';
import { useCloseSheet } from '@/components/ui/sheet/sheet.context';
import { StatusBadge } from '@/components/ui/status-badge';
import { canHangUpPhone, isWaitingPhone } from '@/domains/calling/call.rules';
import { useSession } from '@/domains/session/session.provider';
import type { Call, CallParticipant } from '@/infrastructure/api/api.generated';
import { useAction } from '@/infrastructure/feedback/use-action.hook';

import type { ParticipantAction } from '../../hooks/use-participant-action.hook';
import { useParty } from '../../hooks/use-party.hook';

export interface ParticipantControlsProps {
  call: Call;
  participant: CallParticipant;
  onAction: (action: ParticipantAction) => void;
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

interface MicrophoneControlProps extends Pick<ParticipantControlsProps, 'participant' | 'onAction'> {
  name: string;
  canModerate: boolean;
}

/** The host can mute anyone, and unmute only a phone. */
function MicrophoneControl({
  participant,
  name,
  canModerate,
  onAction,
}: MicrophoneControlProps): ReactElement | null {
  const { t } = useTranslation();
  if (participant.media.isMicrophoneOn) {
    return canModerate ? (
      <IconButton
        icon="mic-outline"
        iconSize={20}
        label={t('calls.host.mute', { name })}
        onPress={() => onAction('mute')}
      />
    ) : null;
  }
  return canModerate && participant.userId === null ? (
    <IconButton
      icon="mic-off"
      iconSize={20}
      iconColor="danger"
      label={t('telephony.unmute', { name })}
      onPress={() => onAction('unmute')}
    />
  ) : (
    <View className="w-11 items-center">
      <Icon name="mic-off" size={20} color="danger" label={t('calls.muted')} />
    </View>
  );
}

/** The end of a participant's row: their state, and what the user may do about them. */
export function ParticipantControls({
  call,
  participant,
  onAction,
  onShowKeypad,
}: ParticipantControlsProps): ReactElement {
  const { t } = useTranslation();
  const ownUserId = useSession().user.id;
  const closeSheet = useCloseSheet();
  const { name } = useParty(participant);
  const { userId, state } = participant;
  const isJoined = state === 'joined';
  const isHost = call.hostId === ownUserId;
  const canModerate = isHost && isJoined && userId !== ownUserId;

  return (
    <View className="flex-row items-center">
      {userId !== null && !isJoined && (
        <StatusBadge label={t(`calls.participants.states.${state}`)} tone="foreground-muted" />
      )}
      {userId !== null && isJoined && userId === call.hostId && <StatusBadge label={t('calls.host.label')} />}
      {userId === null && isJoined && (
        <IconButton
          icon="keypad-outline"
          iconSize={20}
          label={t('telephony.keypadFor', { name })}
          onPress={() => closeSheet(onShowKeypad)}
        />
      )}
      {isJoined && (
        <MicrophoneControl
          participant={participant}
          name={name}
          canModerate={canModerate}
          onAction={onAction}
        />
      )}
      {isHost && isWaitingPhone(participant) && (
        <IconButton
          icon="checkmark"
          iconSize={22}
          iconColor="success"
          label={t('telephony.admit')}
          onPress={() => onAction('admit')}
        />
      )}
      {canModerate && <RemoveButton participant={participant} name={name} />}
      {!canModerate && canHangUpPhone(call, participant, ownUserId) && (
        <IconButton
          icon="close"
          iconSize={22}
          iconColor="danger"
          label={t('telephony.hangUp', { name })}
          onPress={() => onAction('hang-up')}
        />
      )}
    </View>
  );
}
