import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { InlineAlert } from '@/components/ui/inline-alert';
import { useHasCall } from '@/domains/calling/hooks/use-has-call.hook';
import { hasMemberRole } from '@/domains/directory/user.utils';
import { useSession } from '@/domains/session/session.provider';

/** Withholds a player during a call: on a phone it changes the audio session, which cuts off the microphone. */
export function CallAudioGuard({ children }: PropsWithChildren): ReactNode {
  const canCall = hasMemberRole(useSession().user);
  return canCall && Platform.OS !== 'web' ? <OutsideCall>{children}</OutsideCall> : children;
}

function OutsideCall({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  if (!useHasCall()) return children;
  return (
    <View className="w-full max-w-content px-4">
      <InlineAlert tone="warning" message={t('archive.media.unavailableInCall')} />
    </View>
  );
}
