package pharmacy

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/prescription"
	"selasar.id/server/internal/stock"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/visit"
)

// SearchMedicines returns active items as a prescriber sees them: in stock or not, without quantities or prices,
// and with the warnings for the patient of params.Visit.
func (s *Service) SearchMedicines(ctx context.Context, actor access.Actor, params api.SearchMedicinesParams) ([]api.Medicine, error) {
	queries := store.New(s.pool)
	if _, err := visit.Get(ctx, queries, actor, params.Visit); err != nil {
		return nil, err
	}
	allergies, err := prescription.ListAllergies(ctx, queries, actor, []uuid.UUID{params.Visit})
	if err != nil {
		return nil, err
	}
	page, err := stock.ListItems(ctx, queries, actor, api.ListItemsParams{Search: params.Search})
	if err != nil {
		return nil, err
	}
	inStockIDs, err := queries.ListItemsInStock(ctx, store.ListItemsInStockParams{
		FacilityID: actor.FacilityID,
		ItemIds:    store.ConvertRows(page.Items, func(item api.Item) uuid.UUID { return item.ID }),
		Today:      actor.LocalDate(s.now()),
	})
	if err != nil {
		return nil, fmt.Errorf("list items in stock: %w", err)
	}
	return store.ConvertRows(page.Items, func(item api.Item) api.Medicine {
		return api.Medicine{
			ID:              item.ID,
			Name:            item.Name,
			Ingredients:     item.Ingredients,
			Form:            item.Form,
			Unit:            item.Unit,
			InStock:         slices.Contains(inStockIDs, item.ID),
			AllergyWarnings: prescription.AppendWarnings([]api.AllergyWarning{}, allergies[params.Visit], item.Name, item.Ingredients),
		}
	}), nil
}
