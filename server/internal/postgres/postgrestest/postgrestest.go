// Package postgrestest creates temporary databases for tests and benchmarks, on the PostgreSQL
// server at TEST_DATABASE_URL.
package postgrestest

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"
)

const defaultAdminURL = "postgres://127.0.0.1:5432/postgres"

// Database is an empty temporary database.
type Database struct {
	URL  string
	name string
}

// CreateDatabase creates a Database, which the caller must drop.
func CreateDatabase(ctx context.Context) (Database, error) {
	databaseURL, err := url.Parse(getAdminURL())
	if err != nil {
		return Database{}, fmt.Errorf("parse TEST_DATABASE_URL: %w", err)
	}
	name := "pennant_test_" + strings.ToLower(rand.Text())
	databaseURL.Path = "/" + name
	return Database{URL: databaseURL.String(), name: name}, executeAsAdmin(ctx, "CREATE DATABASE "+name)
}

// NewDatabase creates a Database that is dropped when the test ends.
func NewDatabase(t *testing.T) Database {
	t.Helper()
	database, err := CreateDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, database.Drop(context.Background())) })
	return database
}

// Drop drops the database.
func (d Database) Drop(ctx context.Context) error {
	return executeAsAdmin(ctx, "DROP DATABASE "+d.name+" WITH (FORCE)")
}

// StartOutage refuses new connections to the database and terminates its open ones.
func (d Database) StartOutage(t *testing.T) {
	t.Helper()
	require.NoError(t, executeAsAdmin(t.Context(), "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS false"))
	require.NoError(t, executeAsAdmin(t.Context(),
		"SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1", d.name))
}

// EndOutage accepts connections again.
func (d Database) EndOutage(t *testing.T) {
	t.Helper()
	require.NoError(t, executeAsAdmin(t.Context(), "ALTER DATABASE "+d.name+" ALLOW_CONNECTIONS true"))
}

// Connect opens a connection that is closed when the test ends.
func (d Database) Connect(t *testing.T) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), d.URL)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, connection.Close(context.Background())) })
	return connection
}

func getAdminURL() string {
	return cmp.Or(os.Getenv("TEST_DATABASE_URL"), defaultAdminURL)
}

func executeAsAdmin(ctx context.Context, statement string, arguments ...any) error {
	connection, err := pgx.Connect(ctx, getAdminURL())
	if err != nil {
		return fmt.Errorf("start PostgreSQL or set TEST_DATABASE_URL: %w", err)
	}
	_, err = connection.Exec(ctx, statement, arguments...)
	return errors.Join(err, connection.Close(ctx))
}
