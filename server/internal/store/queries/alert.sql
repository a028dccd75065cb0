-- name: FindAlertForReading :one
-- Prefers an alert that was answered for a later reading, then the open one.
SELECT a.id FROM alerts a
JOIN vital_signs s ON s.facility_id = a.facility_id AND s.id = a.vital_sign_id
WHERE a.facility_id = @facility_id AND a.visit_id = @visit_id AND a.kind = 'vitals'
  AND (a.status = 'open' OR (a.status = 'responded' AND s.voided_at IS NULL AND s.taken_at > @taken_at))
ORDER BY a.status = 'open'
LIMIT 1;

-- name: InsertVitalsAlert :one
INSERT INTO alerts (facility_id, visit_id, kind, raised_at) VALUES ($1, $2, 'vitals', $3) RETURNING id;

-- name: RefreshVitalsAlert :exec
-- Points an open alert at its latest valid reading, or withdraws it if all of its readings are voided.
UPDATE alerts a
SET vital_sign_id = coalesce(latest.id, a.vital_sign_id), status = CASE WHEN latest.id IS NULL THEN 'withdrawn' ELSE 'open' END
FROM (SELECT (
  SELECT s.id FROM vital_signs s
  WHERE s.facility_id = @facility_id AND s.alert_id = @id::uuid AND s.voided_at IS NULL
  ORDER BY s.taken_at DESC, s.id DESC LIMIT 1
) AS id) latest
WHERE a.facility_id = @facility_id AND a.id = @id::uuid AND a.status = 'open';

-- name: GetAlert :one
SELECT * FROM alerts WHERE facility_id = $1 AND id = $2;

-- name: RespondToAlert :exec
UPDATE alerts
SET status = 'responded', responded_by = @user_id::uuid, responded_at = @now::timestamptz, response = @response::text
WHERE facility_id = @facility_id AND id = @id;

-- name: ListOpenAlerts :many
-- An alert in a unit with no assigned doctor or nurse goes to everyone.
SELECT a.* FROM alert_details a
WHERE a.facility_id = @facility_id AND a.status = 'open' AND (
  a.doctor_id = @user_id::uuid OR cardinality(@unit_ids::uuid[]) = 0 OR a.unit_id = ANY (@unit_ids::uuid[])
  OR NOT EXISTS (
    SELECT FROM members m
    WHERE m.facility_id = a.facility_id AND m.active AND m.roles && '{doctor,nurse}' AND a.unit_id = ANY (m.unit_ids)
  )
)
ORDER BY a.raised_at DESC;

-- name: ListAlertsOfVisits :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT * FROM alert_details WHERE facility_id = @facility_id AND visit_id = ANY ((SELECT @visit_ids::uuid[])::uuid[]) ORDER BY raised_at DESC;

-- name: ListAlertReadings :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
-- previous_ews is -1 if the preceding reading is absent, unscored or incomplete.
SELECT sqlc.embed(d), coalesce((
  SELECT CASE WHEN NOT s.incomplete THEN s.ews END FROM vital_signs s
  WHERE s.facility_id = d.facility_id AND s.visit_id = d.visit_id AND s.voided_at IS NULL AND s.taken_at < d.taken_at
  ORDER BY s.taken_at DESC, s.id DESC LIMIT 1
), -1)::int AS previous_ews
FROM vital_sign_details d
WHERE d.facility_id = @facility_id AND d.id = ANY ((SELECT @ids::uuid[])::uuid[]);
