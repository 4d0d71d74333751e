import { Injectable } from '@nestjs/common';
import { Counter, Histogram, Registry } from 'prom-client';

/** What this node counts. A label takes its values from a fixed set, never from a request. */
@Injectable()
export class Metrics {
  readonly registry = new Registry();

  readonly requests = new Counter({
    name: 'sotto_http_requests_total',
    help: 'Finished HTTP requests',
    labelNames: ['method', 'route', 'status'],
    registers: [this.registry],
  });

  readonly requestDuration = new Histogram({
    name: 'sotto_http_request_duration_seconds',
    help: 'Time from the request headers to the end of the response',
    labelNames: ['route'],
    buckets: [0.005, 0.025, 0.1, 0.25, 1, 5, 30],
    registers: [this.registry],
  });

  readonly messageSends = new Counter({
    name: 'sotto_message_sends_total',
    help: 'Sends in committed batches, including retries and refused sends',
    registers: [this.registry],
  });

  readonly socketErrors = new Counter({
    name: 'sotto_socket_errors_total',
    help: 'Socket events that were answered with an error',
    labelNames: ['code'],
    registers: [this.registry],
  });

  readonly statements = new Counter({
    name: 'sotto_database_statements_total',
    help: 'SQL statements, without those of the job queue',
    registers: [this.registry],
  });

  readonly integrityFailures = new Counter({
    name: 'sotto_archive_integrity_failures_total',
    help: 'Archive folders that a scheduled check found altered, missing or unreadable',
    registers: [this.registry],
  });
}
