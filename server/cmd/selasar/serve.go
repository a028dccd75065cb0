package main

import (
	"context"
	"log/slog"
	"net"
	"strconv"
	"time"

	"selasar.id/server/internal/app"
	"selasar.id/server/internal/store"
)

func runServe(ctx context.Context, _ []string) error {
	config, err := app.LoadConfig()
	if err != nil {
		return err
	}
	pool, err := store.OpenServerPool(ctx, config.DatabaseURL, config.DatabasePoolSize)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := store.CheckSchema(ctx, pool); err != nil {
		return err
	}
	application, err := app.New(config, pool, time.Now)
	if err != nil {
		return err
	}
	stopWorkers, err := application.SyncJobs.StartWorkers(ctx)
	if err != nil {
		return err
	}
	defer stopWorkers()
	go application.Pruner.PruneUntilCancelled(ctx)

	address := net.JoinHostPort(config.Host, strconv.Itoa(config.Port))
	slog.Info("serving", "address", address)
	return app.Serve(ctx, address, application.Handler)
}
