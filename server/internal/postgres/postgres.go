// Package postgres implements the repositories on PostgreSQL.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"
	gormpostgres "gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"pennant/server/internal/config"
	"pennant/server/migrations"
)

const (
	// operationTimeout turns an unresponsive database into an error. It includes the wait for a connection.
	operationTimeout = 5 * time.Second

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// ErrUnavailable wraps every failed database operation.
var ErrUnavailable = errors.New("database unavailable")

// DB implements the repositories. Its three handles share one connection pool.
type DB struct {
	pool  *pgxpool.Pool
	sqlDB *sql.DB
	orm   *gorm.DB
}

// Open connects to the database and applies pending migrations.
func Open(ctx context.Context, settings config.Database) (*DB, error) {
	pool, err := NewPool(ctx, settings)
	if err != nil {
		return nil, err
	}
	db := &DB{pool: pool, sqlDB: stdlib.OpenDBFromPool(pool)}
	if err := db.initialize(ctx); err != nil {
		db.Close()
		return nil, err
	}
	return db, nil
}

// NewPool returns a connection pool that connects on first use.
func NewPool(ctx context.Context, settings config.Database) (*pgxpool.Pool, error) {
	poolConfig, err := pgxpool.ParseConfig(settings.URL)
	if err != nil {
		return nil, fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	poolConfig.MaxConns = settings.PoolSize
	// The pool connects in the background, where the context of an operation does not apply.
	poolConfig.ConnConfig.ConnectTimeout = operationTimeout
	return pgxpool.NewWithConfig(ctx, poolConfig)
}

// Close closes every connection.
func (db *DB) Close() {
	// sqlDB only borrows connections from pool, so closing it cannot fail.
	_ = db.sqlDB.Close()
	db.pool.Close()
}

// Ping checks that the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return runOperation(ctx, db.pool.Ping)
}

func (db *DB) initialize(ctx context.Context) (err error) {
	if err := db.Ping(ctx); err != nil {
		return err
	}
	if err := db.applyMigrations(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	db.orm, err = gorm.Open(gormpostgres.New(gormpostgres.Config{Conn: db.sqlDB}), &gorm.Config{
		// GORM's default logger prints bound values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	return err
}

// applyMigrations holds an advisory lock, so replicas can start at the same time.
func (db *DB) applyMigrations(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.sqlDB, migrations.FS, goose.WithSessionLocker(locker))
	if err != nil {
		return err
	}
	_, err = provider.Up(ctx)
	return err
}

// runSession runs operation on a GORM session, through runOperation.
func (db *DB) runSession(ctx context.Context, operation func(session *gorm.DB) error) error {
	return runOperation(ctx, func(ctx context.Context) error { return operation(db.orm.WithContext(ctx)) })
}

// runOperation runs operation under operationTimeout and wraps its error in ErrUnavailable. The two
// constant statements of every insight request use it with the pool, which avoids the overhead of GORM.
func runOperation(ctx context.Context, operation func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	if err := operation(ctx); err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}
