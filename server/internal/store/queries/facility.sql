-- name: InsertFacility :exec
INSERT INTO facilities (id, name, type, time_zone, subscribed_modules, enabled_modules, created_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: GetFacility :one
SELECT * FROM facilities WHERE id = $1;

-- name: SetEnabledModules :exec
UPDATE facilities SET enabled_modules = $2 WHERE id = $1;

-- name: InsertMember :exec
INSERT INTO members (facility_id, user_id, display_name, roles, unit_ids) VALUES ($1, $2, $3, $4, $5);

-- name: GetMember :one
SELECT * FROM members WHERE facility_id = $1 AND user_id = $2;

-- name: ListMemberships :many
SELECT sqlc.embed(m), sqlc.embed(f)
FROM members m JOIN facilities f ON f.id = m.facility_id
WHERE m.user_id = $1 AND m.active
ORDER BY f.name;

-- name: ListDoctors :many
SELECT * FROM members WHERE facility_id = $1 AND active AND 'doctor' = ANY (roles) ORDER BY display_name;

-- name: InsertUnit :exec
INSERT INTO units (facility_id, id, name, kind) VALUES ($1, $2, $3, $4);

-- name: GetUnit :one
SELECT * FROM units WHERE facility_id = $1 AND id = $2;

-- name: ListUnits :many
SELECT * FROM units WHERE facility_id = $1 ORDER BY name;

-- name: InsertBed :exec
INSERT INTO beds (facility_id, id, unit_id, name) VALUES ($1, $2, $3, $4);

-- name: GetBed :one
SELECT * FROM beds WHERE facility_id = $1 AND id = $2;

-- name: ListBeds :many
SELECT sqlc.embed(b), EXISTS (
  SELECT FROM visits v WHERE v.facility_id = b.facility_id AND v.bed_id = b.id AND v.status IN ('registered', 'inCare')
) AS occupied
FROM beds b
WHERE b.facility_id = $1 AND b.unit_id = $2
ORDER BY length(b.name), b.name;
