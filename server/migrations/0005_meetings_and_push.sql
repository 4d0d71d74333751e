-- Up Migration

CREATE TABLE meetings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  org_id uuid NOT NULL REFERENCES organisations,
  host_id uuid NOT NULL REFERENCES users,
  -- Never reused, so an old invitation cannot lead into another meeting.
  code text NOT NULL UNIQUE CHECK (code ~ '^[0-9]{9}$'),
  title text NOT NULL,
  start_at timestamptz NOT NULL,
  end_at timestamptz NOT NULL CHECK (end_at > start_at),
  time_zone text NOT NULL,
  invitee_ids uuid[] NOT NULL,
  -- Former invitees. They still have the code, which no longer works for them.
  removed_user_ids uuid[] NOT NULL DEFAULT '{}',
  -- The iCalendar SEQUENCE.
  revision integer NOT NULL DEFAULT 0,
  reminded_at timestamptz,
  cancelled_at timestamptz
);

CREATE INDEX meetings_participants_idx ON meetings USING gin ((invitee_ids || host_id));

ALTER TABLE devices
  -- A phone's APNs or FCM token, or a browser's push subscription as JSON.
  ADD COLUMN push_endpoint text UNIQUE,
  ADD COLUMN push_topics text[] NOT NULL DEFAULT '{}',
  ADD COLUMN push_has_sound boolean NOT NULL DEFAULT true;

-- A device with an 'online' lease gets no push.
ALTER TABLE presence_leases ADD COLUMN device_id uuid;

-- Down Migration

ALTER TABLE presence_leases DROP COLUMN device_id;
ALTER TABLE devices DROP COLUMN push_endpoint, DROP COLUMN push_topics, DROP COLUMN push_has_sound;
DROP TABLE meetings;
