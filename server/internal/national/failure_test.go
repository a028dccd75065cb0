package national_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
)

func retryAllJobs(t *testing.T, f *apptest.ConnectedFacility) (retriedCount int) {
	t.Helper()
	return apptest.Post[api.SyncRetryResult](t, f.Clerk, "/sync-jobs/retry-all", api.SyncRetryInput{}).RetriedCount
}

func setPatientNationalID(t *testing.T, f *apptest.ConnectedFacility, visit api.Visit, nationalID *string) {
	t.Helper()
	_, err := f.Server.Pool.Exec(t.Context(), "UPDATE patients SET national_id = $2 WHERE id = $1", visit.PatientID, nationalID)
	require.NoError(t, err)
}

func TestPatientLookupFailureNamesItsCause(t *testing.T) {
	t.Parallel()
	for reason, nationalID := range map[api.SyncFailureReason]*string{
		api.SyncFailureReasonPatientNationalIDMissing: nil,
		api.SyncFailureReasonPatientNotFound:          new("990101470581" + satusehat.UnknownSuffix),
		api.SyncFailureReasonPatientAmbiguous:         new("990101470581" + satusehat.AmbiguousSuffix),
	} {
		t.Run(string(reason), func(t *testing.T) {
			t.Parallel()
			f := apptest.NewConnectedFacility(t)
			visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
			setPatientNationalID(t, f, visit, nationalID)

			f.Server.RunDueJobs(t)

			require.Equal(t, &reason, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter).LastError)
			require.Empty(t, f.ListPlatformResources(""))
		})
	}
}

func TestPlatformFailureNamesItsCause(t *testing.T) {
	t.Parallel()
	for fault, reason := range map[satusehat.Fault]api.SyncFailureReason{
		satusehat.FaultUnavailable:     api.SyncFailureReasonUnreachable,
		satusehat.FaultResponseLost:    api.SyncFailureReasonUnreachable,
		satusehat.FaultRateLimited:     api.SyncFailureReasonRateLimited,
		satusehat.FaultForbidden:       api.SyncFailureReasonRejected,
		satusehat.FaultConsentRequired: api.SyncFailureReasonConsentRequired,
	} {
		t.Run(string(fault), func(t *testing.T) {
			t.Parallel()
			f := apptest.NewConnectedFacility(t)
			visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

			runNextAttempts(t, f, 0, satusehat.Options{Fault: fault})

			require.Equal(t, &reason, f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter).LastError)
		})
	}
}

func TestRetryUsesTheCorrectedNationalID(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	setPatientNationalID(t, f, visit, nil)
	f.Server.ExhaustRetries(t)

	setPatientNationalID(t, f, visit, new("9901014705810001"))
	retryAllJobs(t, f)
	f.Server.RunDueJobs(t)

	requireSentExactlyOnce(t, f)
}

func TestUnknownNurseFailsOnlyTheirOwnEntries(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	setClinicianNationalID(t, f.Facility, f.Nurse, "990102150380"+satusehat.UnknownSuffix).RequireSuccess(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.Server.ExhaustRetries(t)

	job := f.GetSyncJob(t, visit.ID, api.SyncResourceTypeObservation)
	require.Equal(t, new(api.SyncFailureReasonPractitionerNotFound), job.LastError)
	require.Equal(t, &f.Nurse.ID, job.ErrorMemberID)
	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
}

func TestLateDiagnosisFinishesAnEncounterThatHadNone(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.FinishVisit(t, f.CreateIdentifiedVisit(t, api.UnitKindOutpatient).ID)
	f.Server.ExhaustRetries(t)
	require.Equal(t, new(api.SyncFailureReasonDiagnosisMissing), f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounterFinish).LastError)

	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
}

func closeVisitWithUnknownCode(t *testing.T, f *apptest.ConnectedFacility) api.Visit {
	t.Helper()
	visit := f.CreateIdentifiedVisit(t, api.UnitKindOutpatient)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Diagnoses[0].Icd10 = satusehat.UnknownDiagnosisCode
	f.SignNote(t, note)
	f.FinishVisit(t, visit.ID)
	f.Server.ExhaustRetries(t)
	return visit
}

func TestRejectedCodeIsReportedWithoutClinicalContent(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitWithUnknownCode(t, f)

	job := f.GetSyncJob(t, visit.ID, api.SyncResourceTypeCondition)

	require.Equal(t, new(api.SyncFailureReasonCodeRejected), job.LastError)
	require.Equal(t, new("HTTP 400, 10010"), job.ErrorReference)
	require.NotContains(t, string(f.Clerk.Send(t, http.MethodGet, "/sync-visits?status=failed", nil).Body), satusehat.UnknownDiagnosisCode)
}

func TestAddendumWithAValidCodeFinishesAnEncounterWhoseCodeWasRejected(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitWithUnknownCode(t, f)
	addendum := apptest.BuildEncounterInput(visit.ID)
	addendum.AddendumToID = new(f.GetSyncJob(t, visit.ID, api.SyncResourceTypeClinicalImpression).ResourceID)

	f.SignNote(t, addendum)
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
	require.Equal(t, []string{"J18.9"}, listTexts(f, "Condition", "code.coding.0.code"))
	require.Zero(t, f.CountSyncJobs(t).Failed)
}

func TestVisitClosesAndItsJobFailsWithoutCredentials(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	f.Admin.Send(t, http.MethodDelete, "/national/credentials", nil).RequireSuccess(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.Server.RunDueJobs(t)

	require.Equal(t, api.VisitStatusClosed, visit.Status)
	require.Equal(t, new(api.SyncFailureReasonNotConnected), f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounter).LastError)
}
