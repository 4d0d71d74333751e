import { createProductionDependencies, runWithServices } from '../application.js';
import { environmentSchema } from '../config/config.schemas.js';
import { OperatorError } from '../errors/operator-error.js';
import { KeyRotationService } from '../recovery/key-rotation.service.js';
import { assertKeyCanRotate } from '../recovery/preconditions.js';
import { RecoveryModule } from '../recovery/recovery.module.js';
import { runCommand } from './run-command.js';

function readNewMasterKey(): Buffer {
  // `parseOptions` would repeat the argument, which may be a key, in its message.
  if (process.argv.length > 2) {
    throw new OperatorError(
      'rotate-master-key takes no arguments, because other users can read them: set NEW_MASTER_KEY to a fresh key.',
    );
  }
  const { data: key } = environmentSchema.shape.MASTER_KEY.safeParse(process.env.NEW_MASTER_KEY);
  if (!key) {
    throw new OperatorError(
      'NEW_MASTER_KEY must be 32 bytes in base64: generate it with "openssl rand -base64 32".',
    );
  }
  return key;
}

await runCommand(async () => {
  const newMasterKey = readNewMasterKey();
  const dependencies = createProductionDependencies();
  await assertKeyCanRotate(dependencies.config);
  await runWithServices(
    dependencies,
    (app) => app.get(KeyRotationService).rotateMasterKey(newMasterKey),
    RecoveryModule,
  );
  console.log(
    'Rotated. Set MASTER_KEY to the new key on every node. Earlier backups still need the old key.',
  );
});
