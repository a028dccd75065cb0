-- name: ListOrdersOfVisits :many
-- (SELECT ...) hides a value from the planner, so that PostgreSQL reuses one plan.
SELECT * FROM order_details WHERE facility_id = @facility_id AND visit_id = ANY ((SELECT @visit_ids::uuid[])::uuid[])
ORDER BY ordered_at DESC, test_name, id;

-- name: ListEarlierOrders :many
-- The limit keeps open and new orders first, then the latest result of every test before the second latest of any.
SELECT d.* FROM order_details d
WHERE d.facility_id = @facility_id AND d.id = ANY (ARRAY(
  SELECT ranked.id FROM (
    SELECT o.id, o.visit_id, o.ordered_at,
      o.reviewed_at IS NULL AS is_outstanding,
      row_number() OVER (PARTITION BY o.test_id, o.status ORDER BY o.ordered_at DESC) AS recency
    FROM orders o
    WHERE o.facility_id = @facility_id AND o.patient_id = @patient_id AND o.status <> 'cancelled'
      AND (o.status <> 'rejected' OR o.reviewed_at IS NULL)
  ) ranked
  WHERE (ranked.is_outstanding OR ranked.recency <= @results_per_test::int) AND ranked.visit_id <> ALL (@loaded_visit_ids::uuid[])
  ORDER BY ranked.is_outstanding DESC, ranked.recency, ranked.ordered_at DESC
  LIMIT @row_limit::int
))
ORDER BY d.ordered_at DESC, d.test_name, d.id;

-- name: ListPatientOrders :many
SELECT d.* FROM order_details d
WHERE d.facility_id = @facility_id AND d.id = ANY (ARRAY(
  SELECT o.id FROM orders o
  WHERE o.facility_id = @facility_id AND o.patient_id = @patient_id
    AND (o.ordered_at, o.id) < (@before_time::timestamptz, @before_id::uuid)
    AND (sqlc.narg(analyte)::text IS NULL OR EXISTS (
      SELECT FROM results r, jsonb_array_elements(r.result_values) AS result_value
      WHERE r.facility_id = o.facility_id AND r.order_id = o.id AND r.version = o.result_version
        AND lower(result_value ->> 'name') = lower(sqlc.narg(analyte)::text)
    ))
  ORDER BY o.ordered_at DESC, o.id DESC
  LIMIT @row_limit::int
))
ORDER BY d.ordered_at DESC, d.id DESC;

-- name: ListPreviousOrder :many
-- The patient's latest result of the same test before started_before: no row or one.
SELECT d.* FROM order_details d
WHERE d.facility_id = @facility_id AND d.id = (
  SELECT o.id FROM orders o
  WHERE o.facility_id = @facility_id AND o.patient_id = @patient_id AND o.test_id = @test_id
    AND o.status = 'resulted' AND o.started_at < @started_before::timestamptz
  ORDER BY o.started_at DESC LIMIT 1
);

-- name: ListOpenOrders :many
-- An empty unit_ids means every unit. The two views exceed join_collapse_limit, so a plain join would read every visit.
SELECT sqlc.embed(d), v.patient_id, v.unit_name, v.bed_name
FROM order_details d, LATERAL (SELECT * FROM visit_details own WHERE own.facility_id = d.facility_id AND own.id = d.visit_id OFFSET 0) v
WHERE d.facility_id = @facility_id AND d.status IN ('ordered', 'inProgress') AND d.kind = ANY (@kinds::text[])
  AND (cardinality(@unit_ids::uuid[]) = 0 OR v.unit_id = ANY (@unit_ids::uuid[]) OR @user_id::uuid IN (d.ordered_by, v.doctor_id))
  AND ((NOT d.urgent)::int, d.ordered_at, d.id) > (@after_rank::bigint, @after_time::timestamptz, @after_id::uuid)
ORDER BY (NOT d.urgent)::int, d.ordered_at, d.id
LIMIT @row_limit::int;

-- name: ListCompletedOrders :many
SELECT sqlc.embed(d), v.patient_id, v.unit_name, v.bed_name
FROM order_details d, LATERAL (SELECT * FROM visit_details own WHERE own.facility_id = d.facility_id AND own.id = d.visit_id OFFSET 0) v
WHERE d.facility_id = @facility_id AND d.completed_at IS NOT NULL AND d.kind = ANY (@kinds::text[])
  AND (cardinality(@unit_ids::uuid[]) = 0 OR v.unit_id = ANY (@unit_ids::uuid[]) OR @user_id::uuid IN (d.ordered_by, v.doctor_id))
  AND (d.completed_at, d.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY d.completed_at DESC, d.id DESC
LIMIT @row_limit::int;

-- name: ListUnreviewedOrders :many
-- A result goes to every doctor if neither the ordering nor the attending doctor is still one.
SELECT sqlc.embed(d), v.patient_id, v.unit_name, v.bed_name
FROM order_details d, LATERAL (SELECT * FROM visit_details own WHERE own.facility_id = d.facility_id AND own.id = d.visit_id OFFSET 0) v
WHERE d.facility_id = @facility_id AND d.status IN ('resulted', 'rejected') AND d.reviewed_at IS NULL
  AND d.kind = ANY (@kinds::text[]) AND (@user_id::uuid IN (d.ordered_by, v.doctor_id) OR NOT EXISTS (
    SELECT FROM active_doctors m WHERE m.facility_id = d.facility_id AND m.user_id IN (d.ordered_by, v.doctor_id)
  ))
  AND (d.completed_at, d.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY d.completed_at DESC, d.id DESC
LIMIT @row_limit::int;

-- name: CountOrders :one
SELECT (
  SELECT count(*) FROM orders o JOIN visits v ON v.facility_id = o.facility_id AND v.id = o.visit_id
  WHERE o.facility_id = @facility_id AND o.status IN ('ordered', 'inProgress') AND o.kind = ANY (@kinds::text[])
    AND (cardinality(@unit_ids::uuid[]) = 0 OR v.unit_id = ANY (@unit_ids::uuid[]) OR @user_id::uuid IN (o.ordered_by, v.doctor_id))
)::int AS open_count, (
  SELECT count(*) FROM orders o JOIN visits v ON v.facility_id = o.facility_id AND v.id = o.visit_id
  WHERE @is_doctor::boolean AND o.facility_id = @facility_id AND o.status IN ('resulted', 'rejected') AND o.reviewed_at IS NULL
    AND o.kind = ANY (@kinds::text[]) AND (@user_id::uuid IN (o.ordered_by, v.doctor_id) OR NOT EXISTS (
      SELECT FROM active_doctors m WHERE m.facility_id = o.facility_id AND m.user_id IN (o.ordered_by, v.doctor_id)
    ))
)::int AS unreviewed_count;

-- name: ListUnitKinds :many
SELECT DISTINCT kind FROM units WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]);
