package postgres

import (
	"context"
	"errors"
	"time"

	"github.com/jackc/pgx/v5"
	"gorm.io/gorm"

	"pennant/server/internal/insight"
)

// ReserveQuotaSQL locks a device and its active purchase and increments both counters or neither.
// It is one statement, so no lock outlasts a round trip. A usage_date after $3 comes from a replica
// whose clock passed midnight first, and counts as current.
//
// Parameters: $1 device id, $2 current time, $3 current UTC date, $4 device limit, $5 purchase limit.
// It is exported as the benchmark's baseline.
const ReserveQuotaSQL = `
WITH counts AS (
    SELECT devices.id, purchases.id_hash,
        CASE WHEN devices.usage_date >= $3 THEN devices.request_count ELSE 0 END AS device_count,
        CASE WHEN purchases.usage_date >= $3 THEN purchases.request_count ELSE 0 END AS purchase_count
    FROM devices JOIN purchases ON purchases.id_hash = devices.purchase_id_hash
    WHERE devices.id = $1 AND purchases.expires_at > $2
    FOR NO KEY UPDATE
), quota AS (
    SELECT *, GREATEST(0, LEAST($4 - device_count, $5 - purchase_count)) AS available_count FROM counts
), device_update AS (
    UPDATE devices SET usage_date = GREATEST(usage_date, $3), request_count = device_count + 1
    FROM quota WHERE devices.id = quota.id AND available_count > 0
), purchase_update AS (
    UPDATE purchases SET usage_date = GREATEST(usage_date, $3), request_count = purchase_count + 1
    FROM quota WHERE purchases.id_hash = quota.id_hash AND available_count > 0
)
SELECT id_hash, available_count FROM quota`

// ReserveQuota implements insight.QuotaRepository.
func (db *DB) ReserveQuota(ctx context.Context, deviceID string, now time.Time) (insight.Reservation, error) {
	reservation := insight.Reservation{DeviceID: deviceID, UsageDate: now.UTC().Truncate(24 * time.Hour)}
	err := runOperation(ctx, func(ctx context.Context) error {
		return db.pool.
			QueryRow(ctx, ReserveQuotaSQL, deviceID, now, reservation.UsageDate, insight.DeviceDailyLimit, insight.PurchaseDailyLimit).
			Scan(&reservation.PurchaseIDHash, &reservation.AvailableCount)
	})
	if errors.Is(err, pgx.ErrNoRows) {
		return insight.Reservation{}, insight.ErrSubscriptionRequired
	}
	return reservation, err
}

// RefundQuota implements insight.QuotaRepository. It leaves the counters of a later date unchanged.
func (db *DB) RefundQuota(ctx context.Context, reservation insight.Reservation) error {
	decrementCount := func(rows *gorm.DB) error {
		return rows.
			Where("usage_date = ? AND request_count > 0", reservation.UsageDate).
			Update("request_count", gorm.Expr("request_count - 1")).Error
	}
	return db.runSession(ctx, func(session *gorm.DB) error {
		return session.Transaction(func(tx *gorm.DB) error {
			if err := decrementCount(tx.Model(&deviceRow{ID: reservation.DeviceID})); err != nil {
				return err
			}
			return decrementCount(tx.Model(&purchaseRow{IDHash: reservation.PurchaseIDHash}))
		})
	})
}
