import { Module } from '@nestjs/common';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { CallsModule } from '../calls/calls.module.js';
import { ConferencesModule } from '../conferences/conferences.module.js';
import { JanusModule } from '../janus/janus.module.js';
import { MeetingsModule } from '../meetings/meetings.module.js';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { AdminTelephonyController } from './admin-telephony.controller.js';
import { AdminTelephonyService } from './admin-telephony.service.js';
import { CallPhonesController } from './call-phones.controller.js';
import { DialPlanModule } from './dial-plan.module.js';
import { IncomingCallsService } from './incoming-calls.service.js';
import { PhoneLegsService } from './phone-legs.service.js';
import { RegistrationLockRepository } from './registration-lock.repository.js';
import { TelephonyService } from './telephony.service.js';

@Module({
  imports: [
    AuditLogModule,
    CallsModule,
    ConferencesModule,
    DialPlanModule,
    JanusModule,
    MeetingsModule,
    OrganisationModule,
  ],
  controllers: [AdminTelephonyController, CallPhonesController],
  providers: [
    AdminTelephonyService,
    IncomingCallsService,
    PhoneLegsService,
    RegistrationLockRepository,
    TelephonyService,
  ],
})
export class TelephonyModule {}
