-- name: GetOpenBillID :one
SELECT id FROM bills WHERE facility_id = $1 AND visit_id = $2 AND status = 'open';

-- name: InsertBill :one
INSERT INTO bills (facility_id, visit_id, supplementary, created_at)
VALUES (@facility_id, @visit_id, EXISTS (SELECT FROM bills WHERE facility_id = @facility_id AND visit_id = @visit_id), @created_at)
RETURNING id;

-- name: GetChargeBySource :one
SELECT l.id, l.bill_id, l.void_reason, b.visit_id, b.status AS bill_status
FROM bill_lines l
JOIN bills b ON b.facility_id = l.facility_id AND b.id = l.bill_id
WHERE l.facility_id = $1 AND l.kind = $2 AND l.source_id = $3;

-- name: InsertBillLine :one
INSERT INTO bill_lines (facility_id, bill_id, kind, source_id, description, quantity, unit_price, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
RETURNING id;

-- name: VoidBillLine :exec
UPDATE bill_lines SET voided_at = $3, void_reason = @void_reason::text WHERE facility_id = $1 AND id = $2;

-- name: CancelEmptySupplementaryBill :exec
UPDATE bills b SET status = 'cancelled'
WHERE b.facility_id = $1 AND b.id = $2 AND b.supplementary AND b.status IN ('open', 'pending')
  AND NOT EXISTS (SELECT FROM bill_lines l WHERE l.facility_id = b.facility_id AND l.bill_id = b.id AND l.voided_at IS NULL);

-- name: ListVisitChargeSources :many
SELECT l.kind, l.source_id
FROM bills b
JOIN bill_lines l ON l.facility_id = b.facility_id AND l.bill_id = b.id
WHERE b.facility_id = $1 AND b.visit_id = $2;

-- name: CancelVisitBills :exec
UPDATE bills SET status = 'cancelled' WHERE facility_id = $1 AND visit_id = $2 AND status IN ('open', 'pending');

-- name: GetUnitCharge :one
-- The description falls back to the unit's name, and the price to NULL, if the price list has no entry.
SELECT u.kind AS unit_kind, coalesce(p.name, u.name) AS description, p.price
FROM units u
LEFT JOIN price_list_entries p ON p.facility_id = u.facility_id AND p.unit_id = u.id AND p.kind = @kind AND p.active
WHERE u.facility_id = @facility_id AND u.id = @unit_id;

-- name: ListProcedureCharges :many
-- A procedure that an addendum repeats from its original, or from another signed addendum to it, is left out.
SELECT s.id, coalesce(p.name, s.text) AS description, p.price
FROM procedures s
JOIN encounters e ON e.facility_id = s.facility_id AND e.id = s.encounter_id
LEFT JOIN price_list_entries p ON p.facility_id = s.facility_id AND p.icd9cm = s.icd9cm AND p.active
WHERE s.facility_id = @facility_id AND s.encounter_id = @encounter_id AND NOT EXISTS (
  SELECT FROM encounters related
  JOIN procedures earlier ON earlier.facility_id = related.facility_id AND earlier.encounter_id = related.id
  WHERE related.facility_id = e.facility_id AND related.visit_id = e.visit_id AND related.id <> e.id AND related.status = 'signed'
    AND e.addendum_to_id IN (related.id, related.addendum_to_id) AND earlier.icd9cm = s.icd9cm
)
ORDER BY s.position;

-- name: ListVisitUnitChanges :many
SELECT from_unit_id, moved_at FROM visit_moves WHERE facility_id = $1 AND visit_id = $2 ORDER BY moved_at;
