-- name: ListAccountLinks :many
-- The active links of a patient and of the records merged into it, the patient's own first.
SELECT sqlc.embed(l), u.email, m.display_name AS linked_by_name
FROM account_links l
JOIN users u ON u.id = l.user_id
JOIN members m ON m.facility_id = l.facility_id AND m.user_id = l.linked_by
WHERE l.facility_id = @facility_id AND l.removed_at IS NULL AND l.patient_id = ANY (sqlc.arg(patient_id)::uuid || ARRAY(
  SELECT merged.id FROM patients merged WHERE merged.facility_id = @facility_id AND merged.merged_into_id = sqlc.arg(patient_id)::uuid
))
ORDER BY l.patient_id = sqlc.arg(patient_id)::uuid DESC, l.linked_at DESC;

-- name: InsertAccountLink :exec
INSERT INTO account_links (facility_id, id, patient_id, user_id, language, linked_by, linked_at)
VALUES ($1, $2, $3, $4, $5, $6, $7);

-- name: RemoveAccountLink :exec
UPDATE account_links SET removed_at = @now::timestamptz WHERE facility_id = @facility_id AND id = @id;

-- name: HasAccountLink :one
SELECT EXISTS (SELECT FROM account_links WHERE user_id = $1 AND removed_at IS NULL);
