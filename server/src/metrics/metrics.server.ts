import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import express from 'express';
import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import { collectDefaultMetrics } from 'prom-client';
import { SECOND_MS } from '../common/clock.js';
import { PeriodicTask } from '../common/periodic-task.js';
import { Config } from '../config/config.js';
import { rethrowListenError } from '../errors/operator-error.js';
import { Metrics } from './metrics.js';
import { StateGauges } from './state-gauges.js';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Serves GET /metrics on a port of its own, so that no proxy rule can make it public by mistake. */
@Injectable()
export class MetricsServer implements OnModuleDestroy {
  /** A scrape runs no query, so it also answers while PostgreSQL does not. */
  readonly pollTask = new PeriodicTask('Metrics', POLL_INTERVAL_MS, () => this.gauges.readDatabaseState());
  private server: Server | null = null;

  constructor(
    private readonly config: Config,
    private readonly gauges: StateGauges,
    private readonly metrics: Metrics,
  ) {}

  /** Does nothing without METRICS_PORT. */
  async startListening(): Promise<void> {
    const address = this.config.metricsAddress;
    if (address === null) {
      return;
    }
    const { registry } = this.metrics;
    collectDefaultMetrics({ register: registry });
    await this.pollTask.run();
    this.pollTask.start();
    const app = express();
    app.get('/metrics', async (_request, response) => {
      this.gauges.readNodeState();
      response.setHeader('Content-Type', registry.contentType).end(await registry.metrics());
    });
    this.server = createServer(app).listen(address);
    await once(this.server, 'listening').catch((error: unknown) =>
      rethrowListenError(error, address.port, 'METRICS_PORT'),
    );
  }

  async onModuleDestroy(): Promise<void> {
    this.server?.close();
    await this.pollTask.stop();
  }
}
