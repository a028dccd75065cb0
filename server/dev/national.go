package main

import (
	"context"
	"fmt"
	"net/http"
	"slices"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/dev/fake/satusehat"
	"selasar.id/server/internal/syncjob"
)

// syncJobConfig lets a job run through its retries while someone watches.
var syncJobConfig = syncjob.Config{
	RetryDelays:  []time.Duration{2 * time.Second, 5 * time.Second, 10 * time.Second},
	PollInterval: 500 * time.Millisecond,
}

func addNationalRoutes(router *gin.Engine, platform *satusehat.Platform) {
	router.PUT("/dev/national/:organization/fault", func(c *gin.Context) {
		fault := satusehat.Fault(c.Query("name"))
		if fault != "" && !slices.Contains(satusehat.Faults, fault) {
			c.String(http.StatusBadRequest, "name must be empty or one of %v", satusehat.Faults)
			return
		}
		platform.SetOptions(c.Param("organization"), satusehat.Options{Fault: fault})
		c.Status(http.StatusNoContent)
	})
	router.GET("/dev/national/:organization/resources", func(c *gin.Context) {
		c.JSON(http.StatusOK, platform.ListResources(c.Param("organization")))
	})
}

// restoreNationalResources tells the stand-in, which starts empty, the IDs that it gave out in earlier runs.
func restoreNationalResources(ctx context.Context, pool *pgxpool.Pool, platform *satusehat.Platform) error {
	rows, err := pool.Query(ctx, "SELECT organization_id, resource_type, remote_id FROM national_resources WHERE remote_id IS NOT NULL")
	if err != nil {
		return fmt.Errorf("list national resources: %w", err)
	}
	var organizationID, resourceType, remoteID string
	_, err = pgx.ForEachRow(rows, []any{&organizationID, &resourceType, &remoteID}, func() error {
		platform.RestoreResource(organizationID, resourceType, remoteID)
		return nil
	})
	return err
}
