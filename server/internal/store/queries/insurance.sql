-- name: GetVisitInsurance :one
SELECT sqlc.embed(v), sqlc.embed(p), f.type AS facility_type, f.time_zone,
  i.last_check, i.sep_status, i.death_certificate_no, i.discharge_reported_at, i.insurer_message,
  EXISTS (
    SELECT FROM bills b WHERE b.facility_id = v.facility_id AND b.visit_id = v.id AND b.status IN ('paid', 'claimed')
  ) AS is_settled,
  coalesce((
    SELECT m.display_name FROM bills b
    JOIN payments y ON y.facility_id = b.facility_id AND y.bill_id = b.id AND y.method = 'claim'
    JOIN members m ON m.facility_id = y.facility_id AND m.user_id = y.cashier_id
    WHERE b.facility_id = v.facility_id AND b.visit_id = v.id
    ORDER BY y.at LIMIT 1
  ), '')::text AS claimed_by_name
FROM visit_details v
JOIN facilities f ON f.id = v.facility_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
LEFT JOIN visit_insurance i ON i.facility_id = v.facility_id AND i.visit_id = v.id
WHERE v.facility_id = $1 AND v.id = $2;

-- name: LockPatientOfVisit :exec
SELECT FROM patients p JOIN visits v ON v.facility_id = p.facility_id AND v.patient_id = p.id
WHERE v.facility_id = $1 AND v.id = $2
FOR SHARE OF p;

-- name: SetVisitPayer :exec
UPDATE visits SET payer = $3, eligibility = $4, sep_no = CASE WHEN $3 = 'insurance' THEN sep_no END WHERE facility_id = $1 AND id = $2;

-- name: SetEligibilityCheck :exec
INSERT INTO visit_insurance (facility_id, visit_id, last_check) VALUES ($1, $2, $3)
ON CONFLICT (facility_id, visit_id) DO UPDATE SET last_check = $3;

-- name: DeleteVisitInsurance :exec
DELETE FROM visit_insurance WHERE facility_id = $1 AND visit_id = $2;

-- name: SetVisitSep :exec
WITH visit AS (UPDATE visits v SET sep_no = $3 WHERE v.facility_id = $1 AND v.id = $2)
INSERT INTO visit_insurance (facility_id, visit_id, sep_no, sep_status, death_certificate_no) VALUES ($1, $2, $3, 'unverified', $4)
ON CONFLICT (facility_id, visit_id) DO UPDATE SET sep_no = $3, sep_status = 'unverified', death_certificate_no = $4, insurer_message = NULL;

-- name: SetSepResult :exec
UPDATE visit_insurance SET sep_status = $3, insurer_message = $4 WHERE facility_id = $1 AND visit_id = $2;

-- name: SetDischargeResult :exec
UPDATE visit_insurance SET discharge_reported_at = $3, insurer_message = $4 WHERE facility_id = $1 AND visit_id = $2;

-- name: LockVisitsWithOutdatedEligibility :many
-- A closed visit counts only if it has a paid bill, because only then can a supplementary bill be its first claim.
SELECT v.id FROM visits v
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id
LEFT JOIN visit_insurance i ON i.facility_id = v.facility_id AND i.visit_id = v.id
WHERE v.facility_id = $1 AND v.patient_id = $2 AND v.payer = 'insurance'
  AND (i.last_check #>> '{participant,insuranceNo}' = p.insurance_no) IS NOT TRUE
  AND (v.status <> 'closed' OR EXISTS (SELECT FROM bills b WHERE b.facility_id = v.facility_id AND b.visit_id = v.id AND b.status = 'paid'))
ORDER BY v.id
FOR NO KEY UPDATE OF v;

-- name: ClearInsurerAnswers :exec
UPDATE visit_insurance SET last_check = NULL, sep_status = CASE sep_status WHEN 'verified' THEN 'unverified' ELSE sep_status END
WHERE facility_id = $1 AND visit_id = $2;

-- name: ClearVisitSep :exec
WITH visit AS (UPDATE visits v SET sep_no = NULL WHERE v.facility_id = @facility_id AND v.id = @visit_id)
UPDATE visit_insurance i SET sep_no = NULL, sep_status = NULL, insurer_message = NULL
WHERE i.facility_id = @facility_id AND i.visit_id = @visit_id;
