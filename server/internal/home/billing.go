package home

import (
	"context"
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

func addBillingCounts(ctx context.Context, queries *store.Queries, actor access.Actor, _ time.Time, counts *api.HomeCounts) error {
	if !actor.HasRole(api.RoleCashier) || !actor.HasModule(api.ModuleBilling) {
		return nil
	}
	billCount, err := queries.CountDueBills(ctx, actor.FacilityID)
	if err != nil {
		return fmt.Errorf("count due bills: %w", err)
	}
	counts.OpenBills = &billCount
	return nil
}
