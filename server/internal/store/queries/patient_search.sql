-- name: SearchPatientsByNumber :many
SELECT id FROM patients
WHERE facility_id = @facility_id AND (mrn = @mrn OR national_id = @digits::text OR insurance_no = @digits::text)
LIMIT 20;

-- name: SearchPatientsByPrefixes :many
-- Scans the index range of the most selective prefix. '{' sorts after 'z'.
WITH selective AS (
  SELECT candidate.prefix FROM (SELECT unnest(@prefixes::text[]) AS prefix) candidate
  ORDER BY CASE WHEN cardinality(@prefixes::text[]) > 1 THEN (
    SELECT count(*) FROM (
      SELECT FROM patient_name_words sample
      WHERE sample.facility_id = @facility_id AND sample.word >= candidate.prefix AND sample.word < candidate.prefix || '{'
      ORDER BY sample.word LIMIT 2000
    ) counted
  ) END, length(candidate.prefix) DESC
  LIMIT 1
)
SELECT w.patient_id FROM patient_name_words w
WHERE w.facility_id = @facility_id
  AND w.word >= (SELECT prefix FROM selective) AND w.word < (SELECT prefix || '{' FROM selective)
  AND w.name_words LIKE ALL (@patterns::text[])
ORDER BY w.word, w.name_words
LIMIT 20;

-- name: SearchPatientsByWordVariants :many
-- LATERAL keeps one index probe per variant; word = ANY (...) can be planned as a scan.
SELECT matches.patient_id FROM (SELECT unnest(@variants::text[]) AS word) variant, LATERAL (
  SELECT w.patient_id, w.name_words FROM patient_name_words w
  WHERE w.facility_id = @facility_id AND w.word = variant.word AND w.name_words LIKE ALL (@patterns::text[])
  ORDER BY w.name_words LIMIT 20
) matches
ORDER BY length(matches.name_words)
LIMIT 20;

-- name: SearchPatientsByFragment :many
SELECT id FROM patients WHERE facility_id = @facility_id AND search_name LIKE @pattern LIMIT 20;
