-- name: EnsureStockBatch :one
INSERT INTO stock_batches (facility_id, item_id, location_id, batch, expiry, qty) VALUES ($1, $2, $3, $4, $5, 0)
ON CONFLICT (facility_id, item_id, location_id, expiry, batch) DO UPDATE SET batch = excluded.batch
RETURNING id;

-- name: GetStockBatch :one
SELECT * FROM stock_batches WHERE facility_id = $1 AND id = $2;

-- name: PostStockMove :exec
WITH changed AS (
  UPDATE stock_batches b SET qty = b.qty + @qty::int WHERE b.facility_id = @facility_id AND b.id = @batch_id
  RETURNING b.facility_id, b.id, b.item_id, b.location_id
)
INSERT INTO stock_moves (
  facility_id, type, item_id, location_id, batch_id, qty, balance, ref_id, line_index, note, unit_cost, at, by_user_id
)
SELECT c.facility_id, @type::text, c.item_id, c.location_id, c.id, @qty::int, sqlc.arg(qty)::int + coalesce((
    SELECT m.balance FROM stock_moves m
    WHERE m.facility_id = c.facility_id AND m.item_id = c.item_id AND m.location_id = c.location_id
    ORDER BY m.id DESC LIMIT 1
  ), 0),
  @ref_id::uuid, @line_index::int, sqlc.narg(note)::text, sqlc.narg(unit_cost)::bigint, @at::timestamptz, @by_user_id::uuid
FROM changed c;

-- name: EnsureStockLevels :exec
INSERT INTO stock_levels (facility_id, item_id, location_id, sort_name, search_words, item_active)
SELECT i.facility_id, i.id, @location_id::uuid, i.sort_name, i.search_words, i.active FROM items i
WHERE i.facility_id = @facility_id AND i.id = ANY (@item_ids::uuid[])
ON CONFLICT DO NOTHING;

-- name: RefreshStockLevels :exec
-- The unexpired quantity falls below the minimum on the day after the latest expiry that is needed to reach it.
UPDATE stock_levels l SET
  sort_name = i.sort_name, search_words = i.search_words, item_active = i.active,
  first_expiry = (
    SELECT min(b.expiry) FROM stock_batches b
    WHERE b.facility_id = l.facility_id AND b.item_id = l.item_id AND b.location_id = l.location_id AND b.qty > 0
  ),
  below_minimum_from = CASE WHEN i.active AND i.min_stock > 0 AND u.kind = 'pharmacy' THEN coalesce((
    SELECT max(remaining.expiry) + 1 FROM (
      SELECT b.expiry, sum(b.qty) OVER (ORDER BY b.expiry DESC) AS qty FROM stock_batches b
      WHERE b.facility_id = l.facility_id AND b.item_id = l.item_id AND b.location_id = l.location_id AND b.qty > 0
    ) remaining
    WHERE remaining.qty >= i.min_stock
  ), DATE '1970-01-01') END
FROM items i, units u
WHERE l.facility_id = @facility_id AND l.item_id = ANY (@item_ids::uuid[])
  AND i.facility_id = l.facility_id AND i.id = l.item_id AND u.facility_id = l.facility_id AND u.id = l.location_id;

-- name: ListStockBatches :many
SELECT * FROM stock_batches
WHERE facility_id = @facility_id AND item_id = ANY (@item_ids::uuid[]) AND qty > 0
  AND (sqlc.narg(location_id)::uuid IS NULL OR location_id = sqlc.narg(location_id)::uuid)
ORDER BY expiry, batch;

-- name: ListItemBatches :many
-- An empty batch is listed until it expires, so that a wrong count can be corrected.
SELECT * FROM stock_batches
WHERE facility_id = @facility_id AND item_id = @item_id AND (qty > 0 OR expiry >= @today::date)
ORDER BY qty = 0, expiry, batch;

-- name: ListStockLevels :many
-- coalesce hides the filter's selectivity. The planner underestimates it, and would sort every row of the location
-- instead of reading the name index until the page is full.
-- LIKE ALL cannot use the trigram index, so the first pattern is also tested alone.
SELECT l.* FROM stock_levels l
WHERE l.facility_id = @facility_id AND l.location_id = @location_id
  AND (l.sort_name, l.item_id) > (@after_name::text, @after_id::uuid)
  AND (cardinality(@typed_patterns::text[]) = 0
    OR l.search_words LIKE (@typed_patterns::text[])[1] OR l.search_words LIKE (@canonical_patterns::text[])[1])
  AND (l.search_words LIKE ALL (@typed_patterns::text[]) OR l.search_words LIKE ALL (@canonical_patterns::text[]))
  AND coalesce(
    (l.item_active OR l.first_expiry IS NOT NULL)
    AND CASE @filter::text
      WHEN 'belowMinimum' THEN l.below_minimum_from <= @today::date
      WHEN 'expired' THEN l.first_expiry < @today::date
      WHEN 'expiring' THEN l.first_expiry <= @expiring_until::date AND (l.first_expiry >= @today::date OR EXISTS (
        SELECT FROM stock_batches b
        WHERE b.facility_id = l.facility_id AND b.item_id = l.item_id AND b.location_id = l.location_id AND b.qty > 0
          AND b.expiry >= @today::date AND b.expiry <= @expiring_until::date
        OFFSET 0
      ))
      ELSE true
    END,
    false
  )
ORDER BY l.sort_name, l.item_id
LIMIT @row_limit::int;

-- name: ListItemStockLevels :many
SELECT * FROM stock_levels WHERE facility_id = $1 AND item_id = $2;

-- name: ListQuantitiesInTransit :many
SELECT m.item_id, t.from_unit_id, t.to_unit_id, (-sum(m.qty))::int AS qty
FROM transfers t, LATERAL (
  SELECT sent.item_id, sent.qty FROM stock_moves sent WHERE sent.facility_id = t.facility_id AND sent.ref_id = t.id OFFSET 0
) m
WHERE t.facility_id = @facility_id AND t.status = 'sent' AND m.item_id = ANY (@item_ids::uuid[])
GROUP BY m.item_id, t.from_unit_id, t.to_unit_id;

-- name: CountLowStockItems :one
SELECT count(*)::int FROM stock_levels
WHERE facility_id = @facility_id AND location_id = ANY (@location_ids::uuid[]) AND below_minimum_from <= @today::date;

-- name: ListStockMoves :many
SELECT * FROM stock_move_details
WHERE facility_id = @facility_id AND item_id = @item_id AND location_id = @location_id AND id < @before_id
ORDER BY id DESC
LIMIT @row_limit::int;

-- name: ListStockMovesOfDocuments :many
SELECT * FROM stock_move_details
WHERE facility_id = @facility_id AND ref_id = ANY (@ref_ids::uuid[]) AND type = @type
ORDER BY line_index, id;

-- name: InsertGoodsReceipt :exec
INSERT INTO goods_receipts (facility_id, id, location_id, supplier, invoice_no, invoice_key, received_by, received_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8);

-- name: GetGoodsReceipt :one
SELECT * FROM goods_receipt_details WHERE facility_id = $1 AND id = $2;

-- name: FindGoodsReceiptByInvoice :many
SELECT * FROM goods_receipt_details WHERE facility_id = $1 AND invoice_key = $2 ORDER BY received_at DESC LIMIT 1;

-- name: ListGoodsReceipts :many
SELECT * FROM goods_receipt_details
WHERE facility_id = @facility_id AND (received_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY received_at DESC, id DESC
LIMIT @row_limit::int;

-- name: InsertTransfer :exec
INSERT INTO transfers (facility_id, id, from_unit_id, to_unit_id, sent_by, sent_at) VALUES ($1, $2, $3, $4, $5, $6);

-- name: GetTransfer :one
SELECT * FROM transfer_details WHERE facility_id = $1 AND id = $2;

-- name: ReceiveTransfer :execrows
UPDATE transfers SET status = 'received', received_by = @user_id::uuid, received_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id AND status = 'sent';

-- name: ListTransfers :many
SELECT * FROM transfer_details
WHERE facility_id = @facility_id AND status = @status
  AND (cardinality(@to_unit_ids::uuid[]) = 0 OR to_unit_id = ANY (@to_unit_ids::uuid[]))
  AND (sent_at, id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY sent_at DESC, id DESC
LIMIT @row_limit::int;

-- name: CountIncomingTransfers :one
SELECT count(*)::int FROM transfers
WHERE facility_id = @facility_id AND status = 'sent'
  AND (cardinality(@to_unit_ids::uuid[]) = 0 OR to_unit_id = ANY (@to_unit_ids::uuid[]));
