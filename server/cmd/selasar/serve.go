package main

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"selasar.id/server/internal/app"
	"selasar.id/server/internal/store"
)

func runServe(ctx context.Context, _ []string) error {
	config, err := app.LoadConfig()
	if err != nil {
		return err
	}
	pool, err := store.OpenPool(ctx, config.DatabaseURL)
	if err != nil {
		return err
	}
	defer pool.Close()
	application, err := app.New(config, pool, time.Now)
	if err != nil {
		return err
	}
	stopWorkers, err := application.SyncJobs.StartWorkers(ctx)
	if err != nil {
		return err
	}
	defer stopWorkers()
	slog.Info("serving", "port", config.Port)
	return app.Serve(ctx, fmt.Sprintf(":%d", config.Port), application.Handler)
}
