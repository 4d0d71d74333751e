import { Module } from '@nestjs/common';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { ConversationsModule } from '../conversations/conversations.module.js';
import { DevicesModule } from '../devices/devices.module.js';
import { MailModule } from '../mail/mail.module.js';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { PasswordsModule } from '../passwords/passwords.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminUserListService } from './admin-user-list.service.js';
import { AdminUsersController } from './admin-users.controller.js';
import { AdminUsersRepository } from './admin-users.repository.js';
import { AdminUsersService } from './admin-users.service.js';
import { AdminConversationsController } from './conversations/admin-conversations.controller.js';
import { AdminConversationsRepository } from './conversations/admin-conversations.repository.js';
import { AdminConversationsService } from './conversations/admin-conversations.service.js';
import { AdminGroupsService } from './conversations/admin-groups.service.js';
import { InvitationsRepository } from './invitations.repository.js';
import { InvitationsService } from './invitations.service.js';
import { MemberImportController } from './member-import/member-import.controller.js';
import { MemberImportService } from './member-import/member-import.service.js';
import { OperatorService } from './operator.service.js';
import { OrganisationSettingsController } from './organisation-settings.controller.js';
import { OrganisationSettingsService } from './organisation-settings.service.js';

@Module({
  imports: [
    AuditLogModule,
    ConversationsModule,
    ConversationStoreModule,
    DevicesModule,
    MailModule,
    OrganisationModule,
    PasswordsModule,
    UsersModule,
  ],
  controllers: [
    AdminConversationsController,
    AdminUsersController,
    MemberImportController,
    OrganisationSettingsController,
  ],
  providers: [
    AdminConversationsRepository,
    AdminConversationsService,
    AdminGroupsService,
    AdminUserListService,
    AdminUsersRepository,
    AdminUsersService,
    InvitationsRepository,
    InvitationsService,
    MemberImportService,
    OperatorService,
    OrganisationSettingsService,
  ],
})
export class AdminModule {}
