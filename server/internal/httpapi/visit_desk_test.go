package httpapi_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func sendVisit(t *testing.T, f *apptest.Facility, input api.VisitInput) apptest.Response {
	return f.Clerk.Send(t, http.MethodPost, "/visits", input)
}

func buildWardMove(f *apptest.Facility, bedIndex int) api.VisitMoveInput {
	return api.VisitMoveInput{ID: uuid.New(), UnitID: f.UnitIDs[api.UnitKindInpatient], BedID: &f.BedIDs[bedIndex], DoctorID: &f.Doctor.ID}
}

func sendVisitMove(t *testing.T, f *apptest.Facility, visitID uuid.UUID, input api.VisitMoveInput) apptest.Response {
	return f.Nurse.Send(t, http.MethodPost, "/visits/"+visitID.String()+"/moves", input)
}

func sendVisitCancellation(t *testing.T, f *apptest.Facility, visitID uuid.UUID) apptest.Response {
	return f.Clerk.Send(t, http.MethodPost, "/visits/"+visitID.String()+"/cancel", api.ReasonInput{Reason: "Left before being seen"})
}

func listOccupiedBedNames(t *testing.T, f *apptest.Facility) []string {
	beds := slices.DeleteFunc(listUnitBeds(t, f, f.UnitIDs[api.UnitKindInpatient]), func(bed api.Bed) bool { return !bed.Occupied })
	return store.ConvertRows(beds, func(bed api.Bed) string { return bed.Name })
}

func listVisitIDsOfDay(t *testing.T, f *apptest.Facility, query string) []uuid.UUID {
	items := apptest.Get[api.VisitList](t, f.Clerk, "/visits?"+query).Items
	return store.ConvertRows(items, func(item api.PatientListItem) uuid.UUID { return item.Visit.ID })
}

func TestNewVisitIsRegisteredAndOccupiesItsBed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	require.Equal(t, api.VisitStatusRegistered, createWardVisit(t, f).Status)
	require.Equal(t, []string{"1A"}, listOccupiedBedNames(t, f))
}

func TestInvalidVisitAssignmentNamesItsField(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	patientID := f.CreatePatient(t, "Kartini").ID

	for description, testCase := range map[string]struct {
		change      func(*api.VisitInput)
		field, code string
	}{
		"ward without bed":    {func(input *api.VisitInput) { input.BedID = nil }, "bedId", "required"},
		"ward without doctor": {func(input *api.VisitInput) { input.DoctorID = nil }, "doctorId", "required"},
		"nurse as doctor":     {func(input *api.VisitInput) { input.DoctorID = &f.Nurse.ID }, "doctorId", "invalid"},
		"bed of another unit": {func(input *api.VisitInput) { input.UnitID = f.UnitIDs[api.UnitKindEmergency] }, "bedId", "invalid"},
		"laboratory unit":     {func(input *api.VisitInput) { input.UnitID = f.UnitIDs[api.UnitKindLab] }, "unitId", "invalid"},
	} {
		t.Run(description, func(t *testing.T) {
			input := f.BuildVisitInput(patientID, api.UnitKindInpatient)
			testCase.change(&input)
			sendVisit(t, f, input).RequireFieldError(t, testCase.field, testCase.code)
		})
	}
}

func TestEmergencyVisitOpensWithoutDoctor(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindEmergency)
	input.DoctorID = nil

	require.Nil(t, apptest.Decode[api.Visit](t, sendVisit(t, f, input)).DoctorID)
}

func TestReplayedAdmissionReturnsTheSameVisit(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindInpatient)
	first := apptest.Decode[api.Visit](t, sendVisit(t, f, input))

	require.Equal(t, first, apptest.Decode[api.Visit](t, sendVisit(t, f, input)))
}

func TestConcurrentAdmissionsToOneBedGiveOneSuccess(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	inputs := slices.Repeat([]api.VisitInput{f.BuildVisitInput(uuid.Nil, api.UnitKindInpatient)}, 32)
	for index := range inputs {
		inputs[index].ID, inputs[index].PatientID = uuid.New(), f.CreatePatient(t, "Kartini").ID
	}

	responses := apptest.RunConcurrently(len(inputs), func(index int) apptest.Response { return sendVisit(t, f, inputs[index]) })

	require.Equal(t, map[int]int{http.StatusCreated: 1, http.StatusConflict: 31}, apptest.CountStatuses(responses))
}

func TestMoveAppearsOnceInTheChart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindEmergency)
	input := buildWardMove(f, 5)

	sendVisitMove(t, f, visit.ID, input).RequireSuccess(t)
	sendVisitMove(t, f, visit.ID, input).RequireSuccess(t)

	moves := f.GetChart(t, visit.PatientID).Items[0].Moves
	require.Equal(t, []api.VisitMove{{
		ID: input.ID, VisitID: visit.ID, MovedByName: "Ns. Dewi Anggraini", MovedAt: moves[0].MovedAt,
		From: api.VisitAssignment{UnitName: "IGD", DoctorName: visit.DoctorName},
		To:   api.VisitAssignment{UnitName: "Melati", Bed: new("2B"), DoctorName: visit.DoctorName},
	}}, moves)
}

func TestMoveFreesThePreviousBed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendVisitMove(t, f, createWardVisit(t, f).ID, buildWardMove(f, 5)).RequireSuccess(t)

	require.Equal(t, []string{"2B"}, listOccupiedBedNames(t, f))
}

func TestOpenAlertFollowsMovedPatient(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	wardNurse := f.AddClient(t, api.RoleNurse, f.UnitIDs[api.UnitKindInpatient])
	visit := f.CreateVisit(t, api.UnitKindEmergency)
	f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))
	require.Empty(t, listOpenAlerts(t, wardNurse))

	sendVisitMove(t, f, visit.ID, buildWardMove(f, 5)).RequireSuccess(t)

	require.Len(t, listOpenAlerts(t, wardNurse), 1)
}

func TestMoveToOccupiedBedIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createWardVisit(t, f)

	sendVisitMove(t, f, createWardVisit(t, f).ID, buildWardMove(f, 0)).RequireError(t, http.StatusConflict, "bedOccupied")
}

func TestMoveThatChangesNothingIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendVisitMove(t, f, createWardVisit(t, f).ID, buildWardMove(f, 0)).RequireError(t, http.StatusConflict, "assignmentUnchanged")
}

func TestFinishedVisitCannotBeMoved(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.FinishVisit(t, createWardVisit(t, f).ID)

	sendVisitMove(t, f, visit.ID, buildWardMove(f, 5)).RequireError(t, http.StatusConflict, "visitFinished")
}

func TestCancellationKeepsItsReasonAndFreesTheBed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	visit := apptest.Decode[api.Visit](t, sendVisitCancellation(t, f, createWardVisit(t, f).ID))

	require.Equal(t, api.VisitStatusCancelled, visit.Status)
	require.Equal(t, "Left before being seen", *visit.CancelReason)
	require.Empty(t, listOccupiedBedNames(t, f))
}

func TestCancellationVoidsTheVisitsCharges(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	countCharges := func() (chargeCount int) {
		require.NoError(t, f.Server.Pool.QueryRow(t.Context(), "SELECT count(*) FROM bill_lines WHERE voided_at IS NULL").Scan(&chargeCount))
		return chargeCount
	}
	require.Equal(t, 1, countCharges())

	sendVisitCancellation(t, f, visit.ID).RequireSuccess(t)

	require.Zero(t, countCharges())
}

func TestVisitWithClinicalEntryCannotBeCancelled(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))

	sendVisitCancellation(t, f, visit.ID).RequireError(t, http.StatusConflict, "careStarted")
}

func TestVisitListUsesTheFacilitysDay(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2026, time.March, 31, 23, 50, 0, 0, zoneWIB))
	yesterdayVisit := createWardVisit(t, f)
	f.Server.Clock.Advance(20 * time.Minute)
	firstVisit, secondVisit := createWardVisit(t, f), createWardVisit(t, f)

	require.Equal(t, []uuid.UUID{secondVisit.ID, firstVisit.ID}, listVisitIDsOfDay(t, f, ""))
	require.Equal(t, []uuid.UUID{yesterdayVisit.ID}, listVisitIDsOfDay(t, f, "date=2026-03-31"))
}

func TestVisitListFiltersByStatus(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	createWardVisit(t, f)
	cancelled := apptest.Decode[api.Visit](t, sendVisitCancellation(t, f, createWardVisit(t, f).ID))

	require.Equal(t, []uuid.UUID{cancelled.ID}, listVisitIDsOfDay(t, f, "status=cancelled"))
}

func TestHomeCountsTodaysUncancelledVisitsForClerks(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.Server.Clock.Set(time.Date(2026, time.March, 31, 23, 50, 0, 0, zoneWIB))
	createWardVisit(t, f)
	f.Server.Clock.Advance(20 * time.Minute)
	createWardVisit(t, f)
	sendVisitCancellation(t, f, createWardVisit(t, f).ID).RequireSuccess(t)

	require.Equal(t, new(1), apptest.Get[api.Home](t, f.Clerk, "/home").Counts.VisitsToday)
	require.Nil(t, apptest.Get[api.Home](t, f.Nurse, "/home").Counts.VisitsToday)
}

func TestVisitCanBeCancelledOnceItsDraftNoteIsDiscarded(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := f.CreateVisit(t, api.UnitKindOutpatient)
	draft := f.SaveDraft(t, apptest.BuildEncounterInput(visit.ID))
	sendVisitCancellation(t, f, visit.ID).RequireError(t, http.StatusConflict, "careStarted")

	f.Doctor.Send(t, http.MethodDelete, "/encounters/"+draft.ID.String(), nil).RequireSuccess(t)

	sendVisitCancellation(t, f, visit.ID).RequireSuccess(t)
}
