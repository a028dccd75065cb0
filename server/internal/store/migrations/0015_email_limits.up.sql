-- The emails of one hour, by client address, sending user or recipient mailbox.
CREATE TABLE email_counts (
  window_start timestamptz NOT NULL,
  key text NOT NULL,
  email_count int NOT NULL,
  PRIMARY KEY (window_start, key)
);

-- An admin can end a session's access to their own facility only.
ALTER TABLE sessions ADD COLUMN revoked_facility_ids uuid[] NOT NULL DEFAULT '{}';
CREATE INDEX ON sessions (user_id);

-- Deleting an attachment checks every table that refers to it.
CREATE INDEX ON order_images (facility_id, attachment_id);
CREATE INDEX ON consult_attachments (facility_id, attachment_id);
