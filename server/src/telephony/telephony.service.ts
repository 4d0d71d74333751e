import { Injectable, type OnApplicationBootstrap, type OnModuleDestroy } from '@nestjs/common';
import type { Caller } from '../access/caller.js';
import { CallEvents } from '../calls/call-events.js';
import { Clock, SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Config } from '../config/config.js';
import type { SipSettings } from '../config/sip-settings.js';
import { ApiError } from '../errors/api-error.js';
import { JanusClient } from '../janus/janus-client.js';
import { NodeBus } from '../realtime/node-bus.js';
import { RealtimeServer } from '../realtime/realtime.server.js';
import { IncomingCallsService } from './incoming-calls.service.js';
import { PhoneLegsService } from './phone-legs.service.js';
import { RegistrationLockRepository } from './registration-lock.repository.js';
import { SipTrunk } from './sip/sip-trunk.js';
import { TelephonyRepository } from './telephony.repository.js';

/**
 * Runs on every node; the one that holds the lock registers at the PBX and carries every phone call. It
 * compares them with PostgreSQL after each change and every second, so a lost event only causes a delay.
 */
@Injectable()
export class TelephonyService implements OnApplicationBootstrap, OnModuleDestroy {
  private readonly task = new PeriodicTask(TelephonyService.name, SECOND_MS, () => this.reconcileCalls());
  /** Separate from `task`, which can wait for Janus or PostgreSQL longer than the lock lasts. */
  private readonly lockTask = new PeriodicTask(TelephonyService.name, SECOND_MS, () => this.renewOwnership());
  /** Set while this node holds the lock, and aborted when it loses it. */
  private ownership: AbortController | null = null;
  private trunk: SipTrunk | null = null;
  private isStopped = false;

  constructor(
    private readonly clock: Clock,
    private readonly config: Config,
    private readonly callEvents: CallEvents,
    private readonly janus: JanusClient,
    private readonly nodeBus: NodeBus,
    private readonly server: RealtimeServer,
    private readonly incomingCalls: IncomingCallsService,
    private readonly legs: PhoneLegsService,
    private readonly lockRepository: RegistrationLockRepository,
    private readonly repository: TelephonyRepository,
  ) {}

  onApplicationBootstrap(): void {
    if (this.config.sip === null) {
      return;
    }
    this.callEvents.onPhoneCallChanged(() => {
      this.nodeBus.emitToOtherNodes('telephony:changed');
      void this.task.run();
    });
    this.server.on('telephony:changed', () => void this.task.run());
    this.server.on('telephony:dtmf', (phone, digit) => this.legs.sendDtmf(phone, digit));
    this.lockTask.start();
    this.task.start();
  }

  async onModuleDestroy(): Promise<void> {
    this.isStopped = true;
    await this.task.stop();
    await this.lockTask.stop();
    this.trunk?.close();
  }

  async sendDtmf(caller: Caller, callId: string, participantId: string, digit: string): Promise<void> {
    const phone = await this.repository.findJoinedPhone(callId, participantId, caller.deviceId);
    if (!phone) {
      throw new ApiError('not_found', `call ${callId} has no connected phone ${participantId}`);
    }
    this.legs.sendDtmf(phone, digit);
    this.nodeBus.emitToOtherNodes('telephony:dtmf', phone, digit);
  }

  private async reconcileCalls(): Promise<void> {
    const { sip } = this.config;
    if (sip === null || this.isStopped) {
      return;
    }
    // A node that resumes after a freeze must not act on its last renewal.
    await this.lockTask.run();
    const ownershipSignal = this.ownership?.signal;
    if (!ownershipSignal) {
      return;
    }
    try {
      await this.maintainTrunk(sip, ownershipSignal);
      await this.incomingCalls.routeCalls();
    } finally {
      await this.legs.applyStoredPhones(this.trunk, ownershipSignal);
      ownershipSignal.throwIfAborted();
      await this.repository.setRegistrationState(this.trunk?.state ?? 'janus_unavailable');
    }
  }

  /** A node that cannot confirm the lock hangs up, so no phone call runs without supervision. */
  private async renewOwnership(): Promise<void> {
    let isOwner = false;
    try {
      isOwner = await this.lockRepository.tryAcquireLock();
    } finally {
      if (isOwner) {
        this.ownership ??= new AbortController();
      } else {
        this.ownership?.abort(new Error('this node lost the lock of the SIP registration'));
        this.ownership = null;
        this.trunk?.close();
      }
    }
  }

  private async maintainTrunk(settings: SipSettings, ownershipSignal: AbortSignal): Promise<void> {
    if (this.trunk === null || this.trunk.state === 'janus_unavailable') {
      await this.legs.kickOrphanedPhones();
      this.trunk = await SipTrunk.open(this.janus, settings, this.clock, {
        onIncomingCall: (call) => this.incomingCalls.enqueueCall(call),
        onChanged: () => void this.task.run(),
      });
    }
    ownershipSignal.throwIfAborted();
    await this.trunk.maintainRegistration();
  }
}
