import { z } from 'zod';
import { createProductionDependencies, runWithServices } from '../application.js';
import type { RestoreReport } from '../archive/restores/restore-recorder.js';
import { OperatorError } from '../errors/operator-error.js';
import { RecoveryModule } from '../recovery/recovery.module.js';
import { assertRestoreCanComplete } from '../recovery/preconditions.js';
import { RestoreService } from '../recovery/restore.service.js';
import { parseOptions } from './parse-options.js';
import { runCommand } from './run-command.js';

function formatReport({ restore, unconfirmedEntryCount }: RestoreReport): string {
  const { from, until, lostEntryCount, lostFileCount, lostFolders } = restore;
  return [
    'Every session, one-time code, invitation link and reset link has expired.',
    `The archive and the audit log state that the period from ${from} to ${until} was lost.`,
    `Signed archive entries lost: ${lostEntryCount}`,
    `Archive entries that no checkpoint confirms: ${unconfirmedEntryCount}`,
    `Archive folders lost: ${lostFolders.length}`,
    `Archived files lost: ${lostFileCount}`,
    'Start the nodes, then repeat the changes to accounts, passwords and archiving of that period.',
  ].join('\n');
}

await runCommand(async () => {
  parseOptions(z.object({}), 'npm run complete-restore');
  const dependencies = createProductionDependencies();
  await assertRestoreCanComplete(dependencies.config);
  await runWithServices(
    dependencies,
    async (app) => {
      const report = await app.get(RestoreService).completeRestore();
      console.log(formatReport(report));
      const { failedFolders } = report;
      if (failedFolders.length > 0) {
        throw new OperatorError(
          [
            'The restore is complete, but it does not explain why these folders fail the integrity check:',
            ...failedFolders.map(({ name, failedEntryNumber }) => `${name}: entry ${failedEntryNumber}`),
          ].join('\n'),
        );
      }
    },
    RecoveryModule,
  );
});
