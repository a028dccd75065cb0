package httpapi_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func searchPatientNames(t *testing.T, f *apptest.Facility, text string) []string {
	items := apptest.Get[api.PatientList](t, f.Clerk, "/patients?search="+url.QueryEscape(text)).Items
	return store.ConvertRows(items, func(item api.PatientListItem) string { return item.Patient.Name })
}

func TestSearchByName(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	const siti, rizky, ilham, djoko, joko, mohan = "Siti Nur'aini", "Moch. Rizky Ramadhan", "Muhammad Ilham", "Djoko Soesilo", "Joko Prasetyo", "Mohan André"
	for _, name := range []string{siti, rizky, ilham, djoko, joko, mohan} {
		f.CreatePatient(t, name)
	}

	for description, testCase := range map[string]struct {
		text     string
		expected []string
	}{
		"apostrophe omitted":       {"siti nuraini", []string{siti}},
		"typographic apostrophe":   {"NUR’AINI", []string{siti}},
		"word split":               {"nur aini", []string{siti}},
		"words joined":             {"rizkyramadhan", []string{rizky}},
		"reversed prefixes":        {"rama riz", []string{rizky}},
		"accent omitted":           {"andre", []string{mohan}},
		"substitution":             {"rizki", []string{rizky}},
		"transposition":            {"siti nuriani", []string{siti}},
		"deletion":                 {"prastyo", []string{joko}},
		"mid-word fragment":        {"madha", []string{rizky}},
		"abbreviation in the name": {"muhammad rizky", []string{rizky}},
		"abbreviation in the text": {"m. ilham", []string{ilham}},
		"abbreviation last":        {"ilham moch", []string{ilham}},
		"abbreviation or prefix":   {"moh", []string{mohan, rizky, ilham}},
		"old spelling in the name": {"joko susilo", []string{djoko}},
		"old spelling in the text": {"djoko", []string{djoko, joko}},
		"no match":                 {"wayan", nil},
		"SQL wildcards":            {"%_%", nil},
	} {
		t.Run(description, func(t *testing.T) {
			require.ElementsMatch(t, testCase.expected, searchPatientNames(t, f, testCase.text))
		})
	}
}

func TestSearchFindsSplitAndJoinedSpellingsTogether(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	names := []string{"Siti Nur'aini", "Nur Aini Lestari"}
	for _, name := range names {
		f.CreatePatient(t, name)
	}

	for _, text := range []string{"nur aini", "nuraini"} {
		require.ElementsMatch(t, names, searchPatientNames(t, f, text), text)
	}
}

func TestSearchByNumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.CreatePatient(t, "Slamet")
	input := apptest.BuildPatientInput("Kartini")
	input.NationalID, input.InsuranceNo = new("9901010101900001"), new("0009900000001")
	registerPatient(t, f, input)

	for _, text := range []string{"000002", "2", "00-00-02", "RM 000002", "No. RM: 2", "mrn000002", "9901010101900001", "9901 0101.0190-0001", "0009900000001"} {
		require.Equal(t, []string{"Kartini"}, searchPatientNames(t, f, text), text)
	}
}

func TestSearchResultHasRecordNumberAndBirthDate(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patient := f.CreatePatient(t, "Siti Nur'aini")

	match := apptest.Get[api.PatientList](t, f.Clerk, "/patients?search=nur+aini").Items[0].Patient

	require.Equal(t, api.PatientIdentity{ID: patient.ID, Mrn: "000001", Name: patient.Name, BirthDate: patient.BirthDate, Sex: patient.Sex}, match)
}

func TestSearchFollowsRename(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("By. Ny. Sari")
	registerPatient(t, f, input)

	input.Name = "Aisyah Putri"
	sendPatientUpdate(t, f, input).RequireSuccess(t)

	require.Equal(t, []string{"Aisyah Putri"}, searchPatientNames(t, f, "aisyah"))
	require.Empty(t, searchPatientNames(t, f, "sari"))
}

func TestSearchReturnsAtMost20Matches(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	for range 12 {
		f.CreatePatient(t, "Djoko")
		f.CreatePatient(t, "Joko")
	}

	require.Len(t, searchPatientNames(t, f, "djoko"), 20)
}

func TestSearchDoesNotCrossFacilities(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.AddFacility(t).CreatePatient(t, "Kartini")

	for _, text := range []string{"kartini", "kartni", "artin", "1"} {
		require.Empty(t, searchPatientNames(t, f, text), text)
	}
}
