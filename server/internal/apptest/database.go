package apptest

import (
	"context"
	"database/sql"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/peterldowns/pgtestdb"
	"github.com/peterldowns/pgtestdb/migrators/common"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/store"
)

// NewPool returns a pool on a new migrated database, on the PostgreSQL server of DATABASE_URL.
func NewPool(t *testing.T) *pgxpool.Pool {
	t.Helper()
	serverURL, err := fixture.GetDatabaseURL()
	require.NoError(t, err)
	password, _ := serverURL.User.Password()
	config := pgtestdb.Custom(t, pgtestdb.Config{
		DriverName: "pgx", Host: serverURL.Hostname(), Port: serverURL.Port(), Options: serverURL.RawQuery,
		User: serverURL.User.Username(), Password: password, Database: "postgres", ForceTerminateConnections: true,
	}, migrator{})
	pool, err := store.OpenPool(t.Context(), config.URL())
	require.NoError(t, err)
	t.Cleanup(pool.Close)
	return pool
}

// CommitWhenBlocking runs operation, and commits tx once operation waits for a lock or has returned.
func (s *Server) CommitWhenBlocking(t *testing.T, tx pgx.Tx, operation func()) {
	t.Helper()
	var hasReturned atomic.Bool
	var group sync.WaitGroup
	defer group.Wait()
	group.Go(func() {
		defer hasReturned.Store(true)
		operation()
	})
	assert.Eventually(t, func() bool {
		var isBlocked bool
		row := s.Pool.QueryRow(t.Context(), "SELECT EXISTS (SELECT FROM pg_stat_activity WHERE $1 = ANY (pg_blocking_pids(pid)))", tx.Conn().PgConn().PID())
		return row.Scan(&isBlocked) == nil && isBlocked || hasReturned.Load()
	}, time.Minute, 10*time.Millisecond)
	require.NoError(t, tx.Commit(t.Context()))
}

// migrator builds the template database that each test's database is copied from.
type migrator struct{}

func (migrator) Hash() (string, error) {
	return common.HashDirs(store.Migrations, "*.sql", "migrations")
}

func (migrator) Migrate(ctx context.Context, _ *sql.DB, config pgtestdb.Config) error {
	pool, err := store.OpenPool(ctx, config.URL())
	if err != nil {
		return err
	}
	defer pool.Close()
	return store.Migrate(ctx, pool)
}
