package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func sendMerge(t *testing.T, f *apptest.Facility, sourceID, targetID uuid.UUID) apptest.Response {
	return f.Clerk.Send(t, http.MethodPost, "/patient-merges", api.PatientMergeInput{ID: uuid.New(), SourceID: sourceID, TargetID: targetID})
}

func mergePatients(t *testing.T, f *apptest.Facility, sourceID, targetID uuid.UUID) (mergeID uuid.UUID) {
	return apptest.Decode[api.Registration](t, sendMerge(t, f, sourceID, targetID)).Merges[0].ID
}

func sendMergeUndo(t *testing.T, f *apptest.Facility, mergeID uuid.UUID) apptest.Response {
	return f.Clerk.Send(t, http.MethodPost, "/patient-merges/"+mergeID.String()+"/undo", nil)
}

// createChartsToMerge returns a record with an emergency visit, an allergy and identifiers, and one with an outpatient visit.
func createChartsToMerge(t *testing.T, f *apptest.Facility) (source, target api.Patient) {
	input := apptest.BuildPatientInput("Selamat")
	input.NationalID, input.InsuranceNo = new("9901010101900001"), new("0009900000001")
	source, target = registerPatient(t, f, input), f.CreatePatient(t, "Slamet Riyadi")
	f.RecordVitals(t, apptest.BuildNormalVitals(f.OpenVisit(t, source.ID, api.UnitKindEmergency).ID))
	addPenicillinAllergy(t, f, source.ID)
	f.SignNote(t, apptest.BuildEncounterInput(f.OpenVisit(t, target.ID, api.UnitKindOutpatient).ID))
	sendNoKnownAllergies(t, f, target.ID).RequireSuccess(t)
	return source, target
}

func TestMergePutsBothHistoriesAndTheAllergyOnOneChart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)

	mergePatients(t, f, source.ID, target.ID)

	chart := f.GetChart(t, target.ID)
	require.Len(t, chart.Items, 2)
	require.Equal(t, api.AllergyStatusListed, chart.Allergies.Status)
	require.Equal(t, chart, f.GetChart(t, source.ID))
}

func TestIdentifiersOfBothRecordsFindTheSurvivor(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)

	mergePatients(t, f, source.ID, target.ID)

	for _, text := range []string{source.Mrn, target.Mrn, source.Name, *source.NationalID, *source.InsuranceNo} {
		require.Equal(t, []string{target.Name}, searchPatientNames(t, f, text), text)
	}
}

func TestSurvivorTakesTheIdentifiersThatItLacks(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)

	survivor := apptest.Decode[api.Registration](t, sendMerge(t, f, source.ID, target.ID)).Patient

	require.Equal(t, []*string{source.NationalID, source.InsuranceNo}, []*string{survivor.NationalID, survivor.InsuranceNo})
}

func TestUndoRestoresBothCharts(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)
	sourceChart, targetChart := f.GetChart(t, source.ID), f.GetChart(t, target.ID)

	sendMergeUndo(t, f, mergePatients(t, f, source.ID, target.ID)).RequireSuccess(t)

	require.Equal(t, sourceChart, f.GetChart(t, source.ID))
	require.Equal(t, targetChart, f.GetChart(t, target.ID))
}

func TestVisitOpenedAfterMergeStaysWithSurvivorOnUndo(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)
	mergeID := mergePatients(t, f, source.ID, target.ID)
	laterVisit := f.OpenVisit(t, target.ID, api.UnitKindInpatient)

	record := apptest.Decode[api.Registration](t, sendMergeUndo(t, f, mergeID))

	require.Contains(t, record.Visits, laterVisit)
}

func TestRepeatedUndoLeavesLaterMergeIntact(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	source, target := createChartsToMerge(t, f)
	mergeID := mergePatients(t, f, source.ID, target.ID)
	sendMergeUndo(t, f, mergeID).RequireSuccess(t)
	mergePatients(t, f, source.ID, target.ID)

	require.Equal(t, 2, apptest.Decode[api.Registration](t, sendMergeUndo(t, f, mergeID)).VisitCount)
}

func TestChainedMergesAreUndoneInReverseOrder(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := createChartsToMerge(t, f)
	third := f.CreatePatient(t, "Slamet R.")
	firstChart := f.GetChart(t, first.ID)
	firstMergeID, secondMergeID := mergePatients(t, f, first.ID, second.ID), mergePatients(t, f, second.ID, third.ID)
	require.Equal(t, third.ID, getRegistration(t, f, first.ID).Patient.ID)

	sendMergeUndo(t, f, firstMergeID).RequireError(t, http.StatusConflict, "laterMergeExists")
	sendMergeUndo(t, f, secondMergeID).RequireSuccess(t)
	require.Equal(t, second.ID, getRegistration(t, f, first.ID).Patient.ID)
	sendMergeUndo(t, f, firstMergeID).RequireSuccess(t)

	require.Equal(t, firstChart, f.GetChart(t, first.ID))
}

func TestRecordsWithDifferentNationalIDsCannotBeMerged(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	first, second := apptest.BuildPatientInput("Slamet"), apptest.BuildPatientInput("Slamet")
	first.NationalID, second.NationalID = new("9901010101900001"), new("9901010101900002")

	sendMerge(t, f, registerPatient(t, f, first).ID, registerPatient(t, f, second).ID).RequireError(t, http.StatusConflict, "nationalIdsDiffer")
}

func TestUnidentifiedRecordCannotSurviveIdentifiedOne(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendMerge(t, f, f.CreatePatient(t, "Slamet").ID, registerUnidentifiedPatient(t, f).ID).RequireError(t, http.StatusConflict, "targetUnidentified")
}

func TestRecordCannotBeMergedIntoItself(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Slamet").ID

	sendMerge(t, f, patientID, patientID).RequireFieldError(t, "targetId", "invalid")
}

func TestMergedRecordTakesNoVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sourceID := f.CreatePatient(t, "Slamet").ID
	mergePatients(t, f, sourceID, f.CreatePatient(t, "Slamet").ID)

	sendVisit(t, f, f.BuildVisitInput(sourceID, api.UnitKindOutpatient)).RequireError(t, http.StatusConflict, "patientMerged")
}

func TestOppositeConcurrentMergesGiveOneSuccess(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	for range 8 {
		patientIDs := []uuid.UUID{f.CreatePatient(t, "Slamet").ID, f.CreatePatient(t, "Slamet").ID}

		responses := apptest.RunConcurrently(2, func(index int) apptest.Response { return sendMerge(t, f, patientIDs[index], patientIDs[1-index]) })

		require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 1}, apptest.CountStatuses(responses))
	}
}

func TestUndoKeepsAConsultAndItsVisitOnOnePatient(t *testing.T) {
	t.Parallel()
	for name, hasEarlierMerge := range map[string]bool{"link of the source": false, "link of a redirected record": true} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := apptest.NewFacility(t)
			sourceID, targetID := f.CreateLinkedPatient(t).PatientID, f.CreatePatient(t, "Slamet Riyadi").ID
			consult := f.BookConsult(t, sourceID, 0)
			if hasEarlierMerge {
				survivorID := f.CreatePatient(t, "Kartini").ID
				mergePatients(t, f, sourceID, survivorID)
				sourceID = survivorID
			}
			mergeID := mergePatients(t, f, sourceID, targetID)
			apptest.Post[api.Consult](t, f.Doctor, buildConsultPath(consult, "/start"), nil)

			sendMergeUndo(t, f, mergeID).RequireSuccess(t)

			require.Len(t, f.GetChart(t, sourceID).Items, 1)
			require.Empty(t, f.GetChart(t, targetID).Items)
		})
	}
}

// createPatientWithHistory returns a patient who has a signed diagnosis and an order.
func createPatientWithHistory(t *testing.T, f *apptest.Facility) (patientID uuid.UUID) {
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	f.SignNote(t, apptest.BuildEncounterInput(visit.ID))
	f.CreateOrder(t, visit.ID, api.OrderKindLab)
	return visit.PatientID
}

func countDiagnosesAndOrders(t *testing.T, f *apptest.Facility, patientID uuid.UUID) [2]int {
	orders := apptest.Get[api.OrderPage](t, f.Doctor, "/patients/"+patientID.String()+"/orders")
	return [2]int{len(f.GetChart(t, patientID).PastDiagnoses), len(orders.Items)}
}

func TestPastDiagnosesAndOrdersFollowAMerge(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sourceID, targetID := createPatientWithHistory(t, f), f.CreatePatient(t, "Slamet Riyadi").ID

	mergePatients(t, f, sourceID, targetID)

	require.Equal(t, [2]int{1, 1}, countDiagnosesAndOrders(t, f, targetID))
}

func TestPastDiagnosesAndOrdersReturnOnUndo(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	sourceID, targetID := createPatientWithHistory(t, f), f.CreatePatient(t, "Slamet Riyadi").ID

	sendMergeUndo(t, f, mergePatients(t, f, sourceID, targetID)).RequireSuccess(t)

	require.Equal(t, [2]int{1, 1}, countDiagnosesAndOrders(t, f, sourceID))
	require.Equal(t, [2]int{0, 0}, countDiagnosesAndOrders(t, f, targetID))
}
