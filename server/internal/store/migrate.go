// Package store holds the migrations, the SQL queries and the code that sqlc generates from them.
package store

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"
	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/riverqueue/river/riverdriver/riverpgxv5"
	"github.com/riverqueue/river/rivermigrate"
)

//go:generate go tool -modfile=../../tools/generate/go.mod sqlc generate

// Migrations holds the forward migrations. There are no down migrations: clinical records are never dropped.
//
//go:embed migrations/*.sql
var Migrations embed.FS

// Migrate applies every pending migration. An advisory lock makes concurrent calls safe.
func Migrate(ctx context.Context, pool *pgxpool.Pool) error {
	source, err := iofs.New(Migrations, "migrations")
	if err != nil {
		return fmt.Errorf("read migrations: %w", err)
	}
	// The driver keeps its connection after a failed start, so one from pool would make pool.Close wait forever.
	driver, err := migratepgx.WithInstance(stdlib.OpenDB(*pool.Config().ConnConfig), &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect for migration: %w", err)
	}
	defer driver.Close()
	migrator, err := migrate.NewWithInstance("iofs", source, "pgx", driver)
	if err != nil {
		return fmt.Errorf("create migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply migrations: %w", err)
	}
	if err := driver.Lock(); err != nil {
		return fmt.Errorf("lock for River migrations: %w", err)
	}
	return errors.Join(migrateRiver(ctx, pool), driver.Unlock())
}

func migrateRiver(ctx context.Context, pool *pgxpool.Pool) error {
	migrator, err := rivermigrate.New(riverpgxv5.New(pool), &rivermigrate.Config{Logger: slog.Default()})
	if err != nil {
		return fmt.Errorf("create River migrator: %w", err)
	}
	if _, err := migrator.Migrate(ctx, rivermigrate.DirectionUp, nil); err != nil {
		return fmt.Errorf("apply River migrations: %w", err)
	}
	return nil
}
