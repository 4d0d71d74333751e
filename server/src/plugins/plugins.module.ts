import { Module } from '@nestjs/common';
import { AttachmentsModule } from '../attachments/attachments.module.js';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { ConversationStoreModule } from '../conversation-store/conversation-store.module.js';
import { OrganisationModule } from '../organisation/organisation.module.js';
import { ThrottleModule } from '../throttle/throttle.module.js';
import { UsersModule } from '../users/users.module.js';
import { AdminPluginsController } from './admin-plugins.controller.js';
import { AdminPluginsService } from './admin-plugins.service.js';
import { DrivesController } from './drives/drives.controller.js';
import { DrivesService } from './drives/drives.service.js';
import { MailboxController } from './mail/mailbox.controller.js';
import { MailboxService } from './mail/mailbox.service.js';
import { PluginLinksController } from './plugin-links.controller.js';
import { PluginLinksService } from './plugin-links.service.js';
import { PluginsRepository } from './plugins.repository.js';
import { FileImportService } from './transfers/file-import.service.js';
import { MessageExportService } from './transfers/message-export.service.js';
import { TransferRunner } from './transfers/transfer-runner.js';
import { TransfersController } from './transfers/transfers.controller.js';
import { TransfersRepository } from './transfers/transfers.repository.js';
import { TransfersService } from './transfers/transfers.service.js';

@Module({
  imports: [
    AttachmentsModule,
    AuditLogModule,
    ConversationStoreModule,
    OrganisationModule,
    ThrottleModule,
    UsersModule,
  ],
  controllers: [
    AdminPluginsController,
    DrivesController,
    MailboxController,
    PluginLinksController,
    TransfersController,
  ],
  providers: [
    AdminPluginsService,
    DrivesService,
    FileImportService,
    MailboxService,
    MessageExportService,
    PluginLinksService,
    PluginsRepository,
    TransferRunner,
    TransfersRepository,
    TransfersService,
  ],
})
export class PluginsModule {}
