-- name: InsertAuditEntry :exec
INSERT INTO audit_entries (facility_id, user_id, action, resource_id, patient_id, detail, at)
VALUES ($1, $2, $3, $4, $5, $6, $7);
