import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/ui/toast.provider';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';

/** Returns a function that runs an action unless a call is using the audio, which the action would cut off. */
export function useCallGuard(): (startAudio: () => Promise<void>) => void {
  const { t } = useTranslation();
  const showToast = useToast();
  const hasCall = useHasCall();
  return (startAudio) => {
    if (hasCall) showToast(t('voice.unavailableInCall'), 'warning');
    else void startAudio();
  };
}
