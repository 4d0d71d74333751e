-- Up Migration

-- One row for each restore of a backup. STORAGE_DIRECTORY holds another copy of each signed record.
CREATE TABLE restores (
  id uuid PRIMARY KEY,
  -- The last activity in the backup, and the time of the restore.
  lost_from timestamptz NOT NULL,
  lost_until timestamptz NOT NULL,
  signed_record text NOT NULL
);

CREATE TRIGGER restores_insert_only BEFORE UPDATE OR DELETE OR TRUNCATE ON restores
  FOR EACH STATEMENT EXECUTE FUNCTION reject_archive_change();

-- Down Migration

DROP TABLE restores;
