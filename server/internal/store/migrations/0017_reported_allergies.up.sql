-- An allergy that was reported with an outside prescription belongs to the patient. It takes the prescription's ID,
-- which the stored acknowledgements name.
WITH reported AS (
  INSERT INTO allergies (facility_id, id, patient_id, substance, severity, recorded_by, recorded_at)
  SELECT p.facility_id, p.id, v.patient_id, p.reported_allergy, 'unknown', p.prescriber_id, p.written_at
  FROM prescriptions p JOIN visits v ON v.facility_id = p.facility_id AND v.id = p.visit_id
  WHERE p.reported_allergy !~* '^(-+|nihil|disangkal|nkda|none|no( known)?( drug)?( allerg(y|ies))?|(tidak|tdk|tak|n?g?gak?)( ada| punya)?( riwayat)?( alergi)?( obat)?)\.?$'
    AND p.reported_allergy !~* '^(\?+|lupa|unknown|not sure|(tidak|tdk|tak|belum|n?g?gak?) (tahu|tau|ingat|diketahui))\.?$'
  RETURNING facility_id, patient_id
)
UPDATE patients SET no_known_allergies = false WHERE (facility_id, id) IN (SELECT facility_id, patient_id FROM reported);

-- Undoing a merge returns the allergy together with its prescription's visit.
UPDATE patient_merges m SET allergy_ids = m.allergy_ids || ARRAY(
  SELECT a.id FROM prescriptions p JOIN allergies a ON a.facility_id = p.facility_id AND a.id = p.id
  WHERE p.facility_id = m.facility_id AND p.visit_id = ANY (m.visit_ids)
)
WHERE m.undone_at IS NULL;
