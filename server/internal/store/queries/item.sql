-- name: UpsertItem :exec
INSERT INTO items (facility_id, id, name, sort_name, search_words, ingredients, form, unit, min_stock, price, active)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
ON CONFLICT (facility_id, id) DO UPDATE SET
  name = excluded.name, sort_name = excluded.sort_name, search_words = excluded.search_words,
  ingredients = excluded.ingredients, form = excluded.form, unit = excluded.unit, min_stock = excluded.min_stock,
  price = excluded.price, active = excluded.active;

-- name: GetItem :one
SELECT * FROM items WHERE facility_id = $1 AND id = $2;

-- name: LockItems :many
SELECT * FROM items WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]) ORDER BY id FOR NO KEY UPDATE;

-- name: ListItemsByID :many
SELECT * FROM items WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]);

-- name: ListItems :many
-- LIKE ALL cannot use the trigram index, so the first pattern is also tested alone.
SELECT * FROM items
WHERE facility_id = @facility_id AND (active OR @include_inactive::boolean)
  AND (cardinality(@typed_patterns::text[]) = 0
    OR search_words LIKE (@typed_patterns::text[])[1] OR search_words LIKE (@canonical_patterns::text[])[1])
  AND (search_words LIKE ALL (@typed_patterns::text[]) OR search_words LIKE ALL (@canonical_patterns::text[]))
  AND (sort_name, id) > (@after_name::text, @after_id::uuid)
ORDER BY sort_name, id
LIMIT @row_limit::int;

-- name: ListItemsInStock :many
SELECT DISTINCT b.item_id
FROM stock_batches b JOIN units u ON u.facility_id = b.facility_id AND u.id = b.location_id
WHERE b.facility_id = @facility_id AND b.item_id = ANY (@item_ids::uuid[]) AND b.qty > 0 AND b.expiry >= @today::date
  AND u.kind = 'pharmacy' AND u.active;

-- name: IsItemInUse :one
SELECT (EXISTS (SELECT FROM stock_batches b WHERE b.facility_id = @facility_id AND b.item_id = @item_id)
  OR EXISTS (SELECT FROM prescription_lines l WHERE l.facility_id = @facility_id AND l.item_id = @item_id))::boolean;
