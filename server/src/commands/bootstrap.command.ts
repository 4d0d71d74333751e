import { z } from 'zod';
import { OperatorService } from '../admin/operator.service.js';
import { createProductionDependencies, runWithServices } from '../application.js';
import { JobQueue } from '../jobs/job-queue.js';
import { emailSchema, extensionSchema, languageSchema, nameSchema } from '../users/users.schemas.js';
import { parseOptions } from './parse-options.js';
import { runCommand } from './run-command.js';

const USAGE =
  'npm run bootstrap -- --org-name NAME --admin-email EMAIL --admin-name NAME [--admin-extension DIGITS] [--language TAG]';

const optionsSchema = z.object({
  'org-name': nameSchema,
  'admin-email': emailSchema,
  'admin-name': nameSchema,
  'admin-extension': extensionSchema.default('100'),
  language: languageSchema.default('en'),
});

await runCommand(async () => {
  const options = parseOptions(optionsSchema, USAGE);
  const organisation = { name: options['org-name'], defaultLanguage: options.language };
  const admin = {
    email: options['admin-email'],
    displayName: options['admin-name'],
    extension: options['admin-extension'],
  };
  await runWithServices(createProductionDependencies(), async (app) => {
    const link = await app.get(OperatorService).bootstrapOrganisation(organisation, admin);
    console.log(`Created ${organisation.name}. ${admin.email} chooses a password at:\n${link}`);
    await app.get(JobQueue).runDueJobs();
  });
});
