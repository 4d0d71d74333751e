import { Logger } from '@nestjs/common';
import { MINUTE_MS, SECOND_MS, type Clock } from '../../common/clock.js';
import type { SipSettings } from '../../config/sip-settings.js';
import type { JanusClient } from '../../janus/janus-client.js';
import type { JanusHandle } from '../../janus/janus-handle.js';
import type { JanusSession } from '../../janus/janus-session.js';
import type { JanusMessage } from '../../janus/janus.schemas.js';
import type { RegistrationState } from '../telephony.schemas.js';
import { SipDialog } from './sip-dialog.js';
import { sipPluginDataSchema, type IncomingCallEvent } from './sip-events.schemas.js';
import { hasCodec } from './sip-sdp.js';
import { REJECTED_ACCOUNT_STATUSES, SIP_STATUS } from './sip-status.js';
import { formatSipUri, parsePhoneNumber } from './sip-uri.js';

/** Janus renews the registration within this time, which reveals an outage and restores it at a restarted PBX. */
const REGISTRATION_TTL_SECONDS = 60;
/** A PBX may lock an account that repeats a wrong password quickly. */
export const RETRY_DELAYS_MS = { unreachable: 5 * SECOND_MS, rejected: MINUTE_MS };

const logger = new Logger('Telephony');

export interface IncomingCall {
  dialog: SipDialog;
  /** Null when withheld. */
  callerNumber: string | null;
  dialledNumber: string;
}

interface TrunkListener {
  onIncomingCall: (call: IncomingCall) => void;
  onChanged: () => void;
}

/** The account at the PBX. A handle carries one call, so the registered one has a helper for each further call. */
export class SipTrunk {
  state: RegistrationState = 'connecting';

  /** Each handle with its latest dialog, the least recently used first. */
  private readonly dialogs = new Map<JanusHandle, SipDialog | null>();
  private masterId: number | null = null;
  private nextRegistrationAt: Date | null;

  private constructor(
    private readonly session: JanusSession,
    private readonly masterHandle: JanusHandle,
    private readonly settings: SipSettings,
    private readonly clock: Clock,
    private readonly listener: TrunkListener,
  ) {
    this.nextRegistrationAt = clock.now();
    this.dialogs.set(masterHandle, null);
    session.onEvent((message) => this.handleMessage(message));
  }

  static async open(
    janus: JanusClient,
    settings: SipSettings,
    clock: Clock,
    listener: TrunkListener,
  ): Promise<SipTrunk> {
    let trunk: SipTrunk | undefined;
    const session = await janus.createSession(() => trunk?.close());
    try {
      // Anyone who can use that Janus could otherwise call through this account.
      await session.assertSecretEnforced();
      trunk = new SipTrunk(
        session,
        await session.attachPlugin('janus.plugin.sip'),
        settings,
        clock,
        listener,
      );
      return trunk;
    } catch (error) {
      session.destroy();
      throw error;
    }
  }

  /** Registers when an attempt is due, and adds the helpers once it has succeeded. A failure closes the trunk. */
  async maintainRegistration(): Promise<void> {
    try {
      if (this.nextRegistrationAt !== null && this.nextRegistrationAt <= this.clock.now()) {
        this.nextRegistrationAt = null;
        await this.sendRegister();
      }
      while (this.masterId !== null && this.dialogs.size < this.settings.maxCallCount) {
        await this.addHelper(this.masterId);
      }
    } catch (error) {
      this.close();
      throw error;
    }
  }

  /** Returns null while the account is not registered or has no idle handle. */
  createOutgoingDialog(): SipDialog | null {
    if (this.state !== 'registered') {
      return null;
    }
    const handle = this.findIdleHandle();
    return handle && this.assignDialog(handle, new SipDialog(handle, this.settings, null));
  }

  /** Janus hangs up every call and removes the registration. */
  close(): void {
    this.state = 'janus_unavailable';
    this.session.destroy();
    this.dialogs.forEach((dialog) => dialog?.release());
  }

  private async sendRegister(): Promise<void> {
    const { url, isSecure, domain, username, password } = this.settings;
    await this.masterHandle.sendMessage({
      request: 'register',
      username: formatSipUri(username, domain),
      secret: password,
      proxy: url,
      outbound_proxy: url,
      sips: isSecure,
      register_ttl: REGISTRATION_TTL_SECONDS,
    });
  }

  private async addHelper(masterId: number): Promise<void> {
    const handle = await this.session.attachPlugin('janus.plugin.sip');
    this.dialogs.set(handle, null);
    const username = formatSipUri(this.settings.username, this.settings.domain);
    await handle.sendMessage({ request: 'register', type: 'helper', username, master_id: masterId });
  }

  private findIdleHandle(): JanusHandle | null {
    for (const [handle, dialog] of this.dialogs) {
      if (dialog === null || dialog.isReleased) {
        return handle;
      }
    }
    logger.warn(`refusing an outgoing call: SIP_MAX_CALLS ${this.settings.maxCallCount} is reached`);
    return null;
  }

  /** Janus picks the handle of an incoming call, and can pick one that an outgoing call has only reserved. */
  private evictDialog(dialog: SipDialog): void {
    const idleHandle = dialog.isReserved ? this.findIdleHandle() : null;
    if (idleHandle) {
      this.assignDialog(idleHandle, dialog).setHandle(idleHandle);
    } else {
      dialog.release();
    }
  }

  /** Moves `handle` to the end of the order, because Janus takes up to a second to clean up after a call. */
  private assignDialog(handle: JanusHandle, dialog: SipDialog): SipDialog {
    this.dialogs.delete(handle);
    this.dialogs.set(handle, dialog);
    return dialog;
  }

  private handleMessage({ sender, plugindata, jsep }: JanusMessage): void {
    const event = sipPluginDataSchema.safeParse(plugindata?.data).data?.result;
    const [handle, dialog] = [...this.dialogs].find(([{ id }]) => id === sender) ?? [];
    if (!event || !handle) {
      return;
    }
    if (event.event === 'registered') {
      this.state = 'registered';
      this.masterId = event.master_id;
    } else if (event.event === 'registration_failed') {
      this.scheduleRegistration(event.code);
    } else if (event.event === 'incomingcall') {
      if (dialog) {
        this.evictDialog(dialog);
      }
      this.receiveCall(handle, event, jsep?.sdp ?? '');
    } else if (dialog) {
      this.assignDialog(handle, dialog).applyEvent(event, jsep);
    }
    this.listener.onChanged();
  }

  private scheduleRegistration(status: number): void {
    const state = REJECTED_ACCOUNT_STATUSES.includes(status) ? 'rejected' : 'unreachable';
    if (state !== this.state) {
      logger.warn(`registration at ${this.settings.url} failed with SIP status ${status}`);
    }
    this.state = state;
    this.nextRegistrationAt = this.clock.getOffsetTime(RETRY_DELAYS_MS[state]);
  }

  private receiveCall(handle: JanusHandle, event: IncomingCallEvent, offerSdp: string): void {
    const { codec, isSecure } = this.settings;
    const dialog = this.assignDialog(handle, new SipDialog(handle, this.settings, offerSdp));
    const dialledNumber = parsePhoneNumber(event.callee);
    const isSrtpMissing = isSecure && event.srtp === undefined;
    if (isSrtpMissing || !hasCodec(offerSdp, codec)) {
      logger.warn(`refusing an incoming call: its INVITE does not offer ${isSrtpMissing ? 'SRTP' : codec}`);
      dialog.hangUp(SIP_STATUS.notAcceptableHere);
    } else if (dialledNumber === null) {
      logger.warn('refusing an incoming call: its To header holds no number');
      dialog.hangUp(SIP_STATUS.notFound);
    } else {
      this.listener.onIncomingCall({ dialog, callerNumber: parsePhoneNumber(event.username), dialledNumber });
    }
  }
}
