CREATE INDEX ON patients (facility_id, birth_date);
CREATE INDEX ON patients (facility_id, merged_into_id) WHERE merged_into_id IS NOT NULL;

-- A merge lists everything that it took from the source record, so that it can be undone.
CREATE TABLE patient_merges (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  source_id uuid NOT NULL,
  target_id uuid NOT NULL CHECK (target_id <> source_id),
  visit_ids uuid[] NOT NULL,
  allergy_ids uuid[] NOT NULL,
  -- Records that had been merged into the source, and now resolve to the target.
  redirected_patient_ids uuid[] NOT NULL,
  -- Identifiers that the target lacked and took from the source.
  national_id text,
  insurance_no text,
  merged_by uuid NOT NULL,
  merged_at timestamptz NOT NULL,
  undone_by uuid,
  undone_at timestamptz,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, source_id) REFERENCES patients,
  FOREIGN KEY (facility_id, target_id) REFERENCES patients,
  FOREIGN KEY (facility_id, merged_by) REFERENCES members,
  FOREIGN KEY (facility_id, undone_by) REFERENCES members
);
CREATE INDEX ON patient_merges (facility_id, target_id);

CREATE TABLE visit_moves (
  facility_id uuid NOT NULL,
  id uuid NOT NULL,
  visit_id uuid NOT NULL,
  from_unit_id uuid NOT NULL,
  from_bed_id uuid,
  from_doctor_id uuid,
  to_unit_id uuid NOT NULL,
  to_bed_id uuid,
  to_doctor_id uuid,
  moved_by uuid NOT NULL,
  moved_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits,
  FOREIGN KEY (facility_id, from_unit_id) REFERENCES units,
  FOREIGN KEY (facility_id, from_bed_id) REFERENCES beds,
  FOREIGN KEY (facility_id, from_doctor_id) REFERENCES members,
  FOREIGN KEY (facility_id, to_unit_id) REFERENCES units,
  FOREIGN KEY (facility_id, to_bed_id) REFERENCES beds,
  FOREIGN KEY (facility_id, to_doctor_id) REFERENCES members,
  FOREIGN KEY (facility_id, moved_by) REFERENCES members
);
CREATE INDEX ON visit_moves (facility_id, visit_id, moved_at);
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON visit_moves EXECUTE FUNCTION reject_change();

-- A user who is not a member, such as a teleconsultation patient, is named by email.
CREATE VIEW audit_entry_details AS
SELECT e.*, author.display_name AS author_name, u.email AS author_email, subject.display_name AS member_name,
  p.name AS patient_name, p.mrn AS patient_mrn
FROM audit_entries e
LEFT JOIN users u ON u.id = e.user_id
LEFT JOIN members author ON author.facility_id = e.facility_id AND author.user_id = e.user_id
LEFT JOIN members subject ON subject.facility_id = e.facility_id AND subject.user_id = e.resource_id
LEFT JOIN patients p ON p.facility_id = e.facility_id AND p.id = e.patient_id;
