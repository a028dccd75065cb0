-- name: IncrementCodeListRevision :exec
-- The row lock also serialises concurrent imports of one system.
INSERT INTO code_lists (system, revision) VALUES ($1, 1)
ON CONFLICT (system) DO UPDATE SET revision = code_lists.revision + 1;

-- name: GetCodeListRevision :one
-- Returns 0 for a system that was never imported.
SELECT coalesce(max(revision), 0)::int FROM code_lists WHERE system = $1;

-- name: ListActiveCodes :many
SELECT code, title FROM code_list_entries WHERE system = $1 AND active ORDER BY code;

-- name: UpsertCodes :exec
INSERT INTO code_list_entries (system, code, title)
SELECT @system, unnest(@codes::text[]), unnest(@titles::text[])
ON CONFLICT (system, code) DO UPDATE SET title = excluded.title, active = true;

-- name: DeactivateCodes :exec
UPDATE code_list_entries SET active = false WHERE system = @system AND code = ANY (@codes::text[]);

-- name: ListRecentCodes :many
-- Returns the codes of the author's latest 50 signed notes, most recent first.
SELECT used.code::text AS code, used.text::text AS text
FROM (
  SELECT id, signed_at FROM encounters e
  WHERE e.facility_id = @facility_id AND e.author_id = @author_id AND e.status = 'signed'
  ORDER BY signed_at DESC LIMIT 50
) note, LATERAL (
  SELECT d.icd10 AS code, d.text, d.position FROM diagnoses d
  WHERE @system::text = 'icd10' AND d.facility_id = @facility_id AND d.encounter_id = note.id
  UNION ALL
  SELECT p.icd9cm, p.text, p.position FROM procedures p
  WHERE @system::text = 'icd9cm' AND p.facility_id = @facility_id AND p.encounter_id = note.id
) used
ORDER BY note.signed_at DESC, used.position;
