-- Up Migration

-- One row for each running graphile-worker pool. The jobs of a pool without a current row are unlocked.
CREATE TABLE job_leases (
  worker_pool_id text PRIMARY KEY,
  expires_at timestamptz NOT NULL
);

-- Down Migration

DROP TABLE job_leases;
