package facility

import (
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/apperr"
	"selasar.id/server/internal/audit"
	"selasar.id/server/internal/normalize"
	"selasar.id/server/internal/replay"
	"selasar.id/server/internal/store"
)

var (
	errBedHasPatient = apperr.NewConflict("bedHasPatient", "an occupied bed cannot be deactivated")
	errBedUsed       = apperr.NewConflict("bedUsed", "a visit refers to the bed, so it can only be deactivated")
)

// CreateBeds adds every bed of input to a unit, or none of them, and returns all beds of the unit.
func (s *Service) CreateBeds(ctx context.Context, actor access.Actor, input api.BedBatchInput) ([]api.Bed, error) {
	err := s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		return replay.RunOnce(ctx, queries, actor, input.ID, input, func() error { return s.insertBeds(ctx, queries, actor, input) })
	})
	if err != nil {
		return nil, err
	}
	return s.ListBeds(ctx, actor, input.UnitID)
}

func (s *Service) insertBeds(ctx context.Context, queries *store.Queries, actor access.Actor, input api.BedBatchInput) error {
	unit, err := getUnit(ctx, queries, actor, input.UnitID)
	if err != nil {
		return err
	}
	if kind := api.UnitKind(unit.Kind); kind != api.UnitKindInpatient && kind != api.UnitKindEmergency {
		return apperr.NewInvalidField("unitId", "invalid", "must be an inpatient or emergency unit")
	}
	beds, err := listBeds(ctx, queries, actor, unit.ID)
	if err != nil {
		return err
	}
	for index, typedName := range input.Names {
		bed := api.Bed{ID: uuid.New(), Name: normalize.Line(typedName)}
		if isBedNameTaken(beds, bed.ID, bed.Name) {
			return apperr.NewInvalidField(fmt.Sprintf("names.%d", index), "nameTaken", "is already in use")
		}
		beds = append(beds, bed)
		if err := queries.InsertBed(ctx, store.InsertBedParams{FacilityID: actor.FacilityID, ID: bed.ID, UnitID: unit.ID, Name: bed.Name}); err != nil {
			return fmt.Errorf("insert bed %s: %w", bed.ID, err)
		}
	}
	return audit.Record(ctx, queries, actor, audit.Entry{Action: "bed.create", ResourceID: unit.ID, Detail: &unit.Name, At: s.now()})
}

// UpdateBed renames, deactivates or reactivates a bed. It refuses to deactivate an occupied one.
func (s *Service) UpdateBed(ctx context.Context, actor access.Actor, bedID uuid.UUID, input api.NameAndActiveInput) error {
	name := normalize.Line(input.Name)
	return s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		previous, err := queries.GetBed(ctx, store.GetBedParams{FacilityID: actor.FacilityID, ID: bedID})
		if err != nil {
			return fmt.Errorf("get bed %s: %w", bedID, err)
		}
		beds, err := listBeds(ctx, queries, actor, previous.UnitID)
		if err != nil {
			return err
		}
		if isBedNameTaken(beds, bedID, name) {
			return errNameTaken
		}
		entry := audit.Entry{Action: "bed.update", ResourceID: bedID, Detail: &name, At: s.now()}
		if previous.Active && !input.Active {
			entry.Action = "bed.deactivate"
			if slices.ContainsFunc(beds, func(bed api.Bed) bool { return bed.ID == bedID && bed.Occupied }) {
				return errBedHasPatient
			}
		}
		if err := queries.UpdateBed(ctx, store.UpdateBedParams{FacilityID: actor.FacilityID, ID: bedID, Name: name, Active: input.Active}); err != nil {
			return fmt.Errorf("update bed %s: %w", bedID, err)
		}
		return audit.Record(ctx, queries, actor, entry)
	})
}

// DeleteBed deletes a bed that no visit has used.
func (s *Service) DeleteBed(ctx context.Context, actor access.Actor, bedID uuid.UUID) error {
	return s.runLocked(ctx, actor, func(queries *store.Queries, _ store.Facility) error {
		name, err := queries.DeleteBed(ctx, store.DeleteBedParams{FacilityID: actor.FacilityID, ID: bedID})
		if isForeignKeyViolation(err) {
			return errBedUsed
		}
		if err != nil {
			return fmt.Errorf("delete bed %s: %w", bedID, err)
		}
		return audit.Record(ctx, queries, actor, audit.Entry{Action: "bed.delete", ResourceID: bedID, Detail: &name, At: s.now()})
	})
}

func isBedNameTaken(beds []api.Bed, bedID uuid.UUID, name string) bool {
	return slices.ContainsFunc(beds, func(bed api.Bed) bool { return bed.ID != bedID && strings.EqualFold(bed.Name, name) })
}
