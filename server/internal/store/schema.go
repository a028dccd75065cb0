package store

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/golang-migrate/migrate/v4/source"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

// CheckSchema returns an error unless every migration of this binary has been applied. It accepts a newer schema,
// so that an old process can restart during an upgrade. It logs a warning if the pool's role owns the tables.
func CheckSchema(ctx context.Context, pool *pgxpool.Pool) error {
	expectedVersion, err := getLatestMigrationVersion()
	if err != nil {
		return err
	}
	var version uint
	var isDirty, isOwner bool
	err = pool.QueryRow(ctx, `
		SELECT version, dirty, (SELECT pg_has_role(relowner, 'MEMBER') FROM pg_class WHERE oid = 'audit_entries'::regclass)
		FROM schema_migrations`).Scan(&version, &isDirty, &isOwner)
	pgError, isPgError := errors.AsType[*pgconn.PgError](err)
	switch {
	case isPgError && pgError.Code == pgerrcode.UndefinedTable:
		return errors.New(`the database has no schema; run "selasar migrate"`)
	case err != nil:
		return fmt.Errorf("read the schema version: %w", err)
	case version < expectedVersion || (version == expectedVersion && isDirty):
		return fmt.Errorf(`migration %d has not been applied; run "selasar migrate"`, expectedVersion)
	case isOwner:
		slog.Warn("the role of DATABASE_URL owns the tables, so it can disable the triggers that protect signed notes and the audit log")
	}
	return nil
}

func getLatestMigrationVersion() (uint, error) {
	entries, err := Migrations.ReadDir("migrations")
	if err != nil {
		return 0, fmt.Errorf("read migrations: %w", err)
	}
	latest, err := source.Parse(entries[len(entries)-1].Name())
	if err != nil {
		return 0, fmt.Errorf("parse the latest migration's name: %w", err)
	}
	return latest.Version, nil
}
