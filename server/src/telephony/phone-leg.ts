import { Logger } from '@nestjs/common';
import pLimit from 'p-limit';
import type { PhoneReference } from '../calls/phone-calls.service.js';
import { PHONE_DISPLAY_NAME, type ConferenceRoomsService } from '../conferences/conference-rooms.service.js';
import type { JanusClient } from '../janus/janus-client.js';
import { JanusError } from '../janus/janus-error.js';
import type { JanusHandle } from '../janus/janus-handle.js';
import type { JanusSession } from '../janus/janus-session.js';
import { describeError } from '../logging/describe-error.js';
import type { SipDialog } from './sip/sip-dialog.js';
import { correctPayloadType, removeCandidates } from './sip/sip-sdp.js';
import type { ActivePhone } from './telephony.repository.js';

const logger = new Logger('Telephony');

/**
 * Makes a SIP dialog a participant of a call's AudioBridge room. The two plug-ins share a peer connection inside
 * Janus, and this class passes their session descriptions between them.
 */
export class PhoneLeg {
  /** Runs one operation at a time, so a hang-up never overtakes the set-up that it must undo. */
  private readonly limitConcurrency = pLimit(1);
  private mixerSession: JanusSession | null = null;
  private mixerHandle: JanusHandle | null = null;
  /** The offer of an incoming call, until it is accepted. */
  private pendingOfferSdp: string | null;
  private isMuted = true;

  constructor(
    readonly phone: PhoneReference,
    readonly dialog: SipDialog,
    private readonly janus: JanusClient,
    private readonly rooms: ConferenceRoomsService,
  ) {
    this.pendingOfferSdp = dialog.offerSdp;
    dialog.setListener({
      onAnswerSdp: (sdp) =>
        this.enqueueOperation(async () =>
          this.mixerHandle?.sendMessage({ request: 'configure' }, { type: 'answer', sdp }),
        ),
      onEnded: () => void this.limitConcurrency(() => this.mixerSession?.destroy()),
    });
  }

  dialNumber(roomId: string, phoneNumber: string, callerExtension: string): void {
    this.enqueueOperation(async () => {
      const mixerHandle = await this.joinRoom(roomId);
      const { jsep } = await mixerHandle.sendMessage({ request: 'configure', generate_offer: true });
      if (!jsep) {
        throw new JanusError(null, `AudioBridge generated no offer in room ${roomId}`);
      }
      await this.dialog.sendInvite(
        phoneNumber,
        callerExtension,
        removeCandidates(correctPayloadType(jsep.sdp, this.dialog.codec)),
      );
    });
  }

  /** A ringing phone stays muted, which keeps the PBX's ringback and announcements out of the call. */
  applyStoredPhone({ state, callState, media, roomId }: ActivePhone): void {
    const offerSdp = this.pendingOfferSdp;
    const isConnected = state === 'joined' && callState === 'connected';
    if (offerSdp !== null && isConnected) {
      this.pendingOfferSdp = null;
      this.enqueueOperation(async () => {
        const mixerHandle = await this.joinRoom(roomId);
        await this.dialog.acceptInvite(await mixerHandle.sendOffer({ request: 'configure' }, offerSdp));
      });
    }
    const muted = !isConnected || !media.isMicrophoneOn;
    if (muted !== this.isMuted) {
      this.isMuted = muted;
      this.enqueueOperation(async () => this.mixerHandle?.sendMessage({ request: 'configure', muted }));
    }
  }

  sendDtmf(digit: string): void {
    this.limitConcurrency(() => this.dialog.sendDtmf(digit)).catch((error: unknown) =>
      logger.warn(`cannot send DTMF in call ${this.phone.callId}: ${describeError(error)}`),
    );
  }

  hangUp(declineStatus: number): void {
    void this.limitConcurrency(() => this.dialog.hangUp(declineStatus));
  }

  private async joinRoom(room: string): Promise<JanusHandle> {
    await this.rooms.createRoomsIfAbsent(room);
    this.mixerSession = await this.janus.createSession(() => this.dialog.abort());
    this.mixerSession.onEvent(({ janus }) => {
      // In an outgoing call the SIP plug-in runs no ICE checks, so only AudioBridge reports their failure.
      if (janus === 'hangup') {
        logger.warn(`Janus closed the mixer connection of a phone in call ${this.phone.callId}`);
        this.dialog.abort();
      }
    });
    this.mixerHandle = await this.mixerSession.attachPlugin('janus.plugin.audiobridge');
    await this.mixerHandle.sendMessage({
      request: 'join',
      room,
      id: String(this.phone.generation),
      display: PHONE_DISPLAY_NAME,
      codec: this.dialog.codec,
      muted: true,
    });
    return this.mixerHandle;
  }

  /** Skips `operation` once the dialog has ended, and aborts the dialog if it fails. */
  private enqueueOperation(operation: () => Promise<unknown>): void {
    void this.limitConcurrency(async () => {
      if (this.dialog.endReason !== null) {
        return;
      }
      try {
        await operation();
      } catch (error) {
        logger.warn(`aborting a phone leg of call ${this.phone.callId}: ${describeError(error)}`);
        this.dialog.abort();
      }
    });
  }
}
