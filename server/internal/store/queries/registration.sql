-- name: UpdatePatient :exec
UPDATE patients
SET name = $3, search_name = $4, birth_date = $5, sex = $6, national_id = $7, insurance_no = $8, phone = $9,
  address = $10, religion = $11, education = $12, marital_status = $13, occupation = $14, birth_date_estimated = $15,
  unidentified = $16, mother_id = $17
WHERE facility_id = $1 AND id = $2;

-- name: DeletePatientNameWords :exec
DELETE FROM patient_name_words WHERE facility_id = $1 AND patient_id = $2;

-- name: ListDuplicateCandidates :many
SELECT id, merged_into_id, name, national_id, insurance_no FROM patients
WHERE facility_id = @facility_id
  AND (birth_date = @birth_date OR national_id = sqlc.narg(national_id) OR insurance_no = sqlc.narg(insurance_no))
ORDER BY mrn;

-- name: SetPatientIdentifiers :exec
UPDATE patients SET national_id = $3, insurance_no = $4 WHERE facility_id = $1 AND id = $2;

-- name: SetPatientsMergedInto :exec
UPDATE patients SET merged_into_id = sqlc.narg(target_id) WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]);

-- name: ListRowsOfPatient :one
SELECT
  ARRAY(SELECT v.id FROM visits v WHERE v.facility_id = @facility_id AND v.patient_id = @patient_id)::uuid[] AS visit_ids,
  ARRAY(SELECT a.id FROM allergies a WHERE a.facility_id = @facility_id AND a.patient_id = @patient_id)::uuid[] AS allergy_ids,
  ARRAY(SELECT p.id FROM patients p WHERE p.facility_id = @facility_id AND p.merged_into_id = @patient_id)::uuid[] AS merged_patient_ids;

-- name: ReassignPatientRows :exec
WITH reassigned_visits AS (
  UPDATE visits v SET patient_id = @patient_id WHERE v.facility_id = @facility_id AND v.id = ANY (@visit_ids::uuid[])
)
UPDATE allergies a SET patient_id = @patient_id WHERE a.facility_id = @facility_id AND a.id = ANY (@allergy_ids::uuid[]);

-- name: InsertPatientMerge :exec
INSERT INTO patient_merges (
  facility_id, id, source_id, target_id, visit_ids, allergy_ids, redirected_patient_ids, national_id, insurance_no,
  merged_by, merged_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: GetPatientMerge :one
SELECT * FROM patient_merges WHERE facility_id = $1 AND id = $2;

-- name: MarkPatientMergeUndone :execrows
UPDATE patient_merges SET undone_by = @user_id::uuid, undone_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id AND undone_at IS NULL;

-- name: ListPatientMerges :many
SELECT g.id, g.merged_at, cardinality(g.visit_ids)::int AS visit_count, m.display_name AS merged_by_name, sqlc.embed(p)
FROM patient_merges g
JOIN patients p ON p.facility_id = g.facility_id AND p.id = g.source_id
JOIN members m ON m.facility_id = g.facility_id AND m.user_id = g.merged_by
WHERE g.facility_id = $1 AND g.target_id = $2 AND g.undone_at IS NULL
ORDER BY g.merged_at DESC;

-- name: ListVisitsOfDay :many
SELECT sqlc.embed(v), sqlc.embed(p)
FROM visit_details v JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
WHERE v.facility_id = @facility_id AND v.opened_at >= @from_time
  AND (v.opened_at, v.id) < (@before_time::timestamptz, @before_id::uuid)
  AND (sqlc.narg(status)::text IS NULL OR v.status = sqlc.narg(status)::text)
ORDER BY v.opened_at DESC, v.id DESC
LIMIT @row_limit::int;

-- name: CountVisitsSince :one
SELECT count(*)::int FROM visits WHERE facility_id = $1 AND opened_at >= $2 AND status <> 'cancelled';

-- name: SetVisitAssignment :exec
UPDATE visits SET unit_id = $3, bed_id = $4, doctor_id = $5 WHERE facility_id = $1 AND id = $2;

-- name: InsertVisitMove :exec
INSERT INTO visit_moves (
  facility_id, id, visit_id, from_unit_id, from_bed_id, from_doctor_id, to_unit_id, to_bed_id, to_doctor_id, moved_by, moved_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: ListVisitMoves :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT m.id, m.visit_id, m.moved_at, author.display_name AS moved_by_name,
  from_unit.name AS from_unit_name, from_bed.name AS from_bed_name, from_doctor.display_name AS from_doctor_name,
  to_unit.name AS to_unit_name, to_bed.name AS to_bed_name, to_doctor.display_name AS to_doctor_name
FROM visit_moves m
JOIN members author ON author.facility_id = m.facility_id AND author.user_id = m.moved_by
JOIN units from_unit ON from_unit.facility_id = m.facility_id AND from_unit.id = m.from_unit_id
JOIN units to_unit ON to_unit.facility_id = m.facility_id AND to_unit.id = m.to_unit_id
LEFT JOIN beds from_bed ON from_bed.facility_id = m.facility_id AND from_bed.id = m.from_bed_id
LEFT JOIN beds to_bed ON to_bed.facility_id = m.facility_id AND to_bed.id = m.to_bed_id
LEFT JOIN members from_doctor ON from_doctor.facility_id = m.facility_id AND from_doctor.user_id = m.from_doctor_id
LEFT JOIN members to_doctor ON to_doctor.facility_id = m.facility_id AND to_doctor.user_id = m.to_doctor_id
WHERE m.facility_id = @facility_id AND m.visit_id = ANY ((SELECT @visit_ids::uuid[])::uuid[])
ORDER BY m.moved_at DESC;

-- name: CancelVisit :exec
UPDATE visits SET status = 'cancelled', cancelled_at = @now::timestamptz, cancel_reason = @reason::text
WHERE facility_id = @facility_id AND id = @id;

-- name: ListConsultVisitIDsOfLinkedPatients :many
SELECT c.visit_id::uuid FROM account_links l
JOIN consults c ON c.facility_id = l.facility_id AND c.link_id = l.id
WHERE l.facility_id = @facility_id AND l.patient_id = ANY (@patient_ids::uuid[]) AND c.visit_id IS NOT NULL;
