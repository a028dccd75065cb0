package parallel_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/parallel"
)

func TestRunReturnsAPanicAsAnError(t *testing.T) {
	err := parallel.Run(func() error { return nil }, func() error { panic("index out of range") })

	require.ErrorContains(t, err, "panic: index out of range")
}
