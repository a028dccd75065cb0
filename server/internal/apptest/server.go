// Package apptest runs the real router on a real PostgreSQL database, with stand-ins for outside systems only.
package apptest

import (
	"log/slog"
	"sync"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/dev/fake"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/app"
)

func init() {
	slog.SetLogLoggerLevel(slog.LevelWarn)
}

// Server is one application on its own database.
type Server struct {
	*app.App
	Config app.Config
	Clock  *fixture.Clock
	Fakes  *fake.Services
}

// NewServer returns a Server with an empty database. Each of configure may change the configuration first.
func NewServer(t *testing.T, configure ...func(*app.Config)) *Server {
	t.Helper()
	services, err := fake.StartServices(func(fake.Email) {})
	require.NoError(t, err)
	t.Cleanup(services.Close)

	server := &Server{Config: services.BuildConfig(), Clock: &fixture.Clock{}, Fakes: services}
	server.Config.AttachmentDirectory = t.TempDir()
	for _, apply := range configure {
		apply(&server.Config)
	}
	server.App, err = app.New(server.Config, NewPool(t), server.Clock.Now)
	require.NoError(t, err)
	return server
}

// NewClient returns a client that sends token, or no token if it is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{handler: s.Handler, Member: fixture.Member{Token: token}}
}

// SignIn returns a client for email, which need not belong to a member.
func (s *Server) SignIn(t *testing.T, email string) *Client {
	t.Helper()
	member, err := fixture.SignIn(t.Context(), s.App, email)
	require.NoError(t, err)
	return &Client{handler: s.Handler, Member: member}
}

// AddFacility creates a staffed hospital without patients.
func (s *Server) AddFacility(t *testing.T) *Facility {
	t.Helper()
	created, err := fixture.CreateFacility(t.Context(), s.App, "RS Uji Coba", uuid.NewString()[:8]+".example")
	require.NoError(t, err)
	return newFacility(s, created)
}

// RunConcurrently calls operation once for each index below callCount, all at once, and returns the results by index.
func RunConcurrently[Result any](callCount int, operation func(index int) Result) []Result {
	results := make([]Result, callCount)
	var group sync.WaitGroup
	for index := range callCount {
		group.Go(func() { results[index] = operation(index) })
	}
	group.Wait()
	return results
}
