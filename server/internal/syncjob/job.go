// Package syncjob queues and runs the submissions to outside systems. The table sync_jobs is the record of their
// state and schedule; River runs each facility's due jobs in order.
package syncjob

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/store"
)

// Job identifies one submission. A visit has at most one job for each resource type and ID.
type Job struct {
	FacilityID   uuid.UUID
	VisitID      uuid.UUID
	Target       api.SyncTarget
	ResourceType api.SyncResourceType
	ResourceID   uuid.UUID
}

// Handler submits job from the current data. It can run again after it has succeeded, so it must be idempotent.
// It returns a *Failure for a cause that staff can be told; any other error is logged and shown as internalError.
type Handler func(ctx context.Context, job Job) error

// Failure is the cause of a failed attempt. Clerks and admins see it, so it holds no clinical content.
type Failure struct {
	Reason api.SyncFailureReason
	// MemberID is the member whose data causes the failure, if any.
	MemberID *uuid.UUID
	// Reference holds the outside system's status or rule numbers, for its help desk.
	Reference string
}

func (f *Failure) Error() string {
	return fmt.Sprintf("submission failed with reason %s and reference %q", f.Reason, f.Reference)
}

// Enqueue makes job due at now, with a new retry schedule if it exists already.
// queries must belong to a transaction that holds the visit's lock.
func Enqueue(ctx context.Context, queries *store.Queries, job Job, now time.Time) error {
	if err := resetJob(ctx, queries, job); err != nil {
		return err
	}
	err := insertJobs(ctx, queries, store.InsertSyncJobsParams{
		FacilityID: job.FacilityID, VisitID: job.VisitID, Target: string(job.Target),
		ResourceType: string(job.ResourceType), ResourceIds: []uuid.UUID{job.ResourceID},
	})
	if err != nil {
		return err
	}
	return scheduleReadyJobs(ctx, queries, job.FacilityID, job.VisitID, now)
}

// Resolve marks job as sent, if it exists, because a user's request has done its work or made it obsolete.
// queries must belong to a transaction that holds the visit's lock.
func Resolve(ctx context.Context, queries *store.Queries, job Job, now time.Time) error {
	return markSent(ctx, queries, job, nil, now)
}

// markSent marks job as sent unless revision is set and outdated, and schedules the jobs that depend on it.
func markSent(ctx context.Context, queries *store.Queries, job Job, revision *int, now time.Time) error {
	err := queries.MarkSyncJobSent(ctx, store.MarkSyncJobSentParams{
		FacilityID: job.FacilityID, VisitID: job.VisitID, ResourceType: string(job.ResourceType), ResourceID: job.ResourceID,
		Revision: revision, Now: now,
	})
	if err != nil {
		return fmt.Errorf("mark %s job of %s as sent: %w", job.ResourceType, job.ResourceID, err)
	}
	return scheduleReadyJobs(ctx, queries, job.FacilityID, job.VisitID, now)
}

// insertJobs inserts those of jobs that do not exist, unscheduled.
func insertJobs(ctx context.Context, queries *store.Queries, jobs store.InsertSyncJobsParams) error {
	if len(jobs.ResourceIds) == 0 {
		return nil
	}
	if err := queries.InsertSyncQueue(ctx, store.InsertSyncQueueParams{FacilityID: jobs.FacilityID, Target: jobs.Target}); err != nil {
		return fmt.Errorf("insert %s queue of facility %s: %w", jobs.Target, jobs.FacilityID, err)
	}
	if err := queries.InsertSyncJobs(ctx, jobs); err != nil {
		return fmt.Errorf("insert %s jobs of visit %s: %w", jobs.ResourceType, jobs.VisitID, err)
	}
	return nil
}

func resetJob(ctx context.Context, queries *store.Queries, job Job) error {
	err := queries.ResetSyncJob(ctx, store.ResetSyncJobParams{
		FacilityID: job.FacilityID, VisitID: job.VisitID, ResourceType: string(job.ResourceType), ResourceID: job.ResourceID,
	})
	if err != nil {
		return fmt.Errorf("reset %s job of %s: %w", job.ResourceType, job.ResourceID, err)
	}
	return nil
}

func scheduleReadyJobs(ctx context.Context, queries *store.Queries, facilityID, visitID uuid.UUID, now time.Time) error {
	if err := queries.ScheduleReadySyncJobs(ctx, store.ScheduleReadySyncJobsParams{FacilityID: facilityID, VisitID: visitID, Now: now}); err != nil {
		return fmt.Errorf("schedule jobs of visit %s: %w", visitID, err)
	}
	return nil
}
