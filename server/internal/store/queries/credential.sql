-- name: GetCredentials :one
SELECT ciphertext FROM facility_credentials WHERE facility_id = $1 AND target = $2;

-- name: UpsertCredentials :exec
INSERT INTO facility_credentials (facility_id, target, ciphertext) VALUES ($1, $2, $3)
ON CONFLICT (facility_id, target) DO UPDATE SET ciphertext = excluded.ciphertext;

-- name: DeleteCredentials :exec
DELETE FROM facility_credentials WHERE facility_id = $1 AND target = $2;
