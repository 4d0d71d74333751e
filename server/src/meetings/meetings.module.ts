import { Module } from '@nestjs/common';
import { CallsModule } from '../calls/calls.module.js';
import { MailModule } from '../mail/mail.module.js';
import { PushModule } from '../push/push.module.js';
import { ThrottleModule } from '../throttle/throttle.module.js';
import { UsersModule } from '../users/users.module.js';
import { MeetingJoinService } from './meeting-join.service.js';
import { MeetingMailService } from './meeting-mail.service.js';
import { MeetingReminderService } from './meeting-reminder.service.js';
import { MeetingsController } from './meetings.controller.js';
import { MeetingsRepository } from './meetings.repository.js';
import { MeetingsService } from './meetings.service.js';

@Module({
  imports: [CallsModule, MailModule, PushModule, ThrottleModule, UsersModule],
  controllers: [MeetingsController],
  providers: [
    MeetingJoinService,
    MeetingMailService,
    MeetingReminderService,
    MeetingsRepository,
    MeetingsService,
  ],
  exports: [MeetingJoinService],
})
export class MeetingsModule {}
