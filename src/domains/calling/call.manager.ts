import { createStore } from 'zustand';

import { NetworkError } from '@/infrastructure/api/api.errors';
import type { Call, StartCallRequest } from '@/infrastructure/api/api.generated';
import { logBackgroundError } from '@/infrastructure/logging/error.logger';
import type { Observable, Unsubscribe } from '@/infrastructure/observable.types';

import { ActiveCall } from './active-call';
import { isNormalEndReason } from './call.rules';
import type { CallingDependencies, LocalEndReason, MediaChoice } from './calling.types';
import { LocalMedia } from './local-media';
import type { RunningCallsService } from './running-calls.service';

const END_NOTICE_DURATION_MS = 1500;

/** Why this device did not enter a call. */
export type CallRefusal = 'microphoneDenied' | 'microphoneUnavailable' | 'alreadyInCall';

export interface CallManagerState {
  /** Stays after the call has ended, until its end notice is dismissed. */
  activeCall: ActiveCall | null;
  /** `preparing` lasts from the user's request until the devices are open and the server has answered. */
  phase: 'idle' | 'preparing' | 'inCall';
  isMinimised: boolean;
  refusal: CallRefusal | null;
}

/**
 * Takes this device into one call at a time. Its methods reject when the server refuses or cannot be reached;
 * a refusal by the device itself resolves and sets `refusal`.
 */
export class CallManager {
  private readonly store = createStore<CallManagerState>(() => ({
    activeCall: null,
    phase: 'idle',
    isMinimised: false,
    refusal: null,
  }));
  readonly state: Observable<CallManagerState> = this.store;

  private endNoticeTimer: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;
  /** The calls that the user has declined since the latest preparation began. */
  private readonly declinedCallIds = new Set<string>();
  /** The call that this device has left without the server's confirmation. */
  private pendingLeaveCallId: string | null = null;

  constructor(
    private readonly dependencies: CallingDependencies,
    private readonly runningCalls: RunningCallsService,
  ) {}

  /** The returned function hangs up, for the end of the session. */
  start(): Unsubscribe {
    this.isStopped = false;
    const unsubscribe = this.dependencies.realtime.status.subscribe((status) => {
      if (status === 'connected' && this.pendingLeaveCallId !== null)
        this.requestLeave(this.pendingLeaveCallId);
    });
    return () => {
      unsubscribe();
      this.isStopped = true;
      this.store.getState().activeCall?.hangUp();
      clearTimeout(this.endNoticeTimer);
    };
  }

  /** Starts a call, or joins the one that is running in the conversation. */
  async startCall(request: StartCallRequest): Promise<void> {
    const { activeCall, phase } = this.store.getState();
    if (phase === 'inCall' && activeCall?.state.getState().call.conversationId === request.conversationId) {
      this.setMinimised(false);
      return;
    }
    await this.joinCall({ isMicrophoneOn: true, isCameraOn: request.kind === 'video' }, () =>
      this.dependencies.api.post('/calls', { body: request }),
    );
  }

  async answerCall(id: string, { isCameraOn }: Pick<MediaChoice, 'isCameraOn'>): Promise<void> {
    await this.joinCall({ isMicrophoneOn: true, isCameraOn }, () =>
      this.dependencies.api.post('/calls/{id}/answer', { path: { id } }),
    );
  }

  async declineCall(id: string): Promise<void> {
    this.declinedCallIds.add(id);
    this.runningCalls.stopRinging(id);
    await this.dependencies.api.post('/calls/{id}/decline', { path: { id } });
  }

  /** Enters a call that the server has already joined this device to, and leaves it if the device refuses. */
  async enterCall(call: Call, choice: MediaChoice): Promise<void> {
    // By joining `call`, the server has taken this device out of any other.
    this.store.getState().activeCall?.end('completed');
    const hasJoined = await this.joinCall(choice, async () => call);
    if (!hasJoined) this.requestLeave(call.id);
  }

  setMinimised(isMinimised: boolean): void {
    this.store.setState({ isMinimised });
  }

  dismissEndedCall(): void {
    if (this.store.getState().phase !== 'inCall')
      this.store.setState({ activeCall: null, isMinimised: false });
  }

  dismissRefusal(): void {
    this.store.setState({ refusal: null });
  }

  /** Opens the devices first, so that nobody is rung for a call without a microphone. Returns whether it joined. */
  private async joinCall(choice: MediaChoice, requestCall: () => Promise<Call>): Promise<boolean> {
    const { phase } = this.store.getState();
    if (phase === 'inCall') this.store.setState({ refusal: 'alreadyInCall' });
    if (phase !== 'idle') return false;

    this.declinedCallIds.clear();
    this.pendingLeaveCallId = null;
    this.store.setState({ phase: 'preparing' });
    const localMedia = await this.openMicrophone();
    if (localMedia === null) return false;
    try {
      localMedia.setMicrophoneOn(choice.isMicrophoneOn);
      await localMedia.setCameraOn(choice.isCameraOn);
      // A request without a response may have started the ringing. Repeating it returns the same call.
      const call = await requestCall().catch((error: unknown) => {
        if (error instanceof NetworkError) return requestCall();
        throw error;
      });
      this.activateCall(call, localMedia);
      return true;
    } catch (error) {
      localMedia.release();
      this.store.setState({ phase: 'idle' });
      throw error;
    }
  }

  /** Returns null after setting `refusal`. */
  private async openMicrophone(): Promise<LocalMedia | null> {
    const { callMedia, permissions } = this.dependencies;
    try {
      if (await permissions.requestPermission('microphone')) {
        return new LocalMedia(this.dependencies, await callMedia.openMicrophone());
      }
      this.store.setState({ phase: 'idle', refusal: 'microphoneDenied' });
    } catch {
      this.store.setState({ phase: 'idle', refusal: 'microphoneUnavailable' });
    }
    return null;
  }

  private activateCall(call: Call, localMedia: LocalMedia): void {
    clearTimeout(this.endNoticeTimer);
    const activeCall = new ActiveCall(this.dependencies, call, localMedia, () => this.requestLeave(call.id));
    activeCall.state.subscribe(({ endReason }, previous) => {
      if (endReason !== null && previous.endReason === null) this.handleEnd(endReason);
    });
    this.store.setState({ activeCall, phase: 'inCall', isMinimised: false });
    this.runningCalls.applyCall(call);
    if (this.isStopped || this.declinedCallIds.has(call.id)) activeCall.hangUp();
    else activeCall.start();
  }

  private requestLeave(id: string): void {
    this.pendingLeaveCallId = id;
    this.dependencies.api.post('/calls/{id}/leave', { path: { id } }).then(() => {
      if (this.pendingLeaveCallId === id) this.pendingLeaveCallId = null;
    }, logBackgroundError);
  }

  /** After a normal end the call screen closes by itself. Otherwise it stays open and offers to call again. */
  private handleEnd(reason: LocalEndReason): void {
    this.store.setState({ phase: 'idle' });
    if (isNormalEndReason(reason) || this.store.getState().isMinimised) {
      this.endNoticeTimer = setTimeout(() => this.dismissEndedCall(), END_NOTICE_DURATION_MS);
    }
  }
}
