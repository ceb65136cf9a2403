package postgres_test

import (
	"testing"
	"time"

	"github.com/jackc/pgx/v5/stdlib"
	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/sync/errgroup"

	"pennant/server/internal/config"
	"pennant/server/internal/device"
	"pennant/server/internal/label"
	"pennant/server/internal/postgres"
	"pennant/server/internal/postgres/postgrestest"
	"pennant/server/internal/purchase"
	"pennant/server/labels"
	"pennant/server/migrations"
)

func openDB(t *testing.T, database postgrestest.Database) *postgres.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), config.Database{URL: database.URL, PoolSize: 2})
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func newMigrationProvider(t *testing.T, database postgrestest.Database) *goose.Provider {
	t.Helper()
	provider, err := goose.NewProvider(goose.DialectPostgres, stdlib.OpenDB(*database.Connect(t).Config()), migrations.FS)
	require.NoError(t, err)
	t.Cleanup(func() { require.NoError(t, provider.Close()) })
	return provider
}

func TestReplicasCanMigrateAtTheSameTime(t *testing.T) {
	database := postgrestest.NewDatabase(t)

	var group errgroup.Group
	for range 3 {
		group.Go(func() error {
			db, err := postgres.Open(t.Context(), config.Database{URL: database.URL, PoolSize: 1})
			if err == nil {
				db.Close()
			}
			return err
		})
	}

	assert.NoError(t, group.Wait())
}

func TestOpenKeepsTheRowsOfTheFirstSchemaVersion(t *testing.T) {
	database := postgrestest.NewDatabase(t)
	_, err := newMigrationProvider(t, database).UpTo(t.Context(), 1)
	require.NoError(t, err)
	_, err = database.Connect(t).Exec(t.Context(), `
		INSERT INTO purchases VALUES ('hash', '2027-04-01Z', '2027-03-01Z', '2027-03-01', 7);
		INSERT INTO devices VALUES ('device', '2027-08-01Z', 'hash', '2027-03-01', 7)`)
	require.NoError(t, err)

	reservation, err := openDB(t, database).ReserveQuota(t.Context(), "device", time.Date(2027, time.March, 1, 12, 0, 0, 0, time.UTC))

	require.NoError(t, err)
	assert.Equal(t, 23, reservation.AvailableCount)
}

func TestMigrationsAreReversible(t *testing.T) {
	provider := newMigrationProvider(t, postgrestest.NewDatabase(t))
	_, err := provider.Up(t.Context())
	require.NoError(t, err)

	_, err = provider.DownTo(t.Context(), 0)
	require.NoError(t, err)

	_, err = provider.Up(t.Context())
	assert.NoError(t, err)
}

func TestLabelsSurviveARoundTrip(t *testing.T) {
	db := openDB(t, postgrestest.NewDatabase(t))
	expected, err := label.ParseFile(labels.JSON)
	require.NoError(t, err)

	_, err = db.SaveNewerLabels(t.Context(), expected)
	require.NoError(t, err)
	actual, err := db.ListLabels(t.Context())

	require.NoError(t, err)
	assert.ElementsMatch(t, expected, actual)
}

func TestLinkPurchaseRejectsADeletedDevice(t *testing.T) {
	db := openDB(t, postgrestest.NewDatabase(t))

	_, err := db.LinkPurchase(t.Context(), "deleted", purchase.Record{IDHash: "hash"})

	assert.Equal(t, device.ErrUnauthorized, err)
}
