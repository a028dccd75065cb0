package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/dev/fake"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func TestMemberUpdateCancelsBookedConsultsOfAFormerDoctor(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		input          api.MemberInput
		expectedStatus api.ConsultStatus
	}{
		"deactivated":  {buildMemberInput(false, api.RoleDoctor), api.ConsultStatusCancelled},
		"role removed": {buildMemberInput(true, api.RoleNurse), api.ConsultStatusCancelled},
		"renamed":      {buildMemberInput(true, api.RoleDoctor), api.ConsultStatusBooked},
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			room := consultRoom{Facility: apptest.NewFacility(t)}
			room.patient = room.CreateLinkedPatient(t)
			room.consult = room.BookConsult(t, room.patient.PatientID, time.Hour)

			sendMemberUpdate(t, room.Admin, room.Doctor.UserID, testCase.input).RequireSuccess(t)

			require.Equal(t, testCase.expectedStatus, room.pollMessages(t, room.patient.Client, 0).Status)
		})
	}
}

func TestDeactivationCancelsALiveConsultWithoutEntriesAndEmailsThePatient(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)

	sendMemberUpdate(t, room.Admin, room.Doctor.UserID, buildMemberInput(false, api.RoleDoctor)).RequireSuccess(t)

	record := apptest.Get[api.Chart](t, room.Nurse, "/visits/"+room.consult.VisitID.String()+"/record").Items[0]
	require.Equal(t, api.VisitStatusCancelled, record.Visit.Status)
	subjects := store.ConvertRows(room.Server.Fakes.Mailbox.ListEmails(room.patient.Email), func(email fake.Email) string { return email.Subject })
	require.Contains(t, subjects, "Your consult is cancelled")
}

func TestDeactivationEndsALiveConsultWithAnEntry(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	room.SignNote(t, apptest.BuildEncounterInput(*room.consult.VisitID))

	sendMemberUpdate(t, room.Admin, room.Doctor.UserID, buildMemberInput(false, api.RoleDoctor)).RequireSuccess(t)

	response := room.patient.Send(t, http.MethodPost, room.buildPath("/messages"), api.ConsultMessageInput{ID: uuid.New(), Text: "Halo, dok"})
	response.RequireError(t, http.StatusConflict, "consultClosed")
	require.Equal(t, api.ConsultStatusEnded, room.pollMessages(t, room.patient.Client, 0).Status)
}
