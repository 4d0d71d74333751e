import { Module } from '@nestjs/common';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { DevicesModule } from '../devices/devices.module.js';
import { MailModule } from '../mail/mail.module.js';
import { ThrottleModule } from '../throttle/throttle.module.js';
import { UsersModule } from '../users/users.module.js';
import { PasswordLinksService } from './password-links.service.js';
import { PasswordTokensRepository } from './password-tokens.repository.js';
import { PasswordsController } from './passwords.controller.js';
import { PasswordsService } from './passwords.service.js';

@Module({
  imports: [AuditLogModule, DevicesModule, MailModule, ThrottleModule, UsersModule],
  controllers: [PasswordsController],
  providers: [PasswordLinksService, PasswordsService, PasswordTokensRepository],
  exports: [PasswordLinksService],
})
export class PasswordsModule {}
