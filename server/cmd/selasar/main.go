// Command selasar runs and administers the Selasar server.
package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"

	"selasar.id/server/internal/store"
)

type command struct {
	name        string
	arguments   string
	description string
	run         func(ctx context.Context, arguments []string) error
}

var commands = []command{
	{name: "serve", description: "serve the API", run: runServe},
	{name: "import-codes", arguments: "FILE", description: "load an ICD-10 or ICD-9-CM list from XLSX or CSV", run: runImportCodes},
	{name: "migrate", description: "apply pending database migrations", run: runMigrate},
	{name: "list-facilities", description: "print each facility's ID, name and subscription", run: runListFacilities},
	{name: "set-subscription", arguments: "FACILITY_ID all|none|MODULE,...", description: "set the modules that a facility may enable", run: runSetSubscription},
}

func main() {
	slog.SetDefault(slog.New(slog.NewJSONHandler(os.Stderr, nil)))
	if err := runCommand(os.Args[1:]); err != nil {
		fmt.Fprintln(os.Stderr, "selasar:", err)
		os.Exit(1)
	}
}

func runCommand(arguments []string) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	usage := "expected a command:"
	for _, command := range commands {
		if len(arguments) > 0 && arguments[0] == command.name {
			return explainMissingTable(command.run(ctx, arguments[1:]))
		}
		usage += fmt.Sprintf("\n  %-44s %s", command.name+" "+command.arguments, command.description)
	}
	return errors.New(usage)
}

func explainMissingTable(err error) error {
	if pgError, ok := errors.AsType[*pgconn.PgError](err); ok && pgError.Code == pgerrcode.UndefinedTable {
		return fmt.Errorf(`%w; run "selasar migrate"`, err)
	}
	return err
}

// openDatabase connects to DATABASE_URL, the only setting that the administration commands need.
func openDatabase(ctx context.Context) (*pgxpool.Pool, error) {
	databaseURL := os.Getenv("DATABASE_URL")
	if databaseURL == "" {
		return nil, errors.New("DATABASE_URL is not set")
	}
	return store.OpenPool(ctx, databaseURL)
}

func runMigrate(ctx context.Context, _ []string) error {
	pool, err := openDatabase(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := store.Migrate(ctx, pool); err != nil {
		return err
	}
	fmt.Println("The schema is up to date.")
	return nil
}
