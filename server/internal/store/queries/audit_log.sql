-- Each filter has a query of its own, so that each uses its index under a generic plan.

-- name: ListAuditEntries :many
SELECT * FROM audit_entry_details
WHERE facility_id = @facility_id AND at >= @from_time AND (at, id) < (@before_time::timestamptz, @before_id::bigint)
  AND action <> @excluded_action::text
ORDER BY at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListAuditEntriesOfUser :many
SELECT * FROM audit_entry_details
WHERE facility_id = @facility_id AND user_id = @user_id
  AND at >= @from_time AND (at, id) < (@before_time::timestamptz, @before_id::bigint)
  AND action <> @excluded_action::text
ORDER BY at DESC, id DESC
LIMIT @row_limit::int;

-- name: ListAuditEntriesOfPatients :many
SELECT d.* FROM audit_entry_details d
WHERE d.facility_id = @facility_id AND d.id = ANY (ARRAY(
  SELECT latest.id FROM (SELECT unnest(@patient_ids::uuid[]) AS id) patient, LATERAL (
    SELECT e.id FROM audit_entries e
    WHERE e.facility_id = @facility_id AND e.patient_id = patient.id
      AND (sqlc.narg(user_id)::uuid IS NULL OR e.user_id = sqlc.narg(user_id)::uuid)
      AND e.at >= @from_time::timestamptz AND (e.at, e.id) < (@before_time::timestamptz, @before_id::bigint)
      AND e.action <> @excluded_action::text
    ORDER BY e.at DESC, e.id DESC LIMIT @row_limit::int
  ) latest
))
ORDER BY d.at DESC, d.id DESC
LIMIT @row_limit::int;

-- name: ListPatientIDsByMrn :many
-- Returns the surviving record of mrn and every record that was merged into it.
WITH survivor AS (
  SELECT coalesce(p.merged_into_id, p.id)::uuid AS id FROM patients p WHERE p.facility_id = @facility_id AND p.mrn = @mrn
)
SELECT survivor.id FROM survivor
UNION ALL
SELECT merged.id FROM survivor JOIN patients merged ON merged.facility_id = @facility_id AND merged.merged_into_id = survivor.id;
