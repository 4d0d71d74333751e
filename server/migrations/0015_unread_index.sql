-- Up Migration

-- The chat list counts unread messages from this index alone.
ALTER TABLE messages
  DROP CONSTRAINT messages_conversation_id_sequence_key,
  ADD CONSTRAINT messages_conversation_id_sequence_key UNIQUE (conversation_id, sequence)
    INCLUDE (sender_id, kind, deleted_at);

-- An index-only scan reads the rows that were inserted since the last vacuum: by default up to a fifth of the table.
ALTER TABLE messages SET (autovacuum_vacuum_insert_scale_factor = 0.01);

-- Partial, so that a message without a mention does not write it.
CREATE INDEX messages_with_mention_idx ON messages (conversation_id, sequence) WHERE mentions <> '[]';

-- For a language with its own alphabetical order, the directory sorts the names from this index alone.
CREATE INDEX users_directory_idx ON users (display_name, id) WHERE is_active_member;

-- Admin counts the accounts of each status from this index alone.
ALTER TABLE users ADD COLUMN account_status text NOT NULL GENERATED ALWAYS AS (
  CASE WHEN NOT active THEN 'inactive' WHEN password_hash IS NULL THEN 'invited' ELSE 'active' END
) STORED;
CREATE INDEX users_account_status_idx ON users (account_status);

-- Down Migration

ALTER TABLE users DROP COLUMN account_status;
DROP INDEX users_directory_idx;
DROP INDEX messages_with_mention_idx;
ALTER TABLE messages RESET (autovacuum_vacuum_insert_scale_factor);
ALTER TABLE messages
  DROP CONSTRAINT messages_conversation_id_sequence_key,
  ADD CONSTRAINT messages_conversation_id_sequence_key UNIQUE (conversation_id, sequence);
