package main

import (
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/dev/fixture"
)

func TestCommandOnADatabaseWithoutASchemaSuggestsMigrating(t *testing.T) {
	databaseURL, err := fixture.GetDatabaseURL()
	require.NoError(t, err)
	databaseURL.Path = "/postgres"
	t.Setenv("DATABASE_URL", databaseURL.String())

	require.ErrorContains(t, runCommand([]string{"list-facilities"}), `run "selasar migrate"`)
}
