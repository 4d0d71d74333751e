import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ActiveCall } from '@/domains/calling/active-call';

import { useCallStatusText } from '../../hooks/use-call-status-text.hook';
import type { CallSubject } from '../../hooks/use-call-subject.hook';
import type { Tile } from '../../rules/call-layout.rules';
import { CallCaption } from './call-caption';
import { CallPortrait } from './call-portrait';

interface CallSummaryProps {
  activeCall: ActiveCall;
  subject: CallSubject;
  /** Undefined while nobody else is in the call. */
  peerTile?: Tile;
}

/** The portrait and status of a call that has no picture to show. */
export function CallSummary({ activeCall, subject, peerTile }: CallSummaryProps): ReactElement {
  const { t } = useTranslation();
  const status = useStore(activeCall.state, (state) => state.status);
  const statusText = useCallStatusText(activeCall);
  return (
    <CallPortrait subject={subject} isPulsing={status === 'ringing'}>
      <CallCaption text={statusText} />
      {status === 'connected' && peerTile === undefined && <CallCaption text={t('calls.waitingForOthers')} />}
      {peerTile?.isMicrophoneOn === false && <CallCaption icon="mic-off" text={t('calls.muted')} />}
    </CallPortrait>
  );
}
