package syncjob_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listVisitIDs(t *testing.T, f *apptest.ConnectedFacility, query string) []uuid.UUID {
	t.Helper()
	items := apptest.Get[api.SyncVisitList](t, f.Clerk, "/sync-visits?"+query).Items
	return store.ConvertRows(items, func(item api.SyncVisit) uuid.UUID { return item.VisitID })
}

func TestVisitsAreFilteredByStatusAndTarget(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	sent := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	withoutDiagnosis := f.FinishVisit(t, f.CreateIdentifiedVisit(t, api.UnitKindOutpatient).ID)
	f.Server.ExhaustRetries(t)
	queued := f.CreateVisit(t, api.UnitKindOutpatient)
	enqueueInsuranceJob(t, f.Facility, queued)

	require.Equal(t, []uuid.UUID{sent.ID}, listVisitIDs(t, f, "status=sent"))
	require.Equal(t, []uuid.UUID{withoutDiagnosis.ID}, listVisitIDs(t, f, "status=failed"))
	require.Equal(t, []uuid.UUID{queued.ID}, listVisitIDs(t, f, "status=queued"))
	require.Empty(t, listVisitIDs(t, f, "status=queued&target=national"))
}

func TestVisitListsEachCauseOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.Admin.Send(t, http.MethodPut, "/national/clinicians/"+f.Nurse.ID.String(), api.ClinicianNationalIDInput{}).RequireSuccess(t)
	visit := f.CreateIdentifiedVisit(t, api.UnitKindInpatient)
	f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.FinishVisit(t, visit.ID)
	f.Server.ExhaustRetries(t)

	item := apptest.Get[api.SyncVisitList](t, f.Clerk, "/sync-visits?status=failed").Items[0]

	require.Equal(t, []int{2, 0, documentedVisitJobCount - 1}, []int{item.FailedCount, item.QueuedCount, item.SentCount})
	require.Len(t, item.Problems, 1)
	require.Equal(t, new("Ns. Dewi Anggraini"), item.Problems[0].ErrorMemberName)
}

func TestVisitPagesHoldEachVisitOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	var expectedIDs []uuid.UUID
	for range 23 {
		expectedIDs = append([]uuid.UUID{f.FinishVisit(t, f.CreateVisit(t, api.UnitKindOutpatient).ID).ID}, expectedIDs...)
	}

	nextCursor := apptest.Get[api.SyncVisitList](t, f.Clerk, "/sync-visits?status=queued").NextCursor

	require.Equal(t, expectedIDs, append(listVisitIDs(t, f, "status=queued"), listVisitIDs(t, f, "status=queued&cursor="+*nextCursor)...))
}

func TestJobListHoldsOnlyTheCallersFacility(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	require.Len(t, apptest.Get[api.SyncJobList](t, f.Clerk, "/sync-jobs").Items, documentedVisitJobCount)
	require.Empty(t, apptest.Get[api.SyncJobList](t, f.Server.AddFacility(t).Clerk, "/sync-jobs").Items)
}

func TestHomeShowsTheFailedCountToAdminsAndClerksOnly(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	closeVisitDuringOutage(t, f)
	f.Server.ExhaustRetries(t)

	require.Equal(t, new(1), apptest.Get[api.Home](t, f.Admin, "/home").Counts.FailedSyncJobs)
	require.Equal(t, new(1), apptest.Get[api.Home](t, f.Clerk, "/home").Counts.FailedSyncJobs)
	require.Nil(t, apptest.Get[api.Home](t, f.Doctor, "/home").Counts.FailedSyncJobs)
}
