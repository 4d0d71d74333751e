-- Up Migration

ALTER TABLE organisations
  ADD COLUMN archive_new_conversations boolean NOT NULL DEFAULT false,
  -- The area of the bundled map tiles.
  ADD COLUMN default_map_area jsonb NOT NULL DEFAULT '{"lat": 37.7664, "lng": -122.4481, "zoom": 15}';

ALTER TABLE users ADD COLUMN email_changed_at timestamptz;

ALTER TABLE conversations ADD COLUMN title_search_vector tsvector NOT NULL DEFAULT '';

-- Imported accounts whose invitation has not been mailed yet.
CREATE TABLE pending_invitations (
  user_id uuid PRIMARY KEY REFERENCES users
);

CREATE TABLE audit_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  created_at timestamptz NOT NULL,
  -- NULL for an operator's command and for a sign-in with an unknown username.
  actor_id uuid REFERENCES users,
  -- The actor's name and address at created_at.
  actor_name text,
  actor_email text,
  ip_address text,
  category text NOT NULL,
  event jsonb NOT NULL,
  search_vector tsvector NOT NULL
);

CREATE INDEX audit_entries_category_idx ON audit_entries (category, id);
CREATE INDEX audit_entries_created_at_idx ON audit_entries (created_at);
CREATE INDEX audit_entries_search_idx ON audit_entries USING gin (search_vector);

CREATE FUNCTION reject_audit_entry_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'audit_entries is insert-only: % is not allowed', TG_OP;
END
$$;

CREATE TRIGGER audit_entries_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON audit_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_audit_entry_change();

-- Down Migration

DROP TABLE audit_entries, pending_invitations;
DROP FUNCTION reject_audit_entry_change;
ALTER TABLE conversations DROP COLUMN title_search_vector;
ALTER TABLE users DROP COLUMN email_changed_at;
ALTER TABLE organisations DROP COLUMN archive_new_conversations, DROP COLUMN default_map_area;
