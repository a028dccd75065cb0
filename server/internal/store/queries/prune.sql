-- name: DeleteOldSignInCodes :exec
DELETE FROM sign_in_codes WHERE created_at < @created_before;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at < @now;
