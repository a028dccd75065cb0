package home

import (
	"context"
	"fmt"
	"time"

	"selasar.id/server/api"
	"selasar.id/server/internal/access"
	"selasar.id/server/internal/store"
	"selasar.id/server/internal/syncjob"
)

func addSyncJobCounts(ctx context.Context, queries *store.Queries, actor access.Actor, _ time.Time, counts *api.HomeCounts) error {
	targets := syncjob.ListTargets(actor, nil)
	if len(targets) == 0 || !actor.HasRole(api.RoleAdmin, api.RoleClerk) {
		return nil
	}
	failedCount, err := queries.CountFailedSyncJobs(ctx, store.CountFailedSyncJobsParams{FacilityID: actor.FacilityID, Targets: targets})
	if err != nil {
		return fmt.Errorf("count failed sync jobs: %w", err)
	}
	counts.FailedSyncJobs = &failedCount
	return nil
}
