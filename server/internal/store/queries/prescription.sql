-- name: GetPrescription :one
SELECT * FROM prescriptions WHERE facility_id = $1 AND id = $2;

-- name: InsertPrescription :exec
INSERT INTO prescriptions (
  facility_id, id, visit_id, prescriber_id, outside_prescriber_name, reported_allergy, replaces_id, written_at
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: DeletePrescription :exec
DELETE FROM prescriptions WHERE facility_id = $1 AND id = $2;

-- name: InsertPrescriptionLine :exec
INSERT INTO prescription_lines (
  facility_id, prescription_id, position, item_id, name, unit, qty, dose, frequency, days, instructions
) VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11);

-- name: SetAcknowledgedWarnings :exec
UPDATE prescription_lines SET acknowledged_warnings = $3 WHERE facility_id = $1 AND id = $2;

-- name: SubmitPrescription :exec
UPDATE prescriptions SET status = 'submitted', for_pharmacy = $3, written_at = $4 WHERE facility_id = $1 AND id = $2;

-- name: ResolvePrescription :exec
UPDATE prescriptions
SET status = @status, resolved_by = @user_id::uuid, resolved_at = @now::timestamptz,
  reason = coalesce(sqlc.narg(reason), reason), location_id = sqlc.narg(location_id)
WHERE facility_id = @facility_id AND id = @id;

-- name: ListPrescriptionLinesOfVisits :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
-- ingredients is read only where the allergy check needs it: before the prescription is resolved.
SELECT sqlc.embed(p), sqlc.embed(l), m.display_name AS prescriber_name, r.display_name AS resolved_by_name,
  coalesce((
    SELECT i.ingredients FROM items i WHERE p.status IN ('draft', 'submitted') AND i.facility_id = l.facility_id AND i.id = l.item_id
  ), '')::text AS ingredients
FROM prescriptions p
JOIN prescription_lines l ON l.facility_id = p.facility_id AND l.prescription_id = p.id
JOIN members m ON m.facility_id = p.facility_id AND m.user_id = p.prescriber_id
LEFT JOIN members r ON r.facility_id = p.facility_id AND r.user_id = p.resolved_by
WHERE p.facility_id = @facility_id AND p.visit_id = ANY ((SELECT @visit_ids::uuid[])::uuid[])
  AND (p.status <> 'draft' OR p.prescriber_id = @reader_id)
ORDER BY p.written_at DESC, p.id, l.position;

-- name: ListAllergiesOfVisits :many
SELECT v.id AS visit_id, a.id, a.substance
FROM visits v JOIN allergies a ON a.facility_id = v.facility_id AND a.patient_id = v.patient_id
WHERE v.facility_id = @facility_id AND v.id = ANY (@visit_ids::uuid[]) AND a.removed_at IS NULL
ORDER BY a.recorded_at;

-- name: HasWaitingPrescription :one
SELECT EXISTS (
  SELECT FROM prescriptions WHERE facility_id = $1 AND visit_id = $2 AND status = 'submitted' AND for_pharmacy
);

-- name: GetLatestWeight :many
SELECT s.weight_kg, s.taken_at
FROM visits v JOIN vital_signs s ON s.facility_id = v.facility_id AND s.visit_id = v.id
WHERE v.facility_id = $1 AND v.patient_id = $2 AND s.weight_kg IS NOT NULL AND s.voided_at IS NULL
ORDER BY s.taken_at DESC
LIMIT 1;

-- name: ListWaitingPrescriptions :many
SELECT * FROM prescriptions
WHERE facility_id = @facility_id AND status = 'submitted' AND for_pharmacy
  AND (written_at, id) > (@after_time::timestamptz, @after_id::uuid)
ORDER BY written_at, id
LIMIT @row_limit::int;

-- name: ListDispensedPrescriptions :many
SELECT * FROM prescriptions
WHERE facility_id = @facility_id AND status = 'dispensed'
  AND (resolved_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY resolved_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListReturnedPrescriptions :many
-- A prescription goes to every doctor if its prescriber is no longer one.
SELECT p.* FROM prescriptions p
WHERE p.facility_id = $1 AND p.status = 'returned' AND (p.prescriber_id = $2 OR NOT EXISTS (
  SELECT FROM active_doctors m WHERE m.facility_id = p.facility_id AND m.user_id = p.prescriber_id
))
ORDER BY p.resolved_at;

-- name: ListPrescriptionVisits :many
SELECT v.id, u.name AS unit_name, u.kind AS unit_kind, sqlc.embed(p)
FROM visits v
JOIN units u ON u.facility_id = v.facility_id AND u.id = v.unit_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
WHERE v.facility_id = @facility_id AND v.id = ANY (@visit_ids::uuid[]);

-- name: CountWaitingPrescriptions :one
SELECT count(*)::int FROM prescriptions p
WHERE p.facility_id = @facility_id AND p.status = 'submitted' AND p.for_pharmacy
  AND (cardinality(@unit_ids::uuid[]) = 0 OR (
    SELECT v.unit_id FROM visits v WHERE v.facility_id = p.facility_id AND v.id = p.visit_id
  ) = ANY (@unit_ids::uuid[]));

-- name: CountReturnedPrescriptions :one
SELECT count(*)::int FROM prescriptions p
WHERE p.facility_id = $1 AND p.status = 'returned' AND (p.prescriber_id = $2 OR NOT EXISTS (
  SELECT FROM active_doctors m WHERE m.facility_id = p.facility_id AND m.user_id = p.prescriber_id
));

-- name: CancelOutsidePrescriptionVisit :exec
UPDATE visits SET status = 'cancelled', cancelled_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id AND channel = 'outsidePrescription' AND status IN ('registered', 'inCare');
