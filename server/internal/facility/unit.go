package facility

import (
	"context"
	"errors"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/replay"
	"selasar.id/server/internal/store"
)

var (
	errNameTaken    = apperr.NewInvalidField("name", "nameTaken", "is already in use")
	errUnitOccupied = apperr.NewConflict("unitOccupied", "the unit has active visits")
	errUnitUsed     = apperr.NewConflict("unitUsed", "other records refer to the unit, so it can only be deactivated")
)

// CreateUnit adds a unit whose kind belongs to an enabled module.
func (s *Service) CreateUnit(ctx context.Context, actor access.Actor, input api.UnitInput) (api.Unit, error) {
	if !actor.IsUnitKindEnabled(input.Kind) {
		return api.Unit{}, apperr.ErrModuleDisabled
	}
	name := normalize.Line(input.Name)
	err := s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		return replay.RunOnce(ctx, queries, actor, input.ID, input, func() error {
			if err := checkUnitName(ctx, queries, actor, input.ID, name); err != nil {
				return err
			}
			if err := queries.InsertUnit(ctx, store.InsertUnitParams{FacilityID: actor.FacilityID, ID: input.ID, Name: name, Kind: string(input.Kind)}); err != nil {
				return fmt.Errorf("insert unit %s: %w", input.ID, err)
			}
			return audit.Record(ctx, queries, actor, audit.Entry{Action: "unit.create", ResourceID: input.ID, Detail: &name, At: s.now()})
		})
	})
	if err != nil {
		return api.Unit{}, err
	}
	row, err := getUnit(ctx, store.New(s.pool), actor, input.ID)
	return convertUnit(row), err
}

// UpdateUnit renames, deactivates or reactivates a unit. It refuses to deactivate one that has active visits.
func (s *Service) UpdateUnit(ctx context.Context, actor access.Actor, unitID uuid.UUID, input api.NameAndActiveInput) (updated api.Unit, err error) {
	name := normalize.Line(input.Name)
	err = s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		previous, err := getUnit(ctx, queries, actor, unitID)
		if err != nil {
			return err
		}
		if err := checkUnitName(ctx, queries, actor, unitID, name); err != nil {
			return err
		}
		entry := audit.Entry{Action: "unit.update", ResourceID: unitID, Detail: &name, At: s.now()}
		if previous.Active && !input.Active {
			entry.Action = "unit.deactivate"
			isOccupied, err := queries.HasActiveVisitsInUnit(ctx, store.HasActiveVisitsInUnitParams{FacilityID: actor.FacilityID, UnitID: unitID})
			if err != nil {
				return fmt.Errorf("check visits of unit %s: %w", unitID, err)
			}
			if isOccupied {
				return errUnitOccupied
			}
		}
		row, err := queries.UpdateUnit(ctx, store.UpdateUnitParams{FacilityID: actor.FacilityID, ID: unitID, Name: name, Active: input.Active})
		if err != nil {
			return fmt.Errorf("update unit %s: %w", unitID, err)
		}
		updated = convertUnit(row)
		return audit.Record(ctx, queries, actor, entry)
	})
	return updated, err
}

// DeleteUnit deletes a unit and its beds, unless a member or any other record refers to them.
func (s *Service) DeleteUnit(ctx context.Context, actor access.Actor, unitID uuid.UUID) error {
	return s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		row, err := getUnit(ctx, queries, actor, unitID)
		if err != nil {
			return err
		}
		hasMembers, err := queries.HasMembersInUnit(ctx, store.HasMembersInUnitParams{FacilityID: actor.FacilityID, UnitID: unitID})
		if err != nil {
			return fmt.Errorf("check members of unit %s: %w", unitID, err)
		}
		if hasMembers {
			return errUnitUsed
		}
		err = queries.DeleteUnitWithBeds(ctx, store.DeleteUnitWithBedsParams{FacilityID: actor.FacilityID, ID: unitID})
		if isForeignKeyViolation(err) {
			return errUnitUsed
		}
		if err != nil {
			return fmt.Errorf("delete unit %s: %w", unitID, err)
		}
		return audit.Record(ctx, queries, actor, audit.Entry{Action: "unit.delete", ResourceID: unitID, Detail: &row.Name, At: s.now()})
	})
}

func getUnit(ctx context.Context, queries *store.Queries, actor access.Actor, unitID uuid.UUID) (store.Unit, error) {
	row, err := queries.GetUnit(ctx, store.GetUnitParams{FacilityID: actor.FacilityID, ID: unitID})
	if err != nil {
		return row, fmt.Errorf("get unit %s: %w", unitID, err)
	}
	return row, nil
}

func checkUnitName(ctx context.Context, queries *store.Queries, actor access.Actor, unitID uuid.UUID, name string) error {
	units, err := queries.ListUnits(ctx, actor.FacilityID)
	if err != nil {
		return fmt.Errorf("list units: %w", err)
	}
	if slices.ContainsFunc(units, func(unit store.Unit) bool { return unit.ID != unitID && strings.EqualFold(unit.Name, name) }) {
		return errNameTaken
	}
	return nil
}

func isForeignKeyViolation(err error) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.Code == pgerrcode.ForeignKeyViolation
}
