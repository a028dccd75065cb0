package store_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apptest"
	"selasar.id/server/internal/store"
)

type batchTask = func(*store.Queries) error

// buildUserTask returns a task that upserts one user per email, each with its own statement, and stores the IDs.
func buildUserTask(t *testing.T, userIDs map[string]uuid.UUID, emails ...string) batchTask {
	t.Helper()
	return func(queries *store.Queries) error {
		for _, email := range emails {
			user, err := queries.UpsertUser(t.Context(), email)
			if err != nil {
				return err
			}
			userIDs[email] = user.ID
		}
		return nil
	}
}

func TestRunBatchedGivesEachTaskItsOwnRows(t *testing.T) {
	t.Parallel()
	queries := store.New(apptest.NewPool(t))
	expected, actual := map[string]uuid.UUID{}, map[string]uuid.UUID{}
	require.NoError(t, buildUserTask(t, expected, "a", "b", "c", "d", "e", "f")(queries))

	err := queries.RunBatched(t.Context(),
		buildUserTask(t, actual, "a"),
		func(queries *store.Queries) error {
			return queries.RunBatched(t.Context(), buildUserTask(t, actual, "b", "c"), buildUserTask(t, actual, "d"))
		},
		buildUserTask(t, actual),
		buildUserTask(t, actual, "e", "f"),
	)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestRunBatchedTakesAsManyRoundTripsAsItsLongestTask(t *testing.T) {
	t.Parallel()
	pool, userIDs := apptest.NewPool(t), map[string]uuid.UUID{}
	initialCount := pool.Stat().AcquireCount()

	err := store.New(pool).RunBatched(t.Context(), buildUserTask(t, userIDs, "a", "b"), buildUserTask(t, userIDs, "c"), buildUserTask(t, userIDs, "d"))

	require.NoError(t, err)
	require.EqualValues(t, 2, pool.Stat().AcquireCount()-initialCount)
}

func TestRunBatchedReturnsTheErrorOfOneTask(t *testing.T) {
	t.Parallel()
	getMissingPatient := func(queries *store.Queries) error {
		_, err := queries.GetPatient(t.Context(), store.GetPatientParams{})
		return err
	}

	err := store.New(apptest.NewPool(t)).RunBatched(t.Context(), getMissingPatient, buildUserTask(t, map[string]uuid.UUID{}, "a"))

	require.ErrorIs(t, err, pgx.ErrNoRows)
}

func TestRunBatchedReturnsAFailedCommit(t *testing.T) {
	t.Parallel()
	pool := apptest.NewPool(t)
	runSQL(t, pool, `CREATE CONSTRAINT TRIGGER fail_at_commit AFTER INSERT ON users INITIALLY DEFERRED
		FOR EACH ROW EXECUTE FUNCTION reject_change()`)

	err := store.New(pool).RunBatched(t.Context(), buildUserTask(t, map[string]uuid.UUID{}, "a"))

	require.ErrorContains(t, err, "INSERT on users rejected")
}

func TestRunBatchedReleasesItsConnectionAfterAPanic(t *testing.T) {
	t.Parallel()
	pool := apptest.NewPool(t)

	err := store.New(pool).RunBatched(t.Context(), func(queries *store.Queries) error {
		_, _ = queries.UpsertUser(t.Context(), "a")
		panic("index out of range")
	})

	require.ErrorContains(t, err, "panic: index out of range")
	require.Zero(t, pool.Stat().AcquiredConns())
}
