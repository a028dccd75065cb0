-- name: GetSyncJob :one
SELECT * FROM sync_job_details WHERE facility_id = $1 AND id = $2;

-- name: ListSyncJobs :many
SELECT * FROM sync_job_details
WHERE facility_id = @facility_id AND target = ANY (@targets::text[]) AND sequence < @before_sequence
ORDER BY sequence DESC LIMIT @row_limit;

-- name: ListSyncJobsOfVisit :many
SELECT * FROM sync_job_details
WHERE facility_id = @facility_id AND visit_id = @visit_id AND target = ANY (@targets::text[]) AND sequence > @after_sequence
ORDER BY sequence LIMIT @row_limit;

-- name: ListSyncVisits :many
SELECT sqlc.embed(v), sqlc.embed(p), totals.failed_count, totals.queued_count, totals.sent_count, totals.targets
FROM (
  SELECT DISTINCT j.visit_opened_at, j.visit_id FROM sync_jobs j
  WHERE j.facility_id = @facility_id AND j.status = @status AND j.target = ANY (@targets::text[])
    AND (j.visit_opened_at, j.visit_id) < (@before_time::timestamptz, @before_id::uuid)
    AND (@status <> 'sent' OR NOT EXISTS (
      SELECT FROM sync_jobs u
      WHERE u.facility_id = @facility_id AND u.status IN ('queued', 'failed') AND u.visit_opened_at = j.visit_opened_at
        AND u.visit_id = j.visit_id AND u.target = ANY (@targets::text[])
    ))
  ORDER BY j.visit_opened_at DESC, j.visit_id DESC LIMIT @row_limit
) page
JOIN visit_details v ON v.facility_id = @facility_id AND v.id = page.visit_id
JOIN patients p ON p.facility_id = v.facility_id AND p.id = v.patient_id,
LATERAL (
  SELECT count(*) FILTER (WHERE c.status = 'failed')::int AS failed_count, count(*) FILTER (WHERE c.status = 'queued')::int AS queued_count,
    count(*) FILTER (WHERE c.status = 'sent')::int AS sent_count, array_agg(DISTINCT c.target)::text[] AS targets
  FROM sync_jobs c WHERE c.facility_id = v.facility_id AND c.visit_id = v.id AND c.target = ANY (@targets::text[])
) totals
ORDER BY page.visit_opened_at DESC, page.visit_id DESC;

-- name: ListSyncProblems :many
SELECT DISTINCT ON (visit_id, target, last_error, error_member_id) * FROM sync_job_details
WHERE facility_id = @facility_id AND visit_id = ANY (@visit_ids::uuid[]) AND target = ANY (@targets::text[]) AND last_error IS NOT NULL
ORDER BY visit_id, target, last_error, error_member_id, next_attempt_at NULLS FIRST, sequence;

-- name: CountFailedSyncJobs :one
SELECT count(*)::int FROM sync_jobs WHERE facility_id = @facility_id AND status = 'failed' AND target = ANY (@targets::text[]);

-- name: CountSyncJobs :one
SELECT count(*) FILTER (WHERE status = 'failed')::int AS failed, count(*) FILTER (WHERE status = 'queued')::int AS queued,
  count(*) FILTER (WHERE status = 'sent')::int AS sent_today
FROM sync_jobs
WHERE facility_id = @facility_id AND target = ANY (@targets::text[])
  AND (status IN ('queued', 'failed') OR sent_at BETWEEN @midnight::timestamptz AND @now::timestamptz);

-- name: RetrySyncJobs :execrows
UPDATE sync_jobs j SET status = 'queued', failure_count = 0, last_error = NULL, error_member_id = NULL, error_reference = NULL,
  next_attempt_at = @now::timestamptz
WHERE j.facility_id = @facility_id AND j.id IN (
  SELECT r.id FROM sync_jobs r
  WHERE r.facility_id = @facility_id AND r.status IN ('queued', 'failed') AND r.last_error IS NOT NULL AND r.target = ANY (@targets::text[])
    AND r.visit_id = coalesce(sqlc.narg(visit_id), r.visit_id) AND r.id = coalesce(sqlc.narg(id), r.id)
  FOR UPDATE SKIP LOCKED
);
