-- A link gives one account access to the consults that are booked while it is active. A removed link is never reused.
CREATE TABLE account_links (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  patient_id uuid NOT NULL,
  user_id uuid NOT NULL REFERENCES users,
  language text NOT NULL CHECK (language IN ('en', 'id')),
  linked_by uuid NOT NULL,
  linked_at timestamptz NOT NULL,
  removed_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, patient_id) REFERENCES patients,
  FOREIGN KEY (facility_id, linked_by) REFERENCES members
);
CREATE UNIQUE INDEX ON account_links (facility_id, patient_id) WHERE removed_at IS NULL;
CREATE INDEX ON account_links (facility_id, patient_id);
CREATE INDEX ON account_links (user_id) WHERE removed_at IS NULL;

CREATE TABLE consults (
  facility_id uuid NOT NULL,
  -- Unique across facilities, because a patient's token names no facility.
  id uuid NOT NULL UNIQUE,
  link_id uuid NOT NULL,
  doctor_id uuid NOT NULL,
  unit_id uuid NOT NULL,
  visit_id uuid,
  slot_at timestamptz NOT NULL,
  slot_ends_at timestamptz NOT NULL CHECK (slot_ends_at > slot_at),
  status text NOT NULL DEFAULT 'booked' CHECK (status IN ('booked', 'live', 'ended', 'noShow', 'cancelled')),
  -- Whether the email about the latest booking, move or cancellation was delivered to the SMTP server.
  email_sent boolean NOT NULL DEFAULT false,
  last_message_sequence int NOT NULL DEFAULT 0,
  patient_joined_at timestamptz,
  started_at timestamptz,
  ended_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, link_id) REFERENCES account_links,
  FOREIGN KEY (facility_id, doctor_id) REFERENCES members,
  FOREIGN KEY (facility_id, unit_id) REFERENCES units,
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
CREATE INDEX ON consults (facility_id, doctor_id, slot_at, id);
CREATE INDEX ON consults (facility_id, doctor_id, slot_at, id) WHERE status IN ('booked', 'live');
CREATE INDEX ON consults (facility_id, link_id, slot_at);

-- patient_id follows a merge, and its reversal, without an update of the consult. Subqueries take the place of three
-- joins, because planning the join order would take longer than running the query.
CREATE VIEW consult_details AS
SELECT c.*, l.user_id AS patient_user_id, l.language, l.removed_at AS link_removed_at,
  p.id AS patient_id, p.mrn AS patient_mrn, p.name AS patient_name, p.birth_date AS patient_birth_date,
  p.sex AS patient_sex, f.name AS facility_name, f.address AS facility_address, f.time_zone,
  ('telemedicine' = ANY (f.enabled_modules))::boolean AS module_enabled,
  (SELECT u.email FROM users u WHERE u.id = l.user_id)::text AS patient_email,
  (SELECT d.display_name FROM members d WHERE d.facility_id = c.facility_id AND d.user_id = c.doctor_id)::text AS doctor_name
FROM consults c
JOIN account_links l ON l.facility_id = c.facility_id AND l.id = c.link_id
JOIN facilities f ON f.id = c.facility_id
JOIN patients p ON p.facility_id = l.facility_id AND p.id = (
  SELECT coalesce(linked.merged_into_id, linked.id) FROM patients linked
  WHERE linked.facility_id = l.facility_id AND linked.id = l.patient_id
);

CREATE TABLE consult_attachments (
  facility_id uuid NOT NULL,
  consult_id uuid NOT NULL,
  attachment_id uuid NOT NULL,
  PRIMARY KEY (facility_id, consult_id, attachment_id),
  FOREIGN KEY (facility_id, consult_id) REFERENCES consults,
  FOREIGN KEY (facility_id, attachment_id) REFERENCES attachments
);

-- sequence is assigned under the consult's row lock, so it has no gaps and follows the order of commits.
CREATE TABLE consult_messages (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  consult_id uuid NOT NULL,
  sequence int NOT NULL,
  sender_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  attachment_id uuid,
  at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, consult_id, sequence),
  FOREIGN KEY (facility_id, consult_id) REFERENCES consults,
  FOREIGN KEY (facility_id, consult_id, attachment_id) REFERENCES consult_attachments,
  CHECK (text <> '' OR attachment_id IS NOT NULL)
);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON consult_messages EXECUTE FUNCTION reject_change();
