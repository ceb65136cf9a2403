package postgres

import (
	"context"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"pennant/server/internal/label"
)

type labelRow struct {
	MedicationID string `gorm:"primaryKey"`
	Name         string
	UpdatedAt    time.Time       `gorm:"autoUpdateTime:false"`
	Source       *label.Source   `gorm:"serializer:json"`
	Warnings     []label.Warning `gorm:"serializer:json"`
	Facts        []string        `gorm:"serializer:json"`
}

func (labelRow) TableName() string { return "labels" }

// ListLabels implements label.Repository.
func (db *DB) ListLabels(ctx context.Context) ([]label.Label, error) {
	var rows []labelRow
	err := db.runSession(ctx, func(session *gorm.DB) error { return session.Order("medication_id").Find(&rows).Error })
	if err != nil {
		return nil, err
	}
	labels := make([]label.Label, len(rows))
	for index, row := range rows {
		labels[index] = label.Label(row)
	}
	return labels, nil
}

// SaveNewerLabels atomically saves the labels that are new or have a later UpdatedAt than the
// stored one, and returns their number.
func (db *DB) SaveNewerLabels(ctx context.Context, labels []label.Label) (int, error) {
	rows := make([]labelRow, len(labels))
	for index, entry := range labels {
		rows[index] = labelRow(entry)
	}
	var savedCount int
	err := db.runSession(ctx, func(session *gorm.DB) error {
		result := session.Clauses(clause.OnConflict{
			UpdateAll: true,
			Where:     clause.Where{Exprs: []clause.Expression{gorm.Expr("excluded.updated_at > labels.updated_at")}},
		}).Create(&rows)
		savedCount = int(result.RowsAffected)
		return result.Error
	})
	return savedCount, err
}
