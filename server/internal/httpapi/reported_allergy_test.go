package httpapi_test

import (
	"encoding/json"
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

// reportAllergy records an outside prescription of a new patient with answer, and returns it as the pharmacist reads it.
func reportAllergy(t *testing.T, f *apptest.Facility, answer string) api.PrescriptionDetail {
	return getDetailAsPharmacist(t, f, recordWithAnswer(t, f, buildOutsideInput(t, f, stockParacetamol(t, f, 10)), answer))
}

func getDetailAsPharmacist(t *testing.T, f *apptest.Facility, prescriptionID uuid.UUID) api.PrescriptionDetail {
	return apptest.Get[api.PrescriptionDetail](t, f.Pharmacist, buildPrescriptionPath(prescriptionID, ""))
}

func sendAllergyRemoval(t *testing.T, client *apptest.Client, allergy api.Allergy) apptest.Response {
	return client.Send(t, http.MethodPost, "/allergies/"+allergy.ID.String()+"/remove", api.ReasonInput{Reason: "Entered in error"})
}

func TestPharmacistRemovesAnAllergyThatAColleagueRecorded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	detail := reportAllergy(t, f, "asam  mefenamat")

	sendAllergyRemoval(t, f.AddClient(t, api.RolePharmacist), detail.Allergies.Items[0]).RequireSuccess(t)

	require.Empty(t, f.GetChart(t, detail.Patient.ID).Allergies.Items)
	require.Contains(t, f.ListAuditActions(t, detail.Patient.ID), "allergy.remove")
}

func TestRemovedAllergyNoLongerBlocksDispensing(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	detail := reportAllergy(t, f, "parasetamol")

	sendAllergyRemoval(t, f.Pharmacist, detail.Allergies.Items[0]).RequireSuccess(t)

	sendDispense(t, f, detail.Prescription.ID).RequireSuccess(t)
}

func TestPharmacistCannotRemoveAnAllergyThatAClinicianRecorded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	allergies := addPenicillinAllergy(t, f, reportAllergy(t, f, "tidak ada").Patient.ID)

	sendAllergyRemoval(t, f.Pharmacist, allergies.Items[0]).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestPharmacistCannotRemoveAnAllergyThatAFormerNurseRecorded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	allergies := addPenicillinAllergy(t, f, reportAllergy(t, f, "tidak ada").Patient.ID)
	sendMemberUpdate(t, f.Admin, f.Nurse.ID, buildMemberInput(true, api.RoleClerk)).RequireSuccess(t)

	sendAllergyRemoval(t, f.Pharmacist, allergies.Items[0]).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestPharmacistCannotRemoveAnAllergyThatWasReportedToAClinician(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sendMemberUpdate(t, f.Admin, f.Pharmacist.ID, buildMemberInput(true, api.RolePharmacist, api.RoleNurse)).RequireSuccess(t)
	allergy := reportAllergy(t, f, "Sulfa").Allergies.Items[0]

	sendAllergyRemoval(t, f.AddClient(t, api.RolePharmacist), allergy).RequireError(t, http.StatusForbidden, "forbidden")
}

func TestPharmacistCannotRemoveAnAllergyWithThePharmacyModuleOff(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	allergy := reportAllergy(t, f, "Sulfa").Allergies.Items[0]
	f.DisableModules(t, api.ModulePharmacy)

	sendAllergyRemoval(t, f.Pharmacist, allergy).RequireError(t, http.StatusForbidden, "moduleDisabled")
}

func TestAllergyRemovalReturnsOnlyWhatThePrescriptionShows(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	detail := reportAllergy(t, f, "Sulfa")
	addPenicillinAllergy(t, f, detail.Patient.ID)

	response := sendAllergyRemoval(t, f.Pharmacist, detail.Allergies.Items[0])

	expected, err := json.Marshal(getDetailAsPharmacist(t, f, detail.Prescription.ID).Allergies)
	require.NoError(t, err)
	require.JSONEq(t, string(expected), string(response.Body))
}

func TestAllergyStatesWhetherAClinicianRecordedIt(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	allergies := addPenicillinAllergy(t, f, reportAllergy(t, f, "Sulfa").Patient.ID)

	require.Len(t, allergies.Items, 2)
	for _, allergy := range allergies.Items {
		require.Equal(t, allergy.Substance != "Sulfa", allergy.RecordedByClinician, allergy.Substance)
	}
}
