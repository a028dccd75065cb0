-- name: GetEncounter :one
SELECT * FROM encounters WHERE facility_id = $1 AND id = $2;

-- name: UpsertEncounter :exec
INSERT INTO encounters (
  facility_id, id, visit_id, addendum_to_id, author_id, version, edit_session_id, complaint, subjective, objective,
  assessment, plan, care_plan, dictation, ai_assisted, withdrawn_icd10_codes, updated_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
ON CONFLICT (facility_id, id) DO UPDATE SET
  version = excluded.version, edit_session_id = excluded.edit_session_id, complaint = excluded.complaint,
  subjective = excluded.subjective, objective = excluded.objective, assessment = excluded.assessment,
  plan = excluded.plan, care_plan = excluded.care_plan, dictation = excluded.dictation,
  ai_assisted = encounters.ai_assisted OR excluded.ai_assisted,
  withdrawn_icd10_codes = excluded.withdrawn_icd10_codes, updated_at = excluded.updated_at;

-- name: SignEncounter :exec
WITH signed AS (
  UPDATE encounters e SET status = 'signed', signed_at = @now::timestamptz, updated_at = @now::timestamptz, dictation = ''
  WHERE e.facility_id = @facility_id AND e.id = @id
  RETURNING e.facility_id, e.id, e.visit_id, e.withdrawn_icd10_codes, e.signed_at
), withdrawal AS (
  UPDATE signed_diagnoses s SET withdrawn = true FROM signed
  WHERE s.facility_id = signed.facility_id AND s.visit_id = signed.visit_id AND s.icd10 = ANY (signed.withdrawn_icd10_codes)
)
INSERT INTO signed_diagnoses (facility_id, visit_id, diagnosis_id, patient_id, icd10, text, signed_at)
SELECT d.facility_id, v.id, d.id, v.patient_id, d.icd10, d.text, signed.signed_at
FROM signed
JOIN diagnoses d ON d.facility_id = signed.facility_id AND d.encounter_id = signed.id
JOIN visits v ON v.facility_id = signed.facility_id AND v.id = signed.visit_id;

-- name: DeleteEncounter :exec
DELETE FROM encounters WHERE facility_id = $1 AND id = $2;

-- name: DeleteEncounterCodes :exec
WITH deleted_diagnoses AS (
  DELETE FROM diagnoses d WHERE d.facility_id = @facility_id AND d.encounter_id = @encounter_id
)
DELETE FROM procedures p WHERE p.facility_id = @facility_id AND p.encounter_id = @encounter_id;

-- name: InsertDiagnosis :exec
INSERT INTO diagnoses (facility_id, encounter_id, position, icd10, text, is_primary) VALUES ($1, $2, $3, $4, $5, $6);

-- name: InsertProcedure :exec
INSERT INTO procedures (facility_id, encounter_id, position, icd9cm, text) VALUES ($1, $2, $3, $4, $5);

-- name: ListEncountersOfVisits :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT sqlc.embed(e), m.display_name AS author_name
FROM encounters e JOIN members m ON m.facility_id = e.facility_id AND m.user_id = e.author_id
WHERE e.facility_id = @facility_id AND e.visit_id = ANY ((SELECT @visit_ids::uuid[])::uuid[])
  AND (e.status = 'signed' OR e.author_id = @reader_id)
ORDER BY e.updated_at DESC;

-- name: ListDiagnoses :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT * FROM diagnosis_details WHERE facility_id = @facility_id AND encounter_id = ANY ((SELECT @encounter_ids::uuid[])::uuid[]) ORDER BY position;

-- name: ListProcedures :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT * FROM procedures WHERE facility_id = @facility_id AND encounter_id = ANY ((SELECT @encounter_ids::uuid[])::uuid[]) ORDER BY position;

-- name: ListEncounterDrafts :many
SELECT e.id, e.visit_id, e.addendum_to_id, e.updated_at, sqlc.embed(p)
FROM encounters e
JOIN visits v ON v.facility_id = e.facility_id AND v.id = e.visit_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
WHERE e.facility_id = $1 AND e.author_id = $2 AND e.status = 'draft'
ORDER BY e.updated_at;

-- name: CountEncounterDrafts :one
SELECT count(*)::int FROM encounters WHERE facility_id = $1 AND author_id = $2 AND status = 'draft';
