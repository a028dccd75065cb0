-- name: SearchRecordEntries :many
-- An entry matches if its text matches all of patterns, or its code is one of codes. A decimal comma equals a point.
SELECT page.*, v.unit_name
FROM (
  SELECT * FROM record_entries e
  WHERE e.facility_id = @facility_id
    AND e.visit_id = ANY (ARRAY(SELECT own.id FROM visits own WHERE own.facility_id = @facility_id AND own.patient_id = @patient_id))
    AND (e.exception_status <> 'draft' OR e.author_id = @reader_id)
    AND (e.at, e.id) < (@before_time::timestamptz, @before_id::uuid)
    AND (e.code = ANY (@codes::text[])
      OR replace(concat_ws(' ', e.code, replace(e.code, '.', ''), e.title, e.body), ',', '.') ILIKE ALL (@patterns::text[]))
  ORDER BY e.at DESC, e.id DESC
  LIMIT @row_limit::int
) page
JOIN visit_details v ON v.facility_id = page.facility_id AND v.id = page.visit_id
ORDER BY page.at DESC, page.id DESC;

-- name: ListRecordEntriesForSummary :many
-- Returns the latest entry of each diagnosis and procedure, then the other entries that stand; each group newest first.
SELECT * FROM record_entries e
WHERE e.facility_id = @facility_id
  AND e.visit_id = ANY (ARRAY(SELECT own.id FROM visits own WHERE own.facility_id = @facility_id AND own.patient_id = @patient_id))
  AND e.exception_status = ''
ORDER BY (e.code <> '' AND row_number() OVER (PARTITION BY e.code ORDER BY e.at DESC) = 1) DESC, e.at DESC, e.id DESC
LIMIT @row_limit::int;
