package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"
)

// HasDeviceSQL is the query of HasDevice. It is exported as the benchmark's baseline.
const HasDeviceSQL = `SELECT EXISTS (SELECT FROM devices WHERE id = $1)`

type deviceRow struct {
	ID             string
	ExpiresAt      time.Time
	PurchaseIDHash *string
}

func (deviceRow) TableName() string { return "devices" }

// CreateDevice inserts a device without a purchase.
func (db *DB) CreateDevice(ctx context.Context, id string, expiresAt time.Time) error {
	return db.runSession(ctx, func(session *gorm.DB) error {
		return session.Create(&deviceRow{ID: id, ExpiresAt: expiresAt}).Error
	})
}

// HasDevice reports whether the device exists.
func (db *DB) HasDevice(ctx context.Context, id string) (bool, error) {
	var exists bool
	err := runOperation(ctx, func(ctx context.Context) error {
		return db.pool.QueryRow(ctx, HasDeviceSQL, id).Scan(&exists)
	})
	return exists, err
}

// DeleteDevice deletes the device. Its purchase remains, with the purchase's request count.
func (db *DB) DeleteDevice(ctx context.Context, id string) error {
	return db.runSession(ctx, func(session *gorm.DB) error {
		return session.Delete(&deviceRow{}, "id = ?", id).Error
	})
}

// DeleteExpiredDevices deletes the devices whose token expired before cutoff.
func (db *DB) DeleteExpiredDevices(ctx context.Context, cutoff time.Time) error {
	return db.runSession(ctx, func(session *gorm.DB) error {
		return session.Delete(&deviceRow{}, "expires_at < ?", cutoff).Error
	})
}
