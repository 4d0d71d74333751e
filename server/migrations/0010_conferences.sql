-- Up Migration

ALTER TABLE calls ADD COLUMN transport text NOT NULL DEFAULT 'mesh' CHECK (transport IN ('mesh', 'conference'));

CREATE INDEX calls_conference_room_idx ON calls (room_id) WHERE transport = 'conference';

-- Down Migration

ALTER TABLE calls DROP COLUMN transport;
