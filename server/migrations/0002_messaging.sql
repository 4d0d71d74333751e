-- Up Migration

-- Every send updates this row. No updated column is indexed and the pages keep free space, so the update is heap-only.
CREATE TABLE conversations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  type text NOT NULL CHECK (type IN ('direct', 'group')),
  title text,
  -- The sorted ids of a direct chat's two members.
  direct_member_ids uuid[] UNIQUE,
  owner_id uuid REFERENCES users,
  created_by uuid NOT NULL REFERENCES users,
  created_at timestamptz NOT NULL,
  archived boolean NOT NULL DEFAULT false,
  archive_folder_id uuid,
  -- The gap-free change counter: each value is the creation or change of exactly one message.
  revision integer NOT NULL DEFAULT 0,
  -- The greatest created_at of the conversation and its messages.
  last_message_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE TABLE memberships (
  conversation_id uuid NOT NULL REFERENCES conversations,
  user_id uuid NOT NULL REFERENCES users,
  muted boolean NOT NULL DEFAULT false,
  -- The member reads the messages with sequence >= joined_sequence.
  joined_sequence integer NOT NULL,
  last_delivered_sequence integer NOT NULL,
  last_read_sequence integer NOT NULL,
  last_read_message_id uuid,
  PRIMARY KEY (conversation_id, user_id)
) WITH (fillfactor = 70);

CREATE INDEX memberships_user_id_idx ON memberships (user_id);

CREATE TABLE messages (
  -- UUID version 7, so inserts append to the primary key's index.
  id uuid PRIMARY KEY,
  conversation_id uuid NOT NULL REFERENCES conversations,
  sender_id uuid NOT NULL REFERENCES users,
  client_id uuid NOT NULL,
  sequence integer NOT NULL,
  revision integer NOT NULL,
  created_at timestamptz NOT NULL,
  -- The greatest created_at in the conversation up to this message. It ascends with sequence even if the
  -- server's clock stepped back, so date lookups and search use it.
  monotonic_created_at timestamptz NOT NULL,
  edited_at timestamptz,
  deleted_at timestamptz,
  reply_to_id uuid,
  forwarded boolean NOT NULL DEFAULT false,
  kind text NOT NULL,
  body text,
  system_event jsonb,
  mentions jsonb NOT NULL DEFAULT '[]',
  reactions jsonb NOT NULL DEFAULT '[]',
  search_vector tsvector NOT NULL,
  UNIQUE (conversation_id, sequence),
  UNIQUE (sender_id, client_id)
);

-- Partial, so a send does not write it: catch-up finds unchanged messages by sequence.
CREATE INDEX messages_revision_idx ON messages (conversation_id, revision) WHERE revision > sequence;
CREATE INDEX messages_time_idx ON messages (conversation_id, monotonic_created_at, sequence);
CREATE INDEX messages_search_idx ON messages USING gin (search_vector);

CREATE INDEX users_unavailable_idx ON users (id) WHERE NOT is_active_member;

-- Probing the small index above costs less than joining each of a group's 500 members to users.
CREATE VIEW conversation_members AS
SELECT memberships.*, NOT EXISTS (
  SELECT FROM users WHERE users.id = memberships.user_id AND NOT is_active_member
) AS is_active
FROM memberships;

-- While a group's owner is inactive, its longest-standing active member is the owner. NULL for a direct chat.
CREATE VIEW conversation_owners AS
SELECT id AS conversation_id, CASE WHEN type = 'group' THEN COALESCE(
  (SELECT user_id FROM conversation_members
   WHERE conversation_id = conversations.id AND user_id = conversations.owner_id AND is_active),
  (SELECT user_id FROM conversation_members
   WHERE conversation_id = conversations.id AND is_active ORDER BY joined_sequence, user_id LIMIT 1)
) END AS user_id
FROM conversations;

-- Down Migration

DROP VIEW conversation_owners, conversation_members;
DROP INDEX users_unavailable_idx;
DROP TABLE messages, memberships, conversations;
