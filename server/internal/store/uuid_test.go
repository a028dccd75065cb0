package store_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/apptest"
)

func TestUUIDsSurviveARoundTrip(t *testing.T) {
	t.Parallel()
	type values struct {
		ID              uuid.UUID
		Present, Absent *uuid.UUID
		List, EmptyList []uuid.UUID
	}
	expected := values{ID: uuid.New(), Present: new(uuid.New()), List: []uuid.UUID{uuid.New(), uuid.Nil}, EmptyList: []uuid.UUID{}}

	var actual values
	var text string
	err := apptest.NewPool(t).QueryRow(t.Context(), "SELECT $1::uuid, $2::uuid, $3::uuid, $4::uuid[], $5::uuid[], $1::uuid::text",
		expected.ID, expected.Present, expected.Absent, expected.List, expected.EmptyList,
	).Scan(&actual.ID, &actual.Present, &actual.Absent, &actual.List, &actual.EmptyList, &text)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
	require.Equal(t, expected.ID.String(), text)
}
