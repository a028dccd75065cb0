package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

// recordWithAnswer records input as a new outside prescription whose reported allergy is answer, and returns its ID.
func recordWithAnswer(t *testing.T, f *apptest.Facility, input api.OutsidePrescriptionInput, answer string) uuid.UUID {
	input.ID, input.ReportedAllergy = uuid.New(), &answer
	return apptest.Post[api.Prescription](t, f.Pharmacist, "/outside-prescriptions", input).ID
}

func TestReportedAllergyWarnsOnThePatientsNextPrescription(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	returnPrescription(t, f, recordWithAnswer(t, f, input, "parasetamol"))

	nextID := recordWithAnswer(t, f, input, "")

	sendDispense(t, f, nextID).RequireError(t, http.StatusConflict, "allergyUnacknowledged")
}

func TestAllergyReportedTwiceIsListedOnce(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	returnPrescription(t, f, recordWithAnswer(t, f, input, "Sulfa"))

	recordWithAnswer(t, f, input, " sulfa ")

	require.Len(t, f.GetChart(t, input.PatientID).Allergies.Items, 1)
}

func TestReportedDenialRecordsNoKnownAllergies(t *testing.T) {
	t.Parallel()
	for _, answer := range []string{"Tidak ada", "tdk ada alergi", "gak ada", "tidak ada riwayat alergi", "disangkal", "No allergies", "-", "none."} {
		t.Run(answer, func(t *testing.T) {
			t.Parallel()
			f := apptest.NewFacility(t)
			input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))

			recordWithAnswer(t, f, input, answer)

			require.Equal(t, api.AllergyStatusNoneKnown, f.GetChart(t, input.PatientID).Allergies.Status)
		})
	}
}

func TestPatientWhoDoesNotKnowGetsNoAllergyStatus(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))

	recordWithAnswer(t, f, input, "tidak tahu")

	require.Equal(t, api.AllergyStatusNotAsked, f.GetChart(t, input.PatientID).Allergies.Status)
}

func TestReportedDenialKeepsAListedAllergy(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := buildOutsideInput(t, f, stockParacetamol(t, f, 10))
	addPenicillinAllergy(t, f, input.PatientID)

	recordWithAnswer(t, f, input, "tidak ada")

	require.Equal(t, api.AllergyStatusListed, f.GetChart(t, input.PatientID).Allergies.Status)
}
