// Package postgres implements the repositories on PostgreSQL.
package postgres

import (
	"context"
	"database/sql"
	"errors"
	"fmt"
	"time"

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
	connMaxLifetime  = 30 * time.Minute

	migrationLockRetrySeconds = 1
	migrationLockRetryCount   = 300
)

// ErrUnavailable wraps every failed database operation.
var ErrUnavailable = errors.New("database unavailable")

// DB is a connection pool that implements the repositories.
type DB struct {
	orm  *gorm.DB
	pool *sql.DB
}

// Open connects to the database and applies pending migrations.
func Open(ctx context.Context, settings config.Database) (*DB, error) {
	orm, err := gorm.Open(gormpostgres.Open(settings.URL), &gorm.Config{
		// GORM's default logger prints bound values.
		Logger:                 logger.Discard,
		SkipDefaultTransaction: true,
		DisableAutomaticPing:   true,
	})
	if err != nil {
		return nil, fmt.Errorf("open database: %w", err)
	}
	pool, err := orm.DB()
	if err != nil {
		return nil, fmt.Errorf("get connection pool: %w", err)
	}
	pool.SetMaxOpenConns(settings.PoolSize)
	pool.SetMaxIdleConns(settings.PoolSize)
	pool.SetConnMaxLifetime(connMaxLifetime)

	db := &DB{orm: orm, pool: pool}
	if err := db.Ping(ctx); err != nil {
		db.Close()
		return nil, err
	}
	if err := db.applyMigrations(ctx); err != nil {
		db.Close()
		return nil, fmt.Errorf("apply migrations: %w", err)
	}
	return db, nil
}

// Close closes the pool. Its only possible error is a connection that was already broken.
func (db *DB) Close() {
	_ = db.pool.Close()
}

// Ping checks that the database answers.
func (db *DB) Ping(ctx context.Context) error {
	return runOperation(ctx, db.pool.PingContext)
}

// applyMigrations holds an advisory lock, so replicas can start at the same time.
func (db *DB) applyMigrations(ctx context.Context) error {
	locker, err := lock.NewPostgresSessionLocker(lock.WithLockTimeout(migrationLockRetrySeconds, migrationLockRetryCount))
	if err != nil {
		return err
	}
	provider, err := goose.NewProvider(goose.DialectPostgres, db.pool, migrations.FS, goose.WithSessionLocker(locker))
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
// constant statements of every insight request use it with the pool, since GORM would rebuild their text.
func runOperation(ctx context.Context, operation func(ctx context.Context) error) error {
	ctx, cancel := context.WithTimeout(ctx, operationTimeout)
	defer cancel()
	if err := operation(ctx); err != nil {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return nil
}
