package store_test

import (
	"testing"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

func runSQL(t *testing.T, pool *pgxpool.Pool, sql string) {
	t.Helper()
	_, err := pool.Exec(t.Context(), sql)
	require.NoError(t, err)
}

func newEmptyPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	pool := apptest.NewPool(t)
	runSQL(t, pool, "DROP SCHEMA public CASCADE; CREATE SCHEMA public")
	return pool
}

func TestCheckSchemaRefusesAnEmptyDatabase(t *testing.T) {
	t.Parallel()
	require.ErrorContains(t, store.CheckSchema(t.Context(), newEmptyPool(t)), "selasar migrate")
}

func TestCheckSchemaRefusesAnIncompleteSchema(t *testing.T) {
	t.Parallel()
	for _, assignment := range []string{"version = version - 1", "dirty = true"} {
		t.Run(assignment, func(t *testing.T) {
			pool := apptest.NewPool(t)
			runSQL(t, pool, "UPDATE schema_migrations SET "+assignment)
			require.ErrorContains(t, store.CheckSchema(t.Context(), pool), "has not been applied")
		})
	}
}

func TestCheckSchemaAcceptsANewerSchema(t *testing.T) {
	t.Parallel()
	pool := apptest.NewPool(t)
	runSQL(t, pool, "UPDATE schema_migrations SET version = version + 1")
	require.NoError(t, store.CheckSchema(t.Context(), pool))
}

func TestConcurrentMigrationsAllSucceed(t *testing.T) {
	t.Parallel()
	pool := newEmptyPool(t)

	var group errgroup.Group
	for range 4 {
		processPool, err := store.OpenPool(t.Context(), pool.Config().ConnString())
		require.NoError(t, err)
		t.Cleanup(processPool.Close)
		group.Go(func() error { return store.Migrate(t.Context(), processPool) })
	}

	require.NoError(t, group.Wait())
	require.NoError(t, store.CheckSchema(t.Context(), pool))
}

func TestFailedMigrationReleasesThePool(t *testing.T) {
	t.Parallel()
	pool := newEmptyPool(t)
	runSQL(t, pool, "REVOKE CREATE ON SCHEMA public FROM CURRENT_USER")

	require.ErrorContains(t, store.Migrate(t.Context(), pool), "permission denied")
	require.Zero(t, pool.Stat().AcquiredConns())
}
