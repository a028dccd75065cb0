-- The chart's first page sums up the diagnoses and results of a patient's whole history. With patient_id on those rows,
-- each summary is one index range. The foreign keys cascade, so the rows follow their visit in a merge.
ALTER TABLE visits ADD UNIQUE (facility_id, id, patient_id);

ALTER TABLE orders ADD COLUMN patient_id uuid;
UPDATE orders o SET patient_id = v.patient_id FROM visits v WHERE v.facility_id = o.facility_id AND v.id = o.visit_id;
ALTER TABLE orders
  ALTER COLUMN patient_id SET NOT NULL,
  DROP CONSTRAINT orders_facility_id_visit_id_fkey,
  ADD FOREIGN KEY (facility_id, visit_id, patient_id) REFERENCES visits (facility_id, id, patient_id) ON UPDATE CASCADE;
DROP INDEX orders_facility_id_visit_id_id_test_id_status_ordered_at_re_idx;
CREATE INDEX ON orders (facility_id, visit_id);
CREATE INDEX orders_of_patient ON orders (facility_id, patient_id, test_id, status, ordered_at DESC)
  INCLUDE (id, visit_id, reviewed_at);

-- A copy of each signed note's diagnoses, because the rows of a signed note accept no update.
CREATE TABLE signed_diagnoses (
  facility_id uuid NOT NULL,
  visit_id uuid NOT NULL,
  diagnosis_id uuid NOT NULL,
  patient_id uuid NOT NULL,
  icd10 text COLLATE "C" NOT NULL,
  text text NOT NULL,
  signed_at timestamptz NOT NULL,
  PRIMARY KEY (facility_id, visit_id, diagnosis_id)
);
INSERT INTO signed_diagnoses
SELECT d.facility_id, v.id, d.id, v.patient_id, d.icd10, d.text, e.signed_at
FROM diagnoses d
JOIN encounters e ON e.facility_id = d.facility_id AND e.id = d.encounter_id AND e.status = 'signed'
JOIN visits v ON v.facility_id = e.facility_id AND v.id = e.visit_id;
ALTER TABLE signed_diagnoses
  ADD FOREIGN KEY (facility_id, visit_id, patient_id) REFERENCES visits (facility_id, id, patient_id) ON UPDATE CASCADE;
CREATE INDEX signed_diagnoses_of_patient ON signed_diagnoses (facility_id, patient_id, icd10, signed_at DESC)
  INCLUDE (text, visit_id);
CREATE TRIGGER never_deleted BEFORE DELETE OR TRUNCATE ON signed_diagnoses EXECUTE FUNCTION reject_change();
