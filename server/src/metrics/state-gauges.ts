import { Injectable } from '@nestjs/common';
import { Gauge } from 'prom-client';
import { Database } from '../database/database.js';
import { NodeBus } from '../realtime/node-bus.js';
import { RealtimeServer } from '../realtime/realtime.server.js';
import { Metrics } from './metrics.js';
import { MetricsRepository } from './metrics.repository.js';

/** The metrics that are read from the current state instead of being counted. */
@Injectable()
export class StateGauges {
  private readonly sockets: Gauge;
  private readonly poolConnections: Gauge;
  private readonly poolWaiters: Gauge;
  private readonly redisDisconnected: Gauge;
  private readonly databaseUp: Gauge;
  private readonly dueJobs: Gauge;
  private readonly failedJobs: Gauge;
  private readonly jobDelay: Gauge;
  private readonly invalidFolders: Gauge;

  constructor(
    { registry }: Metrics,
    private readonly database: Database,
    private readonly nodeBus: NodeBus,
    private readonly realtimeServer: RealtimeServer,
    private readonly repository: MetricsRepository,
  ) {
    const createGauge = (name: string, help: string, ...labelNames: string[]): Gauge =>
      new Gauge({ name, help, labelNames, registers: [registry] });
    this.sockets = createGauge('sotto_sockets', 'Signed-in sockets');
    this.poolConnections = createGauge('sotto_database_pool_connections', 'Open connections', 'state');
    this.poolWaiters = createGauge('sotto_database_pool_waiting', 'Queries that wait for a connection');
    this.redisDisconnected = createGauge('sotto_redis_disconnected', '1 while REDIS_URL is unreachable');
    this.databaseUp = createGauge('sotto_database_up', '1 if the last poll of PostgreSQL succeeded');
    this.dueJobs = createGauge('sotto_jobs_due', 'Jobs that wait for a worker', 'task');
    this.failedJobs = createGauge('sotto_jobs_failed', 'Jobs that failed and will be retried', 'task');
    this.jobDelay = createGauge('sotto_job_delay_seconds', 'Time that the oldest due job has waited', 'task');
    this.invalidFolders = createGauge('sotto_archive_invalid_folders', 'Folders whose last check failed');
  }

  readNodeState(): void {
    const { totalCount, idleCount, waitingCount } = this.database.getPoolState();
    this.sockets.set(this.realtimeServer.sockets.sockets.size);
    this.poolConnections.set({ state: 'busy' }, totalCount - idleCount);
    this.poolConnections.set({ state: 'idle' }, idleCount);
    this.poolWaiters.set(waitingCount);
    this.redisDisconnected.set(Number(this.nodeBus.isDisconnected()));
  }

  async readDatabaseState(): Promise<void> {
    try {
      await this.readJobBacklogs();
      this.invalidFolders.set(await this.repository.countInvalidFolders());
      this.databaseUp.set(1);
    } catch (error) {
      this.databaseUp.set(0);
      throw error;
    }
  }

  private async readJobBacklogs(): Promise<void> {
    const backlogs = await this.repository.findJobBacklogs();
    [this.dueJobs, this.failedJobs, this.jobDelay].forEach((gauge) => gauge.reset());
    for (const { task, dueCount, failedCount, delaySeconds } of backlogs) {
      this.dueJobs.set({ task }, dueCount);
      this.failedJobs.set({ task }, failedCount);
      this.jobDelay.set({ task }, delaySeconds);
    }
  }
}
