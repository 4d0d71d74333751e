import { Injectable } from '@nestjs/common';
import { PhoneCallsService, type PhoneReference } from '../calls/phone-calls.service.js';
import { ConferenceRoomsService } from '../conferences/conference-rooms.service.js';
import { JanusClient } from '../janus/janus-client.js';
import { PhoneLeg } from './phone-leg.js';
import type { SipDialog } from './sip/sip-dialog.js';
import { SIP_STATUS } from './sip/sip-status.js';
import type { SipTrunk } from './sip/sip-trunk.js';
import { TelephonyRepository, type ActivePhone } from './telephony.repository.js';

function isSamePhone(left: PhoneReference, right: PhoneReference): boolean {
  return left.callId === right.callId && left.generation === right.generation;
}

/** Holds this node's phone legs and synchronises them with the stored calls. */
@Injectable()
export class PhoneLegsService {
  private readonly legs = new Set<PhoneLeg>();

  constructor(
    private readonly janus: JanusClient,
    private readonly rooms: ConferenceRoomsService,
    private readonly phoneCalls: PhoneCallsService,
    private readonly repository: TelephonyRepository,
  ) {}

  addLeg(phone: PhoneReference, dialog: SipDialog): PhoneLeg {
    const leg = new PhoneLeg(phone, dialog, this.janus, this.rooms);
    this.legs.add(leg);
    return leg;
  }

  /** Does nothing unless this node holds the phone's leg. */
  sendDtmf(phone: PhoneReference, digit: string): void {
    this.findLeg(phone)?.sendDtmf(digit);
  }

  /** Call before opening a trunk. Janus keeps the legs of a frozen node in their rooms until its sessions expire. */
  async kickOrphanedPhones(): Promise<void> {
    for (const roomId of await this.repository.findPhoneRoomIds()) {
      await this.rooms.kickPhones(roomId);
    }
  }

  /** Throws once `ownershipSignal` is aborted, since the phones without a leg may then be another node's. */
  async applyStoredPhones(trunk: SipTrunk | null, ownershipSignal: AbortSignal): Promise<void> {
    const phones = await this.repository.findActivePhones();
    for (const leg of this.legs) {
      if (!phones.some((phone) => isSamePhone(phone, leg.phone))) {
        const isRefused = await this.repository.isCallRefused(leg.phone.callId);
        leg.hangUp(isRefused ? SIP_STATUS.busyHere : SIP_STATUS.temporarilyUnavailable);
        this.legs.delete(leg);
      }
    }
    for (const phone of phones) {
      ownershipSignal.throwIfAborted();
      const leg = this.findLeg(phone);
      await (leg ? this.synchroniseLeg(leg, phone) : this.dialPhone(phone, trunk));
    }
  }

  private findLeg(phone: PhoneReference): PhoneLeg | undefined {
    return [...this.legs].find((leg) => isSamePhone(leg.phone, phone));
  }

  private async synchroniseLeg(leg: PhoneLeg, phone: ActivePhone): Promise<void> {
    if (phone.state === 'ringing' && leg.dialog.isAnswered) {
      await this.phoneCalls.recordAnswer(phone);
    } else if (leg.dialog.endReason !== null) {
      await this.phoneCalls.recordEnd(phone, leg.dialog.endReason);
    } else {
      leg.applyStoredPhone(phone);
    }
  }

  /** A joined phone without a leg lost it with the previous owner of the registration, and is not rung again. */
  private async dialPhone(phone: ActivePhone, trunk: SipTrunk | null): Promise<void> {
    const { state, phoneNumber, inviterExtension, roomId } = phone;
    if (state === 'ringing' && phoneNumber !== null && inviterExtension !== null) {
      const dialog = trunk?.createOutgoingDialog();
      if (dialog) {
        this.addLeg(phone, dialog).dialNumber(roomId, phoneNumber, inviterExtension);
        return;
      }
    }
    await this.phoneCalls.recordEnd(phone, 'exchange_unreachable');
  }
}
