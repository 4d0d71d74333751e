import { Module } from '@nestjs/common';
import { ThrottleModule } from '../throttle/throttle.module.js';
import { UsersModule } from '../users/users.module.js';
import { DialPlanService } from './dial-plan.service.js';
import { TelephonyRepository } from './telephony.repository.js';

/** The part of telephony that calls depend on. `TelephonyModule` depends on calls in turn. */
@Module({
  imports: [ThrottleModule, UsersModule],
  providers: [DialPlanService, TelephonyRepository],
  exports: [DialPlanService, TelephonyRepository],
})
export class DialPlanModule {}
