package apptest

import (
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/syncjob"
)

// RunDueJobs runs the sync jobs that are due on the server's clock, and returns when none is left.
func (s *Server) RunDueJobs(t *testing.T) {
	t.Helper()
	require.NoError(t, s.SyncJobs.RunDueJobs(t.Context()))
}

// StartWorkers runs sync jobs in the background until the test ends.
func (s *Server) StartWorkers(t *testing.T) {
	t.Helper()
	stop, err := s.SyncJobs.StartWorkers(t.Context())
	require.NoError(t, err)
	t.Cleanup(stop)
}

// ExhaustRetries runs the due jobs, and again after each delay of the retry schedule.
func (s *Server) ExhaustRetries(t *testing.T) {
	t.Helper()
	s.RunDueJobs(t)
	for _, delay := range syncjob.DefaultRetryDelays {
		s.Clock.Advance(delay)
		s.RunDueJobs(t)
	}
}

// ListSyncJobs returns the first page of a visit's jobs.
func (f *Facility) ListSyncJobs(t *testing.T, visitID uuid.UUID) []api.SyncJob {
	t.Helper()
	return Get[api.SyncJobList](t, f.Clerk, "/sync-jobs?visit="+visitID.String()).Items
}

// GetSyncJob returns the visit's first job of resourceType.
func (f *Facility) GetSyncJob(t *testing.T, visitID uuid.UUID, resourceType api.SyncResourceType) api.SyncJob {
	t.Helper()
	jobs := f.ListSyncJobs(t, visitID)
	index := slices.IndexFunc(jobs, func(job api.SyncJob) bool { return job.ResourceType == resourceType })
	require.GreaterOrEqual(t, index, 0, "visit has no %s job", resourceType)
	return jobs[index]
}

// CountSyncJobs returns the facility's job counts.
func (f *Facility) CountSyncJobs(t *testing.T) api.SyncCounts {
	t.Helper()
	return Get[api.SyncVisitList](t, f.Clerk, "/sync-visits?status=failed").Counts
}

// WaitUntilJobsSent waits until the workers have sent every job of the facility.
func (f *Facility) WaitUntilJobsSent(t *testing.T) {
	t.Helper()
	require.Eventually(t, func() bool {
		var hasUnsentJob bool
		err := f.Server.Pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM sync_jobs WHERE facility_id = $1 AND status <> 'sent')", f.ID).Scan(&hasUnsentJob)
		return err == nil && !hasUnsentJob
	}, time.Minute, 50*time.Millisecond)
}
