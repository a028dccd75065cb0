-- name: InsertCreateRequest :execrows
INSERT INTO create_requests (facility_id, id, request_hash) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING;

-- name: GetCreateRequestHash :one
SELECT request_hash FROM create_requests WHERE facility_id = $1 AND id = $2;
