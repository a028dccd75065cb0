package apptest

import (
	"testing"

	"github.com/stretchr/testify/require"
)

// RunDueJobs runs the sync jobs that are due on the server's clock, and returns when none is left.
func (s *Server) RunDueJobs(t *testing.T) {
	t.Helper()
	require.NoError(t, s.SyncJobs.RunDueJobs(t.Context()))
}

// StartWorkers runs sync jobs in the background until the test ends.
func (s *Server) StartWorkers(t *testing.T) {
	t.Helper()
	stop, err := s.SyncJobs.StartWorkers(t.Context())
	require.NoError(t, err)
	t.Cleanup(stop)
}
