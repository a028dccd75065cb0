package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

var zoneWIB = time.FixedZone("WIB", 7*60*60)

func buildPatientBornOn(name string, year int, month time.Month, day int) api.PatientInput {
	input := apptest.BuildPatientInput(name)
	input.BirthDate = types.Date{Time: time.Date(year, month, day, 0, 0, 0, 0, time.UTC)}
	return input
}

func sendRegistration(t *testing.T, f *apptest.Facility, input api.PatientInput) apptest.Response {
	return f.Clerk.Send(t, http.MethodPost, "/patients", input)
}

func registerPatient(t *testing.T, f *apptest.Facility, input api.PatientInput) api.Patient {
	return apptest.Decode[api.Patient](t, sendRegistration(t, f, input))
}

func sendPatientUpdate(t *testing.T, f *apptest.Facility, input api.PatientInput) apptest.Response {
	return f.Clerk.Send(t, http.MethodPut, "/patients/"+input.ID.String(), input)
}

func buildUnidentifiedInput() api.UnidentifiedPatientInput {
	return api.UnidentifiedPatientInput{ID: uuid.New(), Sex: api.SexUnknown, EstimatedAge: 40}
}

func registerUnidentifiedPatient(t *testing.T, f *apptest.Facility) api.Patient {
	return apptest.Post[api.Patient](t, f.Clerk, "/unidentified-patients", buildUnidentifiedInput())
}

func getRegistration(t *testing.T, f *apptest.Facility, patientID uuid.UUID) api.Registration {
	return apptest.Get[api.Registration](t, f.Clerk, "/patients/"+patientID.String()+"/registration")
}

func TestConcurrentRegistrationsGetConsecutiveRecordNumbers(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	responses := apptest.RunConcurrently(32, func(int) apptest.Response { return sendRegistration(t, f, apptest.BuildPatientInput("Kartini")) })

	var expected, actual []string
	for index, response := range responses {
		expected = append(expected, fmt.Sprintf("%06d", index+1))
		actual = append(actual, apptest.Decode[api.Patient](t, response).Mrn)
	}
	require.ElementsMatch(t, expected, actual)
}

func TestRecordNumbersArePerFacility(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.CreatePatient(t, "Kartini")

	require.Equal(t, "000001", f.Server.AddFacility(t).CreatePatient(t, "Slamet").Mrn)
}

func TestReplayedRegistrationReturnsTheSamePatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Kartini")
	first := registerPatient(t, f, input)

	require.Equal(t, first, registerPatient(t, f, input))
}

func TestNationalIDOf15DigitsIsRefused(t *testing.T) {
	t.Parallel()
	input := apptest.BuildPatientInput("Kartini")
	input.NationalID = new("990101010190000")

	response := sendRegistration(t, apptest.NewFacility(t), input)

	response.RequireFieldError(t, "nationalId", "digits16")
	require.Equal(t, "must be 16 digits", (*response.Error.Fields)[0].Message)
}

func TestInsuranceNumberOf12DigitsIsRefused(t *testing.T) {
	t.Parallel()
	input := apptest.BuildPatientInput("Kartini")
	input.InsuranceNo = new("000990000001")

	sendRegistration(t, apptest.NewFacility(t), input).RequireFieldError(t, "insuranceNo", "digits13")
}

func TestPastedIdentifiersLoseSpacesDotsAndDashes(t *testing.T) {
	t.Parallel()
	input := apptest.BuildPatientInput("Kartini")
	input.NationalID, input.InsuranceNo = new(" 99.01.01-010190 0001\n"), new("0009–9000\u00a000001")

	patient := registerPatient(t, apptest.NewFacility(t), input)

	require.Equal(t, []string{"9901010101900001", "0009900000001"}, []string{*patient.NationalID, *patient.InsuranceNo})
}

func TestOptionalFieldsAreStored(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Kartini")
	input.Religion, input.Education, input.MaritalStatus, input.Occupation = new(api.ReligionHindu), new(api.EducationDiploma), new(api.MaritalStatusWidowed), new(" Guru ")

	registerPatient(t, f, input)

	require.Equal(t, api.Patient{
		ID: input.ID, Mrn: "000001", Name: "Kartini", BirthDate: input.BirthDate, Sex: input.Sex,
		Religion: input.Religion, Education: input.Education, MaritalStatus: input.MaritalStatus, Occupation: new("Guru"),
	}, getRegistration(t, f, input.ID).Patient)
}

func TestBirthDateDoesNotShiftWithTheTimeZone(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	details := buildFacilityDetails()
	details.TimeZone = api.TimeZoneWIT
	apptest.Put[api.Facility](t, f.Admin, "/facility", details)
	input := buildPatientBornOn("Kartini", 1990, time.July, 1)
	input.BirthDate = registerPatient(t, f, input).BirthDate
	apptest.Put[api.Facility](t, f.Admin, "/facility", buildFacilityDetails())

	response := sendPatientUpdate(t, f, input)

	require.Contains(t, string(response.Body), `"birthDate":"1990-07-01"`)
}

func TestBirthDateIsCheckedAgainstTheFacilitysToday(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2026, time.April, 1, 0, 30, 0, 0, zoneWIB).UTC())

	sendRegistration(t, f, buildPatientBornOn("By. Ny. Sari", 2026, time.April, 1)).RequireSuccess(t)
	sendRegistration(t, f, buildPatientBornOn("By. Ny. Dewi", 2026, time.April, 2)).RequireFieldError(t, "birthDate", "inFuture")
}

func TestNewbornIsLinkedToTheMother(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("By. Ny. Sari")
	input.MotherID = new(f.CreatePatient(t, "Sari").ID)

	require.Equal(t, "Sari", getRegistration(t, f, registerPatient(t, f, input).ID).Mother.Name)
}

func TestMotherFromAnotherFacilityIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("By. Ny. Sari")
	input.MotherID = new(f.Server.AddFacility(t).CreatePatient(t, "Sari").ID)

	sendRegistration(t, f, input).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestCorrectedNameKeepsOnePatientAndRecordNumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Budi Santso")
	registerPatient(t, f, input)

	input.Name = "Budi Santoso"
	sendPatientUpdate(t, f, input).RequireSuccess(t)

	items := apptest.Get[api.PatientList](t, f.Clerk, "/patients?status=all").Items
	require.Len(t, items, 1)
	require.Equal(t, []string{"Budi Santoso", "000001"}, []string{items[0].Patient.Name, items[0].Patient.Mrn})
}

func TestUnidentifiedPatientGetsGeneratedNameAndEstimatedBirthDate(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2026, time.April, 1, 0, 30, 0, 0, zoneWIB))
	registerUnidentifiedPatient(t, f)

	patient := registerUnidentifiedPatient(t, f)

	require.Equal(t, api.Patient{
		ID: patient.ID, Mrn: "000002", Name: "Pasien X Bravo", Sex: api.SexUnknown, Unidentified: true,
		BirthDate: types.Date{Time: time.Date(1986, time.April, 1, 0, 0, 0, 0, time.UTC)}, BirthDateEstimated: true,
	}, patient)
}

func TestOnlyRenamingIdentifiesUnidentifiedPatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patient := registerUnidentifiedPatient(t, f)
	input := api.PatientInput{ID: patient.ID, Name: patient.Name, BirthDate: patient.BirthDate, Sex: api.SexMale}
	require.True(t, apptest.Decode[api.Patient](t, sendPatientUpdate(t, f, input)).Unidentified)

	input.Name = "Slamet"

	require.False(t, apptest.Decode[api.Patient](t, sendPatientUpdate(t, f, input)).Unidentified)
}

func TestRegistrationRecordHoldsNoClinicalData(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	addPenicillinAllergy(t, f, visit.PatientID)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))

	for _, path := range []string{"/patients/" + visit.PatientID.String() + "/registration", "/visits"} {
		body := string(f.Clerk.Send(t, http.MethodGet, path, nil).Body)
		require.Contains(t, body, visit.ID.String())
		require.NotRegexp(t, "Penicillin|Pneumonia|ews|clinical", body)
	}
}
