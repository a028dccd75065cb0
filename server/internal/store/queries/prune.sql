-- name: DeleteOldSignInCodes :exec
DELETE FROM sign_in_codes WHERE created_at < @created_before;

-- name: DeleteOldEmailCounts :exec
DELETE FROM email_counts WHERE window_start < @started_before;

-- name: DeleteExpiredSessions :exec
DELETE FROM sessions WHERE expires_at < @now;

-- name: ListUnusedOrderImages :many
SELECT i.facility_id, i.order_id, i.attachment_id, o.visit_id
FROM order_images i
JOIN attachments a ON a.facility_id = i.facility_id AND a.id = i.attachment_id
JOIN orders o ON o.facility_id = i.facility_id AND o.id = i.order_id
WHERE a.uploaded_at < @uploaded_before AND NOT EXISTS (
  SELECT FROM results r WHERE r.facility_id = i.facility_id AND r.order_id = i.order_id AND i.attachment_id = ANY (r.image_ids)
);

-- name: DeleteUnusedOrderImage :exec
DELETE FROM order_images i
WHERE i.facility_id = $1 AND i.order_id = $2 AND i.attachment_id = $3 AND NOT EXISTS (
  SELECT FROM results r WHERE r.facility_id = i.facility_id AND r.order_id = i.order_id AND i.attachment_id = ANY (r.image_ids)
);

-- name: DeleteUnlinkedAttachment :many
-- Returns no row or one. It also deletes the create request, so that a phone can upload the same ID again.
WITH deleted AS (
  DELETE FROM attachments a
  WHERE a.facility_id = @facility_id AND a.id = @id
    AND NOT EXISTS (SELECT FROM order_images i WHERE i.facility_id = a.facility_id AND i.attachment_id = a.id)
    AND NOT EXISTS (SELECT FROM consult_attachments c WHERE c.facility_id = a.facility_id AND c.attachment_id = a.id)
    AND NOT EXISTS (SELECT FROM billing_settings s WHERE s.facility_id = a.facility_id AND s.qris_attachment_id = a.id)
  RETURNING a.facility_id, a.id, a.storage_name
), deleted_request AS (
  DELETE FROM create_requests r USING deleted WHERE r.facility_id = deleted.facility_id AND r.id = deleted.id
)
SELECT storage_name FROM deleted;
