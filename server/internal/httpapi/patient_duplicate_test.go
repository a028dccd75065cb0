package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apptest"
)

func requireDuplicateError(t *testing.T, response apptest.Response, code string, patientID uuid.UUID) {
	t.Helper()
	response.RequireError(t, http.StatusConflict, code)
	require.Equal(t, map[string]any{"patientIds": []any{patientID.String()}}, *response.Error.Details)
}

func TestSimilarNameWithSameBirthDateWarns(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	existing := registerPatient(t, f, buildPatientBornOn("Muhammad Joko Susilo", 1990, time.July, 1))

	for _, name := range []string{
		"muhammad  joko SUSILO", "Susilo, Muhammad Joko", "Moch. Djoko Soesilo", "Joko Susilo", "Muhammad Joko Suslio", "Muhammad Jokosusilo",
	} {
		requireDuplicateError(t, sendRegistration(t, f, buildPatientBornOn(name, 1990, time.July, 1)), "possibleDuplicate", existing.ID)
	}
}

func TestDifferentNameOrBirthDateDoesNotWarn(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	registerPatient(t, f, buildPatientBornOn("Budi Santoso", 1990, time.July, 1))

	sendRegistration(t, f, buildPatientBornOn("Budi Hartono", 1990, time.July, 1)).RequireSuccess(t)
	sendRegistration(t, f, buildPatientBornOn("Budi Santoso", 1990, time.July, 2)).RequireSuccess(t)
}

func TestAcknowledgedDuplicateGetsTheNextRecordNumber(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	registerPatient(t, f, buildPatientBornOn("Slamet", 1990, time.July, 1))
	input := buildPatientBornOn("Slamet", 1990, time.July, 1)
	sendRegistration(t, f, input).RequireError(t, http.StatusConflict, "possibleDuplicate")

	input.AllowDuplicate = true

	require.Equal(t, "000002", registerPatient(t, f, input).Mrn)
}

func TestConcurrentRegistrationsOfOnePersonCreateOneRecord(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	responses := apptest.RunConcurrently(8, func(int) apptest.Response {
		return sendRegistration(t, f, buildPatientBornOn("Slamet", 1990, time.July, 1))
	})

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 7}, apptest.CountStatuses(responses))
}

func TestSameInsuranceNumberWarns(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := apptest.BuildPatientInput("Kartini"), apptest.BuildPatientInput("Slamet")
	first.InsuranceNo, second.InsuranceNo = new("0009900000001"), new("00099 0000 0001")
	registerPatient(t, f, first)

	requireDuplicateError(t, sendRegistration(t, f, second), "possibleDuplicate", first.ID)
}

func TestNationalIDOfAnotherPatientIsAlwaysRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := apptest.BuildPatientInput("Kartini"), apptest.BuildPatientInput("Slamet")
	first.NationalID = new("9901010101900001")
	registerPatient(t, f, first)
	registerPatient(t, f, second)
	second.NationalID, second.AllowDuplicate = first.NationalID, true

	requireDuplicateError(t, sendPatientUpdate(t, f, second), "nationalIdTaken", first.ID)
	second.ID = uuid.New()
	requireDuplicateError(t, sendRegistration(t, f, second), "nationalIdTaken", first.ID)
}

func TestIdentifyingPatientAsExistingPersonWarns(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Slamet")
	existing := registerPatient(t, f, input)

	input.ID = registerUnidentifiedPatient(t, f).ID

	requireDuplicateError(t, sendPatientUpdate(t, f, input), "possibleDuplicate", existing.ID)
}
