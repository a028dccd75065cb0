// Package replay makes create requests idempotent.
package replay

import (
	"bytes"
	"context"
	"crypto/sha256"
	"encoding/json"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/store"
)

// ErrIDReused reports a create whose ID already belongs to different content or another author.
var ErrIDReused = apperr.NewConflict("idReused", "id already belongs to a record with different content")

// RunOnce calls create unless the actor has already committed the same input under id.
// queries must belong to create's transaction, so that a concurrent duplicate waits for its outcome.
func RunOnce(ctx context.Context, queries *store.Queries, actor access.Actor, id uuid.UUID, input any, create func() error) error {
	content, err := json.Marshal([]any{actor.UserID, input})
	if err != nil {
		return fmt.Errorf("encode create request %s: %w", id, err)
	}
	hash := sha256.Sum256(content)
	insertedCount, err := queries.InsertCreateRequest(ctx, store.InsertCreateRequestParams{
		FacilityID: actor.FacilityID, ID: id, RequestHash: hash[:],
	})
	if err != nil {
		return fmt.Errorf("insert create request %s: %w", id, err)
	}
	if insertedCount == 1 {
		return create()
	}
	storedHash, err := queries.GetCreateRequestHash(ctx, store.GetCreateRequestHashParams{FacilityID: actor.FacilityID, ID: id})
	if err != nil {
		return fmt.Errorf("get create request %s: %w", id, err)
	}
	if !bytes.Equal(storedHash, hash[:]) {
		return ErrIDReused
	}
	return nil
}
