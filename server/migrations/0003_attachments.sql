-- Up Migration

-- A row, and with it the file, is removed only when no foreign key refers to it.
CREATE TABLE attachments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  conversation_id uuid NOT NULL REFERENCES conversations,
  uploader_id uuid NOT NULL REFERENCES users,
  kind text NOT NULL CHECK (kind IN ('image', 'video', 'document', 'voice')),
  source text NOT NULL CHECK (source IN ('device', 'drive')),
  file_name text NOT NULL,
  mime text NOT NULL,
  size_bytes integer NOT NULL,
  duration_ms integer,
  width integer,
  height integer,
  waveform smallint[],
  -- Both are NULL until the content is stored.
  storage_key text,
  sha256 text,
  -- Both are NULL without a thumbnail.
  thumbnail_key text,
  thumbhash text,
  -- When the upload counts as abandoned. The removal job clears it on finding a reference.
  expires_at timestamptz
);

CREATE INDEX attachments_expires_at_idx ON attachments (expires_at) WHERE expires_at IS NOT NULL;

ALTER TABLE messages
  ADD COLUMN attachment_id uuid REFERENCES attachments,
  -- A sent attachment never changes, so this copy saves every read of a message a join.
  ADD COLUMN attachment jsonb,
  ADD COLUMN lat double precision,
  ADD COLUMN lng double precision,
  ADD COLUMN place_label text;

-- Partial, so that a text message writes neither.
CREATE INDEX messages_attachment_id_idx ON messages (attachment_id) WHERE attachment_id IS NOT NULL;
CREATE INDEX messages_with_attachment_idx ON messages (conversation_id, sequence) WHERE attachment_id IS NOT NULL;

-- Down Migration

ALTER TABLE messages DROP COLUMN attachment_id, DROP COLUMN attachment, DROP COLUMN lat, DROP COLUMN lng,
  DROP COLUMN place_label;
DROP TABLE attachments;
