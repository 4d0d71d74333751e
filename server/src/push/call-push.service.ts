import { Injectable, type OnModuleInit } from '@nestjs/common';
import { CallEvents, type RingEvent } from '../calls/call-events.js';
import { Database } from '../database/database.js';
import { PushDeliveryService } from './push-delivery.service.js';

const KIND_BY_EVENT_TYPE = {
  ring: 'incomingCall',
  missed: 'missedCall',
  answered: 'ringEnded',
  declined: 'ringEnded',
} as const;

@Injectable()
export class CallPushService implements OnModuleInit {
  constructor(
    private readonly callEvents: CallEvents,
    private readonly database: Database,
    private readonly deliveryService: PushDeliveryService,
  ) {}

  onModuleInit(): void {
    if (this.deliveryService.isEnabled) {
      this.callEvents.onRingChanged((event) => this.notifyCallee(event));
    }
  }

  private notifyCallee({ type, userId, callerId, call }: RingEvent): Promise<void> {
    const notification = { kind: KIND_BY_EVENT_TYPE[type], callId: call.id, callerId };
    return this.deliveryService.queueNotification(this.database, [userId], 'calls', notification);
  }
}
