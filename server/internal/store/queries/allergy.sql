-- name: InsertAllergy :exec
INSERT INTO allergies (facility_id, id, patient_id, substance, reaction, severity, recorded_by, recorded_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: RemoveAllergy :one
UPDATE allergies
SET removed_by = coalesce(removed_by, @user_id::uuid), removed_at = coalesce(removed_at, @now::timestamptz),
  removal_reason = coalesce(removal_reason, @reason::text)
WHERE facility_id = @facility_id AND id = @id
RETURNING patient_id;

-- Returns the allergy answers that the recorder of an allergy took from its patient, unless the recorder is a clinician.
-- name: ListAllergyAnswersOfNonClinician :many
SELECT a.substance, p.reported_allergy::text AS answer
FROM allergies a
JOIN members m ON m.facility_id = a.facility_id AND m.user_id = a.recorded_by
JOIN visits v ON v.facility_id = a.facility_id AND v.patient_id = a.patient_id
JOIN prescriptions p ON p.facility_id = v.facility_id AND p.visit_id = v.id AND p.prescriber_id = a.recorded_by
WHERE a.facility_id = $1 AND a.id = $2 AND p.reported_allergy IS NOT NULL AND NOT m.roles && '{doctor,nurse}';

-- name: SetNoKnownAllergies :exec
UPDATE patients SET no_known_allergies = $3 WHERE facility_id = $1 AND id = $2;

-- name: ListAllergies :many
SELECT sqlc.embed(a), m.display_name AS recorded_by_name, (m.roles && '{doctor,nurse}')::boolean AS recorded_by_clinician
FROM allergies a JOIN members m ON m.facility_id = a.facility_id AND m.user_id = a.recorded_by
WHERE a.facility_id = $1 AND a.patient_id = $2 AND a.removed_at IS NULL
ORDER BY a.recorded_at;
