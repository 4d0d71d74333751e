import { Module, type DynamicModule } from '@nestjs/common';
import { APP_FILTER, APP_PIPE } from '@nestjs/core';
import { AccessModule } from './access/access.module.js';
import { AdminModule } from './admin/admin.module.js';
import { ArchiveModule } from './archive/archive.module.js';
import { AuthModule } from './auth/auth.module.js';
import { CallsModule } from './calls/calls.module.js';
import { CoreModule, type Dependencies } from './core.module.js';
import { DevicesModule } from './devices/devices.module.js';
import { HttpExceptionFilter } from './errors/http-exception.filter.js';
import { createValidationPipe } from './errors/validation.pipe.js';
import { HealthModule } from './health/health.module.js';
import { MapsModule } from './maps/maps.module.js';
import { MeetingsModule } from './meetings/meetings.module.js';
import { MessagingModule } from './messaging.module.js';
import { MetricsModule } from './metrics/metrics.module.js';
import { OrganisationModule } from './organisation/organisation.module.js';
import { PasswordsModule } from './passwords/passwords.module.js';
import { PluginsModule } from './plugins/plugins.module.js';
import { PresenceModule } from './presence/presence.module.js';
import { PushModule } from './push/push.module.js';
import { ServiceStatusModule } from './service-status/service-status.module.js';
import { TelephonyModule } from './telephony/telephony.module.js';
import { UsersModule } from './users/users.module.js';

@Module({
  imports: [
    AccessModule,
    OrganisationModule,
    AuthModule,
    PasswordsModule,
    DevicesModule,
    UsersModule,
    AdminModule,
    ArchiveModule,
    PluginsModule,
    PresenceModule,
    MessagingModule,
    CallsModule,
    MeetingsModule,
    TelephonyModule,
    PushModule,
    MapsModule,
    ServiceStatusModule,
    HealthModule,
    MetricsModule,
  ],
  providers: [
    { provide: APP_FILTER, useClass: HttpExceptionFilter },
    { provide: APP_PIPE, useFactory: createValidationPipe },
  ],
})
export class AppModule {
  static register(getDependencies: () => Dependencies): DynamicModule {
    return { module: AppModule, imports: [CoreModule.register(getDependencies)] };
  }
}
