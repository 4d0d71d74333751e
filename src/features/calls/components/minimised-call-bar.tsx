import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/app-text';
import { Icon } from '@/components/ui/icon';
import type { ActiveCall } from '@/domains/calling/active-call';
import { useCalling } from '@/domains/calling/calling.provider';
import { CallButton } from '@/domains/calling/components/call-button';
import { useSession } from '@/domains/session/session.provider';
import { joinDetails } from '@/infrastructure/text/bidi.utils';

import { useCallStatusText } from '../hooks/use-call-status-text.hook';
import { useCallSubject } from '../hooks/use-call-subject.hook';
import { getCallTarget } from '../rules/call-target.rules';
import { MuteButton } from './call/mute-button';

export function MinimisedCallBar({ activeCall }: { activeCall: ActiveCall }): ReactElement {
  const { t } = useTranslation();
  const { calls } = useCalling();
  const insets = useSafeAreaInsets();
  const { call, status } = useStore(activeCall.state);
  const videoSource = useStore(activeCall.localMedia.state, (state) => state.videoSource);
  const { title, titleDirection } = useCallSubject(getCallTarget(call, useSession().user.id));
  const statusText = useCallStatusText(activeCall);

  return (
    <View
      className="bg-call-background web:[--color-accent:var(--color-highlight)]"
      style={{ paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-2 px-3 py-1">
        <Pressable
          role="button"
          aria-label={t('calls.returnToCall')}
          onPress={() => calls.setMinimised(false)}
          className="min-h-11 flex-1 flex-row items-center gap-2.5 rounded-md active:opacity-60"
        >
          <View className="h-8 w-8 items-center justify-center rounded-full bg-success-fill">
            <Icon name={videoSource === 'none' ? 'call' : 'videocam'} size={16} color="on-primary" />
          </View>
          <View className="flex-1">
            <AppText
              variant="secondary"
              weight="semibold"
              direction={titleDirection}
              color="on-primary"
              numberOfLines={1}
            >
              {title}
            </AppText>
            <AppText variant="caption" color="on-primary-muted" numberOfLines={1} className="tabular-nums">
              {joinDetails([statusText, videoSource !== 'none' && t(`calls.sending.${videoSource}`)])}
            </AppText>
          </View>
        </Pressable>
        {status !== 'ended' && (
          <>
            <MuteButton localMedia={activeCall.localMedia} size="small" />
            <CallButton
              icon="hang-up"
              label={t('calls.controls.endCall')}
              tone="danger"
              size="small"
              onPress={() => activeCall.hangUp()}
            />
          </>
        )}
      </View>
    </View>
  );
}
