-- Up Migration

-- A plug-in has a row once it is set up. organisations.plugins_enabled lists those that are on.
CREATE TABLE plugins (
  provider text PRIMARY KEY,
  name text NOT NULL,
  address jsonb NOT NULL
);

CREATE TABLE plugin_links (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  provider text NOT NULL REFERENCES plugins,
  account_label text NOT NULL,
  encrypted_password bytea NOT NULL,
  connected_at timestamptz NOT NULL,
  -- When the provider last rejected the stored credentials.
  rejected_at timestamptz,
  UNIQUE (user_id, provider)
);

CREATE TABLE plugin_transfers (
  user_id uuid NOT NULL REFERENCES users,
  -- Chosen by the client, so that a repeated request finds the transfer that it started.
  id uuid NOT NULL,
  -- Changes at each restart, which keeps a superseded attempt from writing.
  attempt_id uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  state text NOT NULL DEFAULT 'running'
    CHECK (state IN ('running', 'cancelling', 'completed', 'cancelled', 'failed')),
  progress real NOT NULL DEFAULT 0,
  result jsonb,
  error_code text,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);

-- Keeps two simultaneous saves from choosing the same file on a drive.
CREATE TABLE plugin_file_reservations (
  url_hash bytea PRIMARY KEY,
  attempt_id uuid NOT NULL REFERENCES plugin_transfers (attempt_id) ON UPDATE CASCADE ON DELETE CASCADE
);

CREATE INDEX plugin_file_reservations_attempt_id_idx ON plugin_file_reservations (attempt_id);

-- Down Migration

DROP TABLE plugin_file_reservations, plugin_transfers, plugin_links, plugins;
