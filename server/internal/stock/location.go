package stock

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/store"
)

var errNoPharmacyUnit = apperr.NewConflict("noPharmacyUnit", "the facility has no active pharmacy unit")

// ListVisibleUnitIDs returns the units whose transfers and waiting prescriptions concern the actor.
// It is empty, which means every unit, for a pharmacist.
func ListVisibleUnitIDs(actor access.Actor) []uuid.UUID {
	if actor.HasRole(api.RolePharmacist) {
		return []uuid.UUID{}
	}
	return actor.UnitIDs
}

// ListPharmacyUnits returns the actor's active pharmacy units by name, or the facility's if the actor has none.
func ListPharmacyUnits(ctx context.Context, queries *store.Queries, actor access.Actor) ([]store.Unit, error) {
	units, err := queries.ListUnits(ctx, actor.FacilityID)
	if err != nil {
		return nil, fmt.Errorf("list units: %w", err)
	}
	units = slices.DeleteFunc(units, func(unit store.Unit) bool { return !unit.Active || unit.Kind != string(api.UnitKindPharmacy) })
	if ownUnits := slices.DeleteFunc(slices.Clone(units), func(unit store.Unit) bool { return !actor.WorksInUnit(unit.ID) }); len(ownUnits) > 0 {
		return ownUnits, nil
	}
	return units, nil
}

// ResolveLocation returns the unit locationID, or the first of ListPharmacyUnits if locationID is nil.
func ResolveLocation(ctx context.Context, queries *store.Queries, actor access.Actor, locationID *uuid.UUID) (store.Unit, error) {
	if locationID != nil {
		unit, err := queries.GetUnit(ctx, store.GetUnitParams{FacilityID: actor.FacilityID, ID: *locationID})
		if err != nil {
			return unit, fmt.Errorf("get unit %s: %w", *locationID, err)
		}
		return unit, nil
	}
	units, err := ListPharmacyUnits(ctx, queries, actor)
	if err != nil {
		return store.Unit{}, err
	}
	if len(units) == 0 {
		return store.Unit{}, errNoPharmacyUnit
	}
	return units[0], nil
}

// ResolveActiveLocation is ResolveLocation for a unit that takes in stock or work, which an inactive unit does not.
// field names locationID in the request.
func ResolveActiveLocation(ctx context.Context, queries *store.Queries, actor access.Actor, field string, locationID *uuid.UUID) (store.Unit, error) {
	unit, err := ResolveLocation(ctx, queries, actor, locationID)
	if err == nil && !unit.Active {
		err = apperr.NewInvalidField(field, "invalid", "must be an active unit")
	}
	return unit, err
}
