-- Up Migration

-- NULL until archiving is first turned on.
ALTER TABLE conversations ADD COLUMN archiving_changed_at timestamptz;

CREATE VIEW conversation_names AS
SELECT conversations.id AS conversation_id, coalesce(
  conversations.title,
  least(first.display_name, second.display_name) || ', ' || greatest(first.display_name, second.display_name)
) AS name
FROM conversations
  LEFT JOIN users AS first ON first.id = direct_member_ids[1]
  LEFT JOIN users AS second ON second.id = direct_member_ids[2];

-- Every append updates this row, so its pages keep free space and no updated column is indexed.
CREATE TABLE archive_folders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL UNIQUE REFERENCES conversations,
  type text NOT NULL,
  name text COLLATE "und-x-icu" NOT NULL,
  search_vector tsvector NOT NULL,
  created_at timestamptz NOT NULL,
  -- The number, hash and time of the last entry. The first entry follows 32 zero bytes.
  entry_count integer NOT NULL DEFAULT 0,
  head_hash bytea NOT NULL DEFAULT decode(repeat('00', 32), 'hex'),
  last_entry_at timestamptz NOT NULL,
  -- The entry_count that the checkpoint job last saw. It selects that job's work and proves nothing.
  processed_entry_count integer NOT NULL DEFAULT 0,
  last_check jsonb
) WITH (fillfactor = 50);

CREATE INDEX archive_folders_name_idx ON archive_folders ((type = 'direct'), name, id);

-- Everyone who was a member while archiving was on, and every admin who caused an entry.
CREATE TABLE archive_participants (
  folder_id uuid NOT NULL REFERENCES archive_folders,
  user_id uuid NOT NULL REFERENCES users,
  was_member boolean NOT NULL,
  PRIMARY KEY (folder_id, user_id)
);

CREATE INDEX archive_participants_user_id_idx ON archive_participants (user_id);

-- The hash covers the columns from version to previous_hash. Times have the precision at which they are hashed.
CREATE TABLE archive_entries (
  id bigint PRIMARY KEY GENERATED ALWAYS AS IDENTITY,
  version smallint NOT NULL,
  folder_id uuid NOT NULL REFERENCES archive_folders,
  entry_number integer NOT NULL,
  action text NOT NULL,
  message_id uuid NOT NULL,
  sender_id uuid NOT NULL,
  sender_name text NOT NULL,
  sender_email text NOT NULL,
  kind text NOT NULL,
  body text,
  attachment_key text,
  details jsonb NOT NULL,
  created_at timestamptz(3) NOT NULL,
  recorded_at timestamptz(3) NOT NULL,
  previous_hash bytea NOT NULL,
  hash bytea NOT NULL,
  -- This reference is what keeps an archived file from being removed.
  attachment_id uuid REFERENCES attachments,
  search_vector tsvector NOT NULL,
  UNIQUE (folder_id, entry_number)
);

CREATE INDEX archive_entries_time_idx ON archive_entries (folder_id, recorded_at);
CREATE INDEX archive_entries_message_id_idx ON archive_entries (message_id) WHERE action IN ('sent', 'edited');
CREATE INDEX archive_entries_attachment_id_idx ON archive_entries (attachment_id) WHERE attachment_id IS NOT NULL;
CREATE INDEX archive_entries_search_idx ON archive_entries USING gin (search_vector);
CREATE INDEX archive_entries_gap_idx ON archive_entries (folder_id, entry_number)
  WHERE details #>> '{systemEvent,type}' = 'archiving_disabled';

CREATE FUNCTION reject_archive_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is part of the archive: % is not allowed', TG_TABLE_NAME, TG_OP;
END
$$;

CREATE TRIGGER archive_entries_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON archive_entries
  FOR EACH STATEMENT EXECUTE FUNCTION reject_archive_change();
CREATE TRIGGER archive_folders_permanent BEFORE DELETE OR TRUNCATE ON archive_folders
  FOR EACH STATEMENT EXECUTE FUNCTION reject_archive_change();
CREATE TRIGGER archive_participants_permanent BEFORE DELETE OR TRUNCATE ON archive_participants
  FOR EACH STATEMENT EXECUTE FUNCTION reject_archive_change();

-- Down Migration

DROP TABLE archive_entries, archive_participants, archive_folders;
DROP FUNCTION reject_archive_change;
DROP VIEW conversation_names;
ALTER TABLE conversations DROP COLUMN archiving_changed_at;
