-- name: NextMrn :one
INSERT INTO mrn_counters (facility_id, last_mrn) VALUES ($1, 1)
ON CONFLICT (facility_id) DO UPDATE SET last_mrn = mrn_counters.last_mrn + 1
RETURNING last_mrn;

-- name: InsertPatient :exec
INSERT INTO patients (
  facility_id, id, mrn, name, search_name, birth_date, sex, national_id, insurance_no, phone, address, religion,
  education, marital_status, occupation, birth_date_estimated, unidentified, mother_id, created_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19);

-- name: InsertPatientNameWords :exec
INSERT INTO patient_name_words (facility_id, word, name_words, patient_id)
SELECT @facility_id, unnest(@words::text[]), @name_words, @patient_id;

-- name: GetPatient :one
-- A merged record's ID resolves to the surviving record.
SELECT p.* FROM patients p
WHERE p.facility_id = @facility_id AND p.id = (
  SELECT coalesce(requested.merged_into_id, requested.id) FROM patients requested
  WHERE requested.facility_id = @facility_id AND requested.id = @id
);

-- name: LockPatient :one
SELECT * FROM patients WHERE facility_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: ListPatientsByID :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT * FROM patients WHERE facility_id = @facility_id AND id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListPatientIdentities :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT id, mrn, name, sex, birth_date, birth_date_estimated FROM patients
WHERE facility_id = @facility_id AND id = ANY ((SELECT @ids::uuid[])::uuid[]);

-- name: ListNewestPatients :many
SELECT * FROM patients
WHERE facility_id = @facility_id AND merged_into_id IS NULL AND mrn < @before_mrn
ORDER BY mrn DESC
LIMIT @row_limit::int;

-- name: HasPatients :one
SELECT EXISTS (SELECT FROM mrn_counters WHERE facility_id = $1);
