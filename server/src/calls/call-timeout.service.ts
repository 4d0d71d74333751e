import { Injectable, type OnModuleDestroy, type OnModuleInit } from '@nestjs/common';
import { Clock, SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Database } from '../database/database.js';
import { CallParticipantsRepository } from './call-participants.repository.js';
import { CallWriter } from './call-writer.js';

/**
 * Ends rings and leases. Their deadlines are rows that every node checks each second, so they survive a
 * restart and no node owns them. A queued job would stay locked for hours if its node were killed.
 */
@Injectable()
export class CallTimeoutService implements OnModuleInit, OnModuleDestroy {
  private readonly task = new PeriodicTask(CallTimeoutService.name, SECOND_MS, () =>
    this.expireOverdueCalls(),
  );

  constructor(
    private readonly clock: Clock,
    private readonly database: Database,
    private readonly writer: CallWriter,
    private readonly participantsRepository: CallParticipantsRepository,
  ) {}

  onModuleInit(): void {
    this.task.start();
  }

  async onModuleDestroy(): Promise<void> {
    await this.task.stop();
  }

  async expireOverdueCalls(): Promise<void> {
    const overdue = await this.participantsRepository.findOverdueParticipants(
      this.database,
      this.clock.now(),
    );
    for (const callId of new Set(overdue.map((participant) => participant.callId))) {
      await this.expireParticipants(callId);
    }
  }

  /** Checks again under the call's lock, since an answer or a heartbeat may have come first. */
  private async expireParticipants(callId: string): Promise<void> {
    await this.writer.changeCall(callId, async (machine, transaction) => {
      const overdue = await this.participantsRepository.findOverdueParticipants(
        transaction,
        machine.now,
        callId,
      );
      const participantsByDeadline = machine.call.participants.toSorted(
        (left, right) => Number(left.expiresAt) - Number(right.expiresAt),
      );
      for (const participant of participantsByDeadline) {
        const match = overdue.find(({ id }) => id === participant.id);
        if (match?.hasLostMembership) {
          machine.removeFormerMember(participant);
        } else if (match) {
          machine.expireParticipant(participant);
        }
      }
    });
  }
}
