package main

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	connectTimeout = 5 * time.Second
	// invalidCatalogName is the SQLSTATE of a connection to a database that does not exist.
	invalidCatalogName = "3D000"
)

// ensureDatabase creates the database of databaseURL if it does not exist.
func ensureDatabase(ctx context.Context, databaseURL string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return err
	}
	settings.ConnectTimeout = connectTimeout
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err == nil {
		return connection.Close(ctx)
	}
	if pgError, ok := errors.AsType[*pgconn.PgError](err); !ok || pgError.Code != invalidCatalogName {
		return err
	}

	name := settings.Database
	settings.Database = "postgres"
	connection, err = pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return err
	}
	_, err = connection.Exec(ctx, "CREATE DATABASE "+pgx.Identifier{name}.Sanitize())
	return errors.Join(err, connection.Close(ctx))
}
