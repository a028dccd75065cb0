-- name: InsertAttachment :exec
INSERT INTO attachments (facility_id, id, storage_name, file_name, content_type, byte_count, width, height, uploaded_by, uploaded_at)
VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10);

-- name: GetAttachment :one
SELECT * FROM attachments WHERE facility_id = $1 AND id = $2;

-- name: ListAttachments :many
SELECT * FROM attachments WHERE facility_id = @facility_id AND id = ANY (@ids::uuid[]);
