-- name: LockFacility :one
SELECT * FROM facilities WHERE id = $1 FOR NO KEY UPDATE;

-- name: ListFacilities :many
SELECT * FROM facilities ORDER BY name;

-- name: UpdateFacility :one
UPDATE facilities
SET name = $2, type = $3, time_zone = $4, address = $5, national_org_id = $6, insurance_provider_code = $7
WHERE id = $1
RETURNING *;

-- name: SetSubscription :exec
UPDATE facilities SET subscribed_modules = $2, enabled_modules = $3 WHERE id = $1;

-- name: CountFacilitySetup :one
SELECT
  (SELECT count(*) FROM units u WHERE u.facility_id = @facility_id AND u.active)::int AS unit_count,
  (
    SELECT count(*) FROM beds b JOIN units u ON u.facility_id = b.facility_id AND u.id = b.unit_id
    WHERE b.facility_id = @facility_id AND b.active AND u.active
  )::int AS bed_count,
  (SELECT count(*) FROM members m WHERE m.facility_id = @facility_id AND m.active)::int AS member_count,
  EXISTS (SELECT FROM price_list_entries e WHERE e.facility_id = @facility_id AND e.active AND e.price IS NOT NULL) AS has_prices,
  EXISTS (SELECT FROM price_list_entries e WHERE e.facility_id = @facility_id AND e.active AND e.kind = 'test') AS has_tests;

-- name: UpdateUnit :one
UPDATE units SET name = $3, active = $4 WHERE facility_id = $1 AND id = $2 RETURNING *;

-- name: HasActiveVisitsInUnit :one
SELECT EXISTS (SELECT FROM visits WHERE facility_id = $1 AND unit_id = $2 AND status IN ('registered', 'inCare'));

-- name: HasMembersInUnit :one
SELECT EXISTS (SELECT FROM members WHERE facility_id = @facility_id AND @unit_id::uuid = ANY (unit_ids));

-- name: DeleteUnitWithBeds :exec
WITH deleted_beds AS (DELETE FROM beds b WHERE b.facility_id = @facility_id AND b.unit_id = @id)
DELETE FROM units u WHERE u.facility_id = @facility_id AND u.id = @id;

-- name: UpdateBed :exec
UPDATE beds SET name = $3, active = $4 WHERE facility_id = $1 AND id = $2;

-- name: DeleteBed :one
DELETE FROM beds WHERE facility_id = $1 AND id = $2 RETURNING name;

-- name: ListMembers :many
SELECT sqlc.embed(m), u.email,
  ((SELECT min(e.at) FROM audit_entries e WHERE e.facility_id = m.facility_id AND e.user_id = m.user_id) IS NOT NULL)::boolean AS has_signed_in
FROM members m JOIN users u ON u.id = m.user_id
WHERE m.facility_id = @facility_id AND (sqlc.narg(user_id)::uuid IS NULL OR m.user_id = sqlc.narg(user_id)::uuid)
ORDER BY m.active DESC, lower(m.display_name);

-- name: UpdateMember :exec
UPDATE members SET display_name = $3, roles = $4, unit_ids = $5, active = $6 WHERE facility_id = $1 AND user_id = $2;

-- name: HasActiveAdmin :one
SELECT EXISTS (SELECT FROM members WHERE facility_id = $1 AND active AND 'admin' = ANY (roles));
