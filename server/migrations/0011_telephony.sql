-- Up Migration

-- NULL for a call that a phone started.
ALTER TABLE calls ALTER COLUMN initiator_id DROP NOT NULL;

-- A participant without a user is a phone. Its number is NULL when the caller withheld it.
ALTER TABLE call_participants
  ALTER COLUMN user_id DROP NOT NULL,
  ADD COLUMN phone_number text CHECK (phone_number IS NULL OR user_id IS NULL),
  DROP CONSTRAINT call_participants_state_check,
  ADD CONSTRAINT call_participants_state_check CHECK (
    state IN ('ringing', 'joined', 'left', 'disconnected', 'removed', 'declined', 'missed', 'busy', 'unreachable')
  );

ALTER TABLE organisations ADD COLUMN number_patterns text[] NOT NULL DEFAULT '{}';

-- One row, written by the node that owns the registration and read by every node.
CREATE TABLE sip_registration (
  state text NOT NULL CHECK (state IN ('connecting', 'registered', 'rejected', 'unreachable', 'janus_unavailable'))
);
INSERT INTO sip_registration VALUES ('connecting');

-- Down Migration

DROP TABLE sip_registration;
ALTER TABLE organisations DROP COLUMN number_patterns;
DELETE FROM call_participants WHERE user_id IS NULL OR call_id IN (SELECT id FROM calls WHERE initiator_id IS NULL);
DELETE FROM calls WHERE initiator_id IS NULL;
ALTER TABLE call_participants DROP COLUMN phone_number, ALTER COLUMN user_id SET NOT NULL;
ALTER TABLE calls ALTER COLUMN initiator_id SET NOT NULL;
