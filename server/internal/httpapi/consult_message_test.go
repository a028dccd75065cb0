package httpapi_test

import (
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func (r consultRoom) sendText(t *testing.T, client *apptest.Client, text string) api.ConsultMessage {
	t.Helper()
	return apptest.Post[api.ConsultMessage](t, client, r.buildPath("/messages"), api.ConsultMessageInput{ID: uuid.New(), Text: text})
}

func (r consultRoom) pollMessages(t *testing.T, client *apptest.Client, afterSequence int) api.ConsultMessagePage {
	t.Helper()
	return apptest.Get[api.ConsultMessagePage](t, client, r.buildPath(fmt.Sprintf("/messages?after=%d", afterSequence)))
}

func TestConsultPollReturnsNewMessagesOnly(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	first := room.sendText(t, room.patient.Client, "Selamat malam, dok")
	second := room.sendText(t, room.Doctor, "Selamat malam")

	require.Equal(t, []api.ConsultMessage{second}, room.pollMessages(t, room.patient.Client, first.Sequence).Items)
	require.Empty(t, room.pollMessages(t, room.patient.Client, second.Sequence).Items)
}

func TestConcurrentConsultMessagesAppearOnceAndInOrder(t *testing.T) {
	t.Parallel()
	const messageCount = 40
	room := createConsultRoom(t)
	senders := []*apptest.Client{room.Doctor, room.patient.Client}
	inputs := make([]api.ConsultMessageInput, messageCount)
	for index := range inputs {
		inputs[index] = api.ConsultMessageInput{ID: uuid.New(), Text: fmt.Sprint("Pesan ", index)}
	}

	// Every message is posted twice, while the doctor polls.
	responseChannel := make(chan []apptest.Response, 1)
	go func() {
		responseChannel <- apptest.RunConcurrently(2*messageCount, func(index int) apptest.Response {
			return senders[index%2].Send(t, http.MethodPost, room.buildPath("/messages"), inputs[index%messageCount])
		})
	}()
	var received []api.ConsultMessage
	for isPosting, afterSequence := true, 0; isPosting; {
		isPosting = len(responseChannel) == 0
		for _, message := range room.pollMessages(t, room.Doctor, afterSequence).Items {
			received, afterSequence = append(received, message), message.Sequence
		}
	}

	expected := make([]api.ConsultMessage, messageCount)
	for _, response := range <-responseChannel {
		message := apptest.Decode[api.ConsultMessage](t, response)
		expected[message.Sequence-1] = message
	}
	require.Equal(t, expected, received)
}

func TestConsultPollPaginatesLongChat(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	for range 201 {
		room.sendText(t, room.Doctor, "Ya")
	}

	firstPage, lastPage := room.pollMessages(t, room.Doctor, 0), room.pollMessages(t, room.Doctor, 200)

	require.Equal(t, []int{200, 1}, []int{len(firstPage.Items), len(lastPage.Items)})
	require.Equal(t, []bool{true, false}, []bool{firstPage.HasMore, lastPage.HasMore})
}

func TestConsultMessageRefusesBlankOrLongText(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)

	for text, expectedCode := range map[string]string{strings.Repeat(" ", 3): "required", strings.Repeat("a", 4001): "tooLong"} {
		room.patient.Send(t, http.MethodPost, room.buildPath("/messages"), api.ConsultMessageInput{ID: uuid.New(), Text: text}).RequireFieldError(t, "text", expectedCode)
	}
}

func TestClosedConsultAcceptsOnlyReplayedMessages(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	sent := room.sendText(t, room.patient.Client, "Terima kasih")
	apptest.Post[api.Consult](t, room.Doctor, room.buildPath("/end"), draftConsultNote(t, room.Facility, room.consult))

	replayed := apptest.Post[api.ConsultMessage](t, room.patient.Client, room.buildPath("/messages"), api.ConsultMessageInput{ID: sent.ID, Text: sent.Text})

	require.Equal(t, sent, replayed)
	room.patient.Send(t, http.MethodPost, room.buildPath("/messages"), api.ConsultMessageInput{ID: uuid.New(), Text: "Dok?"}).RequireError(t, http.StatusConflict, "consultClosed")
	room.patient.Send(t, http.MethodPost, room.buildPath("/attachments"), buildPDFUpload(t)).RequireError(t, http.StatusConflict, "consultClosed")
}

func TestConsultDocumentReachesTheDoctor(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	apptest.Post[api.ConsultMessage](t, room.patient.Client, room.buildPath("/messages"), api.ConsultMessageInput{ID: uuid.New(), AttachmentID: &room.attachmentID})

	received := room.pollMessages(t, room.Doctor, 0).Items[0].Attachment
	download := room.Doctor.Send(t, http.MethodGet, room.buildPath("/attachments/"+received.ID.String()), nil)

	require.Equal(t, "Hasil lab.pdf", received.FileName)
	require.Equal(t, "application/pdf", download.Header.Get("Content-Type"))
	require.Equal(t, "%PDF-1.4\n", string(download.Body))
}

func TestConsultAttachmentCountIsLimited(t *testing.T) {
	t.Parallel()
	room := createConsultRoom(t)
	for range 29 {
		room.patient.Send(t, http.MethodPost, room.buildPath("/attachments"), buildPDFUpload(t)).RequireSuccess(t)
	}

	response := room.patient.Send(t, http.MethodPost, room.buildPath("/attachments"), buildPDFUpload(t))

	response.RequireError(t, http.StatusConflict, "tooManyConsultAttachments")
}

func TestPatientJoinsConsultByPollingNearItsSlot(t *testing.T) {
	t.Parallel()
	room := consultRoom{Facility: apptest.NewFacility(t)}
	room.patient = room.CreateLinkedPatient(t)
	room.consult = room.BookConsult(t, room.patient.PatientID, time.Hour)
	require.Nil(t, room.pollMessages(t, room.patient.Client, 0).PatientJoinedAt)
	room.Server.Clock.Advance(50 * time.Minute)
	require.Nil(t, room.pollMessages(t, room.Doctor, 0).PatientJoinedAt)

	room.pollMessages(t, room.patient.Client, 0)

	require.NotNil(t, room.pollMessages(t, room.Doctor, 0).PatientJoinedAt)
}
