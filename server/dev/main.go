// Command dev runs the server with stand-ins for every outside system, and with the demo hospital.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"strings"
	"syscall"
	"time"

	"selasar.id/server/dev/demo"
	"selasar.id/server/dev/fake"
	"selasar.id/server/dev/fixture"
	"selasar.id/server/internal/app"
)

func main() {
	databaseName := flag.String("database", "", "use this database on the server of DATABASE_URL")
	reset := flag.Bool("reset", false, "drop the database first, and load fresh demo data")
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)

	if err := runServer(*databaseName, *reset); err != nil {
		fmt.Fprintln(os.Stderr, "selasar dev:", err)
		os.Exit(1)
	}
}

func runServer(databaseName string, reset bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, err := fixture.GetDatabaseURL()
	if err != nil {
		return err
	}
	if databaseName != "" {
		databaseURL.Path = "/" + databaseName
	}
	pool, err := fixture.OpenDatabase(ctx, *databaseURL, reset)
	if err != nil {
		return err
	}
	defer pool.Close()

	services, err := fake.StartServices(printEmail)
	if err != nil {
		return err
	}
	defer services.Close()
	config := services.BuildConfig()
	// Like the database, the attachments are outside the checkout, so that every checkout finds them.
	cacheDirectory, err := os.UserCacheDir()
	if err != nil {
		return err
	}
	config.AttachmentDirectory = filepath.Join(cacheDirectory, "selasar", "attachments", databaseURL.Path)

	if err := demo.LoadOnce(ctx, config, pool, services); err != nil {
		return fmt.Errorf("load demo data: %w", err)
	}
	if err := restoreNationalResources(ctx, pool, services.National); err != nil {
		return err
	}
	config.SyncJobs = syncJobConfig
	if err := demo.SeedInsurer(ctx, pool, services.BPJS); err != nil {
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
	port := cmp.Or(os.Getenv("PORT"), "8080")
	fmt.Printf("Selasar dev server on port %s. Sign in as nurse@%s; codes appear here.\n", port, demo.Domain)
	return app.Serve(ctx, ":"+port, newRouter(application, services))
}

func printEmail(email fake.Email) {
	fmt.Printf("Email to %s: %s\n", email.To, strings.Join(strings.Fields(email.Text), " "))
}
