package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"selasar.id/server/api"
	"selasar.id/server/internal/apptest"
)

func listEmailsAfterPruning(t *testing.T, server *apptest.Server, sql string) []string {
	t.Helper()
	require.NoError(t, server.Auth.Prune(t.Context()))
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
