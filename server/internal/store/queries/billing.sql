-- name: GetBill :one
SELECT * FROM bills WHERE facility_id = $1 AND id = $2;

-- name: GetBillDetail :one
SELECT sqlc.embed(b), sqlc.embed(v), sqlc.embed(p),
  EXISTS (
    SELECT FROM billing_settings s WHERE s.facility_id = b.facility_id AND (s.account_no <> '' OR s.qris_attachment_id IS NOT NULL)
  ) AS can_invoice
FROM bills b
JOIN visit_details v ON v.facility_id = b.facility_id AND v.id = b.visit_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
WHERE b.facility_id = $1 AND b.id = $2;

-- name: ListBillLines :many
SELECT * FROM bill_lines WHERE facility_id = $1 AND bill_id = $2 ORDER BY position;

-- name: GetBillLine :one
SELECT * FROM bill_lines WHERE facility_id = $1 AND id = $2;

-- name: SetBillLineReason :exec
UPDATE bill_lines SET reason = @reason::text WHERE facility_id = $1 AND kind = 'other' AND source_id = $2;

-- name: SetBillLinePrice :exec
UPDATE bill_lines SET unit_price = @unit_price::bigint WHERE facility_id = $1 AND id = $2;

-- name: GetPayment :one
SELECT p.*, m.display_name AS cashier_name
FROM payments p
JOIN members m ON m.facility_id = p.facility_id AND m.user_id = p.cashier_id
WHERE p.facility_id = $1 AND p.bill_id = $2;

-- name: InsertPayment :exec
INSERT INTO payments (facility_id, id, bill_id, method, total, received, reference, cashier_id, at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9);

-- name: SetBillStatus :exec
-- It also assigns the next bill number if the bill has none.
WITH counter AS (
  INSERT INTO bill_counters AS c (facility_id, last_number)
  SELECT unnumbered.facility_id, 1 FROM bills unnumbered
  WHERE unnumbered.facility_id = @facility_id AND unnumbered.id = @id AND unnumbered.number IS NULL
  ON CONFLICT (facility_id) DO UPDATE SET last_number = c.last_number + 1
  RETURNING c.last_number
)
UPDATE bills b SET status = @status, number = coalesce(b.number, (SELECT last_number FROM counter))
WHERE b.facility_id = @facility_id AND b.id = @id;

-- name: SetBillInvoice :exec
UPDATE bills SET invoice_token = @token::text, invoice_expires_at = @expires_at::timestamptz WHERE facility_id = $1 AND id = $2;

-- name: GetInvoice :one
SELECT b.facility_id, b.number, b.status, b.invoice_expires_at, f.name AS facility_name, f.time_zone,
  (SELECT coalesce(sum(l.quantity * l.unit_price), 0) FROM bill_lines l
    WHERE l.facility_id = b.facility_id AND l.bill_id = b.id AND l.voided_at IS NULL)::bigint AS total
FROM bills b
JOIN facilities f ON f.id = b.facility_id
WHERE b.invoice_token = @token::text AND b.invoice_expires_at > @now::timestamptz AND 'billing' = ANY (f.enabled_modules);

-- name: ListUnsettledBillIDs :many
-- Newest first, so that bills left unpaid do not push today's patients down.
SELECT b.id, greatest(b.created_at, v.finished_at)::timestamptz AS at
FROM bills b
JOIN visits v ON v.facility_id = b.facility_id AND v.id = b.visit_id
WHERE b.facility_id = @facility_id AND b.status IN ('open', 'pending')
  AND (v.status IN ('registered', 'inCare')) = @in_care::boolean
  AND (greatest(b.created_at, v.finished_at), b.id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY at DESC, b.id DESC
LIMIT @row_limit::int;

-- name: ListSettledBillIDs :many
SELECT bill_id AS id, at FROM payments
WHERE facility_id = @facility_id AND (at, bill_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY at DESC, bill_id DESC
LIMIT @row_limit::int;

-- name: SearchBillIDs :many
-- Unsettled bills are also matched by name directly, because the patient search returns only its best matches.
SELECT matches.id FROM (
  SELECT b.id, b.status, b.created_at FROM bills b
  JOIN visits v ON v.facility_id = b.facility_id AND v.id = b.visit_id
  JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
  WHERE b.facility_id = @facility_id AND b.status IN ('open', 'pending') AND p.search_name LIKE ALL (@name_patterns::text[])
  UNION
  SELECT b.id, b.status, b.created_at FROM visits v
  JOIN bills b ON b.facility_id = v.facility_id AND b.visit_id = v.id
  WHERE v.facility_id = @facility_id AND v.patient_id = ANY (@patient_ids::uuid[]) AND b.status <> 'cancelled'
  UNION
  SELECT b.id, b.status, b.created_at FROM bills b WHERE b.facility_id = @facility_id AND b.number = @number::int
) matches
ORDER BY matches.status IN ('open', 'pending') DESC, matches.created_at DESC
LIMIT @row_limit::int;

-- name: ListBillSummaries :many
SELECT b.id, b.number, b.status, b.supplementary, sqlc.embed(v), sqlc.embed(p), y.method, y.at AS settled_at,
  lines.total::bigint AS total, lines.unpriced_count::int AS unpriced_count
FROM (SELECT unnest(@ids::uuid[]) AS id, generate_subscripts(@ids::uuid[], 1) AS position) requested
JOIN bills b ON b.facility_id = @facility_id AND b.id = requested.id
JOIN visit_details v ON v.facility_id = b.facility_id AND v.id = b.visit_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
LEFT JOIN payments y ON y.facility_id = b.facility_id AND y.bill_id = b.id,
LATERAL (
  SELECT coalesce(sum(l.quantity * l.unit_price), 0) AS total, count(*) FILTER (WHERE l.unit_price IS NULL) AS unpriced_count
  FROM bill_lines l WHERE l.facility_id = b.facility_id AND l.bill_id = b.id AND l.voided_at IS NULL
) lines
ORDER BY requested.position;

-- name: SumPaymentsByMethod :many
SELECT method, count(*)::int AS bill_count, sum(total)::bigint AS total FROM payments
WHERE facility_id = @facility_id AND at >= @from_time::timestamptz AND at < @to_time::timestamptz
GROUP BY method
ORDER BY method;

-- name: CountDueBills :one
SELECT count(*)::int FROM bills b
JOIN visits v ON v.facility_id = b.facility_id AND v.id = b.visit_id
WHERE b.facility_id = $1 AND b.status IN ('open', 'pending') AND v.status NOT IN ('registered', 'inCare');

-- name: GetBillingSettings :one
SELECT coalesce(s.bank_name, '') AS bank_name, coalesce(s.account_no, '') AS account_no,
  coalesce(s.account_holder, '') AS account_holder, s.qris_attachment_id
FROM facilities f
LEFT JOIN billing_settings s ON s.facility_id = f.id
WHERE f.id = $1;

-- name: SetBankAccount :exec
INSERT INTO billing_settings (facility_id, bank_name, account_no, account_holder) VALUES ($1, $2, $3, $4)
ON CONFLICT (facility_id) DO UPDATE SET bank_name = $2, account_no = $3, account_holder = $4;

-- name: SetQrisAttachment :exec
INSERT INTO billing_settings (facility_id, qris_attachment_id) VALUES ($1, $2)
ON CONFLICT (facility_id) DO UPDATE SET qris_attachment_id = $2;

-- name: ListClaims :many
-- The primary diagnosis is that of the latest signed note that has one.
SELECT y.bill_id, y.at, i.sep_status, i.death_certificate_no, f.type AS facility_type,
  coalesce(i.last_check #>> '{participant,insuranceNo}', '')::text AS card_no,
  coalesce(i.last_check #>> '{participant,class}', '')::text AS entitled_class,
  coalesce((
    SELECT d.icd10 FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id AND NOT d.withdrawn
    WHERE e.facility_id = b.facility_id AND e.visit_id = b.visit_id AND e.status = 'signed' AND d.is_primary
    ORDER BY e.signed_at DESC LIMIT 1
  ), '')::text AS primary_diagnosis
FROM payments y
JOIN facilities f ON f.id = y.facility_id
JOIN bills b ON b.facility_id = y.facility_id AND b.id = y.bill_id
LEFT JOIN visit_insurance i ON i.facility_id = b.facility_id AND i.visit_id = b.visit_id
WHERE y.facility_id = @facility_id AND y.method = 'claim' AND y.at >= @from_time::timestamptz
  AND (y.at, y.bill_id) < (@before_time::timestamptz, @before_id::uuid)
ORDER BY y.at DESC, y.bill_id DESC
LIMIT @row_limit::int;

-- name: ListSignedCodes :many
SELECT e.visit_id, 'diagnosis'::text AS kind, d.icd10 AS code
FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id AND NOT d.withdrawn
WHERE e.facility_id = @facility_id AND e.visit_id = ANY (@visit_ids::uuid[]) AND e.status = 'signed'
UNION
SELECT e.visit_id, 'procedure', p.icd9cm
FROM encounters e JOIN procedures p ON p.facility_id = e.facility_id AND p.encounter_id = e.id
WHERE e.facility_id = @facility_id AND e.visit_id = ANY (@visit_ids::uuid[]) AND e.status = 'signed'
ORDER BY code;

-- name: SumBillLinesByCategory :many
-- The category is the line's kind, or lab or radiology for a test.
SELECT l.bill_id, coalesce(o.kind, l.kind)::text AS category, sum(l.quantity * l.unit_price)::bigint AS total
FROM bill_lines l
LEFT JOIN orders o ON l.kind = 'test' AND o.facility_id = l.facility_id AND o.id = l.source_id
WHERE l.facility_id = @facility_id AND l.bill_id = ANY (@bill_ids::uuid[]) AND l.voided_at IS NULL
GROUP BY 1, 2;
