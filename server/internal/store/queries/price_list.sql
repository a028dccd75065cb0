-- name: ListPriceListEntries :many
SELECT * FROM price_list_entries WHERE facility_id = $1 AND active ORDER BY lower(name), id;

-- name: ListTests :many
SELECT * FROM price_list_entries
WHERE facility_id = @facility_id AND active AND kind = 'test' AND order_kind = ANY (@order_kinds::text[])
ORDER BY lower(name);

-- name: GetPriceListEntry :one
SELECT * FROM price_list_entries WHERE facility_id = $1 AND id = $2;

-- name: UpsertPriceListEntry :one
-- Returns no row if id belongs to an entry of another kind.
INSERT INTO price_list_entries AS e (facility_id, id, kind, name, price, unit_id, icd9cm, order_kind, category, analytes)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
ON CONFLICT (facility_id, id) DO UPDATE
SET name = excluded.name, price = excluded.price, unit_id = excluded.unit_id, icd9cm = excluded.icd9cm,
  order_kind = excluded.order_kind, category = excluded.category, analytes = excluded.analytes, active = true
WHERE e.kind = excluded.kind
RETURNING *;

-- name: InsertStarterTest :exec
-- Restores a removed starter test as the admin left it, and skips one whose name is taken.
INSERT INTO price_list_entries AS e (facility_id, id, kind, name, order_kind, category, analytes)
SELECT @facility_id, @id, 'test', @name::text, @order_kind::text, @category::text, @analytes
WHERE NOT EXISTS (
  SELECT FROM price_list_entries p
  WHERE p.facility_id = @facility_id AND p.active AND p.kind = 'test' AND lower(p.name) = lower(@name::text)
)
ON CONFLICT (facility_id, id) DO UPDATE SET active = true, name = excluded.name WHERE NOT e.active;

-- name: DeactivatePriceListEntry :one
UPDATE price_list_entries SET active = false WHERE facility_id = $1 AND id = $2 RETURNING id;
