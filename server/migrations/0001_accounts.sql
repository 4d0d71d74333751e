-- Up Migration

CREATE TABLE organisations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  default_language text NOT NULL,
  plugins_enabled text[] NOT NULL DEFAULT '{}',
  created_at timestamptz NOT NULL
);

-- One server serves one organisation.
CREATE UNIQUE INDEX organisations_singleton_key ON organisations ((true));

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  email text NOT NULL CONSTRAINT users_email_key UNIQUE,
  display_name text COLLATE "und-x-icu" NOT NULL,
  title text,
  department text,
  extension text NOT NULL CONSTRAINT users_extension_key UNIQUE CHECK (extension ~ '^[0-9]{3,6}$'),
  roles text[] NOT NULL CHECK (
    cardinality(roles) > 0 AND roles <@ '{member,admin,auditor}' AND NOT roles @> '{admin,auditor}'
  ),
  active boolean NOT NULL DEFAULT true,
  is_active_member boolean NOT NULL GENERATED ALWAYS AS (active AND 'member' = ANY (roles)) STORED,
  language text NOT NULL,
  -- NULL until the invitation is accepted.
  password_hash text,
  search_vector tsvector NOT NULL DEFAULT '',
  created_at timestamptz NOT NULL
);

CREATE INDEX users_display_name_idx ON users (display_name, id);
CREATE INDEX users_search_vector_idx ON users USING gin (search_vector) WITH (fastupdate = off);

CREATE TABLE devices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  platform text NOT NULL CHECK (platform IN ('ios', 'android', 'web')),
  name text,
  last_seen_at timestamptz NOT NULL,
  created_at timestamptz NOT NULL
);

CREATE INDEX devices_user_id_idx ON devices (user_id);

CREATE TABLE sign_in_challenges (
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  code_hash bytea NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  code_sent_at timestamptz NOT NULL,
  password_checked_at timestamptz NOT NULL
);

CREATE INDEX sign_in_challenges_user_id_idx ON sign_in_challenges (user_id);

-- Invitation and reset links. A user has at most one, so a new link replaces the previous one.
CREATE TABLE password_tokens (
  user_id uuid PRIMARY KEY REFERENCES users,
  token_hash bytea NOT NULL UNIQUE,
  expires_at timestamptz NOT NULL
);

CREATE TABLE throttle_counters (
  key_hash bytea PRIMARY KEY,
  attempt_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

-- One random key per purpose, encrypted with MASTER_KEY.
CREATE TABLE wrapped_keys (
  purpose text PRIMARY KEY,
  wrapped_key bytea NOT NULL
);

-- One row per connected socket, renewed by the node that holds the socket.
CREATE TABLE presence_leases (
  socket_id text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users,
  presence text NOT NULL CHECK (presence IN ('online', 'away')),
  expires_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE INDEX presence_leases_user_id_idx ON presence_leases (user_id);

-- Down Migration

DROP TABLE presence_leases, wrapped_keys, throttle_counters, password_tokens, sign_in_challenges, devices,
  users, organisations;
