import { Injectable, Logger } from '@nestjs/common';

export interface AvailabilityChange {
  userId: string;
  isActiveMember: boolean;
}

type AvailabilityListener = (change: AvailabilityChange) => Promise<void> | void;

/** Lets feature modules react to account changes without the account modules importing them. */
@Injectable()
export class UserEvents {
  private readonly logger = new Logger(UserEvents.name);
  private readonly listeners: AvailabilityListener[] = [];

  /**
   * Calls `listener` when a user is deactivated or reactivated, or loses or gains the member role.
   * It runs after the commit, on the node that made the change.
   */
  onAvailabilityChanged(listener: AvailabilityListener): void {
    this.listeners.push(listener);
  }

  /** A listener's failure is logged and not thrown, because the change is already committed. */
  async emitAvailabilityChanged(change: AvailabilityChange): Promise<void> {
    for (const listener of this.listeners) {
      try {
        await listener(change);
      } catch (error) {
        this.logger.error(error);
      }
    }
  }
}
