import { z } from 'zod';
import { OperatorService } from '../admin/operator.service.js';
import { createProductionDependencies, runWithServices } from '../application.js';
import { emailSchema } from '../users/users.schemas.js';
import { parseOptions } from './parse-options.js';
import { runCommand } from './run-command.js';

await runCommand(async () => {
  const { email } = parseOptions(z.object({ email: emailSchema }), 'npm run reset-password -- --email EMAIL');
  await runWithServices(createProductionDependencies(), async (app) => {
    const link = await app.get(OperatorService).createResetLink(email);
    console.log(`${email} chooses a new password at:\n${link}`);
  });
});
