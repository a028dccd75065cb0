// Package cursor encodes the positions of keyset pagination.
package cursor

import (
	"encoding/base64"
	"encoding/json"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/internal/apperr"
)

// Position is the sort key of a page's last row. A list uses the fields that it sorts by.
type Position struct {
	Number int       `json:"n,omitzero"`
	Text   string    `json:"s,omitzero"`
	Time   time.Time `json:"t,omitzero"`
	ID     uuid.UUID `json:"i,omitzero"`
}

// Latest is the start of a list that descends by time.
var Latest = Position{Time: time.Date(9999, time.January, 1, 0, 0, 0, 0, time.UTC)}

var errMalformed = apperr.NewInvalidField("cursor", "invalid", "must be the nextCursor of a previous page")

// Decode returns the position in encoded, or start if encoded is nil.
func Decode(encoded *string, start Position) (Position, error) {
	if encoded == nil {
		return start, nil
	}
	content, err := base64.RawURLEncoding.DecodeString(*encoded)
	if err != nil {
		return Position{}, errMalformed
	}
	var position Position
	if err := json.Unmarshal(content, &position); err != nil {
		return Position{}, errMalformed
	}
	return position, nil
}

// CutPage takes rows queried with LIMIT pageSize + 1, and returns the page and the next cursor (nil on the last page).
func CutPage[Row any](rows []Row, pageSize int, getPosition func(Row) Position) ([]Row, *string) {
	if len(rows) <= pageSize {
		return rows, nil
	}
	content, _ := json.Marshal(getPosition(rows[pageSize-1])) // Position has no field that can fail to encode.
	return rows[:pageSize], new(base64.RawURLEncoding.EncodeToString(content))
}
