package national_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/apptest"
)

// replaceDiagnosis signs a note that withdraws withdrawnCode and diagnoses A15.0.
func replaceDiagnosis(t *testing.T, f *apptest.ConnectedFacility, visitID uuid.UUID, withdrawnCode string) {
	t.Helper()
	f.SignNote(t, api.EncounterInput{
		VisitID: visitID, EditSessionID: uuid.New(), Version: 1, WithdrawnIcd10Codes: []string{withdrawnCode},
		Diagnoses: []api.Diagnosis{{Icd10: "A15.0", Text: "Tuberculosis of lung", Primary: true}},
	})
}

func TestDiagnosisWithdrawnBeforeItsJobRunsIsNotSent(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	replaceDiagnosis(t, f, visit.ID, "J18.9")
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"A15.0"}, listTexts(f, "Condition", "code.coding.0.code"))
	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
}

func TestWithdrawalRetractsTheSentCondition(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)

	replaceDiagnosis(t, f, visit.ID, "J18.9")
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"entered-in-error", ""}, listTexts(f, "Condition", "verificationStatus.coding.0.code"))
	require.Equal(t, []string{"", "active"}, listTexts(f, "Condition", "clinicalStatus.coding.0.code"))
	require.Len(t, f.ListPlatformResources("Encounter")[0]["diagnosis"], 1)
}

func TestWithdrawalWhileTheModuleIsOffIsSentOnceItIsOn(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	f.DisableModules(t, api.ModuleNationalSync)
	replaceDiagnosis(t, f, visit.ID, "J18.9")

	f.DisableModules(t)
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"entered-in-error", ""}, listTexts(f, "Condition", "verificationStatus.coding.0.code"))
}

func TestWithdrawingARejectedCodeEndsItsFailure(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := closeVisitWithUnknownCode(t, f)

	replaceDiagnosis(t, f, visit.ID, satusehat.UnknownDiagnosisCode)
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"finished"}, listTexts(f, "Encounter", "status"))
}

func TestVisitWhoseOnlyDiagnosisIsWithdrawnNeedsAnother(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visit.ID))
	f.Server.RunDueJobs(t)

	require.Equal(t, new(api.SyncFailureReasonDiagnosisMissing), f.GetSyncJob(t, visit.ID, api.SyncResourceTypeEncounterFinish).LastError)
}

func TestDiagnosisSignedWhileTheModuleWasOffCanBeRetracted(t *testing.T) {
	t.Parallel()
	f := apptest.NewConnectedFacility(t)
	visit := f.CloseDocumentedVisit(t, api.UnitKindOutpatient)
	f.Server.RunDueJobs(t)
	f.DisableModules(t, api.ModuleNationalSync)
	replaceDiagnosis(t, f, visit.ID, "J18.9")
	f.DisableModules(t)
	f.Server.RunDueJobs(t)
	input := apptest.BuildEncounterInput(visit.ID)
	input.WithdrawnIcd10Codes = []string{"A15.0"}

	f.SignNote(t, input)
	f.Server.RunDueJobs(t)

	require.Equal(t, []string{"entered-in-error", "entered-in-error", ""}, listTexts(f, "Condition", "verificationStatus.coding.0.code"))
}
