package stock

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// Demand is a quantity of one item that a document line needs. The zero Demand needs nothing.
type Demand struct {
	ItemID uuid.UUID
	Qty    int
}

// Allocation assigns batches to one Demand.
type Allocation struct {
	// Batches have the quantity to take as their Qty.
	Batches []store.StockBatch
	// AvailableQty is the unexpired stock that earlier demands leave.
	AvailableQty int
	MissingQty   int
	ExpiredQty   int
}

// ListBatches returns the non-empty batches of itemIDs by expiry, at locationID or, if it is nil, everywhere.
func ListBatches(ctx context.Context, queries *store.Queries, actor access.Actor, itemIDs []uuid.UUID, locationID *uuid.UUID) ([]store.StockBatch, error) {
	batches, err := queries.ListStockBatches(ctx, store.ListStockBatchesParams{FacilityID: actor.FacilityID, ItemIds: itemIDs, LocationID: locationID})
	if err != nil {
		return nil, fmt.Errorf("list stock batches: %w", err)
	}
	return batches, nil
}

// IsExpired reports whether batch is unusable on today. A batch is usable through its expiry date.
func IsExpired(batch store.StockBatch, today time.Time) bool {
	return batch.Expiry.Before(today)
}

// Allocate covers each demand in order from the unexpired batches at locationID. batches must ascend by expiry.
// Demands for the same item share its stock.
func Allocate(demands []Demand, batches []store.StockBatch, locationID uuid.UUID, today time.Time) []Allocation {
	takenQty := map[uuid.UUID]int{}
	return store.ConvertRows(demands, func(demand Demand) Allocation {
		allocation := Allocation{MissingQty: demand.Qty}
		for _, batch := range batches {
			if batch.ItemID != demand.ItemID || batch.LocationID != locationID {
				continue
			}
			if IsExpired(batch, today) {
				allocation.ExpiredQty += batch.Qty
				continue
			}
			remainingQty := batch.Qty - takenQty[batch.ID]
			allocation.AvailableQty += remainingQty
			if batch.Qty = min(remainingQty, allocation.MissingQty); batch.Qty > 0 {
				allocation.Batches = append(allocation.Batches, batch)
				allocation.MissingQty -= batch.Qty
				takenQty[batch.ID] += batch.Qty
			}
		}
		return allocation
	})
}
