package syncjob_test

import (
	"context"
	"errors"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

// documentedVisitJobCount is the number of jobs of a visit from CloseDocumentedVisit.
const documentedVisitJobCount = 7

func closeVisitDuringOutage(t *testing.T, f *apptest.ConnectedFacility) api.Visit {
	t.Helper()
	f.SetPlatformOptions(satusehat.Options{Fault: satusehat.FaultUnavailable})
	return f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
}

func retryJob(t *testing.T, f *apptest.ConnectedFacility, job api.SyncJob) api.SyncJob {
	t.Helper()
	return apptest.Post[api.SyncJob](t, f.Clerk, "/sync-jobs/"+job.ID.String()+"/retry", nil)
}

func TestJobRetriesAfter1And5And30MinutesAndThenStaysFailed(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitDuringOutage(t, f)
	runAt := func(instant time.Time) api.SyncJob {
		f.Server.Clock.Set(instant)
		f.Server.RunDueJobs(t)
		return f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter)
	}
	const tolerance = 20 * time.Second

	job := runAt(f.Server.Clock.Now())
	for index, expectedDelay := range []time.Duration{time.Minute, 5 * time.Minute, 30 * time.Minute} {
		require.Equal(t, api.SyncStatusQueued, job.Status)
		require.Equal(t, new(api.SyncFailureReasonUnreachable), job.LastError)
		require.WithinDuration(t, job.LastAttemptAt.Add(expectedDelay), *job.NextAttemptAt, tolerance)
		require.Equal(t, index+1, runAt(job.NextAttemptAt.Add(-tolerance)).Attempts)
		job = runAt(*job.NextAttemptAt)
		require.Equal(t, index+2, job.Attempts)
	}

	job = runAt(f.Server.Clock.Now().Add(3 * time.Hour))
	require.Equal(t, api.SyncStatusFailed, job.Status)
	require.Equal(t, 4, job.Attempts)
	require.Nil(t, job.NextAttemptAt)
}

func TestDependentJobsWaitWithoutUsingAttempts(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitDuringOutage(t, f)

	f.Server.ExhaustRetries(t)

	job := f.GetSyncJob(t, visit.ID, api.SyncResourceTypeCondition)
	require.Equal(t, api.SyncStatusQueued, job.Status)
	require.Zero(t, job.Attempts)
	require.Nil(t, job.NextAttemptAt)
}

func TestRetryResumesDependentJobs(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitDuringOutage(t, f)
	f.Server.ExhaustRetries(t)
	f.SetPlatformOptions(satusehat.Options{})

	retryJob(t, f, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter))
	f.Server.RunDueJobs(t)

	for _, job := range f.ListSyncJobs(t, visit.ID) {
		require.Equal(t, api.SyncStatusSent, job.Status, job.ResourceType)
	}
}

func TestRetryStartsANewSchedule(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitDuringOutage(t, f)
	f.Server.ExhaustRetries(t)

	retryJob(t, f, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter))
	f.Server.ExhaustRetries(t)

	job := f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter)
	require.Equal(t, api.SyncStatusFailed, job.Status)
	require.Equal(t, 8, job.Attempts)
}

func TestRetryOfASentJobChangesNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	job := f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter)

	require.Equal(t, job, retryJob(t, f, job))
}

func TestRetryAllRetriesOnlyTheCallersFacility(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	other := f.Server.AddFacility(t).Connect(t)
	closeVisitDuringOutage(t, f)
	closeVisitDuringOutage(t, f)
	closeVisitDuringOutage(t, other)
	f.Server.ExhaustRetries(t)

	result := apptest.Post[api.SyncRetryResult](t, f.Admin, "/sync-jobs/retry-all", api.SyncRetryInput{})

	require.Equal(t, 2, result.RetriedCount)
	require.Equal(t, 1, other.CountSyncJobs(t).Failed)
}

func TestJobsPauseWhileTheirModuleIsOff(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.DisableModules(t, api.ModuleNationalSync)
	f.Server.RunDueJobs(t)
	require.Empty(t, f.ListPlatformResources(""))

	f.DisableModules(t)
	f.Server.RunDueJobs(t)
	require.Zero(t, f.CountSyncJobs(t).Queued)
}

func enqueueInsuranceJob(t *testing.T, f *apptest.Facility, visit api.Visit) {
	t.Helper()
	job := syncjob.Job{FacilityID: f.ID, VisitID: visit.ID, Target: api.SyncTargetInsurance, ResourceType: api.SyncResourceTypeEligibilityCheck, ResourceID: visit.ID}
	require.NoError(t, syncjob.Enqueue(t.Context(), store.New(f.Server.Pool), job, f.Server.Clock.Now()))
}

func TestJobEnqueuedDuringItsOwnAttemptRunsAgain(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	callCount := 0
	f.Server.SyncJobs.RegisterHandler(api.SyncResourceTypeEligibilityCheck, func(context.Context, syncjob.Job) error {
		if callCount++; callCount == 1 {
			enqueueInsuranceJob(t, f, visit)
		}
		return nil
	})

	enqueueInsuranceJob(t, f, visit)
	f.Server.RunDueJobs(t)

	require.Equal(t, 2, callCount)
}

func TestUnexpectedErrorIsShownAsInternalError(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	f.Server.SyncJobs.RegisterHandler(api.SyncResourceTypeEligibilityCheck, func(context.Context, syncjob.Job) error {
		return errors.New("handler fault")
	})

	enqueueInsuranceJob(t, f, visit)
	f.Server.RunDueJobs(t)

	require.Equal(t, new(api.SyncFailureReasonInternalError), f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEligibilityCheck).LastError)
}

func TestBacklogOfOneFacilityDoesNotDelayAnother(t *testing.T) {
	t.Parallel()
	const backlogSize = 10_000
	busy := apptest.NewFacility(t)
	other := busy.Server.AddFacility(t)
	busyVisit := busy.CreateVisit(t, api.UnitKindOutpatient)
	enqueueInsuranceJob(t, busy, busyVisit)
	_, err := busy.Server.Pool.Exec(t.Context(), `
		INSERT INTO sync_jobs (facility_id, visit_id, visit_opened_at, target, resource_type, resource_id, dependency_types, next_attempt_at)
		SELECT facility_id, visit_id, visit_opened_at, target, resource_type, gen_random_uuid(), dependency_types, next_attempt_at
		FROM sync_jobs, generate_series(2, $1)`, backlogSize)
	require.NoError(t, err)
	backlogStarted := make(chan struct{}, backlogSize)
	busy.Server.SyncJobs.RegisterHandler(api.SyncResourceTypeEligibilityCheck, func(_ context.Context, job syncjob.Job) error {
		if job.FacilityID != busy.ID {
			return nil
		}
		backlogStarted <- struct{}{}
		<-t.Context().Done()
		return nil
	})
	busy.Server.StartWorkers(t)
	<-backlogStarted

	enqueueInsuranceJob(t, other, other.CreateVisit(t, api.UnitKindOutpatient))

	other.WaitUntilJobsSent(t)
	require.Equal(t, backlogSize, busy.CountSyncJobs(t).Queued)
}
