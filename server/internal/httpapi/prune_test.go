package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/mail"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

const unusedImageRetention = 7 * 24 * time.Hour

func listEmailsAfterPruning(t *testing.T, server *apptest.Server, sql string) []string {
	t.Helper()
	require.NoError(t, server.Pruner.Prune(t.Context()))
	var emails []string
	require.NoError(t, server.Pool.QueryRow(t.Context(), sql).Scan(&emails))
	return emails
}

func TestPruningKeepsOnlyTheCodesOfTheLastDay(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	client := server.NewClient("")
	client.Send(t, http.MethodPost, "/auth/request-code", api.SignInCodeInput{Email: "old@mail.example"}).RequireSuccess(t)
	server.Clock.Advance(2 * time.Hour)
	client.Send(t, http.MethodPost, "/auth/request-code", api.SignInCodeInput{Email: "recent@mail.example"}).RequireSuccess(t)
	server.Clock.Advance(23 * time.Hour)

	require.Equal(t, []string{"recent@mail.example"}, listEmailsAfterPruning(t, server, "SELECT array_agg(email) FROM sign_in_codes"))
}

func TestPruningKeepsOnlyTheEmailCountsOfThePresentHour(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerClient: 9, PerRecipient: 9})
	sendCodeRequest(t, server, "old@mail.example").RequireSuccess(t)
	server.Clock.Advance(time.Hour)
	sendCodeRequest(t, server, "recent@mail.example").RequireSuccess(t)

	require.Equal(t, []string{"code recent@mail.example"},
		listEmailsAfterPruning(t, server, "SELECT array_agg(key) FROM email_counts WHERE key LIKE '%@%'"))
}

func TestPruningKeepsOnlyUnexpiredSessions(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.SignIn(t, "old@mail.example")
	server.Clock.Advance(2 * time.Hour)
	server.SignIn(t, "recent@mail.example")
	server.Clock.Advance(7*24*time.Hour - time.Hour)

	require.Equal(t, []string{"recent@mail.example"},
		listEmailsAfterPruning(t, server, "SELECT array_agg(u.email) FROM sessions s JOIN users u ON u.id = s.user_id"))
}

// backdateAttachments ages the uploads alone, because advancing the clock by a week would expire the sessions.
func backdateAttachments(t *testing.T, f *apptest.Facility, age time.Duration) {
	t.Helper()
	_, err := f.Server.Pool.Exec(t.Context(), "UPDATE attachments SET uploaded_at = $1", f.Server.Clock.Now().Add(-age))
	require.NoError(t, err)
}

func pruneAttachmentsOfAge(t *testing.T, f *apptest.Facility, age time.Duration) {
	t.Helper()
	backdateAttachments(t, f, age)
	require.NoError(t, f.Server.Pruner.Prune(t.Context()))
}

func sendImageRequest(t *testing.T, f *apptest.Facility, order api.Order, imageID uuid.UUID) apptest.Response {
	return f.Doctor.Send(t, http.MethodGet, buildOrderPath(order, "/images/"+imageID.String()), nil)
}

func TestPruningRemovesAnImageWithoutAResultAfterAWeek(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	uploadOrderImage(t, f, createLabOrder(t, f))

	pruneAttachmentsOfAge(t, f, unusedImageRetention-time.Hour)
	require.Len(t, listAttachmentFiles(t, f), 1)

	pruneAttachmentsOfAge(t, f, unusedImageRetention+time.Hour)
	require.Empty(t, listAttachmentFiles(t, f))
}

func TestPruningKeepsTheImageOfASupersededResult(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)
	imageID := uploadOrderImage(t, f, order).ID
	uploadOrderImage(t, f, order)
	f.RecordResult(t, order.ID, api.ResultInput{ID: uuid.New(), ImageIds: []uuid.UUID{imageID}})
	f.RecordResult(t, order.ID, api.ResultInput{ID: uuid.New(), BaseVersion: 1, CorrectionReason: new("Wrong image"), Report: "Normal"})

	pruneAttachmentsOfAge(t, f, 2*unusedImageRetention)

	sendImageRequest(t, f, order, imageID).RequireSuccess(t)
	require.Len(t, listAttachmentFiles(t, f), 1)
}

func TestPruningKeepsAFileThatAnotherOrdersResultLists(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order, body := createLabOrder(t, f), buildOrderImageBody(t)
	apptest.Post[api.Attachment](t, f.LabStaff, buildOrderPath(createLabOrder(t, f), "/images"), body)
	imageID := apptest.Post[api.Attachment](t, f.LabStaff, buildOrderPath(order, "/images"), body).ID
	f.RecordResult(t, order.ID, api.ResultInput{ID: uuid.New(), ImageIds: []uuid.UUID{imageID}})

	pruneAttachmentsOfAge(t, f, 2*unusedImageRetention)

	sendImageRequest(t, f, order, imageID).RequireSuccess(t)
}

func TestPruningKeepsTheImageOfAnUncommittedResult(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order := createLabOrder(t, f)
	imageID := uploadOrderImage(t, f, order).ID
	backdateAttachments(t, f, 2*unusedImageRetention)
	tx, err := f.Server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = visit.Lock(t.Context(), store.New(tx), f.LabStaff.Actor, order.VisitID)
	require.NoError(t, err)
	require.NoError(t, store.New(tx).InsertResult(t.Context(), store.InsertResultParams{
		FacilityID: f.ID, OrderID: order.ID, Version: 1, ResultValues: []api.ResultValue{}, ImageIds: []uuid.UUID{imageID}, EnteredBy: f.LabStaff.ID,
	}))

	f.Server.CommitWhenBlocking(t, tx, func() { assert.NoError(t, f.Server.Pruner.Prune(t.Context())) })

	sendImageRequest(t, f, order, imageID).RequireSuccess(t)
}

func TestPrunedImageCanBeUploadedAgain(t *testing.T) {
	t.Parallel()
	f := apptest.NewFacility(t)
	order, body := createLabOrder(t, f), buildOrderImageBody(t)
	apptest.Post[api.Attachment](t, f.LabStaff, buildOrderPath(order, "/images"), body)
	pruneAttachmentsOfAge(t, f, 2*unusedImageRetention)

	image := apptest.Post[api.Attachment](t, f.LabStaff, buildOrderPath(order, "/images"), body)

	sendImageRequest(t, f, order, image.ID).RequireSuccess(t)
}
