import { Logger } from '@nestjs/common';
import { createApplication, createProductionDependencies, startApplication } from './application.js';
import { runCommand } from './commands/run-command.js';
import { SECOND_MS } from './common/clock.js';
import { ShutdownService } from './health/shutdown.service.js';
import { JsonLogger } from './logging/json-logger.js';

/** The time for jobs and shutdown hooks after the last connection was closed. */
const EXIT_TIMEOUT_MS = 10 * SECOND_MS;

const logger = new Logger('Server');

function exitWithError(error: unknown): never {
  logger.fatal(error);
  process.exit(1);
}

/** The listeners stay, so that a repeated signal does not end the process during its shutdown. */
function waitForStopSignal(): Promise<NodeJS.Signals> {
  return new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
}

await runCommand(async () => {
  const dependencies = createProductionDependencies();
  const { logLevel, shutdownDelayMs, shutdownTimeoutMs } = dependencies.config;
  Logger.overrideLogger(new JsonLogger(logLevel));
  // Node would print the error's properties, which can hold a database row.
  process.on('uncaughtException', exitWithError);
  const app = await createApplication(dependencies);
  await startApplication(app);
  const stopSignal = waitForStopSignal();
  logger.log(`listening on ${await app.getUrl()}`);

  logger.log(`shutting down on ${await stopSignal}`);
  const timeoutMs = shutdownDelayMs + shutdownTimeoutMs + EXIT_TIMEOUT_MS;
  setTimeout(() => exitWithError(`shutdown did not finish within ${timeoutMs} ms`), timeoutMs);
  await app.get(ShutdownService).shutDownApplication(app);
  process.exit(0);
});
