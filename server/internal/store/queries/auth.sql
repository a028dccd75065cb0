-- name: LockSignInEmail :exec
SELECT pg_advisory_xact_lock(hashtextextended(@email::text, 0));

-- name: CountUnusedSignInCodes :one
SELECT count(*) FILTER (WHERE created_at > sqlc.arg(now)::timestamptz - interval '15 minutes') AS last_15_minutes,
  count(*) AS last_day
FROM sign_in_codes
WHERE email = @email AND consumed_at IS NULL AND created_at > sqlc.arg(now)::timestamptz - interval '1 day';

-- name: InsertSignInCode :one
INSERT INTO sign_in_codes (email, code_hash, created_at) VALUES ($1, $2, $3) RETURNING id;

-- name: DeleteUnattemptedSignInCode :exec
DELETE FROM sign_in_codes WHERE id = $1 AND attempts = 0;

-- name: AttemptSignInCode :one
-- One statement counts the attempt and consumes the latest code, so concurrent guesses cannot exceed the limit.
UPDATE sign_in_codes c
SET attempts = c.attempts + 1, consumed_at = CASE WHEN c.code_hash = @code_hash THEN @now::timestamptz END
WHERE c.id = (SELECT max(latest.id) FROM sign_in_codes latest WHERE latest.email = @email)
  AND c.consumed_at IS NULL AND c.attempts < @max_attempts AND c.created_at > @created_after
RETURNING (c.consumed_at IS NOT NULL)::boolean AS accepted;

-- name: UpsertUser :one
INSERT INTO users (email) VALUES ($1) ON CONFLICT (email) DO UPDATE SET email = excluded.email RETURNING *;

-- name: InsertSession :one
INSERT INTO sessions (user_id, expires_at) VALUES ($1, $2) RETURNING id;

-- name: RevokeSession :exec
UPDATE sessions SET revoked_at = @now::timestamptz WHERE id = @id;

-- name: RevokeUserSessionsInFacility :exec
UPDATE sessions SET revoked_facility_ids = revoked_facility_ids || sqlc.arg(facility_id)::uuid
WHERE user_id = @user_id AND sqlc.arg(facility_id)::uuid <> ALL (revoked_facility_ids);

-- name: GetSessionUser :one
SELECT sqlc.embed(u), s.expires_at, s.revoked_facility_ids FROM sessions s JOIN users u ON u.id = s.user_id WHERE s.id = $1;

-- name: AuthenticateSession :one
SELECT s.user_id, m.roles, m.unit_ids, f.enabled_modules, f.time_zone
FROM sessions s
LEFT JOIN members m ON m.user_id = s.user_id AND m.facility_id = @facility_id AND m.active
LEFT JOIN facilities f ON f.id = m.facility_id
WHERE s.id = @id AND s.revoked_at IS NULL AND @facility_id <> ALL (s.revoked_facility_ids);
