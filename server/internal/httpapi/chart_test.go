package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func listVisitIDsInWorklist(t *testing.T, client *apptest.Client, query string) []uuid.UUID {
	items := apptest.Get[api.PatientList](t, client, "/patients"+query).Items
	return store.ConvertRows(items, func(item api.PatientListItem) uuid.UUID { return item.Visit.ID })
}

func TestChartReadsAreAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	for path, action := range map[string]string{
		"/patients/" + visit.PatientID.String() + "/history":               "chart.open",
		"/patients/" + visit.PatientID.String() + "/history?prefetch=true": "chart.prefetch",
		"/patients/" + visit.PatientID.String():                            "patient.open",
		"/visits/" + visit.ID.String() + "/record":                         "visit.open",
		"/visits/" + visit.ID.String() + "/record?export=true":             "visit.export",
	} {
		f.Nurse.Send(t, http.MethodGet, path, nil).RequireSuccess(t)
		actions := f.ListAuditActions(t, visit.PatientID)
		require.Equal(t, action, actions[len(actions)-1])
	}
}

func TestOfflineChartOpenIsAuditedOnceAtItsOwnTime(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := api.ChartOpenInput{ID: uuid.New(), PatientID: f.CreatePatient(t, "Kartini").ID, OpenedAt: time.Now().Add(-time.Hour)}

	for range 2 {
		f.Nurse.Send(t, http.MethodPost, "/chart-opens", input).RequireSuccess(t)
	}

	require.Equal(t, []string{"chart.openOffline", "patient.create"}, f.ListAuditActions(t, input.PatientID))
}

func TestHistoryPagesHoldEveryVisitOnceWithTheActiveOneFirst(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	active := createWardVisit(t, f)
	expectedIDs := []uuid.UUID{active.ID}
	for range 23 {
		expectedIDs = slices.Insert(expectedIDs, 1, f.FinishVisit(t, f.OpenVisit(t, active.PatientID, api.UnitKindOutpatient).ID).ID)
	}

	var actualIDs []uuid.UUID
	for query := new(""); query != nil; {
		page := apptest.Get[api.Chart](t, f.Doctor, "/patients/"+active.PatientID.String()+"/history"+*query)
		for _, record := range page.Items {
			actualIDs = append(actualIDs, record.Visit.ID)
		}
		if query = page.NextCursor; query != nil {
			query = new("?cursor=" + *query)
		}
	}

	require.Equal(t, expectedIDs, actualIDs)
}

func TestVitalsCursorContinuesAfterTheChartsFiftyReadings(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	oldest := f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	for range 50 {
		f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))
	}

	record := f.GetChart(t, visit.PatientID).Items[0]

	require.Len(t, record.Vitals, 50)
	require.Equal(t, []api.VitalSign{oldest}, apptest.Get[api.VitalSignList](t, f.Nurse, "/visits/"+visit.ID.String()+"/vitals?cursor="+*record.VitalsCursor).Items)
}

func TestPastDiagnosesListEachSignedCodeOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	draft := apptest.BuildEncounterInput(visit.ID)
	draft.Diagnoses[0].Icd10 = "A91"
	f.SaveDraft(t, draft)

	diagnoses := f.GetChart(t, visit.PatientID).PastDiagnoses

	require.Len(t, diagnoses, 1)
	require.Equal(t, "J18.9", diagnoses[0].Icd10)
}

func TestWardListSortsSickestFirstAndUnassessedAboveLow(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	low, unassessed, high := createWardVisit(t, f).ID, createWardVisit(t, f).ID, createWardVisit(t, f).ID
	f.RecordVitals(t, apptest.BuildNormalVitals(low))
	f.RecordVitals(t, apptest.BuildHighVitals(high))

	require.Equal(t, []uuid.UUID{high, unassessed, low}, listVisitIDsInWorklist(t, f.Nurse, ""))
}

func TestClinicListSortsByArrival(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := f.CreateVisit(t, api.UnitKindOutpatient).ID, f.CreateVisit(t, api.UnitKindOutpatient).ID
	f.RecordVitals(t, apptest.BuildHighVitals(second))

	require.Equal(t, []uuid.UUID{first, second}, listVisitIDsInWorklist(t, f.Doctor, ""))
}

func TestClerksListRevealsNoScoreByFieldOrOrder(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := createWardVisit(t, f).ID, createWardVisit(t, f).ID
	f.RecordVitals(t, apptest.BuildHighVitals(second))

	require.Equal(t, []uuid.UUID{first, second}, listVisitIDsInWorklist(t, f.Clerk, ""))
	require.NotContains(t, string(f.Clerk.Send(t, http.MethodGet, "/patients", nil).Body), "clinical")
}

func TestListFilters(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleBilling)
	inCare := createWardVisit(t, f).ID
	f.RecordVitals(t, apptest.BuildNormalVitals(inCare))
	closed := f.FinishVisit(t, createWardVisit(t, f).ID).ID
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindOutpatient)
	input.DoctorID = &f.AddClient(t, api.RoleDoctor).ID
	otherDoctors := apptest.Post[api.Visit](t, f.Clerk, "/visits", input).ID

	for query, expectedID := range map[string]uuid.UUID{
		"?status=inCare":                 inCare,
		"?status=closed":                 closed,
		"?mine=true":                     inCare,
		"?unit=" + input.UnitID.String(): otherDoctors,
	} {
		require.Equal(t, []uuid.UUID{expectedID}, listVisitIDsInWorklist(t, f.Doctor, query), query)
	}
}

func TestListOfUnitWithDisabledModuleIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleInpatient)

	f.Nurse.Send(t, http.MethodGet, "/patients?unit="+f.UnitIDs[api.UnitKindInpatient].String(), nil).RequireError(t, http.StatusForbidden, "moduleDisabled")
}

func TestFinishingWithAnotherOutcomeIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := f.FinishVisit(t, createWardVisit(t, f).ID).ID

	response := f.Doctor.Send(t, http.MethodPost, "/visits/"+visitID.String()+"/finish", api.FinishVisitInput{Outcome: api.VisitOutcomeDied})

	response.RequireError(t, http.StatusConflict, "visitFinished")
}
