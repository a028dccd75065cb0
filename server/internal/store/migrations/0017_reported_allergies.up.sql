-- An allergy that was reported with an outside prescription belongs to the patient. It takes the prescription's ID,
-- which the stored acknowledgements name.
WITH reported AS (
  INSERT INTO allergies (facility_id, id, patient_id, substance, severity, recorded_by, recorded_at)
  SELECT p.facility_id, p.id, v.patient_id, p.reported_allergy, 'unknown', p.prescriber_id, p.written_at
  FROM prescriptions p JOIN visits v ON v.facility_id = p.facility_id AND v.id = p.visit_id
  WHERE p.reported_allergy !~* '^(-+|(tidak|tdk)( ada)?( alergi)?|no|none)\.?$'
  RETURNING facility_id, patient_id
)
UPDATE patients SET no_known_allergies = false WHERE (facility_id, id) IN (SELECT facility_id, patient_id FROM reported);
