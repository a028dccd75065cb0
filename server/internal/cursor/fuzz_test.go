package cursor_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"selasar.id/server/internal/cursor"
)

func FuzzDecodedPositionSurvivesARoundTrip(f *testing.F) {
	f.Add([]byte(`{"n":-200,"s":"000123","t":"2027-01-10T08:00:00.5Z","i":"6f1c2a9e-0c1d-4b55-9a55-0d6c1f0a7e11"}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		position, err := cursor.Decode(new(base64.RawURLEncoding.EncodeToString(content)), cursor.Latest)
		if err != nil {
			return
		}
		position.Time = position.Time.UTC()
		if position.Time.Year() < 0 || position.Time.Year() > 9999 {
			return // JSON cannot encode such a year, and no row has one.
		}

		_, encoded := cursor.CutPage([]cursor.Position{position, {}}, 1, func(row cursor.Position) cursor.Position { return row })
		decoded, err := cursor.Decode(encoded, cursor.Latest)

		require.NoError(t, err)
		require.Equal(t, position, decoded)
	})
}
