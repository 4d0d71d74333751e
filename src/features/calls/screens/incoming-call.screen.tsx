import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import {
  findCallingPhone,
  findParticipant,
  getJoinedParticipants,
  isDirectCall,
} from '@/domains/calling/call.rules';
import { useCalling } from '@/domains/calling/calling.provider';
import { CallButton } from '@/domains/calling/components/call-button';
import { useSession } from '@/domains/session/session.provider';
import type { Call, User } from '@/infrastructure/api/api.generated';
import { useDependencies } from '@/infrastructure/dependencies/dependencies.context';
import { useAction } from '@/infrastructure/feedback/use-action.hook';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { CallActionRow } from '../components/call/call-action-row';
import { CallBackdrop } from '../components/call/call-backdrop';
import { CallCaption } from '../components/call/call-caption';
import { CallPortrait } from '../components/call/call-portrait';
import { useCallSubject } from '../hooks/use-call-subject.hook';

export function IncomingCallScreen({ call }: { call: Call }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const { audio } = useDependencies().callMedia;
  const callerId = findParticipant(call, useSession().user.id)?.inviterId ?? null;
  const phoneNumbers = [findCallingPhone(call)?.phoneNumber ?? null];
  const subject = useCallSubject({ ...call, peerId: callerId, phoneNumbers });
  const answer = useAction((isCameraOn: boolean) => calls.answerCall(call.id, { isCameraOn }));
  const decline = useAction(() => calls.declineCall(call.id));
  const isAnswering = useStore(calls.state, ({ phase }) => phase === 'preparing');
  const hasVideo = call.kind === 'video';
  const joinedCount = getJoinedParticipants(call).length;

  useEffect(() => (isAnswering ? undefined : audio.startRingtone()), [audio, isAnswering]);

  function describeCaller({ displayName, title, extension }: User): string {
    if (!isDirectCall(call)) return t('calls.incoming.from', { name: displayName });
    return joinDetails([title, t('contacts.extensionShort', { extension })]);
  }

  return (
    <CallBackdrop hasGradient>
      <CallPortrait subject={subject} isPulsing>
        {subject.peer !== undefined && <CallCaption text={describeCaller(subject.peer)} />}
        {joinedCount > 1 && (
          <CallCaption icon="people" text={t('calls.participants.count', { count: joinedCount })} />
        )}
        <View role="alert" className="pt-3">
          {callerId === null ? (
            <CallCaption text={t('telephony.incomingCall')} />
          ) : (
            <CallCaption
              icon="lock-closed"
              text={hasVideo ? t('calls.incoming.video') : t('calls.incoming.voice')}
            />
          )}
        </View>
      </CallPortrait>
      <CallActionRow>
        <CallButton
          icon="close"
          size="large"
          tone="danger"
          label={t('calls.incoming.decline')}
          caption={t('calls.incoming.decline')}
          onPress={() => decline.run()}
        />
        {hasVideo && (
          <CallButton
            icon="call"
            size="large"
            label={t('calls.incoming.voiceOnly')}
            caption={t('calls.incoming.voiceOnly')}
            isDisabled={isAnswering}
            onPress={() => answer.run(false)}
          />
        )}
        <CallButton
          icon={hasVideo ? 'videocam' : 'call'}
          size="large"
          tone="success"
          label={t('calls.incoming.answer')}
          caption={t('calls.incoming.answer')}
          isDisabled={isAnswering}
          onPress={() => answer.run(hasVideo)}
        />
      </CallActionRow>
    </CallBackdrop>
  );
}
