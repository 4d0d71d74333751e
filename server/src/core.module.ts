import { Global, Module, type DynamicModule } from '@nestjs/common';
import { Clock } from './common/clock.js';
import { Config } from './config/config.js';
import { Database } from './database/database.js';
import { JobQueue } from './jobs/job-queue.js';
import { JobsRepository } from './jobs/jobs.repository.js';
import { KeyStore } from './keys/key-store.js';
import { KeysRepository } from './keys/keys.repository.js';
import { Mailer } from './mail/mailer.js';
import { Metrics } from './metrics/metrics.js';
import { NodeBus } from './realtime/node-bus.js';
import { RealtimePublisher } from './realtime/realtime.publisher.js';
import { RealtimeServer } from './realtime/realtime.server.js';
import { UserEvents } from './users/user-events.js';

/** What an entry point hands in. */
export interface Dependencies {
  config: Config;
  clock: Clock;
  mailer: Mailer;
}

const SHARED_PROVIDERS = [
  Database,
  JobQueue,
  KeyStore,
  Metrics,
  NodeBus,
  RealtimePublisher,
  RealtimeServer,
  UserEvents,
];

/** The infrastructure that every module can inject. As a global module it starts first and stops last. */
@Global()
@Module({ providers: [...SHARED_PROVIDERS, JobsRepository, KeysRepository], exports: SHARED_PROVIDERS })
export class CoreModule {
  /** `getDependencies` is not called in Nest's preview mode, which needs no settings. */
  static register(getDependencies: () => Dependencies): DynamicModule {
    return {
      module: CoreModule,
      providers: [
        { provide: Config, useFactory: () => getDependencies().config },
        { provide: Clock, useFactory: () => getDependencies().clock },
        { provide: Mailer, useFactory: () => getDependencies().mailer },
      ],
      exports: [Config, Clock, Mailer],
    };
  }
}
