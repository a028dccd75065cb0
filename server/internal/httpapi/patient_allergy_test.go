package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func sendNoKnownAllergies(t *testing.T, f *apptest.Facility, patientID uuid.UUID) apptest.Response {
	return f.Nurse.Send(t, http.MethodPost, "/patients/"+patientID.String()+"/no-known-allergies", nil)
}

func TestAllergyStatusStartsAsNotAsked(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	require.Equal(t, api.AllergyStatusNotAsked, f.GetChart(t, f.CreatePatient(t, "Kartini").ID).Allergies.Status)
}

func TestConfirmationGivesStatusNoneKnown(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Kartini").ID

	sendNoKnownAllergies(t, f, patientID).RequireSuccess(t)

	require.Equal(t, api.AllergyStatusNoneKnown, f.GetChart(t, patientID).Allergies.Status)
}

func TestAllergyEndsStatusNoneKnown(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Kartini").ID
	sendNoKnownAllergies(t, f, patientID).RequireSuccess(t)

	require.Equal(t, api.AllergyStatusListed, addPenicillinAllergy(t, f, patientID).Status)
}

func TestNoneKnownIsRefusedWhileAllergyIsListed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Kartini").ID
	addPenicillinAllergy(t, f, patientID)

	sendNoKnownAllergies(t, f, patientID).RequireError(t, http.StatusConflict, "allergiesListed")
}

func TestRemovingLastAllergyGivesStatusNotAsked(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Kartini").ID
	sendNoKnownAllergies(t, f, patientID).RequireSuccess(t)
	allergy := addPenicillinAllergy(t, f, patientID).Items[0]

	allergies := apptest.Post[api.Allergies](t, f.Nurse, "/allergies/"+allergy.ID.String()+"/remove", api.ReasonInput{Reason: "Wrong patient"})

	require.Equal(t, api.Allergies{Status: api.AllergyStatusNotAsked, Items: []api.Allergy{}}, allergies)
}
