CREATE TABLE facility_credentials (
  facility_id uuid NOT NULL REFERENCES facilities,
  target text NOT NULL CHECK (target IN ('national', 'insurance')),
  ciphertext bytea NOT NULL,
  PRIMARY KEY (facility_id, target)
);

-- One row per facility and outside system. Only the holder of the lease runs that queue's jobs.
CREATE TABLE sync_queues (
  facility_id uuid NOT NULL REFERENCES facilities,
  target text NOT NULL CHECK (target IN ('national', 'insurance')),
  lease_id uuid,
  lease_expires_at timestamptz,
  PRIMARY KEY (facility_id, target)
);

CREATE TABLE sync_jobs (
  facility_id uuid NOT NULL,
  id uuid NOT NULL DEFAULT gen_random_uuid(),
  sequence bigint NOT NULL GENERATED ALWAYS AS IDENTITY,
  visit_id uuid NOT NULL,
  -- A copy of visits.opened_at, the sort key of Sync status.
  visit_opened_at timestamptz NOT NULL,
  target text NOT NULL CHECK (target IN ('national', 'insurance')),
  resource_type text NOT NULL,
  resource_id uuid NOT NULL,
  -- The job runs only after the visit's jobs of these resource types are sent.
  dependency_types text[] NOT NULL,
  status text NOT NULL DEFAULT 'queued' CHECK (status IN ('queued', 'sent', 'failed')),
  -- Incremented when the job is enqueued again, so that an attempt in progress cannot record a stale result.
  revision int NOT NULL DEFAULT 1,
  attempts int NOT NULL DEFAULT 0,
  -- The failures since the job was last enqueued or retried manually: the index into the retry schedule.
  failure_count int NOT NULL DEFAULT 0,
  last_error text,
  error_member_id uuid,
  error_reference text,
  last_attempt_at timestamptz,
  -- NULL unless the job is queued and its dependencies are sent.
  next_attempt_at timestamptz,
  sent_at timestamptz,
  PRIMARY KEY (facility_id, id),
  UNIQUE (facility_id, visit_id, resource_type, resource_id),
  FOREIGN KEY (facility_id, visit_id) REFERENCES visits
);
CREATE INDEX ON sync_jobs (facility_id, sequence);
CREATE INDEX ON sync_jobs (facility_id, status, visit_opened_at, visit_id);
CREATE INDEX ON sync_jobs (facility_id, target, next_attempt_at, sequence) WHERE next_attempt_at IS NOT NULL;
CREATE INDEX ON sync_jobs (facility_id, sent_at) WHERE sent_at IS NOT NULL;

CREATE TABLE member_national_ids (
  facility_id uuid NOT NULL,
  user_id uuid NOT NULL,
  national_id text NOT NULL,
  PRIMARY KEY (facility_id, user_id),
  FOREIGN KEY (facility_id, user_id) REFERENCES members
);

-- The national platform's ID of each resource. The row is written before the first POST,
-- so a NULL remote_id means that the platform may hold the resource already.
CREATE TABLE national_resources (
  facility_id uuid NOT NULL REFERENCES facilities,
  organization_id text NOT NULL,
  resource_type text NOT NULL,
  local_key text NOT NULL,
  remote_id text,
  content_hash bytea,
  PRIMARY KEY (facility_id, organization_id, resource_type, local_key)
);

CREATE VIEW sync_job_details AS
SELECT j.*, m.display_name AS error_member_name
FROM sync_jobs j LEFT JOIN members m ON m.facility_id = j.facility_id AND m.user_id = j.error_member_id;
