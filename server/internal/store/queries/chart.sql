-- name: ListVisitsInCare :many
SELECT * FROM visit_details
WHERE facility_id = $1 AND patient_id = $2 AND status NOT IN ('awaitingPayment', 'closed', 'cancelled')
ORDER BY unit_kind NOT IN ('inpatient', 'emergency'), opened_at DESC;

-- name: ListEndedVisits :many
SELECT * FROM visit_details
WHERE facility_id = @facility_id AND patient_id = @patient_id AND status NOT IN ('registered', 'inCare')
  AND (opened_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY opened_at DESC, id DESC
LIMIT @row_limit::int;

-- name: CountPatientVisits :one
SELECT count(*)::int FROM visits WHERE facility_id = $1 AND patient_id = $2;

-- name: ListPastDiagnoses :many
SELECT latest.* FROM (
  SELECT DISTINCT ON (icd10) icd10, text, signed_at AS last_recorded_at, visit_id
  FROM signed_diagnoses WHERE facility_id = $1 AND patient_id = $2 AND NOT withdrawn
  ORDER BY icd10, signed_at DESC
) latest
ORDER BY latest.last_recorded_at DESC, latest.icd10;
