-- Up Migration

ALTER TABLE calls ADD COLUMN transport text NOT NULL DEFAULT 'mesh' CHECK (transport IN ('mesh', 'conference'));
ALTER TABLE call_participants ADD COLUMN host_mute_revision integer NOT NULL DEFAULT 0;

CREATE INDEX calls_conference_room_idx ON calls (room_id) WHERE transport = 'conference';

-- Down Migration

ALTER TABLE call_participants DROP COLUMN host_mute_revision;
ALTER TABLE calls DROP COLUMN transport;
