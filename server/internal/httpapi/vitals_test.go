package httpapi_test

import (
	"math/rand/v2"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func sendVitals(t *testing.T, f *apptest.Facility, input api.VitalSignInput) apptest.Response {
	return f.Nurse.Send(t, http.MethodPost, "/vitals", input)
}

func backdateVitals(input api.VitalSignInput, age time.Duration) api.VitalSignInput {
	input.TakenAt = new(time.Now().Add(-age))
	return input
}

func voidReading(t *testing.T, f *apptest.Facility, readingID uuid.UUID) {
	apptest.Post[api.VitalSign](t, f.Nurse, "/vitals/"+readingID.String()+"/void", api.ReasonInput{Reason: "Wrong patient"})
}

func sendAlertResponse(t *testing.T, client *apptest.Client, alert api.Alert) apptest.Response {
	return client.Send(t, http.MethodPost, "/alerts/"+alert.ID.String()+"/respond", api.AlertResponseInput{Response: "Reviewed", VitalSignID: &alert.VitalSign.ID})
}

func getLatestListedReading(t *testing.T, f *apptest.Facility) *api.VitalSign {
	return apptest.Get[api.PatientList](t, f.Nurse, "/patients").Items[0].Clinical.LatestVitals
}

func TestHighReadingAlertsTheAttendingDoctor(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	attending := f.AddClient(t, api.RoleDoctor, f.UnitIDs[api.UnitKindOutpatient])
	input := f.BuildVisitInput(f.CreatePatient(t, "Kartini").ID, api.UnitKindInpatient)
	input.DoctorID = &attending.ID

	f.RecordVitals(t, apptest.BuildHighVitals(apptest.Post[api.Visit](t, f.Clerk, "/visits", input).ID))

	alerts := apptest.Get[api.Home](t, attending, "/home").Alerts
	require.Len(t, alerts, 1)
	require.Equal(t, new(8), alerts[0].VitalSign.Ews)
}

func TestAlertIsHiddenFromAnotherUnitsNurse(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	raiseVitalsAlert(t, f)

	require.Empty(t, listOpenAlerts(t, f.AddClient(t, api.RoleNurse, f.UnitIDs[api.UnitKindOutpatient])))
}

func TestAlertInUnstaffedUnitGoesToEveryClinician(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	unitID, err := f.AddUnit(t.Context(), "IGD 2", api.UnitKindEmergency)
	require.NoError(t, err)
	visit := apptest.Post[api.Visit](t, f.Clerk, "/visits", api.VisitInput{ID: uuid.New(), PatientID: f.CreatePatient(t, "Kartini").ID, UnitID: unitID, Payer: api.PayerGeneral})

	f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))

	require.Len(t, listOpenAlerts(t, f.Nurse), 1)
}

func TestClerksHomeHasNoAlerts(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	raiseVitalsAlert(t, f)

	home := apptest.Get[api.Home](t, f.Clerk, "/home")

	require.Empty(t, home.Alerts)
	require.Nil(t, home.Counts.HighAlerts)
}

func TestConcurrentReplaysStoreOneReadingAndOneAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	input := apptest.BuildHighVitals(visit.ID)

	responses := apptest.RunConcurrently(16, func(int) apptest.Response { return sendVitals(t, f, input) })

	require.Equal(t, map[int]int{http.StatusCreated: 16}, apptest.CountStatuses(responses))
	record := f.GetChart(t, visit.PatientID).Items[0]
	require.Len(t, record.Vitals, 1)
	require.Len(t, record.Alerts, 1)
}

func TestReusedReadingIDWithOtherValuesIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildNormalVitals(createWardVisit(t, f).ID)
	f.RecordVitals(t, input)

	input.Hr = new(71)

	sendVitals(t, f, input).RequireError(t, http.StatusConflict, "idReused")
}

func TestEntryRanges(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createWardVisit(t, f).ID
	for _, testCase := range []struct {
		field    string
		min, max int
		setValue func(input *api.VitalSignInput, value int)
	}{
		{"rr", 0, 80, func(input *api.VitalSignInput, value int) { input.Rr = &value }},
		{"spo2", 50, 100, func(input *api.VitalSignInput, value int) { input.Spo2 = &value }},
		{"sbp", 40, 300, func(input *api.VitalSignInput, value int) { input.Sbp = &value }},
		{"hr", 20, 250, func(input *api.VitalSignInput, value int) { input.Hr = &value }},
		{"tempC", 30, 45, func(input *api.VitalSignInput, value int) { input.TempC = new(float64(value)) }},
	} {
		send := func(value int) apptest.Response {
			input := apptest.BuildNormalVitals(visitID)
			testCase.setValue(&input, value)
			return sendVitals(t, f, input)
		}
		send(testCase.min).RequireSuccess(t)
		send(testCase.max).RequireSuccess(t)
		send(testCase.min-1).RequireFieldError(t, testCase.field, "outOfRange")
		send(testCase.max+1).RequireFieldError(t, testCase.field, "outOfRange")
	}
}

func TestTemperatureWithTwoDecimalsIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildNormalVitals(createWardVisit(t, f).ID)
	input.TempC = new(38.05)

	sendVitals(t, f, input).RequireFieldError(t, "tempC", "oneDecimal")
}

func TestOmittedParameterNeedsAReason(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildNormalVitals(createWardVisit(t, f).ID)
	input.Rr = nil

	sendVitals(t, f, input).RequireFieldError(t, "notMeasuredReason", "required")
}

func TestReadingMoreThanFiveMinutesAheadIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)

	sendVitals(t, f, backdateVitals(apptest.BuildNormalVitals(createWardVisit(t, f).ID), -6*time.Minute)).RequireFieldError(t, "takenAt", "inFuture")
}

func TestFirstReadingStartsCare(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)

	f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID))

	require.Equal(t, api.VisitStatusInCare, f.GetChart(t, visit.PatientID).Items[0].Visit.Status)
}

func TestOutOfOrderUploadsLeaveTheLatestReadingAndOneAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)
	inputs := []api.VitalSignInput{backdateVitals(apptest.BuildNormalVitals(visit.ID), time.Minute)}
	for index := range 15 {
		inputs = append(inputs, backdateVitals(apptest.BuildHighVitals(visit.ID), time.Duration(index+2)*time.Minute))
	}
	order := rand.New(rand.NewPCG(7, 7)).Perm(len(inputs))

	apptest.RunConcurrently(len(inputs), func(index int) apptest.Response { return sendVitals(t, f, inputs[order[index]]) })

	require.Equal(t, inputs[0].ID, getLatestListedReading(t, f).ID)
	alerts := listOpenAlerts(t, f.Doctor)
	require.Len(t, alerts, 1)
	require.Equal(t, inputs[1].ID, alerts[0].VitalSign.ID)
}

func TestResponseClosesTheAlertAndStaysOnTheChart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)

	sendAlertResponse(t, f.Doctor, alert).RequireSuccess(t)

	require.Empty(t, listOpenAlerts(t, f.Nurse))
	require.Equal(t, new("dr. Arif Hidayat"), f.GetChart(t, alert.Patient.ID).Items[0].Alerts[0].RespondedByName)
}

func TestSecondResponderIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)
	sendAlertResponse(t, f.Doctor, alert).RequireSuccess(t)

	sendAlertResponse(t, f.Nurse, alert).RequireError(t, http.StatusConflict, "alertClosed")
}

func TestResponseToSupersededReadingIsRefused(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)
	f.RecordVitals(t, apptest.BuildHighVitals(alert.VisitID))

	sendAlertResponse(t, f.Doctor, alert).RequireError(t, http.StatusConflict, "alertChanged")
}

func TestNewHighReadingAfterResponseRaisesANewAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)
	sendAlertResponse(t, f.Doctor, alert).RequireSuccess(t)

	f.RecordVitals(t, apptest.BuildHighVitals(alert.VisitID))

	require.Len(t, listOpenAlerts(t, f.Doctor), 1)
}

func TestLateUploadOfEarlierReadingDoesNotReopenAnAnsweredAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)
	sendAlertResponse(t, f.Doctor, alert).RequireSuccess(t)

	f.RecordVitals(t, backdateVitals(apptest.BuildHighVitals(alert.VisitID), time.Hour))

	require.Empty(t, listOpenAlerts(t, f.Doctor))
}

func TestVoidingTheOnlyHighReadingWithdrawsItsAlert(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	alert := raiseVitalsAlert(t, f)

	voidReading(t, f, alert.VitalSign.ID)

	require.Equal(t, api.AlertStatusWithdrawn, f.GetChart(t, alert.Patient.ID).Items[0].Alerts[0].Status)
}

func TestVoidingFallsBackToThePreviousReading(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visitID := createWardVisit(t, f).ID
	earlier := f.RecordVitals(t, backdateVitals(apptest.BuildHighVitals(visitID), time.Hour))

	voidReading(t, f, f.RecordVitals(t, apptest.BuildHighVitals(visitID)).ID)

	require.Equal(t, earlier.ID, getLatestListedReading(t, f).ID)
	require.Equal(t, earlier.ID, listOpenAlerts(t, f.Doctor)[0].VitalSign.ID)
}

func TestVoidedReadingStaysOnTheChart(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	visit := createWardVisit(t, f)

	voidReading(t, f, f.RecordVitals(t, apptest.BuildNormalVitals(visit.ID)).ID)

	require.Equal(t, new("Wrong patient"), f.GetChart(t, visit.PatientID).Items[0].Vitals[0].VoidReason)
}

func TestChildsReadingHasNoScore(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildPatientInput("Bintang")
	input.BirthDate = types.Date{Time: time.Now().AddDate(-7, 0, 0)}
	visit := f.OpenVisit(t, apptest.Post[api.Patient](t, f.Clerk, "/patients", input).ID, api.UnitKindInpatient)

	reading := f.RecordVitals(t, apptest.BuildHighVitals(visit.ID))

	require.Nil(t, reading.Ews)
	require.Equal(t, new(api.UnscoredReasonChild), reading.UnscoredReason)
}

func TestPregnancyAppliesToLaterReadings(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildNormalVitals(createWardVisit(t, f).ID)
	input.Pregnant = new(true)
	f.RecordVitals(t, input)

	require.Equal(t, new(api.UnscoredReasonPregnancy), f.RecordVitals(t, apptest.BuildNormalVitals(input.VisitID)).UnscoredReason)
}

func TestSpo2Scale2AppliesToLaterReadings(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	input := apptest.BuildNormalVitals(createWardVisit(t, f).ID)
	input.Spo2 = new(89)
	f.Doctor.Send(t, http.MethodPut, "/visits/"+input.VisitID.String()+"/spo2-scale", api.Spo2ScaleInput{Spo2Scale: 2}).RequireSuccess(t)

	reading := f.RecordVitals(t, input)

	require.Equal(t, new(0), reading.Ews)
	require.Equal(t, 2, reading.Spo2Scale)
}

func TestClosedVisitAcceptsOnlyReadingsTakenBeforeItClosed(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.DisableModules(t, api.ModuleBilling)
	visitID := f.FinishVisit(t, createWardVisit(t, f).ID).ID

	sendVitals(t, f, backdateVitals(apptest.BuildNormalVitals(visitID), time.Minute)).RequireSuccess(t)
	sendVitals(t, f, apptest.BuildNormalVitals(visitID)).RequireError(t, http.StatusConflict, "visitClosed")
}

func TestHomeCountsVitalsOnceTheyAreOverdue(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	f.RecordVitals(t, apptest.BuildNormalVitals(createWardVisit(t, f).ID))

	f.Server.Clock.Advance(12*time.Hour - time.Minute)
	require.Equal(t, new(0), apptest.Get[api.Home](t, f.Nurse, "/home").Counts.VitalsOverdue)
	f.Server.Clock.Advance(2 * time.Minute)
	require.Equal(t, new(1), apptest.Get[api.Home](t, f.Nurse, "/home").Counts.VitalsOverdue)
}
