package postgres

import (
	"context"
	"errors"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pennant/server/internal/device"
	"pennant/server/internal/purchase"
)

type purchaseRow struct {
	IDHash    string `gorm:"primaryKey"`
	ExpiresAt time.Time
	SignedAt  time.Time
}

func (purchaseRow) TableName() string { return "purchases" }

// LinkPurchase implements purchase.Repository.
func (db *DB) LinkPurchase(ctx context.Context, deviceID string, record purchase.Record) (time.Time, error) {
	var stored purchaseRow
	err := db.runSession(ctx, func(session *gorm.DB) error {
		return session.Transaction(func(tx *gorm.DB) error {
			// The device is locked before the purchase, as in ReserveQuotaSQL, to prevent a deadlock.
			linked := deviceRow{ID: deviceID}
			if err := tx.Clauses(clause.Locking{Strength: clause.LockingStrengthUpdate}).Take(&linked).Error; err != nil {
				return err
			}
			if err := savePurchase(tx, record); err != nil {
				return err
			}
			if err := tx.Model(&linked).Update("purchase_id_hash", record.IDHash).Error; err != nil {
				return err
			}
			return tx.Take(&stored, "id_hash = ?", record.IDHash).Error
		})
	})
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return time.Time{}, device.ErrUnauthorized
	}
	return stored.ExpiresAt, err
}

func savePurchase(tx *gorm.DB, record purchase.Record) error {
	// The latest statement wins, so an old receipt undoes neither a renewal nor a refund.
	err := tx.Clauses(clause.OnConflict{
		Columns:   []clause.Column{{Name: "id_hash"}},
		DoUpdates: clause.AssignmentColumns([]string{"expires_at", "signed_at"}),
		Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.signed_at >= purchases.signed_at")}},
	}).Create(&purchaseRow{IDHash: record.IDHash, ExpiresAt: record.ExpiresAt, SignedAt: record.SignedAt}).Error
	if err != nil || record.ReplacedIDHash == "" {
		return err
	}
	return tx.Model(&purchaseRow{}).
		Where("id_hash = ? AND expires_at > ?", record.ReplacedIDHash, record.SignedAt).
		Updates(purchaseRow{ExpiresAt: record.SignedAt, SignedAt: record.SignedAt}).Error
}

// DeleteExpiredPurchases deletes the purchases that expired before cutoff and have no device.
func (db *DB) DeleteExpiredPurchases(ctx context.Context, cutoff time.Time) error {
	return db.runSession(ctx, func(session *gorm.DB) error {
		return session.
			Where("expires_at < ?", cutoff).
			Where("NOT EXISTS (SELECT FROM devices WHERE devices.purchase_id_hash = purchases.id_hash)").
			Delete(&purchaseRow{}).Error
	})
}
