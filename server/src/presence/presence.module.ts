import { Module } from '@nestjs/common';
import { PresenceLeasesService } from './presence-leases.service.js';
import { PresenceSubscriptionsService } from './presence-subscriptions.service.js';
import { PresenceGateway } from './presence.gateway.js';
import { PresenceRepository } from './presence.repository.js';

@Module({
  providers: [PresenceGateway, PresenceLeasesService, PresenceRepository, PresenceSubscriptionsService],
})
export class PresenceModule {}
