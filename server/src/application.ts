import type { INestApplicationContext } from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestExpressApplication } from '@nestjs/platform-express';
import { AppModule } from './app.module.js';
import { SystemClock } from './common/clock.js';
import { Config, loadConfig } from './config/config.js';
import { prepareStorageDirectory, readTlsFiles } from './config/configured-files.js';
import type { Dependencies } from './core.module.js';
import { migrateDatabase } from './database/migrate.js';
import { rethrowListenError } from './errors/operator-error.js';
import { ShutdownService } from './health/shutdown.service.js';
import { BacklogExpressAdapter } from './http/backlog-express.adapter.js';
import { configureHttp } from './http/configure-http.js';
import { JobQueue } from './jobs/job-queue.js';
import { SmtpMailer } from './mail/smtp-mailer.js';
import { MetricsServer } from './metrics/metrics.server.js';
import { RealtimeAdapter } from './realtime/realtime.adapter.js';

export function createProductionDependencies(): Dependencies {
  const config = loadConfig(process.env);
  return { config, clock: new SystemClock(), mailer: new SmtpMailer(config) };
}

/** Migrates the database and returns the application, which does not listen yet. */
export async function createApplication(dependencies: Dependencies): Promise<NestExpressApplication> {
  const { config } = dependencies;
  const httpsOptions = await readTlsFiles(config);
  await prepareStorageDirectory(config);
  await migrateDatabase(config.databaseUrl);
  const app = await NestFactory.create<NestExpressApplication>(
    AppModule.register(() => dependencies),
    new BacklogExpressAdapter(),
    { abortOnError: false, bodyParser: false, httpsOptions },
  );
  configureHttp(app, config);
  app.useWebSocketAdapter(new RealtimeAdapter(app));
  app.get(ShutdownService).trackConnections(app.getHttpServer());
  return app;
}

/** Starts listening and running jobs. A failed start closes `app`. */
export async function startApplication(app: NestExpressApplication): Promise<void> {
  const { port, listenHost } = app.get(Config);
  try {
    await (listenHost === null ? app.listen(port) : app.listen(port, listenHost));
    await app.get(JobQueue).startWorkers();
    await app.get(MetricsServer).startListening();
  } catch (error) {
    await app.close();
    rethrowListenError(error, port);
  }
}

/** Migrates the database and runs `callback` with the application's services, without listening. */
export async function runWithServices(
  dependencies: Dependencies,
  callback: (app: INestApplicationContext) => Promise<void>,
  rootModule: Pick<typeof AppModule, 'register'> = AppModule,
): Promise<void> {
  await migrateDatabase(dependencies.config.databaseUrl);
  const app = await NestFactory.createApplicationContext(
    rootModule.register(() => dependencies),
    { abortOnError: false },
  );
  try {
    await callback(app);
  } finally {
    await app.close();
  }
}
