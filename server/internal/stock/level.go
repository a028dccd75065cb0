package stock

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/oapi-codegen/runtime/types"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/cursor"
	"selasar.id/server/internal/parallel"
	"selasar.id/server/internal/store"
)

const expiryWarningDays = 90

// ListStock returns one page of the items that a location holds or has held, by name.
func (s *Service) ListStock(ctx context.Context, actor access.Actor, params api.ListStockParams) (api.StockList, error) {
	queries := store.New(s.pool)
	position, err := decodeItemCursor(ctx, queries, actor, params.Cursor)
	if err != nil {
		return api.StockList{}, err
	}
	location, err := ResolveLocation(ctx, queries, actor, params.Location)
	if err != nil {
		return api.StockList{}, err
	}
	filter := api.StockFilterAll
	if params.Filter != nil {
		filter = *params.Filter
	}
	today := actor.LocalDate(s.now())
	typedPatterns, canonicalPatterns := buildSearchPatterns(params.Search)
	rows, err := queries.ListStockLevels(ctx, store.ListStockLevelsParams{
		FacilityID:        actor.FacilityID,
		LocationID:        location.ID,
		TypedPatterns:     typedPatterns,
		CanonicalPatterns: canonicalPatterns,
		Filter:            string(filter),
		Today:             today,
		ExpiringUntil:     today.AddDate(0, 0, expiryWarningDays),
		AfterName:         position.Text,
		AfterID:           position.ID,
		RowLimit:          pageSize + 1,
	})
	if err != nil {
		return api.StockList{}, fmt.Errorf("list stock of unit %s: %w", location.ID, err)
	}
	rows, nextCursor := cursor.CutPage(rows, pageSize, func(row store.StockLevel) cursor.Position { return cursor.Position{ID: row.ItemID} })

	itemIDs := store.ConvertRows(rows, func(row store.StockLevel) uuid.UUID { return row.ItemID })
	var (
		itemRows []store.Item
		batches  []store.StockBatch
		transits []store.ListQuantitiesInTransitRow
	)
	err = parallel.Run(
		func() (err error) {
			itemRows, err = queries.ListItemsByID(ctx, store.ListItemsByIDParams{FacilityID: actor.FacilityID, Ids: itemIDs})
			return err
		},
		func() (err error) {
			batches, err = ListBatches(ctx, queries, actor, itemIDs, &location.ID)
			return err
		},
		func() (err error) {
			transits, err = listQuantitiesInTransit(ctx, queries, actor, itemIDs)
			return err
		},
	)
	if err != nil {
		return api.StockList{}, fmt.Errorf("load details of stock levels: %w", err)
	}
	items := store.GroupRows(itemRows, func(row store.Item) uuid.UUID { return row.ID })
	levels := store.ConvertRows(rows, func(row store.StockLevel) api.StockLevel {
		return buildLevel(convertItem(items[row.ItemID][0]), row, batches, transits, today)
	})
	return api.StockList{Items: levels, NextCursor: nextCursor}, nil
}

// GetItemStock returns an item with its stock at every location that holds or has held it.
func (s *Service) GetItemStock(ctx context.Context, actor access.Actor, itemID uuid.UUID) (api.ItemStock, error) {
	var (
		item     api.Item
		rows     []store.StockLevel
		batches  []store.StockBatch
		transits []store.ListQuantitiesInTransitRow
	)
	today := actor.LocalDate(s.now())
	err := store.New(s.pool).RunBatched(ctx,
		func(queries *store.Queries) (err error) {
			item, err = getItem(ctx, queries, actor, itemID)
			return err
		},
		func(queries *store.Queries) (err error) {
			rows, err = queries.ListItemStockLevels(ctx, store.ListItemStockLevelsParams{FacilityID: actor.FacilityID, ItemID: itemID})
			return err
		},
		func(queries *store.Queries) (err error) {
			batches, err = queries.ListItemBatches(ctx, store.ListItemBatchesParams{FacilityID: actor.FacilityID, ItemID: itemID, Today: today})
			return err
		},
		func(queries *store.Queries) (err error) {
			transits, err = listQuantitiesInTransit(ctx, queries, actor, []uuid.UUID{itemID})
			return err
		},
	)
	if err != nil {
		return api.ItemStock{}, fmt.Errorf("load stock of item %s: %w", itemID, err)
	}
	levels := store.ConvertRows(rows, func(row store.StockLevel) api.StockLevel { return buildLevel(item, row, batches, transits, today) })
	return api.ItemStock{Item: item, Levels: levels}, nil
}

func listQuantitiesInTransit(ctx context.Context, queries *store.Queries, actor access.Actor, itemIDs []uuid.UUID) ([]store.ListQuantitiesInTransitRow, error) {
	rows, err := queries.ListQuantitiesInTransit(ctx, store.ListQuantitiesInTransitParams{FacilityID: actor.FacilityID, ItemIds: itemIDs})
	if err != nil {
		return nil, fmt.Errorf("list quantities in transit: %w", err)
	}
	return rows, nil
}

// buildLevel totals those of batches and transits that belong to the item and location of row.
func buildLevel(item api.Item, row store.StockLevel, batches []store.StockBatch, transits []store.ListQuantitiesInTransitRow, today time.Time) api.StockLevel {
	level := api.StockLevel{
		Item:         item,
		LocationID:   row.LocationID,
		BelowMinimum: row.BelowMinimumFrom != nil && !row.BelowMinimumFrom.After(today),
		Batches:      []api.StockBatch{},
	}
	for _, batch := range batches {
		if batch.ItemID != row.ItemID || batch.LocationID != row.LocationID {
			continue
		}
		if IsExpired(batch, today) {
			level.ExpiredQty += batch.Qty
		} else {
			level.Qty += batch.Qty
		}
		level.Batches = append(level.Batches, api.StockBatch{
			ID: batch.ID, Batch: batch.Batch, Expiry: types.Date{Time: batch.Expiry}, Qty: batch.Qty, State: getBatchState(batch, today),
		})
	}
	for _, transit := range transits {
		if transit.ItemID == row.ItemID && transit.ToUnitID == row.LocationID {
			level.IncomingQty += transit.Qty
		}
		if transit.ItemID == row.ItemID && transit.FromUnitID == row.LocationID {
			level.OutgoingQty += transit.Qty
		}
	}
	return level
}

func getBatchState(batch store.StockBatch, today time.Time) api.BatchState {
	switch {
	case IsExpired(batch, today):
		return api.BatchStateExpired
	case batch.Expiry.After(today.AddDate(0, 0, expiryWarningDays)):
		return api.BatchStateUsable
	default:
		return api.BatchStateExpiring
	}
}
