import { ConsoleLogger, Logger } from '@nestjs/common';
import { createApplication, createProductionDependencies, startApplication } from './application.js';
import { runCommand } from './commands/run-command.js';

await runCommand(async () => {
  Logger.overrideLogger(new ConsoleLogger({ json: true, logLevels: ['log', 'warn', 'error', 'fatal'] }));
  const app = await createApplication(createProductionDependencies());
  app.enableShutdownHooks(['SIGINT', 'SIGTERM'], { useProcessExit: true });
  await startApplication(app);
  Logger.log(`listening on ${await app.getUrl()}`, 'Server');
});
