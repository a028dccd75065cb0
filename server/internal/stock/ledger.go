package stock

import (
	"context"
	"fmt"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/store"
)

var (
	errShortfall    = apperr.NewConflict("stockShortfall", "unexpired stock at the location does not cover every line")
	errBalanceLimit = apperr.NewConflict("stockLimit", "an item's quantity at one location cannot exceed 100000000")
)

// Document is a receipt, prescription, transfer or adjustment that moves stock.
type Document struct {
	ID       uuid.UUID
	MoveType api.StockMoveType
	Note     *string
	At       time.Time
}

// Ledger writes the moves of one Document while it holds the row locks of their items.
//
// The lock order is: the document (for a prescription, its visit), then all items by ID, then batches.
// An item's lock also covers its batches that do not exist yet.
type Ledger struct {
	// Items are the locked items.
	Items map[uuid.UUID]store.Item

	queries  *store.Queries
	actor    access.Actor
	document Document
}

// OpenLedger locks itemIDs until the transaction of queries ends.
func OpenLedger(ctx context.Context, queries *store.Queries, actor access.Actor, document Document, itemIDs []uuid.UUID) (*Ledger, error) {
	items, err := lockItems(ctx, queries, actor, itemIDs)
	return &Ledger{Items: items, queries: queries, actor: actor, document: document}, err
}

// Deduct takes demands from locationID, earliest expiry first. If any is short it writes nothing and returns a
// conflict whose details list the shortfalls.
func (l *Ledger) Deduct(ctx context.Context, locationID uuid.UUID, demands []Demand) error {
	batches, err := ListBatches(ctx, l.queries, l.actor, l.listItemIDs(), &locationID)
	if err != nil {
		return err
	}
	allocations := Allocate(demands, batches, locationID, l.actor.LocalDate(l.document.At))
	var shortfalls []map[string]any
	for lineIndex, allocation := range allocations {
		if allocation.MissingQty > 0 {
			shortfalls = append(shortfalls, map[string]any{
				"lineIndex": lineIndex, "itemId": demands[lineIndex].ItemID, "availableQty": allocation.AvailableQty, "missingQty": allocation.MissingQty,
			})
		}
	}
	if len(shortfalls) > 0 {
		return errShortfall.WithDetails(map[string]any{"shortfalls": shortfalls})
	}
	for lineIndex, allocation := range allocations {
		for _, batch := range allocation.Batches {
			if err := l.postMove(ctx, batch.ID, -batch.Qty, lineIndex, nil); err != nil {
				return err
			}
		}
	}
	return l.refreshLevels(ctx)
}

// add puts lines into locationID, each in the batch with its number and expiry.
func (l *Ledger) add(ctx context.Context, locationID uuid.UUID, lines []api.StockDocumentLine) error {
	for lineIndex, line := range lines {
		batchID, err := l.queries.EnsureStockBatch(ctx, store.EnsureStockBatchParams{
			FacilityID: l.actor.FacilityID, ItemID: line.ItemID, LocationID: locationID, Batch: line.Batch, Expiry: line.Expiry.Time,
		})
		if err != nil {
			return fmt.Errorf("create batch of item %s: %w", line.ItemID, err)
		}
		if err := l.postMove(ctx, batchID, line.Qty, lineIndex, line.UnitCost); err != nil {
			return err
		}
	}
	if err := l.ensureLevels(ctx, locationID); err != nil {
		return err
	}
	return l.refreshLevels(ctx)
}

func (l *Ledger) postMove(ctx context.Context, batchID uuid.UUID, qty, lineIndex int, unitCost *int64) error {
	err := l.queries.PostStockMove(ctx, store.PostStockMoveParams{
		FacilityID: l.actor.FacilityID,
		BatchID:    batchID,
		Type:       string(l.document.MoveType),
		Qty:        qty,
		RefID:      l.document.ID,
		LineIndex:  lineIndex,
		Note:       l.document.Note,
		UnitCost:   unitCost,
		At:         l.document.At,
		ByUserID:   l.actor.UserID,
	})
	if store.IsConstraintViolation(err, "stock_balance_limit") {
		return errBalanceLimit
	}
	if err != nil {
		return fmt.Errorf("post move on batch %s: %w", batchID, err)
	}
	return nil
}

// ensureLevels makes the ledger's items appear in the stock list of locationID.
func (l *Ledger) ensureLevels(ctx context.Context, locationID uuid.UUID) error {
	err := l.queries.EnsureStockLevels(ctx, store.EnsureStockLevelsParams{FacilityID: l.actor.FacilityID, LocationID: locationID, ItemIds: l.listItemIDs()})
	if err != nil {
		return fmt.Errorf("create stock levels at unit %s: %w", locationID, err)
	}
	return nil
}

func (l *Ledger) refreshLevels(ctx context.Context) error {
	return refreshLevels(ctx, l.queries, l.actor, l.listItemIDs())
}

func (l *Ledger) listItemIDs() []uuid.UUID {
	return slices.Collect(maps.Keys(l.Items))
}

func lockItems(ctx context.Context, queries *store.Queries, actor access.Actor, itemIDs []uuid.UUID) (map[uuid.UUID]store.Item, error) {
	rows, err := queries.LockItems(ctx, store.LockItemsParams{FacilityID: actor.FacilityID, Ids: itemIDs})
	if err != nil {
		return nil, fmt.Errorf("lock items: %w", err)
	}
	items := map[uuid.UUID]store.Item{}
	for _, row := range rows {
		items[row.ID] = row
	}
	for _, itemID := range itemIDs {
		if _, exists := items[itemID]; !exists {
			return nil, apperr.ErrForbidden
		}
	}
	return items, nil
}

func refreshLevels(ctx context.Context, queries *store.Queries, actor access.Actor, itemIDs []uuid.UUID) error {
	if err := queries.RefreshStockLevels(ctx, store.RefreshStockLevelsParams{FacilityID: actor.FacilityID, ItemIds: itemIDs}); err != nil {
		return fmt.Errorf("refresh stock levels: %w", err)
	}
	return nil
}
