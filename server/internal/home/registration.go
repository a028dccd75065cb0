package home

import (
	"context"
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
)

func addRegistrationCounts(ctx context.Context, queries *store.Queries, actor access.Actor, now time.Time, counts *api.HomeCounts) error {
	if !actor.HasRole(api.RoleClerk) {
		return nil
	}
	visitCount, err := queries.CountVisitsSince(ctx, store.CountVisitsSinceParams{FacilityID: actor.FacilityID, OpenedAt: actor.StartOfDay(actor.LocalDate(now))})
	if err != nil {
		return fmt.Errorf("count today's visits: %w", err)
	}
	counts.VisitsToday = &visitCount
	return nil
}
