import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { ConfirmProvider } from '@/components/ui/confirm.provider';
import { DarkSchemeView } from '@/components/ui/dark-scheme-view';
import { ModalSuspensionContext } from '@/components/ui/modal-suspension.context';
import { useCalling } from '@/domains/calling/calling.provider';
import { useIncomingCall } from '@/domains/calling/hooks/use-incoming-call.hook';
import { useIsCallScreenOpen } from '@/domains/calling/hooks/use-is-call-screen-open.hook';
import { useLockSuspension } from '@/features/settings/lock-suspension.context';

import { useModalSuspension } from '../hooks/use-modal-suspension.hook';
import { CallScreen } from '../screens/call.screen';
import { IncomingCallScreen } from '../screens/incoming-call.screen';
import { CallRefusalSheet } from './call-refusal-sheet';
import { MinimisedCallBar } from './minimised-call-bar';

/** Shows a call above `children`, which keep their state. A call is no route, so navigating cannot end it. */
export function CallLayer({ children }: PropsWithChildren): ReactElement {
  const { activeCall, isMinimised, refusal } = useStore(useCalling().calls.state);
  const incomingCall = useIncomingCall();
  const isCallScreenOpen = useIsCallScreenOpen();
  const areModalsSuspended = useModalSuspension(isCallScreenOpen);
  // A locked app shows who is calling and nothing else, so its lock screen stays while a modal may be visible.
  const isLocked = useLockSuspension(incomingCall !== undefined && areModalsSuspended);
  const isCovered = isCallScreenOpen || isLocked;
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (isMinimised ? { ...insets, top: 0 } : insets), [insets, isMinimised]);
  const refusalSheet = refusal !== null && <CallRefusalSheet refusal={refusal} />;

  function renderCallScreen(): ReactElement | null {
    if (incomingCall !== undefined) return <IncomingCallScreen key={incomingCall.id} call={incomingCall} />;
    if (activeCall === null) return null;
    return (
      <ConfirmProvider key={activeCall.callId}>
        <CallScreen activeCall={activeCall} />
      </ConfirmProvider>
    );
  }

  return (
    <View className="flex-1">
      {activeCall !== null && isMinimised && <MinimisedCallBar activeCall={activeCall} />}
      <View
        collapsable={false}
        aria-hidden={isCovered}
        className={isCovered ? 'invisible flex-1' : 'visible flex-1'}
      >
        <SafeAreaInsetsContext value={contentInsets}>
          <ModalSuspensionContext value={areModalsSuspended}>
            <ConfirmProvider>{children}</ConfirmProvider>
          </ModalSuspensionContext>
        </SafeAreaInsetsContext>
      </View>
      {isCallScreenOpen ? (
        <DarkSchemeView className="absolute inset-0">
          {renderCallScreen()}
          {refusalSheet}
        </DarkSchemeView>
      ) : (
        refusalSheet
      )}
    </View>
  );
}
