import { Logger } from '@nestjs/common';
import type { PhoneEndReason } from '../../calls/phone-transitions.js';
import type { SipSettings } from '../../config/sip-settings.js';
import type { JanusHandle } from '../../janus/janus-handle.js';
import type { Jsep } from '../../janus/janus.schemas.js';
import type { SipEvent } from './sip-events.schemas.js';
import { getFailureReason, SIP_STATUS } from './sip-status.js';
import { formatSipUri } from './sip-uri.js';

const logger = new Logger('Telephony');

interface DialogListener {
  onAnswerSdp: (sdp: string) => void;
  onEnded: () => void;
}

/** One call on a handle of Janus's SIP plug-in. Once ended it sends nothing, since the next call reuses the handle. */
export class SipDialog {
  isAnswered = false;
  endReason: PhoneEndReason | null = null;
  /** True once the handle can take another call. */
  isReleased = false;

  private isInviteSent = false;
  private hasRung = false;
  private answerSdp: string | null = null;
  private listener: DialogListener | null = null;

  /** `offerSdp` is null for an outgoing call. */
  constructor(
    private handle: JanusHandle,
    private readonly settings: SipSettings,
    readonly offerSdp: string | null,
  ) {}

  get codec(): SipSettings['codec'] {
    return this.settings.codec;
  }

  /** True for an outgoing call that has not used its handle yet. */
  get isReserved(): boolean {
    return !this.isIncoming && !this.isInviteSent && !this.isReleased;
  }

  private get isIncoming(): boolean {
    return this.offerSdp !== null;
  }

  private get srtpMode(): string | undefined {
    return this.settings.isSecure ? 'sdes_mandatory' : undefined;
  }

  setListener(listener: DialogListener): void {
    this.listener = listener;
  }

  /** Valid only while `isReserved`. */
  setHandle(handle: JanusHandle): void {
    this.handle = handle;
  }

  async sendInvite(phoneNumber: string, callerExtension: string, sdp: string): Promise<void> {
    if (this.endReason !== null) {
      return;
    }
    const { domain } = this.settings;
    const uri = formatSipUri(phoneNumber, domain);
    const headers = { 'P-Asserted-Identity': `<${formatSipUri(callerExtension, domain)}>` };
    this.isInviteSent = true;
    await this.handle.sendMessage(
      { request: 'call', uri, headers, srtp: this.srtpMode },
      { type: 'offer', sdp },
    );
  }

  async acceptInvite(sdp: string): Promise<void> {
    if (this.endReason === null) {
      await this.handle.sendMessage({ request: 'accept', srtp: this.srtpMode }, { type: 'answer', sdp });
    }
  }

  async sendDtmf(digit: string): Promise<void> {
    if (this.endReason === null) {
      await this.handle.sendMessage({ request: 'dtmf_info', digit });
    }
  }

  /** `declineStatus` is the response to an incoming call that has not been accepted. */
  hangUp(declineStatus: number = SIP_STATUS.temporarilyUnavailable): void {
    this.terminate('completed', declineStatus);
  }

  /** Hangs up after a failure. */
  abort(): void {
    this.terminate('exchange_unreachable', SIP_STATUS.serviceUnavailable);
  }

  /** Ends the dialog without a request, because the handle no longer carries it. */
  release(reason: PhoneEndReason = 'exchange_unreachable'): void {
    this.isReleased = true;
    this.markEnded(reason);
  }

  applyEvent(event: SipEvent, jsep: Jsep | undefined): void {
    if (event.event === 'hangup') {
      this.applyHangUp(event.code);
      return;
    }
    this.hasRung = true;
    // With early media the SDP arrives with `progress`, and `accepted` has none. Applying it at once would send
    // the call's audio to a phone that still rings.
    this.answerSdp = jsep?.sdp ?? this.answerSdp;
    if (event.event === 'accepted' && !this.isAnswered) {
      this.isAnswered = true;
      if (this.answerSdp !== null) {
        this.listener?.onAnswerSdp(this.answerSdp);
      }
    }
  }

  private applyHangUp(status: number): void {
    const reason = this.isAnswered || this.isIncoming ? 'completed' : getFailureReason(status, this.hasRung);
    if (this.endReason === null && reason === 'exchange_unreachable') {
      logger.warn(`a call through ${this.settings.url} failed with SIP status ${status}`);
    }
    this.release(reason);
  }

  private terminate(reason: PhoneEndReason, declineStatus: number): void {
    if (this.endReason !== null) {
      return;
    }
    if (this.isReserved) {
      this.release(reason);
      return;
    }
    const isDeclined = this.isIncoming && !this.isAnswered;
    // The `hangup` event releases the handle. Janus does not reply at all when the handle has no call.
    this.handle
      .sendMessage(isDeclined ? { request: 'decline', code: declineStatus } : { request: 'hangup' })
      .catch(() => this.release());
    this.markEnded(reason);
  }

  private markEnded(reason: PhoneEndReason): void {
    if (this.endReason === null) {
      this.endReason = reason;
      this.listener?.onEnded();
    }
  }
}
