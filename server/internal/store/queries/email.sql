-- name: IncrementEmailCount :one
INSERT INTO email_counts AS c (window_start, key, email_count) VALUES ($1, $2, 1)
ON CONFLICT (window_start, key) DO UPDATE SET email_count = c.email_count + 1
RETURNING c.email_count;
