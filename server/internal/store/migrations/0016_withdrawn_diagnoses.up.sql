-- Signing a note withdraws the visit's earlier diagnoses that have one of these codes. Their notes stay as signed.
ALTER TABLE encounters ADD COLUMN withdrawn_icd10_codes text[] NOT NULL DEFAULT '{}';

ALTER TABLE signed_diagnoses ADD COLUMN withdrawn boolean NOT NULL DEFAULT false;
CREATE INDEX ON signed_diagnoses (facility_id, diagnosis_id) WHERE withdrawn;
DROP INDEX signed_diagnoses_of_patient;
CREATE INDEX signed_diagnoses_of_patient ON signed_diagnoses (facility_id, patient_id, icd10, signed_at DESC)
  INCLUDE (text, visit_id) WHERE NOT withdrawn;

CREATE VIEW diagnosis_details AS
SELECT d.*, EXISTS (
  SELECT FROM signed_diagnoses s WHERE s.facility_id = d.facility_id AND s.diagnosis_id = d.id AND s.withdrawn
) AS withdrawn
FROM diagnoses d;

-- Every clinical entry of a visit as text, for search within a chart and for the AI summary. body has one fact a line.
-- exception_status is empty for an entry that stands. Only its author may read an entry whose exception_status is 'draft'.
CREATE OR REPLACE VIEW record_entries AS
SELECT facility_id, visit_id, id, 'note'::text AS kind, updated_at AS at, author_id,
  (CASE WHEN status = 'draft' THEN status ELSE '' END)::text AS exception_status, ''::text AS code, ''::text AS title,
  concat_ws(E'\n', complaint, subjective, objective, assessment, plan, care_plan)::text AS body
FROM encounters
UNION ALL
SELECT e.facility_id, e.visit_id, d.id, 'diagnosis', e.updated_at, e.author_id,
  CASE WHEN e.status = 'draft' THEN e.status WHEN d.withdrawn THEN 'withdrawn' ELSE '' END, d.icd10, d.text, ''
FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id
UNION ALL
SELECT e.facility_id, e.visit_id, p.id, 'procedure', e.updated_at, e.author_id,
  CASE WHEN e.status = 'draft' THEN e.status ELSE '' END, p.icd9cm, p.text, ''
FROM encounters e JOIN procedures p ON p.facility_id = e.facility_id AND p.encounter_id = e.id
UNION ALL
SELECT o.facility_id, o.visit_id, o.id, CASE WHEN o.status = 'resulted' THEN 'result' ELSE 'order' END,
  coalesce(o.started_at, o.ordered_at), o.ordered_by,
  CASE WHEN o.status IN ('cancelled', 'rejected') THEN o.status ELSE '' END, '', o.test_name,
  concat_ws(E'\n', (
    SELECT string_agg(concat_ws(' ', v ->> 'name', v ->> 'value', v ->> 'unit', '(' || nullif(v ->> 'range', '') || ')'), E'\n')
    FROM jsonb_array_elements(r.result_values) v
  ), r.report, o.note, o.stop_reason)
FROM orders o LEFT JOIN results r ON r.facility_id = o.facility_id AND r.order_id = o.id AND r.version = o.result_version
UNION ALL
SELECT p.facility_id, p.visit_id, l.id, 'prescription', p.written_at, p.prescriber_id,
  CASE WHEN p.status IN ('draft', 'cancelled', 'returned') THEN p.status ELSE '' END, '', l.name,
  concat_ws(E'\n', concat_ws(', ', l.dose, l.frequency, l.instructions), (
    SELECT i.ingredients FROM items i
    WHERE i.facility_id = l.facility_id AND i.id = l.item_id AND strpos(lower(l.name), lower(i.ingredients)) = 0
  ))
FROM prescriptions p JOIN prescription_lines l ON l.facility_id = p.facility_id AND l.prescription_id = p.id;
