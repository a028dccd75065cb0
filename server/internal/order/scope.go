package order

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/pricelist"
	"selasar.id/server/internal/store"
)

// scope selects the orders of an actor's lists and counts.
type scope struct {
	kinds []string
	// unitIDs are the units whose visits' orders are included. It is empty for every unit.
	unitIDs []uuid.UUID
}

// getScope gives lab staff the orders of their kinds from every unit, and others all kinds from their own units.
func getScope(ctx context.Context, queries *store.Queries, actor access.Actor) (scope, error) {
	if !actor.HasRole(api.RoleLabStaff) {
		return scope{kinds: pricelist.ListEnabledOrderKinds(actor), unitIDs: actor.UnitIDs}, nil
	}
	if actor.IsClinician() {
		return scope{kinds: pricelist.ListEnabledOrderKinds(actor), unitIDs: []uuid.UUID{}}, nil
	}
	kinds, err := listPerformedKinds(ctx, queries, actor)
	return scope{kinds: kinds, unitIDs: []uuid.UUID{}}, err
}

// listPerformedKinds returns the enabled kinds of order that match the kind of one of the actor's units. A member without
// units performs every kind, as does a clinician without a lab or radiology unit, such as a small clinic's nurse.
func listPerformedKinds(ctx context.Context, queries *store.Queries, actor access.Actor) ([]string, error) {
	kinds := pricelist.ListEnabledOrderKinds(actor)
	if len(actor.UnitIDs) == 0 {
		return kinds, nil
	}
	unitKinds, err := queries.ListUnitKinds(ctx, store.ListUnitKindsParams{FacilityID: actor.FacilityID, Ids: actor.UnitIDs})
	if err != nil {
		return nil, fmt.Errorf("list kinds of the actor's units: %w", err)
	}
	if actor.IsClinician() && !slices.Contains(unitKinds, string(api.UnitKindLab)) && !slices.Contains(unitKinds, string(api.UnitKindRadiology)) {
		return kinds, nil
	}
	return slices.DeleteFunc(kinds, func(kind string) bool { return !slices.Contains(unitKinds, kind) }), nil
}

// checkPerformer verifies that the actor, who is lab staff, may work on orders of kind.
func checkPerformer(ctx context.Context, queries *store.Queries, actor access.Actor, kind string) error {
	if !slices.Contains(pricelist.ListEnabledOrderKinds(actor), kind) {
		return apperr.ErrModuleDisabled
	}
	kinds, err := listPerformedKinds(ctx, queries, actor)
	if err == nil && !slices.Contains(kinds, kind) {
		return apperr.ErrForbidden
	}
	return err
}

// getReadableOrder returns an order and its visit to a clinician, or to lab staff who may work on it.
func getReadableOrder(ctx context.Context, queries *store.Queries, actor access.Actor, orderID uuid.UUID) (store.OrderDetail, store.VisitDetail, error) {
	row, err := queries.GetOrderDetail(ctx, store.GetOrderDetailParams{FacilityID: actor.FacilityID, ID: orderID})
	if err != nil {
		return store.OrderDetail{}, store.VisitDetail{}, fmt.Errorf("get order %s: %w", orderID, err)
	}
	if !actor.IsClinician() {
		if err := checkPerformer(ctx, queries, actor, row.Kind); err != nil {
			return store.OrderDetail{}, store.VisitDetail{}, err
		}
	}
	visitRow, err := queries.GetVisitDetail(ctx, store.GetVisitDetailParams{FacilityID: actor.FacilityID, ID: row.VisitID})
	if err != nil {
		return store.OrderDetail{}, store.VisitDetail{}, fmt.Errorf("get visit of order %s: %w", orderID, err)
	}
	return row, visitRow, nil
}
