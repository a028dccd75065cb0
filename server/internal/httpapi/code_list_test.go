package httpapi_test

import (
	"net/http"
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/codelist"
	"selasar.id/server/internal/store"
)

func init() {
	registerAccessCases(map[string]accessCase{
		"searchCodes": {roles: []api.Role{api.RoleDoctor, api.RoleAdmin}, build: func(t *testing.T, f *apptest.Facility) accessRequest {
			visit := createWardVisit(t, f)
			signDiagnosis(t, f, visit, "Q99.9", "Typed text "+visit.ID.String())
			return accessRequest{method: http.MethodGet, path: "/codes?system=icd10", privateID: visit.ID}
		}},
	})
}

// The titles are invented, because the published ones may not be redistributed.
var inventedDiagnoses = codelist.List{System: api.CodeSystemIcd10, Entries: []codelist.Entry{
	{Code: "A91", Title: "Mosquito-borne haemorrhagic illness"},
	{Code: "E11", Title: "Adult sugar disorder"},
	{Code: "E11.6", Title: "Adult sugar disorder, with joint damage"},
	{Code: "E11.9", Title: "Adult sugar disorder, uncomplicated"},
	{Code: "S92.5", Title: "Broken toe"},
	{Code: "S96.9", Title: "Torn tendon"},
}}

func importCodeList(t *testing.T, f *apptest.Facility, list codelist.List) codelist.ImportCounts {
	// A second Service stands for the import command, which runs in another process.
	counts, err := codelist.NewService(f.Server.Pool).ImportList(t.Context(), list)
	require.NoError(t, err)
	return counts
}

func searchCodes(t *testing.T, client *apptest.Client, system api.CodeSystem, search string) api.CodeMatchList {
	return apptest.Get[api.CodeMatchList](t, client, "/codes?"+url.Values{"system": {string(system)}, "search": {search}}.Encode())
}

func listMatchingCodes(t *testing.T, client *apptest.Client, system api.CodeSystem, search string) []string {
	return store.ConvertRows(searchCodes(t, client, system, search).Items, func(match api.CodeMatch) string { return match.Code })
}

func signDiagnosis(t *testing.T, f *apptest.Facility, visit api.Visit, code, text string) {
	input := apptest.BuildEncounterInput(visit.ID)
	input.Diagnoses = []api.Diagnosis{{Icd10: code, Text: text, Primary: true}}
	f.SignNote(t, input)
}

func TestEverydayTermListsItsUsualCodeFirst(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	require.Equal(t, "A09.9", listMatchingCodes(t, f.Doctor, api.CodeSystemIcd10, "diare")[0])
}

func TestCodeSearchMatchesCodesWordsAndSynonyms(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	importCodeList(t, f, inventedDiagnoses)

	for search, expected := range map[string][]string{
		"E11.9":           {"E11.9"},
		" e119 ":          {"E11.9"},
		"e11,9":           {"E11.9"},
		"E11":             {"E11", "E11.9", "E11.6"},
		"e11 joint":       {"E11.6"},
		"DAMAGE sug":      {"E11.6"},
		"DBD":             {"A91"},
		"kencing manis":   {"E11.9"},
		"diabetes type 2": {"E11.9"},
		"hemorrhagic":     {"A91"},
		"haem":            {"A91"},
		"toe":             {"S92.5"},
		"%":               {},
		"unlisted":        {},
	} {
		require.Equal(t, expected, listMatchingCodes(t, f.Doctor, api.CodeSystemIcd10, search), search)
	}
}

func TestCodeSearchKeepsProcedureCodesAsStrings(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	importCodeList(t, f, codelist.List{System: api.CodeSystemIcd9Cm, Entries: []codelist.Entry{
		{Code: "00.01", Title: "First"}, {Code: "45.0", Title: "Second"}, {Code: "45.00", Title: "Third"},
	}})

	for search, expected := range map[string][]string{"0001": {"00.01"}, "45.0": {"45.0", "45.00"}, "45.00": {"45.00"}} {
		require.Equal(t, expected, listMatchingCodes(t, f.Doctor, api.CodeSystemIcd9Cm, search), search)
	}
}

func TestCodeSearchWithoutImportedListUsesEverydayNames(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	result := apptest.Get[api.CodeMatchList](t, f.Doctor, "/codes?system=icd10&search=DBD&language=id")

	require.Equal(t, api.CodeMatchList{Items: []api.CodeMatch{{Code: "A91", Text: "Demam berdarah dengue"}}}, result)
}

func TestCodeSearchRanksAnExactSynonymFirst(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	require.Equal(t, "E11.9", listMatchingCodes(t, f.Doctor, api.CodeSystemIcd10, "type 2 diabetes")[0])
}

func TestCodeSearchSeesAnImportWithoutRestart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	require.False(t, searchCodes(t, f.Doctor, api.CodeSystemIcd10, "DBD").ListImported)

	importCodeList(t, f, inventedDiagnoses)

	expected := api.CodeMatch{Code: "A91", Text: "Mosquito-borne haemorrhagic illness", EverydayName: new("Dengue with bleeding or plasma leak")}
	require.Equal(t, api.CodeMatchList{Items: []api.CodeMatch{expected}, ListImported: true}, searchCodes(t, f.Doctor, api.CodeSystemIcd10, "DBD"))
}

func TestCodeSearchRanksRecentCodesFirst(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	importCodeList(t, f, inventedDiagnoses)
	signDiagnosis(t, f, createWardVisit(t, f), "E11.6", "Diabetes with knee pain")

	require.Equal(t, []string{"E11.6", "E11.9", "E11"}, listMatchingCodes(t, f.Doctor, api.CodeSystemIcd10, "sugar"))
}

func TestEmptyCodeSearchListsOwnRecentCodesOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	signDiagnosis(t, f, visit, "Q99.9", "Typed earlier")
	signDiagnosis(t, f, visit, "I10", "Hypertension since 2019")
	signDiagnosis(t, f, visit, "Q99.9", "Typed by the doctor")

	require.Equal(t, []api.CodeMatch{{Code: "Q99.9", Text: "Typed by the doctor", Recent: true}, {Code: "I10", Text: "Hypertension", Recent: true}},
		searchCodes(t, f.Doctor, api.CodeSystemIcd10, "").Items)
	require.Equal(t, []string{"87.44"}, listMatchingCodes(t, f.Doctor, api.CodeSystemIcd9Cm, ""))
	require.Empty(t, listMatchingCodes(t, f.AddClient(t, api.RoleDoctor), api.CodeSystemIcd10, ""))
}

func TestCodeImportReportsCounts(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	require.Equal(t, codelist.ImportCounts{Added: 6}, importCodeList(t, f, inventedDiagnoses))

	counts := importCodeList(t, f, codelist.List{System: api.CodeSystemIcd10, Entries: []codelist.Entry{
		inventedDiagnoses.Entries[0], inventedDiagnoses.Entries[1], {Code: "E11.9", Title: "New title"}, {Code: "Z99.9", Title: "New code"},
	}})

	require.Equal(t, codelist.ImportCounts{Added: 1, Retitled: 1, Unchanged: 2, Deactivated: 3}, counts)
}

func TestRemovedCodeIsKeptButNotOffered(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	importCodeList(t, f, inventedDiagnoses)
	signDiagnosis(t, f, createWardVisit(t, f), "A91", "Dengue")

	importCodeList(t, f, codelist.List{System: api.CodeSystemIcd10, Entries: inventedDiagnoses.Entries[1:]})

	require.Empty(t, listMatchingCodes(t, f.Doctor, api.CodeSystemIcd10, "A91"))
	var isActive bool
	require.NoError(t, f.Server.Pool.QueryRow(t.Context(), "SELECT active FROM code_list_entries WHERE code = 'A91'").Scan(&isActive))
	require.False(t, isActive)
}

func TestFailedCodeImportChangesNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	_, err := f.Server.CodeLists.ImportList(t.Context(), codelist.List{System: api.CodeSystemIcd10, Entries: []codelist.Entry{
		{Code: "A00", Title: "Valid"}, {Code: "A01", Title: "PostgreSQL refuses \x00"},
	}})

	require.Error(t, err)
	require.False(t, searchCodes(t, f.Doctor, api.CodeSystemIcd10, "A00").ListImported)
}
