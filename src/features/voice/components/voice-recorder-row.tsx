import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useStore } from 'zustand';

import { useConfirmation } from '@/components/ui/confirm.provider';
import { IconButton } from '@/components/ui/icon-button';
import { hasHoverPointer } from '@/infrastructure/feedback/pointer';

import { useCallGuard } from '../hooks/use-call-guard.hook';
import type { SendVoiceNote, VoiceRecorder } from '../services/voice.recorder';
import { useVoice } from '../voice.provider';
import { DraftPlayer } from './draft-player';
import { type HoldOutcome, RecordButton, type RecordButtonMode } from './record-button';
import { RecorderNotice } from './recorder-notice';
import { RecordingStatus } from './recording-status';

/** A shorter recording is deleted without a confirmation. */
const MIN_CONFIRMED_DURATION_MS = 10_000;

interface VoiceRecorderRowProps {
  conversationId: string;
  /** Shows the microphone button after `children`. */
  canRecord: boolean;
  onSend: SendVoiceNote;
  /** The composer's controls, which a recording covers. */
  children: ReactNode;
}

/** The composer's row of controls, with voice recording. */
export function VoiceRecorderRow({
  conversationId,
  canRecord,
  onSend,
  children,
}: VoiceRecorderRowProps): ReactElement {
  const { t } = useTranslation();
  const client = useVoice();
  const runOutsideCall = useCallGuard();
  const recorder = client.getRecorder(conversationId);
  const phase = useStore(recorder.state, (state) => state.phase);
  const isLocked = useStore(recorder.state, (state) => state.isLocked);
  const draft = useStore(recorder.state, (state) => state.draft);
  const recordButtonRef = useRef<View>(null);
  const isOpen = phase !== 'idle' && phase !== 'starting';
  const isHandsFree = isOpen && (isLocked || phase === 'review');

  useEffect(() => {
    if (isHandsFree) Keyboard.dismiss();
  }, [isHandsFree]);

  // Stopping or deleting a recording removes the button that has the keyboard focus.
  function focusRecordButton(): void {
    if (hasHoverPointer()) recordButtonRef.current?.focus();
  }

  function startRecording(options: { isLocked: boolean }): void {
    client.player.pausePlayback();
    runOutsideCall(() => recorder.startRecording(options));
  }

  async function endHold(outcome: HoldOutcome): Promise<void> {
    switch (outcome) {
      case 'tapped':
        return hasHoverPointer() ? recorder.lockRecording() : recorder.discardRecording('hint');
      case 'locked':
        return recorder.lockRecording();
      case 'released':
        return recorder.sendRecording(onSend);
      case 'cancelled':
        return recorder.discardRecording();
      case 'interrupted':
        return recorder.stopRecording('interruption');
    }
  }

  function getButtonMode(): RecordButtonMode {
    if (phase === 'processing') return 'busy';
    if (isHandsFree) return 'send';
    return phase === 'recording' ? 'held' : 'record';
  }

  return (
    <>
      <RecorderNotice recorder={recorder} onRecordHandsFree={() => startRecording({ isLocked: true })} />
      <View className="flex-row items-end gap-2 px-3 py-2.5">
        <View className="flex-1">
          {/* Kept mounted, so that the keyboard does not close and move the button under the user's finger. */}
          <View
            aria-hidden={isOpen}
            className={clsx('flex-row items-end gap-2', isOpen && 'pointer-events-none invisible')}
          >
            {children}
          </View>
          {isOpen && (
            <View className="absolute inset-x-0 bottom-0 flex-row items-end gap-2">
              {isHandsFree && (
                <DiscardButton
                  recorder={recorder}
                  isDisabled={phase === 'processing'}
                  onDiscarded={focusRecordButton}
                />
              )}
              {draft === null ? <RecordingStatus recorder={recorder} /> : <DraftPlayer draft={draft} />}
              {isHandsFree && draft === null && (
                <IconButton
                  variant="tonal"
                  icon="stop"
                  iconSize={18}
                  label={t('voice.stop')}
                  onPress={() => {
                    focusRecordButton();
                    void recorder.stopRecording();
                  }}
                />
              )}
            </View>
          )}
        </View>
        {(canRecord || phase !== 'idle') && (
          <RecordButton
            ref={recordButtonRef}
            mode={getButtonMode()}
            onHoldStart={() => startRecording({ isLocked: false })}
            onHoldEnd={(outcome) => void endHold(outcome)}
            onActivate={() =>
              isOpen ? void recorder.sendRecording(onSend) : startRecording({ isLocked: true })
            }
          />
        )}
      </View>
    </>
  );
}

interface DiscardButtonProps {
  recorder: VoiceRecorder;
  isDisabled: boolean;
  onDiscarded: () => void;
}

function DiscardButton({ recorder, isDisabled, onDiscarded }: DiscardButtonProps): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();

  async function discardRecording(): Promise<void> {
    const state = recorder.state.getState();
    const isConfirmed =
      (state.draft ?? state).durationMs < MIN_CONFIRMED_DURATION_MS ||
      (await requestConfirmation({
        title: t('voice.discardTitle'),
        message: t('voice.discardMessage'),
        confirmLabel: t('voice.discard'),
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    await recorder.discardRecording();
    onDiscarded();
  }

  return (
    <IconButton
      icon="trash-outline"
      iconSize={22}
      iconColor="danger"
      label={t('voice.discard')}
      isDisabled={isDisabled}
      onPress={() => void discardRecording()}
    />
  );
}
