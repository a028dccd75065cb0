package httpapi_test

import (
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func listPriceListEntries(t *testing.T, f *apptest.Facility) []api.PriceListEntry {
	return apptest.Get[api.PriceList](t, f.Admin, "/price-list").Items
}

func loadStarterTests(t *testing.T, f *apptest.Facility, language api.Language) []api.PriceListEntry {
	return apptest.Post[api.PriceList](t, f.Admin, "/starter-tests", api.StarterTestsInput{Language: language}).Items
}

func TestSavePriceListEntryReplacesEntry(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildBedDayEntryInput(f)
	entry := f.AddPriceListEntry(t, input)
	input.Price = new(int64(350000))

	apptest.Put[api.PriceListEntry](t, f.Admin, "/price-list/"+entry.ID.String(), input)

	entries := listPriceListEntries(t, f)
	require.Len(t, entries, 1)
	require.Equal(t, input.Price, entries[0].Price)
}

func TestSavePriceListEntryRefusesInvalidInput(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.AddPriceListEntry(t, buildBedDayEntryInput(f))
	f.AddPriceListEntry(t, api.PriceListEntryInput{Kind: api.PriceListKindTest, Name: "Blood count", OrderKind: new(api.OrderKindLab)})
	buildTest := func(name string, analytes ...api.Analyte) api.PriceListEntryInput {
		return api.PriceListEntryInput{Kind: api.PriceListKindTest, Name: name, OrderKind: new(api.OrderKindLab), Analytes: analytes}
	}

	for name, testCase := range map[string]struct {
		input       api.PriceListEntryInput
		field, code string
	}{
		"consultation without a unit": {api.PriceListEntryInput{Kind: api.PriceListKindConsultation, Name: "Visit"}, "unitId", "required"},
		"procedure without a code":    {api.PriceListEntryInput{Kind: api.PriceListKindProcedure, Name: "Suture"}, "icd9cm", "required"},
		"test with a code":            {api.PriceListEntryInput{Kind: api.PriceListKindTest, Name: "ECG", Icd9Cm: new("89.52")}, "icd9cm", "invalid"},
		"second price of a unit":      {buildBedDayEntryInput(f), "unitId", "alreadyListed"},
		"test name in another case":   {buildTest(" BLOOD  count"), "name", "alreadyListed"},
		"repeated analyte":            {buildTest("Urea", api.Analyte{Name: "Urea"}, api.Analyte{Name: "urea "}), "analytes.1.name", "duplicateAnalyte"},
		"reversed range":              {buildTest("Urea", api.Analyte{Name: "Urea", MaleRange: new("45-15")}), "analytes.0.maleRange", "invalidRange"},
	} {
		t.Run(name, func(t *testing.T) {
			f.Admin.Send(t, http.MethodPut, "/price-list/"+uuid.NewString(), testCase.input).RequireFieldError(t, testCase.field, testCase.code)
		})
	}
}

func TestSavePriceListEntryRefusesChangeOfKind(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	response := f.Admin.Send(t, http.MethodPut, "/price-list/"+addLabTest(t, f).ID.String(), buildBedDayEntryInput(f))

	response.RequireFieldError(t, "kind", "invalid")
}

func TestRenamingTestKeepsNameOnExistingOrder(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)

	apptest.Put[api.PriceListEntry](t, f.Admin, "/price-list/"+order.TestID.String(), apptest.BuildTestInput(api.OrderKindLab))

	require.Equal(t, order.Test, getOrderRecord(t, f.Doctor, order).Order.Test)
}

func TestRemovedTestCannotBeOrdered(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	test := addLabTest(t, f)

	f.Admin.Send(t, http.MethodDelete, "/price-list/"+test.ID.String(), nil).RequireSuccess(t)

	require.Empty(t, apptest.Get[api.PriceList](t, f.Doctor, "/tests").Items)
	f.Doctor.Send(t, http.MethodPost, "/orders", buildOrderInput(createWardVisit(t, f).ID, test.ID)).RequireError(t, http.StatusConflict, "testUnavailable")
}

func TestStarterTestsPassTheAdminsValidation(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for _, language := range []api.Language{api.LanguageEn, api.LanguageID} {
		facility := f.Server.AddFacility(t)
		entries := loadStarterTests(t, facility, language)

		require.Len(t, entries, 30)
		for _, entry := range entries {
			input := api.PriceListEntryInput{Kind: entry.Kind, Name: entry.Name, OrderKind: entry.OrderKind, Category: entry.Category, Analytes: entry.Analytes}
			require.Equal(t, entry, apptest.Put[api.PriceListEntry](t, facility.Admin, "/price-list/"+entry.ID.String(), input))
		}
	}
}

func TestIndonesianStarterRangesHaveDecimalCommas(t *testing.T) {
	t.Parallel()
	entries := loadStarterTests(t, apptest.NewFacility(t), api.LanguageID)

	uricAcid := entries[slices.IndexFunc(entries, func(entry api.PriceListEntry) bool { return entry.Name == "Asam urat" })].Analytes[0]

	require.Equal(t, []string{"2,4-6,0", "3,4-7,0"}, []string{*uricAcid.Range, *uricAcid.MaleRange})
}

func TestLoadingStarterTestsAgainKeepsEditsAndAddsNothing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first := loadStarterTests(t, f, api.LanguageEn)[0]
	apptest.Put[api.PriceListEntry](t, f.Admin, "/price-list/"+first.ID.String(), apptest.BuildTestInput(api.OrderKindLab))
	expected := listPriceListEntries(t, f)

	require.Equal(t, expected, loadStarterTests(t, f, api.LanguageID))
}

func TestLoadingStarterTestsRestoresRemovedTest(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	expected := loadStarterTests(t, f, api.LanguageEn)
	f.Admin.Send(t, http.MethodDelete, "/price-list/"+expected[0].ID.String(), nil).RequireSuccess(t)

	require.Equal(t, expected, loadStarterTests(t, f, api.LanguageEn))
}

func TestOrderableTestsExcludeDisabledModule(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	labTest := addLabTest(t, f)
	f.AddPriceListEntry(t, apptest.BuildTestInput(api.OrderKindRadiology))
	f.DisableModules(t, api.ModuleRadiology)

	require.Equal(t, []api.PriceListEntry{labTest}, apptest.Get[api.PriceList](t, f.Doctor, "/tests").Items)
}
