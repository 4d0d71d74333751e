import { Module, type DynamicModule } from '@nestjs/common';
import { ArchiveModule } from '../archive/archive.module.js';
import { AuditLogModule } from '../audit-log/audit-log.module.js';
import { CoreModule, type Dependencies } from '../core.module.js';
import { KeyRotationService } from './key-rotation.service.js';
import { RecoveryRepository } from './recovery.repository.js';
import { RestoreService } from './restore.service.js';

/**
 * The root module of the recovery commands. `AppModule` would start the call timers, which append to the
 * archive before it has been compared with its checkpoints.
 */
@Module({
  imports: [ArchiveModule, AuditLogModule],
  providers: [KeyRotationService, RecoveryRepository, RestoreService],
})
export class RecoveryModule {
  static register(getDependencies: () => Dependencies): DynamicModule {
    return { module: RecoveryModule, imports: [CoreModule.register(getDependencies)] };
  }
}
