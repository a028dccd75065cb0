package pharmacy

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/stock"
	"selasar.id/server/internal/store"
)

// AddHomeCounts sets the pharmacy's counts that the actor may see.
func AddHomeCounts(ctx context.Context, queries *store.Queries, actor access.Actor, now time.Time, counts *api.HomeCounts) error {
	if !actor.HasModule(api.ModulePharmacy) {
		return nil
	}
	unitIDs := stock.ListVisibleUnitIDs(actor)
	if actor.IsClinician() || actor.HasRole(api.RolePharmacist) {
		waitingCount, err := queries.CountWaitingPrescriptions(ctx, store.CountWaitingPrescriptionsParams{FacilityID: actor.FacilityID, UnitIds: unitIDs})
		if err != nil {
			return fmt.Errorf("count waiting prescriptions: %w", err)
		}
		counts.PendingPrescriptions = &waitingCount
	}
	if actor.HasRole(api.RoleDoctor) {
		returnedCount, err := queries.CountReturnedPrescriptions(ctx, store.CountReturnedPrescriptionsParams{FacilityID: actor.FacilityID, PrescriberID: actor.UserID})
		if err != nil {
			return fmt.Errorf("count returned prescriptions: %w", err)
		}
		counts.ReturnedPrescriptions = &returnedCount
	}
	if actor.HasRole(api.RoleNurse, api.RolePharmacist) {
		transferCount, err := queries.CountIncomingTransfers(ctx, store.CountIncomingTransfersParams{FacilityID: actor.FacilityID, ToUnitIds: unitIDs})
		if err != nil {
			return fmt.Errorf("count incoming transfers: %w", err)
		}
		counts.IncomingTransfers = &transferCount
	}
	if !actor.HasRole(api.RolePharmacist) {
		return nil
	}
	units, err := stock.ListPharmacyUnits(ctx, queries, actor)
	if err != nil {
		return err
	}
	lowStockCount, err := queries.CountLowStockItems(ctx, store.CountLowStockItemsParams{
		FacilityID:  actor.FacilityID,
		LocationIds: store.ConvertRows(units, func(unit store.Unit) uuid.UUID { return unit.ID }),
		Today:       actor.LocalDate(now),
	})
	if err != nil {
		return fmt.Errorf("count items below their minimum: %w", err)
	}
	counts.LowStockItems = &lowStockCount
	return nil
}
