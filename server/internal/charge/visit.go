package charge

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

// AddConsultation charges the consultation of a visit that has just opened in unitID.
// A visit for an outside prescription has none.
func AddConsultation(ctx context.Context, queries *store.Queries, actor access.Actor, visitID, unitID uuid.UUID, at time.Time) error {
	unit, err := getUnitCharge(ctx, queries, actor, KindConsultation, unitID)
	if err != nil || unit.UnitKind == string(api.UnitKindPharmacy) {
		return err
	}
	return Add(ctx, queries, actor, Line{
		VisitID: visitID, Kind: KindConsultation, SourceID: visitID, Description: unit.Description, Quantity: 1, UnitPrice: unit.Price, At: at,
	})
}

// AddProcedures charges the procedures of an encounter that has just been signed.
func AddProcedures(ctx context.Context, queries *store.Queries, actor access.Actor, visitID, encounterID uuid.UUID, at time.Time) error {
	procedures, err := queries.ListProcedureCharges(ctx, store.ListProcedureChargesParams{FacilityID: actor.FacilityID, EncounterID: encounterID})
	if err != nil {
		return fmt.Errorf("list procedures of encounter %s: %w", encounterID, err)
	}
	for _, procedure := range procedures {
		err := Add(ctx, queries, actor, Line{
			VisitID: visitID, Kind: KindProcedure, SourceID: procedure.ID, Description: procedure.Description,
			Quantity: 1, UnitPrice: procedure.Price, At: at,
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// CompleteBill charges the bed days of a locked visit that finishes at finishedAt. It also opens an empty bill
// for a visit without charges, because only a settled bill closes a visit.
func CompleteBill(ctx context.Context, queries *store.Queries, actor access.Actor, visit store.Visit, finishedAt time.Time) error {
	if !actor.HasModule(api.ModuleBilling) {
		return nil
	}
	if _, err := EnsureOpenBill(ctx, queries, actor, visit.ID, finishedAt); err != nil {
		return err
	}
	lines, err := listBedDayLines(ctx, queries, actor, visit, finishedAt)
	if err != nil {
		return err
	}
	for _, line := range lines {
		if err := Add(ctx, queries, actor, *line); err != nil {
			return err
		}
	}
	return nil
}

// listBedDayLines charges each local midnight to the inpatient unit that the patient was in.
// A stay that spans no midnight counts as one day in its last inpatient unit.
func listBedDayLines(ctx context.Context, queries *store.Queries, actor access.Actor, visit store.Visit, finishedAt time.Time) ([]*Line, error) {
	departures, err := queries.ListVisitUnitChanges(ctx, store.ListVisitUnitChangesParams{FacilityID: actor.FacilityID, VisitID: visit.ID})
	if err != nil {
		return nil, fmt.Errorf("list moves of visit %s: %w", visit.ID, err)
	}
	departures = append(departures, store.ListVisitUnitChangesRow{FromUnitID: visit.UnitID, MovedAt: finishedAt})

	var lines []*Line
	var lastLine *Line
	linesByUnit := map[uuid.UUID]*Line{}
	arrivedAt := visit.OpenedAt
	for _, departure := range departures {
		nightCount := int(actor.LocalDate(departure.MovedAt).Sub(actor.LocalDate(arrivedAt)) / (24 * time.Hour))
		arrivedAt = departure.MovedAt
		unit, err := getUnitCharge(ctx, queries, actor, KindBedDay, departure.FromUnitID)
		if err != nil {
			return nil, err
		}
		if unit.UnitKind != string(api.UnitKindInpatient) {
			continue
		}
		if linesByUnit[departure.FromUnitID] == nil {
			linesByUnit[departure.FromUnitID] = &Line{
				VisitID: visit.ID, Kind: KindBedDay, SourceID: uuid.NewSHA1(visit.ID, departure.FromUnitID[:]),
				Description: unit.Description, UnitPrice: unit.Price, At: finishedAt,
			}
		}
		lastLine = linesByUnit[departure.FromUnitID]
		if lastLine.Quantity == 0 && nightCount > 0 {
			lines = append(lines, lastLine)
		}
		lastLine.Quantity += max(nightCount, 0)
	}
	if len(lines) == 0 && lastLine != nil {
		lastLine.Quantity = 1
		lines = append(lines, lastLine)
	}
	return lines, nil
}

func getUnitCharge(ctx context.Context, queries *store.Queries, actor access.Actor, kind Kind, unitID uuid.UUID) (store.GetUnitChargeRow, error) {
	unit, err := queries.GetUnitCharge(ctx, store.GetUnitChargeParams{FacilityID: actor.FacilityID, UnitID: unitID, Kind: string(kind)})
	if err != nil {
		return unit, fmt.Errorf("get %s price of unit %s: %w", kind, unitID, err)
	}
	return unit, nil
}
