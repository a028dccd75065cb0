package store

import (
	"cmp"
	"context"
	"errors"
	"fmt"
	"maps"
	"time"

	"github.com/bytedance/sonic"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
	"github.com/jackc/pgx/v5/pgxpool"
)

const connectTimeout = 5 * time.Second

// serverSettings are the PostgreSQL settings of the connections that serve requests.
var serverSettings = map[string]string{
	"statement_timeout": "30s",
	// Releases the row locks of a server process that has frozen or lost its network.
	"idle_in_transaction_session_timeout": "30s",
	// Compiling a query takes longer than any of these queries runs.
	"jit": "off",
}

// OpenPool connects to databaseURL without statement timeouts, for migrations, imports and tests.
func OpenPool(ctx context.Context, databaseURL string) (*pgxpool.Pool, error) {
	return openPool(ctx, databaseURL, func(*pgxpool.Config) {})
}

// OpenServerPool opens up to poolSize connections to databaseURL, with serverSettings.
func OpenServerPool(ctx context.Context, databaseURL string, poolSize int32) (*pgxpool.Pool, error) {
	return openPool(ctx, databaseURL, func(config *pgxpool.Config) {
		config.MaxConns = poolSize
		maps.Copy(config.ConnConfig.RuntimeParams, serverSettings)
	})
}

// openPool verifies the connection. Timestamps are scanned in UTC.
func openPool(ctx context.Context, databaseURL string, configure func(*pgxpool.Config)) (*pgxpool.Pool, error) {
	config, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	config.ConnConfig.ConnectTimeout = cmp.Or(config.ConnConfig.ConnectTimeout, connectTimeout)
	configure(config)
	config.AfterConnect = func(_ context.Context, conn *pgx.Conn) error {
		conn.TypeMap().RegisterType(&pgtype.Type{
			Name: "timestamptz", OID: pgtype.TimestamptzOID, Codec: &pgtype.TimestamptzCodec{ScanLocation: time.UTC},
		})
		conn.TypeMap().RegisterType(&pgtype.Type{
			Name: "jsonb", OID: pgtype.JSONBOID, Codec: &pgtype.JSONBCodec{Marshal: sonic.ConfigStd.Marshal, Unmarshal: sonic.ConfigStd.Unmarshal},
		})
		registerUUIDCodec(conn.TypeMap())
		return nil
	}
	pool, err := pgxpool.NewWithConfig(ctx, config)
	if err != nil {
		return nil, fmt.Errorf("create connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to PostgreSQL: %w", err)
	}
	return pool, nil
}

// RunInTx runs operation in a transaction, which commits if operation returns no error.
func RunInTx[T any](ctx context.Context, pool *pgxpool.Pool, operation func(tx pgx.Tx) (T, error)) (T, error) {
	var result T
	err := pgx.BeginFunc(ctx, pool, func(tx pgx.Tx) (err error) {
		result, err = operation(tx)
		return err
	})
	return result, err
}

// IsConstraintViolation reports whether err is a violation of the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}
