package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func createPneumoniaVisit(t *testing.T, f *apptest.Facility) api.Visit {
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	return visit
}

func TestWithdrawnDiagnosisStaysInItsNoteAndIsMarked(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visit.ID))

	original := f.GetChart(t, visit.PatientID).Items[0].Encounters[1]
	require.Equal(t, []api.Diagnosis{{Icd10: "J18.9", Text: "Pneumonia", Primary: true, Withdrawn: new(true)}}, original.Diagnoses)
}

func TestWithdrawnDiagnosisLeavesThePastDiagnoses(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visit.ID))

	require.Empty(t, f.GetChart(t, visit.PatientID).PastDiagnoses)
}

func TestWithdrawnDiagnosisLeavesThePatientList(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(createPneumoniaVisit(t, f).ID))

	require.Nil(t, apptest.Get[api.PatientList](t, f.Nurse, "/patients").Items[0].Clinical.Diagnosis)
}

func TestRecordSearchMarksAWithdrawnDiagnosis(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visit.ID))

	require.Equal(t, new(api.RecordEntryStatusWithdrawn), searchRecord(t, f.Doctor, visit.PatientID, "J18.9")[0].Status)
}

func TestDraftWithdrawsNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)

	f.SaveDraft(t, apptest.BuildPneumoniaWithdrawal(visit.ID))

	require.Len(t, f.GetChart(t, visit.PatientID).PastDiagnoses, 1)
}

func TestWithdrawalLeavesTheSameCodeOfAnotherVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)

	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(f.OpenVisit(t, visit.PatientID, api.UnitKindOutpatient).ID))

	require.Len(t, f.GetChart(t, visit.PatientID).PastDiagnoses, 1)
}

func TestWithdrawnCodeCanBeDiagnosedAgain(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createPneumoniaVisit(t, f)
	f.SignNote(t, apptest.BuildPneumoniaWithdrawal(visit.ID))

	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))

	require.Len(t, f.GetChart(t, visit.PatientID).PastDiagnoses, 1)
}

func TestNoteCannotDiagnoseAndWithdrawOneCode(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildEncounterInput(createPneumoniaVisit(t, f).ID)
	input.WithdrawnIcd10Codes = []string{"J18.9"}

	sendDraft(t, f.Doctor, uuid.New(), input).RequireFieldError(t, "diagnoses.0.icd10", "invalid")
}

func TestNurseCannotWithdrawADiagnosis(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendDraft(t, f.Nurse, uuid.New(), apptest.BuildPneumoniaWithdrawal(createPneumoniaVisit(t, f).ID)).RequireError(t, http.StatusForbidden, "forbidden")
}
