package httpapi_test

import (
	"net/http"
	"net/url"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"searchPatientRecord": {roles: clinicianRoles, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			return accessRequest{method: http.MethodGet, path: buildRecordSearchPath(createWardVisit(t, f).PatientID, "demam")}
		}},
	})
}

func buildRecordSearchPath(patientID uuid.UUID, search string) string {
	return "/patients/" + patientID.String() + "/record-matches?search=" + url.QueryEscape(search)
}

func searchRecord(t *testing.T, client *apptest.Client, patientID uuid.UUID, search string) []api.RecordMatch {
	return apptest.Get[api.RecordMatchList](t, client, buildRecordSearchPath(patientID, search)).Items
}

func TestRecordSearchFindsNotesCodesAndPrescriptions(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Objective = "Ronki basal kanan, suhu 38,5"
	f.SignNote(t, note)
	f.SubmitPrescription(t, visit.ID, apptest.BuildFreeTextLine("Levofloxacin 500 mg"))

	for search, expected := range map[string][]api.RecordEntryKind{
		"RONKI":        {api.RecordEntryKindNote},
		"kanan, demam": {api.RecordEntryKindNote},
		"38.5":         {api.RecordEntryKindNote},
		"pneumonia":    {api.RecordEntryKindNote, api.RecordEntryKindDiagnosis},
		"j189":         {api.RecordEntryKindDiagnosis},
		"paru basah":   {api.RecordEntryKindDiagnosis},
		"87.44":        {api.RecordEntryKindProcedure},
		"floxacin":     {api.RecordEntryKindPrescription},
		"ronki kiri":   {},
		"%":            {},
		"r_nki":        {},
		`\`:            {},
		"...":          {},
	} {
		kinds := store.ConvertRows(searchRecord(t, f.Nurse, visit.PatientID, search), func(match api.RecordMatch) api.RecordEntryKind { return match.Kind })
		require.ElementsMatch(t, expected, kinds, search)
	}
}

func TestRecordSearchExcerptShowsTheMatchingPart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	note := apptest.BuildEncounterInput(visit.ID)
	note.Plan = strings.Repeat("1250 µg ", 50) + "warfarin" + strings.Repeat(" 1250 µg", 50)
	f.SignNote(t, note)

	match := searchRecord(t, f.Doctor, visit.PatientID, "warfarin")[0]

	require.Equal(t, visit.ID, match.VisitID)
	require.Equal(t, []string{"… " + strings.Repeat("1250 µg ", 5) + "warfarin" + strings.Repeat(" 1250 µg", 11) + " 1250 …"}, match.Excerpt)
}

func TestRecordSearchStaysWithinThePatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.SignNote(t, apptest.BuildEncounterInput(createWardVisit(t, f).ID))

	require.Empty(t, searchRecord(t, f.Doctor, createWardVisit(t, f).PatientID, "pneumonia"))
}

func TestRecordSearchShowsDraftsToTheirAuthorOnly(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))
	f.SavePrescriptionDraft(t, visit.ID, apptest.BuildFreeTextLine("Pneumonia vaccine"))

	statuses := store.ConvertRows(searchRecord(t, f.Doctor, visit.PatientID, "pneumonia"), func(match api.RecordMatch) *api.RecordEntryStatus { return match.Status })

	draft := new(api.RecordEntryStatusDraft)
	require.Equal(t, []*api.RecordEntryStatus{draft, draft, draft}, statuses)
	require.Empty(t, searchRecord(t, f.Nurse, visit.PatientID, "pneumonia"))
}

func TestRecordSearchPagesListEachMatchOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	for range 16 {
		f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	}
	path := buildRecordSearchPath(visit.PatientID, "pneumonia")

	firstPage := apptest.Get[api.RecordMatchList](t, f.Doctor, path)
	secondPage := apptest.Get[api.RecordMatchList](t, f.Doctor, path+"&cursor="+*firstPage.NextCursor)

	require.Nil(t, secondPage.NextCursor)
	require.Len(t, secondPage.Items, 2)
	require.Len(t, store.GroupRows(append(firstPage.Items, secondPage.Items...), func(match api.RecordMatch) uuid.UUID { return match.ID }), 32)
}

func TestRecordSearchIsAudited(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := createWardVisit(t, f).PatientID

	searchRecord(t, f.Doctor, patientID, "hiv")

	require.Contains(t, f.ListAuditActions(t, patientID), "chart.search")
}

func TestRecordSearchFindsOrdersAndResults(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	pendingOrder := f.CreateOrder(t, visit.ID, api.OrderKindRadiology)
	f.RecordResult(t, f.CreateOrder(t, visit.ID, api.OrderKindLab).ID, apptest.BuildResultInput("11,9"))

	orderMatches := searchRecord(t, f.Doctor, visit.PatientID, pendingOrder.Test)
	resultMatches := searchRecord(t, f.Doctor, visit.PatientID, "haemoglobin 11.9")

	require.Equal(t, api.RecordEntryKindOrder, orderMatches[0].Kind)
	require.Equal(t, api.RecordEntryKindResult, resultMatches[0].Kind)
	require.Equal(t, []string{"Haemoglobin 11,9 g/dL (12,0-16,0)"}, resultMatches[0].Excerpt)
}
