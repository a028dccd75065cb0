-- name: InsertVitalSign :exec
INSERT INTO vital_signs (
  facility_id, id, visit_id, taken_at, rr, spo2, on_o2, sbp, dbp, hr, consciousness, temp_c, weight_kg, spo2_scale,
  not_measured_reason, concerned, ews, ews_band, incomplete, unscored_reason, alert_reason, alert_id, response, urgency,
  due_at, recorded_by, recorded_at
) VALUES (
  $1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18, $19, $20, $21, $22, $23, $24, $25,
  $26, $27
);

-- name: SetVisitPregnancy :exec
-- A reading that is older than another valid reading does not change the flag.
UPDATE visits v SET pregnant = @pregnant
WHERE v.facility_id = @facility_id AND v.id = @id AND NOT EXISTS (
  SELECT FROM vital_signs s
  WHERE s.facility_id = v.facility_id AND s.visit_id = v.id AND s.voided_at IS NULL AND s.taken_at > @taken_at
);

-- name: GetVitalSign :one
SELECT * FROM vital_sign_details WHERE facility_id = $1 AND id = $2;

-- name: VoidVitalSign :execrows
UPDATE vital_signs SET voided_by = @user_id::uuid, voided_at = @now::timestamptz, void_reason = @reason::text
WHERE facility_id = @facility_id AND id = @id AND voided_at IS NULL;

-- name: ListVitalSigns :many
SELECT * FROM vital_sign_details
WHERE facility_id = @facility_id AND visit_id = @visit_id
  AND (taken_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY taken_at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListLatestVitalSigns :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
-- Returns up to row_limit readings for each visit.
SELECT d.* FROM (SELECT DISTINCT unnest((SELECT @visit_ids::uuid[])::uuid[]) AS id) visit, LATERAL (
  SELECT * FROM vital_sign_details s
  WHERE s.facility_id = @facility_id AND s.visit_id = visit.id AND (@include_voided::boolean OR s.voided_at IS NULL)
  ORDER BY s.taken_at DESC, s.id DESC LIMIT @row_limit::int
) d
ORDER BY d.taken_at DESC, d.id DESC;
