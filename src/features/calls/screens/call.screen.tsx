import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';
import { findPeerPhone, isDirectCall, isNormalEndReason } from '@/domains/calling/call.rules';
import { useCalling } from '@/domains/calling/calling.provider';
import { useSession } from '@/domains/session/session.provider';
import type { CallParticipant } from '@/infrastructure/api/api.generated';

import { CallActionRow } from '../components/call/call-action-row';
import { CallBackdrop } from '../components/call/call-backdrop';
import { CallControls } from '../components/call/call-controls';
import { CallHeader } from '../components/call/call-header';
import { CallNotices } from '../components/call/call-notices';
import { CallStage } from '../components/call/call-stage';
import { CallSummary } from '../components/call/call-summary';
import { EndedCallActions } from '../components/call/ended-call-actions';
import { OverflowBar } from '../components/call/overflow-bar';
import { AddParticipantSheet } from '../components/sheets/add-participant-sheet';
import { DtmfSheet } from '../components/sheets/dtmf-sheet';
import { LeaveMeetingSheet } from '../components/sheets/leave-meeting-sheet';
import { ParticipantsSheet } from '../components/sheets/participants-sheet';
import { useCallSubject } from '../hooks/use-call-subject.hook';
import { useTiles } from '../hooks/use-tiles.hook';
import { getStageLayout } from '../rules/call-layout.rules';
import { getCallTarget } from '../rules/call-target.rules';

type CallSheet = 'participants' | 'addParticipant' | 'leaveMeeting';

export function CallScreen({ activeCall }: { activeCall: ActiveCall }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const userId = useSession().user.id;
  const { call, endReason } = useStore(activeCall.state);
  const target = getCallTarget(call, userId);
  const subject = useCallSubject(target);
  const tiles = useTiles(activeCall);
  const [sheet, setSheet] = useState<CallSheet | null>(null);
  const [keypadPhone, setKeypadPhone] = useState<CallParticipant | null>(null);

  if (endReason !== null) {
    return (
      <CallBackdrop hasGradient onBack={() => calls.dismissEndedCall()}>
        <CallSummary activeCall={activeCall} subject={subject} />
        <CallActionRow>{!isNormalEndReason(endReason) && <EndedCallActions target={target} />}</CallActionRow>
      </CallBackdrop>
    );
  }

  const layout = getStageLayout(call.kind, tiles);
  const peerTile = tiles.find((tile) => !tile.isOwn);
  const isOneToOne = isDirectCall(call) && layout.type === 'pair';
  const isPortraitVisible = peerTile === undefined || (isOneToOne && peerTile.videoStream === null);
  const title = isOneToOne ? subject.title : (call.title ?? t('calls.conferenceCall'));
  const canEndForAll = call.hostId === userId && peerTile !== undefined;
  // A later caller can reuse a phone's participant id, but not its generation.
  const isKeypadOpen =
    keypadPhone !== null && call.participants.some(({ generation }) => generation === keypadPhone.generation);
  const closeSheet = (): void => setSheet(null);

  return (
    <CallBackdrop hasGradient={isPortraitVisible} onBack={() => calls.setMinimised(true)}>
      <CallHeader
        activeCall={activeCall}
        title={isPortraitVisible ? undefined : title}
        participantCount={tiles.length}
        onShowParticipants={() => setSheet('participants')}
      />
      <CallNotices activeCall={activeCall} />
      <CallStage
        layout={layout}
        tiles={tiles}
        maxTileCount={call.maxVideoCount}
        portrait={
          isPortraitVisible ? (
            <CallSummary activeCall={activeCall} subject={subject} peerTile={peerTile} />
          ) : null
        }
      />
      <OverflowBar
        layout={layout}
        tiles={tiles}
        maxTileCount={call.maxVideoCount}
        onPress={() => setSheet('participants')}
      />
      <CallControls
        activeCall={activeCall}
        peerPhone={findPeerPhone(call, userId)}
        onShowKeypad={setKeypadPhone}
        onAddParticipant={() => setSheet('addParticipant')}
        onEnd={() => (canEndForAll ? setSheet('leaveMeeting') : activeCall.hangUp())}
      />
      {sheet === 'participants' && (
        <ParticipantsSheet call={call} onShowKeypad={setKeypadPhone} onClosed={closeSheet} />
      )}
      {sheet === 'addParticipant' && <AddParticipantSheet call={call} onClosed={closeSheet} />}
      {isKeypadOpen && <DtmfSheet phone={keypadPhone} onClosed={() => setKeypadPhone(null)} />}
      {sheet === 'leaveMeeting' && <LeaveMeetingSheet activeCall={activeCall} onClosed={closeSheet} />}
    </CallBackdrop>
  );
}
