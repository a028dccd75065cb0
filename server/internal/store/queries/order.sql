-- name: InsertOrder :exec
INSERT INTO orders (facility_id, id, visit_id, patient_id, test_id, kind, test_name, category, urgent, note, ordered_by, ordered_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12);

-- name: GetOrder :one
SELECT * FROM orders WHERE facility_id = $1 AND id = $2;

-- name: GetOrderDetail :one
SELECT * FROM order_details WHERE facility_id = $1 AND id = $2;

-- name: ListOrdersByID :many
SELECT * FROM order_details WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]) ORDER BY visit_id, test_name, id;

-- name: StartOrder :exec
UPDATE orders SET status = 'inProgress', started_at = @now::timestamptz WHERE facility_id = @facility_id AND id = @id;

-- name: StopOrder :exec
UPDATE orders SET status = @status, stopped_by = @user_id::uuid, stop_reason = @reason::text, completed_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id;

-- name: InsertResult :exec
INSERT INTO results (facility_id, order_id, version, result_values, report, image_ids, correction_reason, entered_by, entered_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: SetOrderResult :exec
UPDATE orders
SET status = 'resulted', result_version = @version, started_at = coalesce(started_at, @now::timestamptz),
  completed_at = @now::timestamptz, reviewed_by = NULL, reviewed_at = NULL
WHERE facility_id = @facility_id AND id = @id;

-- name: ReviewOrder :exec
UPDATE orders SET reviewed_by = @user_id::uuid, reviewed_at = @now::timestamptz WHERE facility_id = @facility_id AND id = @id;

-- name: ListEarlierResults :many
SELECT r.*, m.display_name AS entered_by_name
FROM results r JOIN members m ON m.facility_id = r.facility_id AND m.user_id = r.entered_by
WHERE r.facility_id = $1 AND r.order_id = $2 AND r.version < $3
ORDER BY r.version DESC;

-- name: InsertOrderImage :exec
INSERT INTO order_images (facility_id, order_id, attachment_id) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: CountOrderImages :one
SELECT count(*)::int FROM order_images
WHERE facility_id = @facility_id AND order_id = @order_id AND attachment_id = ANY (@attachment_ids::uuid[]);

-- name: WithdrawResultAlert :exec
UPDATE alerts SET status = 'withdrawn'
WHERE facility_id = @facility_id AND order_id = @order_id::uuid AND kind = 'criticalResult' AND status = 'open';

-- name: InsertResultAlert :exec
INSERT INTO alerts (facility_id, visit_id, kind, order_id, result_summary, raised_at) VALUES ($1, $2, 'criticalResult', $3, $4, $5);
