import { Module } from '@nestjs/common';
import { DevicesModule } from '../devices/devices.module.js';
import { MailModule } from '../mail/mail.module.js';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { PasswordsModule } from '../passwords/passwords.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminUsersController } from './admin-users.controller.js';
import { AdminUsersService } from './admin-users.service.js';
import { OperatorService } from './operator.service.js';

@Module({
  imports: [DevicesModule, MailModule, OrganisationModule, PasswordsModule, UsersModule],
  controllers: [AdminUsersController],
  providers: [AdminUsersService, OperatorService],
})
export class AdminModule {}
