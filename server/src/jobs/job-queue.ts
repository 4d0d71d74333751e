import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  parseCronItems,
  run,
  runOnce,
  type CronItem,
  type Runner,
  type RunnerOptions,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import { EventEmitter } from 'node:events';
import type { Pool } from 'pg';
import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Config } from '../config/config.js';
import type { Queryable } from '../database/database.js';
import { createPool } from '../database/pool.js';
import { jobLogger } from './job-logger.js';
import { JobsRepository } from './jobs.repository.js';

export const HOURLY_SCHEDULE = '17 * * * *';

const WORKER_COUNT = 3;
/** One connection listens for new jobs; the workers share the others. */
const POOL_SIZE = 3;
const RESTART_INTERVAL_MS = 5 * SECOND_MS;
const LEASE_RENEWAL_INTERVAL_MS = 30 * SECOND_MS;

type TaskHandler = (payload: unknown) => Promise<void>;

/** Durable background jobs. A job runs on one node and is retried with backoff until it succeeds. */
@Injectable()
export class JobQueue implements BeforeApplicationShutdown {
  readonly leaseTask = new PeriodicTask('JobLeases', LEASE_RENEWAL_INTERVAL_MS, () => this.updateLeases());
  private readonly taskList: TaskList = {};
  private readonly cronItems: CronItem[] = [];
  private readonly supervisor = new PeriodicTask(JobQueue.name, RESTART_INTERVAL_MS, () =>
    this.ensureRunner(),
  );
  private readonly pool: Pool;
  private runner: Runner | null = null;
  private workerPoolId: string | null = null;

  constructor(
    config: Config,
    private readonly repository: JobsRepository,
  ) {
    this.pool = createPool({ connectionString: config.databaseUrl, max: POOL_SIZE });
  }

  /** Call this in `onModuleInit`. */
  registerTask(taskName: string, handler: TaskHandler): void {
    this.taskList[taskName] = handler;
  }

  /** Registers a task that runs at `schedule`, a cron pattern in UTC. */
  scheduleTask(taskName: string, schedule: string, handler: TaskHandler): void {
    this.registerTask(taskName, handler);
    this.cronItems.push({ task: taskName, match: schedule });
  }

  /** Adds a job that exists only if `transaction` commits. A lower `priority` runs first. */
  async addJob(
    transaction: Queryable,
    taskName: string,
    payload: object,
    priority: number,
    runAt?: Date,
  ): Promise<void> {
    await this.repository.insertJob(transaction, { taskName, payload, priority, runAt });
  }

  async startWorkers(): Promise<void> {
    await this.ensureRunner();
    this.supervisor.start();
    this.leaseTask.start();
  }

  /** Runs the jobs that are due, then returns. Commands use it in place of `startWorkers`. */
  async runDueJobs(): Promise<void> {
    await runOnce(this.getRunnerOptions());
  }

  async beforeApplicationShutdown(): Promise<void> {
    await this.supervisor.stop();
    await this.runner?.stop();
    await this.leaseTask.stop();
    await this.pool.end();
  }

  private getRunnerOptions(): RunnerOptions {
    return {
      pgPool: this.pool,
      taskList: this.taskList,
      logger: jobLogger,
      noHandleSignals: true,
      // Only the batched paths retry. Without them, a job that ends during an outage crashes the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    };
  }

  /** Left to graphile-worker, the jobs of a killed node would stay locked for four hours. */
  private async updateLeases(): Promise<void> {
    if (this.workerPoolId !== null) {
      await this.repository.renewLease(this.workerPoolId);
    }
    await this.repository.unlockOrphanedJobs();
  }

  /** graphile-worker stops its runner after a long database outage, so the supervisor starts another. */
  private async ensureRunner(): Promise<void> {
    if (this.runner) {
      return;
    }
    const events: WorkerEvents = new EventEmitter();
    events.once('pool:create', ({ workerPool }) => {
      this.workerPoolId = workerPool.id;
    });
    this.runner = await run({
      ...this.getRunnerOptions(),
      events,
      concurrency: WORKER_COUNT,
      parsedCronItems: parseCronItems(this.cronItems),
    });
    this.runner.events.once('stop', () => {
      this.runner = null;
    });
  }
}
