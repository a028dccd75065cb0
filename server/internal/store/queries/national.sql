-- name: GetNationalOrgID :one
SELECT national_org_id FROM facilities WHERE id = $1;

-- name: SetNationalOrgID :exec
UPDATE facilities SET national_org_id = $2 WHERE id = $1;

-- name: ListClinicianNationalIDs :many
SELECT m.user_id, m.display_name, m.roles, m.active, n.national_id
FROM members m LEFT JOIN member_national_ids n USING (facility_id, user_id)
WHERE m.facility_id = $1 AND (
  m.roles && '{doctor,nurse}' OR n.national_id IS NOT NULL OR m.user_id IN (
    SELECT j.error_member_id FROM sync_jobs j WHERE j.facility_id = $1 AND j.status = 'failed'
  )
)
ORDER BY m.active DESC, m.display_name;

-- name: GetMemberNationalID :one
SELECT national_id FROM member_national_ids WHERE facility_id = $1 AND user_id = $2;

-- name: UpsertMemberNationalID :exec
INSERT INTO member_national_ids (facility_id, user_id, national_id) VALUES ($1, $2, $3)
ON CONFLICT (facility_id, user_id) DO UPDATE SET national_id = excluded.national_id;

-- name: DeleteMemberNationalID :exec
DELETE FROM member_national_ids WHERE facility_id = $1 AND user_id = $2;

-- name: GetNationalResource :one
SELECT remote_id, content_hash FROM national_resources
WHERE facility_id = $1 AND organization_id = $2 AND resource_type = $3 AND local_key = $4;

-- name: UpsertNationalResource :exec
INSERT INTO national_resources (facility_id, organization_id, resource_type, local_key, remote_id, content_hash)
VALUES ($1, $2, $3, $4, $5, $6)
ON CONFLICT (facility_id, organization_id, resource_type, local_key) DO UPDATE
SET remote_id = coalesce(excluded.remote_id, national_resources.remote_id), content_hash = excluded.content_hash;

-- name: ListSignedDiagnoses :many
SELECT d.id, d.encounter_id, d.icd10, d.text, d.withdrawn, e.signed_at::timestamptz AS signed_at
FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id
WHERE e.facility_id = $1 AND e.visit_id = $2 AND e.status = 'signed'
ORDER BY d.is_primary DESC, e.signed_at DESC, d.position;

-- name: GetSignedProcedure :one
SELECT p.encounter_id, p.icd9cm, p.text, e.author_id, e.signed_at::timestamptz AS signed_at
FROM procedures p JOIN encounters e ON e.facility_id = p.facility_id AND e.id = p.encounter_id
WHERE p.facility_id = $1 AND p.id = $2 AND e.status = 'signed';

-- name: FindVisitParticipant :one
SELECT c.member_id FROM (
  SELECT e.author_id AS member_id, 1 AS priority, e.signed_at AS at FROM encounters e
  WHERE e.facility_id = @facility_id AND e.visit_id = @visit_id AND e.status = 'signed'
  UNION ALL
  SELECT a.user_id, 2, a.at FROM audit_entries a
  WHERE a.facility_id = @facility_id AND a.at >= @finished_at::timestamptz AND a.at < sqlc.arg(finished_at)::timestamptz + interval '1 minute'
    AND a.resource_id = @visit_id AND a.action = 'visit.finish'
) c ORDER BY c.priority, c.at LIMIT 1;

-- name: GetAddendumCodeKinds :one
SELECT count(d.id) > 0 AS has_diagnoses, count(p.id) > 0 AS has_procedures
FROM encounters n
JOIN encounters e ON e.facility_id = n.facility_id AND e.visit_id = n.visit_id
  AND e.addendum_to_id = coalesce(n.addendum_to_id, n.id) AND e.signed_at > n.signed_at
LEFT JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id AND NOT d.withdrawn
LEFT JOIN procedures p ON p.facility_id = e.facility_id AND p.encounter_id = e.id
WHERE n.facility_id = @facility_id AND n.id = @note_id;
