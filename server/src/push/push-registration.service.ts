import { Injectable } from '@nestjs/common';
import { Database } from '../database/database.js';
import { ApiError } from '../errors/api-error.js';
import { PushRepository } from './push.repository.js';
import type { PushConfig, PushRegistration } from './push.schemas.js';
import { RelaySender } from './relay.sender.js';
import { WebPushSender } from './web-push.sender.js';

@Injectable()
export class PushRegistrationService {
  constructor(
    private readonly database: Database,
    private readonly relay: RelaySender,
    private readonly repository: PushRepository,
    private readonly webPush: WebPushSender,
  ) {}

  getConfig(): PushConfig {
    return {
      hasRelay: this.relay.isEnabled,
      webPushPublicKey: this.webPush.isEnabled ? this.webPush.getPublicKey() : null,
    };
  }

  registerDevice(deviceId: string, registration: PushRegistration): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const platform = await this.repository.findPlatform(transaction, deviceId);
      if (platform === null) {
        throw new ApiError('token_invalid', `device ${deviceId} has signed out`);
      }
      const sender = platform === 'web' ? this.webPush : this.relay;
      sender.assertValidEndpoint(registration.pushEndpoint);
      // After an offline sign-out, the previous account's device still has this endpoint.
      await this.repository.clearEndpoints(transaction, [registration.pushEndpoint]);
      await this.repository.updateRegistration(transaction, deviceId, registration);
    });
  }
}
