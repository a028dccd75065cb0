-- name: InsertSyncQueue :exec
INSERT INTO sync_queues (facility_id, target) VALUES ($1, $2) ON CONFLICT DO NOTHING;

-- name: InsertSyncJobs :exec
INSERT INTO sync_jobs (facility_id, visit_id, visit_opened_at, target, resource_type, resource_id, dependency_types)
SELECT v.facility_id, v.id, v.opened_at, @target, @resource_type, unnest(@resource_ids::uuid[]), coalesce(@dependency_types::text[], '{}')
FROM visits v WHERE v.facility_id = @facility_id AND v.id = @visit_id
ON CONFLICT DO NOTHING;

-- name: ResetSyncJob :exec
UPDATE sync_jobs SET status = 'queued', revision = revision + 1, failure_count = 0, last_error = NULL,
  error_member_id = NULL, error_reference = NULL, next_attempt_at = NULL, sent_at = NULL
WHERE facility_id = $1 AND visit_id = $2 AND resource_type = $3 AND resource_id = $4;

-- name: ScheduleReadySyncJobs :exec
WITH unsent AS MATERIALIZED (
  SELECT coalesce(array_agg(DISTINCT u.resource_type), '{}') AS resource_types FROM sync_jobs u
  WHERE u.facility_id = @facility_id AND u.visit_id = @visit_id AND u.status <> 'sent'
)
UPDATE sync_jobs j SET next_attempt_at = @now::timestamptz FROM unsent
WHERE j.facility_id = @facility_id AND j.visit_id = @visit_id AND j.status = 'queued' AND j.next_attempt_at IS NULL
  AND NOT j.dependency_types && unsent.resource_types;

-- name: LeaseDueSyncQueues :many
UPDATE sync_queues q SET lease_id = gen_random_uuid(), lease_expires_at = @lease_expires_at::timestamptz
WHERE (q.facility_id, q.target) IN (
  SELECT c.facility_id, c.target FROM sync_queues c JOIN facilities f ON f.id = c.facility_id
  WHERE (c.lease_id IS NULL OR c.lease_expires_at < @now::timestamptz)
    AND CASE c.target WHEN 'national' THEN 'nationalSync' ELSE 'insurance' END = ANY (f.enabled_modules)
    AND (SELECT min(j.next_attempt_at) FROM sync_jobs j WHERE j.facility_id = c.facility_id AND j.target = c.target) <= @now::timestamptz
  FOR UPDATE OF c SKIP LOCKED
)
RETURNING q.facility_id, q.target, q.lease_id::uuid AS lease_id;

-- name: RenewSyncQueueLease :execrows
UPDATE sync_queues SET lease_expires_at = @lease_expires_at::timestamptz
WHERE facility_id = @facility_id AND target = @target AND lease_id = @lease_id::uuid;

-- name: ReleaseSyncQueueLease :exec
UPDATE sync_queues SET lease_id = NULL, lease_expires_at = NULL
WHERE facility_id = @facility_id AND target = @target AND lease_id = @lease_id::uuid;

-- name: StartNextSyncJob :one
UPDATE sync_jobs j SET attempts = j.attempts + 1, last_attempt_at = @now::timestamptz, next_attempt_at = @lease_expires_at::timestamptz
WHERE j.facility_id = @facility_id AND j.id = (
  SELECT d.id FROM sync_jobs d
  WHERE d.facility_id = @facility_id AND d.target = @target AND d.next_attempt_at <= @now::timestamptz
  ORDER BY d.next_attempt_at, d.sequence LIMIT 1 FOR UPDATE SKIP LOCKED
)
RETURNING j.*;

-- name: MarkSyncJobSent :exec
UPDATE sync_jobs SET status = 'sent', sent_at = @now::timestamptz, next_attempt_at = NULL, last_error = NULL,
  error_member_id = NULL, error_reference = NULL
WHERE facility_id = @facility_id AND visit_id = @visit_id AND resource_type = @resource_type AND resource_id = @resource_id
  AND status <> 'sent' AND revision = coalesce(sqlc.narg(revision), revision);

-- name: RecordSyncJobFailure :exec
UPDATE sync_jobs SET failure_count = failure_count + 1, last_error = @last_error::text, error_member_id = @error_member_id,
  error_reference = @error_reference, next_attempt_at = sqlc.narg(next_attempt_at)::timestamptz,
  status = CASE WHEN sqlc.narg(next_attempt_at)::timestamptz IS NULL THEN 'failed' ELSE 'queued' END
WHERE facility_id = @facility_id AND id = @id AND revision = @revision AND status = 'queued';

-- name: HasNationalSyncJobs :one
SELECT EXISTS (SELECT FROM sync_jobs WHERE facility_id = $1 AND visit_id = $2 AND target = 'national');

-- name: ListSendableResources :one
WITH notes AS (
  SELECT e.id, e.plan || e.care_plan ~ '\S' AS has_plan FROM encounters e
  WHERE e.facility_id = @facility_id AND e.visit_id = @visit_id AND e.status = 'signed'
)
SELECT
  ARRAY(SELECT n.id FROM notes n)::uuid[] AS note_ids,
  ARRAY(SELECT n.id FROM notes n WHERE n.has_plan)::uuid[] AS plan_note_ids,
  ARRAY(
    SELECT d.id FROM diagnosis_details d JOIN notes n ON n.id = d.encounter_id WHERE d.facility_id = @facility_id AND NOT d.withdrawn
  )::uuid[] AS diagnosis_ids,
  ARRAY(SELECT p.id FROM procedures p JOIN notes n ON n.id = p.encounter_id WHERE p.facility_id = @facility_id)::uuid[] AS procedure_ids,
  ARRAY(
    SELECT s.id FROM vital_signs s WHERE s.facility_id = @facility_id AND s.visit_id = @visit_id AND s.voided_at IS NULL ORDER BY s.taken_at
  )::uuid[] AS reading_ids;

-- name: ResetSyncJobsWithRejectedCode :exec
UPDATE sync_jobs SET status = 'queued', failure_count = 0, next_attempt_at = NULL
WHERE facility_id = $1 AND visit_id = $2 AND last_error = 'codeRejected';

-- name: ListWithdrawnDiagnosisIDs :many
SELECT d.id FROM encounters e JOIN diagnosis_details d ON d.facility_id = e.facility_id AND d.encounter_id = e.id
WHERE e.facility_id = $1 AND e.visit_id = $2 AND d.withdrawn;
