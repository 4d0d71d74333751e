import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCalling } from '@/domains/calling/calling.provider';
import { CallButton } from '@/domains/calling/components/call-button';
import { useStartCall } from '@/domains/calling/hooks/use-start-call.hook';

import { type CallTarget, getCallBackRequest } from '../../rules/call-target.rules';

export function EndedCallActions({ target }: { target: CallTarget }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const startCall = useStartCall();
  const request = getCallBackRequest(target);
  return (
    <>
      <CallButton
        icon="close"
        size="large"
        label={t('common.close')}
        caption={t('common.close')}
        onPress={() => calls.dismissEndedCall()}
      />
      {request !== null && (
        <CallButton
          icon={request.kind === 'video' ? 'videocam' : 'call'}
          size="large"
          tone="success"
          label={t('calls.callAgain')}
          caption={t('calls.callAgain')}
          isDisabled={startCall.isRunning}
          onPress={() => startCall.run(request)}
        />
      )}
    </>
  );
}
