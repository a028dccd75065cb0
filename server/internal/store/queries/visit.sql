-- name: InsertVisit :exec
INSERT INTO visits (facility_id, id, patient_id, unit_id, bed_id, doctor_id, channel, payer, eligibility, opened_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: LockVisit :one
SELECT * FROM visits WHERE facility_id = $1 AND id = $2 FOR NO KEY UPDATE;

-- name: GetVisitDetail :one
SELECT * FROM visit_details WHERE facility_id = $1 AND id = $2;

-- name: StartVisitCare :exec
UPDATE visits SET status = 'inCare', care_started_at = @now::timestamptz WHERE facility_id = @facility_id AND id = @id;

-- name: FinishVisit :exec
UPDATE visits SET status = 'awaitingPayment', outcome = @outcome::text, finished_at = @now::timestamptz
WHERE facility_id = @facility_id AND id = @id;

-- name: CloseVisit :exec
UPDATE visits SET status = 'closed', closed_at = @now::timestamptz WHERE facility_id = @facility_id AND id = @id;

-- name: SetVisitSpo2Scale :exec
UPDATE visits SET spo2_scale = $3 WHERE facility_id = $1 AND id = $2;

-- name: HasClinicalEntry :one
SELECT EXISTS (
  SELECT 1 FROM vital_signs s WHERE s.facility_id = @facility_id AND s.visit_id = @visit_id
  UNION ALL SELECT 1 FROM encounters e WHERE e.facility_id = @facility_id AND e.visit_id = @visit_id
  UNION ALL SELECT 1 FROM orders o WHERE o.facility_id = @facility_id AND o.visit_id = @visit_id
  UNION ALL SELECT 1 FROM prescriptions p WHERE p.facility_id = @facility_id AND p.visit_id = @visit_id
);
