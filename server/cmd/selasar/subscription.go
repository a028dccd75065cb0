package main

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"selasar.id/server/internal/facility"
	"selasar.id/server/internal/store"
)

func runListFacilities(ctx context.Context, _ []string) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	rows, err := store.New(pool).ListFacilities(ctx)
	if err != nil {
		return fmt.Errorf("list facilities: %w", err)
	}
	for _, row := range rows {
		fmt.Printf("%s\t%q\t%s\n", row.ID, row.Name, facility.JoinNames(row.SubscribedModules))
	}
	return nil
}

func runSetSubscription(ctx context.Context, arguments []string) error {
	if len(arguments) != 2 {
		return errors.New("expected two arguments: FACILITY_ID all|none|MODULE,MODULE")
	}
	facilityID, err := uuid.Parse(arguments[0])
	if err != nil {
		return fmt.Errorf("FACILITY_ID %q is not a UUID; list-facilities prints the IDs", arguments[0])
	}
	modules, err := facility.ParseModules(arguments[1])
	if err != nil {
		return err
	}
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	// SetSubscription sends no mail, so the service needs no sender.
	return facility.NewService(pool, nil, time.Now).SetSubscription(ctx, facilityID, modules)
}
