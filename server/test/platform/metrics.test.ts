import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { assert, describe, expect, it, vi } from 'vitest';
import { IntegrityJobs } from '../../src/archive/integrity/integrity-jobs.js';
import { MetricsRepository } from '../../src/metrics/metrics.repository.js';
import { MetricsServer } from '../../src/metrics/metrics.server.js';
import { StateGauges } from '../../src/metrics/state-gauges.js';
import { useArchiveFixture } from '../archive/archive-fixture.js';
import { createDirectChat } from '../messaging/participants.js';
import { findFreePort } from '../support/free-port.js';
import { useTestServer } from '../support/test-server.js';

const port = await findFreePort();
const server = useTestServer({ metricsAddress: { host: '127.0.0.1', port } });
const archive = useArchiveFixture(server);

async function scrapeMetrics() {
  return (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
}

async function readMetric(series: string) {
  const line = (await scrapeMetrics()).split('\n').find((candidate) => candidate.startsWith(`${series} `));
  assert(line, `the scrape has no series ${series}`);
  return Number(line.slice(series.length));
}

function findMetricNames(text: string, pattern = /\b(?:sotto|nodejs|process)_[a-z\d_]+/g) {
  return [...new Set(text.match(pattern))];
}

function readRepositoryFile(path: string) {
  return readFile(new URL(`../../../${path}`, import.meta.url), 'utf8');
}

describe('metrics', () => {
  it('are not served on the public port', async () => {
    await server.api.get('/metrics').expect(404);
  });

  it('name METRICS_PORT when it is in use', async () => {
    await expect(server.startNode()).rejects.toThrow('set METRICS_PORT to another');
  });

  it('count requests by route pattern, never by path', async () => {
    const id = randomUUID();

    await server.api.get(`/meetings/${id}`);
    await server.api.get(`/${id}`);

    expect(
      await readMetric('sotto_http_requests_total{method="GET",route="/meetings/:id",status="401"}'),
    ).toBe(1);
    expect(await scrapeMetrics()).not.toContain(id);
  });

  it('count sockets', async () => {
    const initialCount = await readMetric('sotto_sockets');

    await createDirectChat(server);

    expect(await readMetric('sotto_sockets')).toBe(initialCount + 2);
  });

  it('count only the accepted sends', async () => {
    const { alice } = await createDirectChat(server);
    const initialCount = await readMetric('sotto_message_sends_total');

    await alice.sendNumbers(1, 3);
    await alice.emitText('');

    expect(await readMetric('sotto_message_sends_total')).toBe(initialCount + 3);
  });

  it('count refused socket events by error code', async () => {
    const series = 'sotto_socket_errors_total{code="validation_failed"}';
    const { alice } = await createDirectChat(server);
    // The series is absent until its first event.
    await alice.emitText('');
    const initialCount = await readMetric(series);

    await alice.emitText('');

    expect(await readMetric(series)).toBe(initialCount + 1);
  });

  it('show a connection that is in use', async () => {
    const busyCount = await server.database.runTransaction(() =>
      readMetric('sotto_database_pool_connections{state="busy"}'),
    );

    expect(busyCount).toBeGreaterThan(0);
  });

  it('show a job that no worker takes', async () => {
    await server.database.query(
      "SELECT graphile_worker.add_job('unknown', run_at => now() - interval '1 hour')",
    );

    await server.app.get(MetricsServer).pollTask.run();

    expect(await readMetric('sotto_jobs_due{task="unknown"}')).toBe(1);
    expect(await readMetric('sotto_job_delay_seconds{task="unknown"}')).toBeGreaterThanOrEqual(3600);
  });

  it('show a failed integrity check', async () => {
    const { folderId } = await archive.createArchivedGroup();
    await archive.runAsSuperuser("UPDATE archive_entries SET body = 'changed' WHERE folder_id = $1", [
      folderId,
    ]);

    await server.app.get(IntegrityJobs).checkArchive();
    await server.app.get(MetricsServer).pollTask.run();

    expect(await readMetric('sotto_archive_invalid_folders')).toBe(1);
    expect(await readMetric('sotto_archive_integrity_failures_total')).toBeGreaterThan(0);
  });

  it('show a failed poll of the database', async () => {
    vi.spyOn(server.app.get(MetricsRepository), 'findJobBacklogs').mockRejectedValueOnce(
      new Error('timeout'),
    );

    await expect(server.app.get(StateGauges).readDatabaseState()).rejects.toThrow('timeout');

    expect(await readMetric('sotto_database_up')).toBe(0);
  });

  it('include every one that an alert rule uses', async () => {
    const alertNames = findMetricNames(await readRepositoryFile('deploy/prometheus/alerts.yml'));

    expect(findMetricNames(await scrapeMetrics())).toEqual(expect.arrayContaining(alertNames));
  });

  it('are all documented', async () => {
    const names = findMetricNames(await scrapeMetrics(), /(?<=# TYPE )sotto_\w+/g);

    expect(findMetricNames(await readRepositoryFile('docs/monitoring.md'))).toEqual(
      expect.arrayContaining(names),
    );
  });
});
