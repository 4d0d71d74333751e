-- Up Migration

CREATE TABLE calls (
  id uuid PRIMARY KEY,
  conversation_id uuid REFERENCES conversations,
  meeting_id uuid,
  kind text NOT NULL CHECK (kind IN ('voice', 'video', 'extension')),
  -- The group's or meeting's title at the start. NULL for a direct call.
  title text,
  initiator_id uuid NOT NULL REFERENCES users,
  host_id uuid REFERENCES users,
  room_id text NOT NULL,
  state text NOT NULL CHECK (state IN ('ringing', 'connected', 'ended', 'missed', 'declined')),
  end_reason text,
  revision integer NOT NULL,
  started_at timestamptz NOT NULL,
  connected_at timestamptz,
  ended_at timestamptz
);

CREATE INDEX calls_running_conversation_idx ON calls (conversation_id) WHERE ended_at IS NULL;
CREATE UNIQUE INDEX calls_running_meeting_key ON calls (meeting_id) WHERE ended_at IS NULL;

CREATE TABLE call_participants (
  id uuid PRIMARY KEY,
  call_id uuid NOT NULL REFERENCES calls,
  user_id uuid NOT NULL REFERENCES users,
  -- Who rang this participant. NULL for one who started the call or joined it without being rung.
  inviter_id uuid REFERENCES users,
  -- Whether the user entered as a member of the call's conversation. Losing that membership removes them.
  is_member boolean NOT NULL DEFAULT false,
  state text NOT NULL CHECK (
    state IN ('ringing', 'joined', 'left', 'disconnected', 'removed', 'declined', 'missed', 'busy')
  ),
  -- The device that joined. Signing it out clears the column, which ends the participation.
  device_id uuid REFERENCES devices ON DELETE SET NULL,
  socket_id text,
  generation integer,
  media jsonb NOT NULL,
  -- The end of the ring timeout while ringing, and of the lease while joined.
  expires_at timestamptz,
  created_at timestamptz NOT NULL,
  joined_at timestamptz,
  left_at timestamptz,
  is_missed boolean NOT NULL GENERATED ALWAYS AS (state IN ('missed', 'busy') AND joined_at IS NULL) STORED,
  is_seen boolean NOT NULL DEFAULT false,
  UNIQUE (call_id, user_id)
) WITH (fillfactor = 80);

CREATE INDEX call_participants_active_idx ON call_participants (user_id) WHERE state IN ('ringing', 'joined');
CREATE INDEX call_participants_history_idx ON call_participants (user_id, created_at, call_id);
CREATE INDEX call_participants_unseen_idx ON call_participants (user_id) WHERE is_missed AND NOT is_seen;
CREATE INDEX call_participants_device_id_idx ON call_participants (device_id) WHERE device_id IS NOT NULL;

-- Down Migration

DROP TABLE call_participants, calls;
