package facility

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// ListUnits returns every unit, by name.
func (s *Service) ListUnits(ctx context.Context, actor access.Actor) ([]api.Unit, error) {
	rows, err := store.New(s.pool).ListUnits(ctx, actor.FacilityID)
	if err != nil {
		return nil, fmt.Errorf("list units: %w", err)
	}
	return store.ConvertRows(rows, convertUnit), nil
}

// ListBeds returns every bed of unitID with its occupancy.
func (s *Service) ListBeds(ctx context.Context, actor access.Actor, unitID uuid.UUID) ([]api.Bed, error) {
	queries := store.New(s.pool)
	if _, err := getUnit(ctx, queries, actor, unitID); err != nil {
		return nil, err
	}
	return listBeds(ctx, queries, actor, unitID)
}

func listBeds(ctx context.Context, queries *store.Queries, actor access.Actor, unitID uuid.UUID) ([]api.Bed, error) {
	rows, err := queries.ListBeds(ctx, store.ListBedsParams{FacilityID: actor.FacilityID, UnitID: unitID})
	if err != nil {
		return nil, fmt.Errorf("list beds of unit %s: %w", unitID, err)
	}
	return store.ConvertRows(rows, func(row store.ListBedsRow) api.Bed {
		return api.Bed{ID: row.Bed.ID, UnitID: unitID, Name: row.Bed.Name, Active: row.Bed.Active, Occupied: row.Occupied}
	}), nil
}

// ListDoctors returns the active doctors, by name.
func (s *Service) ListDoctors(ctx context.Context, actor access.Actor) ([]api.Doctor, error) {
	rows, err := store.New(s.pool).ListDoctors(ctx, actor.FacilityID)
	if err != nil {
		return nil, fmt.Errorf("list doctors: %w", err)
	}
	return store.ConvertRows(rows, func(row store.Member) api.Doctor {
		return api.Doctor{ID: row.UserID, Name: row.DisplayName, UnitIds: row.UnitIds}
	}), nil
}

func convertUnit(row store.Unit) api.Unit {
	return api.Unit{ID: row.ID, Name: row.Name, Kind: api.UnitKind(row.Kind), Active: row.Active}
}
