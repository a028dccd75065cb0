package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/app"
	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/mail"
)

// peerAddress is the remote address of every request that package httptest creates.
const peerAddress = "192.0.2.1"

// newEmailLimitedServer returns a Server whose clock is at the start of a limit's window.
func newEmailLimitedServer(t *testing.T, limits mail.Limits, trustedProxies ...string) *apptest.Server {
	t.Helper()
	server := apptest.NewServer(t, func(config *app.Config) { config.SMTP.HourlyLimits, config.TrustedProxies = limits, trustedProxies })
	server.Clock.Set(time.Now().Truncate(time.Hour).Add(time.Minute))
	return server
}

// sendForwardedCodeRequest requests a code for a new email.
func sendForwardedCodeRequest(t *testing.T, server *apptest.Server, forwardedFor string) apptest.Response {
	client := server.NewClient("")
	client.ForwardedFor = forwardedFor
	return client.Send(t, http.MethodPost, "/auth/request-code", api.SignInCodeInput{Email: uuid.NewString() + "@mail.example"})
}

func sendInvitation(t *testing.T, admin *apptest.Client, email string) apptest.Response {
	return admin.Send(t, http.MethodPost, "/members", buildInvitation(email, api.RoleNurse))
}

func TestCodeRequestsAreLimitedPerClient(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerClient: 3, PerRecipient: 9})

	responses := apptest.RunConcurrently(8, func(int) apptest.Response { return sendForwardedCodeRequest(t, server, "") })

	require.Equal(t, map[int]int{http.StatusNoContent: 3, http.StatusTooManyRequests: 5}, apptest.CountStatuses(responses))
}

func TestEmailLimitEndsWithItsHour(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerClient: 1, PerRecipient: 9})
	sendForwardedCodeRequest(t, server, "").RequireSuccess(t)

	server.Clock.Advance(time.Hour)

	sendForwardedCodeRequest(t, server, "").RequireSuccess(t)
}

func TestClientOfACodeRequestDependsOnTheTrustedProxies(t *testing.T) {
	t.Parallel()
	for name, testCase := range map[string]struct {
		trustedProxies                        []string
		firstForwardedFor, secondForwardedFor string
		expectedStatus                        int
	}{
		"no trusted proxy":              {nil, "198.51.100.1", "198.51.100.2", http.StatusTooManyRequests},
		"another trusted proxy":         {[]string{"203.0.113.0/24"}, "198.51.100.1", "198.51.100.2", http.StatusTooManyRequests},
		"two clients of the proxy":      {[]string{peerAddress}, "198.51.100.1", "198.51.100.2", http.StatusNoContent},
		"address prepended by a client": {[]string{peerAddress}, "198.51.100.1", "198.51.100.2, 198.51.100.1", http.StatusTooManyRequests},
		"one IPv6 prefix":               {[]string{peerAddress}, "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
		"two IPv6 prefixes":             {[]string{peerAddress}, "2001:db8::1", "2001:db8:0:1::1", http.StatusNoContent},
	} {
		t.Run(name, func(t *testing.T) {
			server := newEmailLimitedServer(t, mail.Limits{PerClient: 1, PerRecipient: 9}, testCase.trustedProxies...)
			sendForwardedCodeRequest(t, server, testCase.firstForwardedFor).RequireSuccess(t)

			require.Equal(t, testCase.expectedStatus, sendForwardedCodeRequest(t, server, testCase.secondForwardedFor).Status)
		})
	}
}

func TestMalformedTrustedProxyIsNamedAtStartUp(t *testing.T) {
	t.Parallel()
	server := apptest.NewServer(t)
	server.Config.TrustedProxies = []string{"proxy.example"}

	_, err := app.New(server.Config, server.Pool, server.Clock.Now)

	require.ErrorContains(t, err, "TRUSTED_PROXIES")
}

func TestSubaddressesShareTheLimitOfTheirMailbox(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerClient: 9, PerRecipient: 1})
	sendCodeRequest(t, server, "sari@mail.example").RequireSuccess(t)

	sendCodeRequest(t, server, "sari+ward@mail.example").RequireError(t, http.StatusTooManyRequests, "tooManyEmails")
}

func TestInvitationsAreLimitedPerUserAcrossFacilities(t *testing.T) {
	t.Parallel()
	f := newEmailLimitedServer(t, mail.Limits{PerUser: 2, PerRecipient: 9}).AddFacility(t)
	for index := range 2 {
		sendInvitation(t, f.Admin, fmt.Sprintf("nurse%d@mail.example", index)).RequireSuccess(t)
	}
	clinicAdmin := selectFacility(t, f.Server, f.Admin, createSecondClinic(t, f.Admin).ID)

	sendInvitation(t, clinicAdmin, "sari@mail.example").RequireError(t, http.StatusTooManyRequests, "tooManyEmails")

	require.Empty(t, f.Server.Fakes.Mailbox.ListEmails("sari@mail.example"))
	require.Len(t, apptest.Get[api.MemberList](t, clinicAdmin, "/members").Items, 1)
}

func TestInvitationsAreLimitedPerRecipientAcrossFacilities(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerUser: 9, PerRecipient: 1})
	sendInvitation(t, server.AddFacility(t).Admin, "sari@mail.example").RequireSuccess(t)

	sendInvitation(t, server.AddFacility(t).Admin, "sari@mail.example").RequireError(t, http.StatusTooManyRequests, "tooManyEmails")
}

func TestInvitationsDoNotUseUpTheRecipientsSignInCodes(t *testing.T) {
	t.Parallel()
	server := newEmailLimitedServer(t, mail.Limits{PerClient: 9, PerUser: 9, PerRecipient: 1})
	sendInvitation(t, server.AddFacility(t).Admin, "sari@mail.example").RequireSuccess(t)

	sendCodeRequest(t, server, "sari@mail.example").RequireSuccess(t)
}

func TestConsultAboveTheEmailLimitIsBookedWithoutAnEmail(t *testing.T) {
	t.Parallel()
	f := newEmailLimitedServer(t, mail.Limits{PerUser: 9, PerRecipient: 1}).AddFacility(t)
	patient := f.CreateLinkedPatient(t)
	f.BookConsult(t, patient.PatientID, time.Hour)

	consult := f.BookConsult(t, patient.PatientID, 2*time.Hour)

	require.False(t, consult.EmailSent)
	require.Len(t, f.Server.Fakes.Mailbox.ListEmails(patient.Email), 1)
}
