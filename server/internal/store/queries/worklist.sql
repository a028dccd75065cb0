-- name: ListOpenVisits :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
-- sort_rank ascends: sickest first in inpatient and emergency units, then the rest by arrival, then finished visits.
SELECT sqlc.embed(v), ranked.sort_rank
FROM visit_details v, LATERAL (
  SELECT CASE
    WHEN v.status = 'awaitingPayment' THEN 1
    WHEN @by_urgency::boolean AND v.unit_kind IN ('inpatient', 'emergency') THEN -coalesce((
      SELECT s.urgency FROM vital_signs s
      WHERE s.facility_id = v.facility_id AND s.visit_id = v.id AND s.voided_at IS NULL
      ORDER BY s.taken_at DESC, s.id DESC LIMIT 1
    ), @unassessed_urgency::int)
    ELSE 0
  END::int AS sort_rank
  OFFSET 0
) ranked
WHERE v.facility_id = @facility_id AND v.status IN ('registered', 'inCare', 'awaitingPayment')
  AND v.unit_id = ANY ((SELECT @unit_ids::uuid[])::uuid[])
  AND (@status::text = 'open' OR v.status = @status::text)
  AND (sqlc.narg(doctor_id)::uuid IS NULL OR v.doctor_id = sqlc.narg(doctor_id)::uuid)
  AND (ranked.sort_rank, v.opened_at, v.id) > (@after_rank::bigint, @after_time::timestamptz, @after_id::uuid)
ORDER BY ranked.sort_rank, v.opened_at, v.id
LIMIT @row_limit::int;

-- name: ListClosedVisits :many
-- Takes one page from each unit's index range and merges them, so that a quiet unit or a new doctor causes no scan.
SELECT * FROM visit_details v
WHERE v.facility_id = @facility_id AND v.id = ANY (ARRAY(
  SELECT page.id FROM (SELECT DISTINCT unnest(@unit_ids::uuid[]) AS id) unit, LATERAL (
    (
      SELECT a.id, a.opened_at FROM visits a
      WHERE sqlc.narg(doctor_id)::uuid IS NULL AND a.facility_id = @facility_id AND a.unit_id = unit.id
        AND a.status = 'closed' AND (a.opened_at, a.id) < (@before_time::timestamptz, @before_id::uuid)
      ORDER BY a.opened_at DESC, a.id DESC LIMIT @row_limit::int
    ) UNION ALL (
      SELECT b.id, b.opened_at FROM visits b
      WHERE b.doctor_id = sqlc.narg(doctor_id)::uuid AND b.facility_id = @facility_id AND b.unit_id = unit.id
        AND b.status = 'closed' AND (b.opened_at, b.id) < (@before_time::timestamptz, @before_id::uuid)
      ORDER BY b.opened_at DESC, b.id DESC LIMIT @row_limit::int
    )
  ) page
  ORDER BY page.opened_at DESC, page.id DESC LIMIT @row_limit::int
))
ORDER BY v.opened_at DESC, v.id DESC;

-- name: ListOpenVisitsOfPatients :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT DISTINCT ON (v.patient_id) v.* FROM visit_details v
WHERE v.facility_id = @facility_id AND v.patient_id = ANY ((SELECT @patient_ids::uuid[])::uuid[])
  AND v.status NOT IN ('closed', 'cancelled')
ORDER BY v.patient_id, v.status = 'awaitingPayment', v.unit_kind = 'outpatient', v.opened_at DESC;

-- name: ListVisitClinicalFlags :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
-- previous_ews is -1 if the second latest reading is absent, unscored or incomplete.
SELECT visit.id::uuid AS visit_id,
  coalesce((
    SELECT CASE WHEN NOT s.incomplete THEN s.ews END FROM vital_signs s
    WHERE s.facility_id = @facility_id AND s.visit_id = visit.id AND s.voided_at IS NULL
    ORDER BY s.taken_at DESC, s.id DESC OFFSET 1 LIMIT 1
  ), -1)::int AS previous_ews,
  coalesce((
    SELECT d.text FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id
    WHERE e.facility_id = @facility_id AND e.visit_id = visit.id AND e.status = 'signed' AND NOT d.withdrawn
    ORDER BY d.is_primary DESC, e.signed_at DESC, d.position LIMIT 1
  ), '')::text AS diagnosis,
  EXISTS (
    SELECT FROM alerts a WHERE a.facility_id = @facility_id AND a.visit_id = visit.id AND a.status = 'open'
  ) AS has_open_alert
FROM (SELECT unnest((SELECT @visit_ids::uuid[])::uuid[]) AS id) visit;

-- name: CountVisitsInCare :one
SELECT
  count(*) FILTER (WHERE v.doctor_id = @user_id::uuid)::int AS attended,
  count(*) FILTER (WHERE scope.in_units)::int AS in_units,
  count(*) FILTER (WHERE scope.in_units AND u.kind = 'inpatient')::int AS inpatients,
  count(*) FILTER (WHERE scope.in_units AND u.kind = 'emergency')::int AS emergency_patients,
  count(*) FILTER (WHERE scope.in_units AND u.kind = 'outpatient')::int AS outpatients,
  count(*) FILTER (WHERE scope.in_units AND u.kind IN ('inpatient', 'emergency') AND coalesce((
    SELECT s.due_at FROM vital_signs s
    WHERE s.facility_id = v.facility_id AND s.visit_id = v.id AND s.voided_at IS NULL
    ORDER BY s.taken_at DESC, s.id DESC LIMIT 1
  ), v.opened_at) <= @now::timestamptz)::int AS vitals_overdue
FROM visits v
JOIN units u ON u.facility_id = v.facility_id AND u.id = v.unit_id,
LATERAL (SELECT cardinality(@unit_ids::uuid[]) = 0 OR v.unit_id = ANY (@unit_ids::uuid[]) AS in_units) scope
WHERE v.facility_id = @facility_id AND v.status IN ('registered', 'inCare');
