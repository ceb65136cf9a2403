package main

import (
	"context"
	"fmt"
	"io"
	"os"
	"time"

	"pennant/server/internal/config"
	"pennant/server/internal/label"
	"pennant/server/internal/postgres"
)

// importLabels saves the labels of the file at path that are newer than the stored ones.
func importLabels(ctx context.Context, path string, environment map[string]string, output io.Writer) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	labels, err := readLabelFile(path, time.Now())
	if err != nil {
		return fmt.Errorf("%s: %w", path, err)
	}

	db, err := postgres.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer db.Close()

	savedCount, err := db.SaveNewerLabels(ctx, labels)
	if err != nil {
		return fmt.Errorf("save labels: %w", err)
	}
	_, err = fmt.Fprintf(output, "Imported: %d. Skipped, because updated_at is not later than the stored date: %d.\n",
		savedCount, len(labels)-savedCount)
	return err
}

// readLabelFile rejects a future updated_at, which would block every import until that date.
func readLabelFile(path string, now time.Time) ([]label.Label, error) {
	content, err := os.ReadFile(path) //nolint:gosec // The operator chooses path.
	if err != nil {
		return nil, err
	}
	labels, err := label.ParseFile(content)
	if err != nil {
		return nil, err
	}
	// One day of tolerance admits the local date of every time zone.
	latestAllowed := now.AddDate(0, 0, 1)
	for _, entry := range labels {
		if entry.UpdatedAt.After(latestAllowed) {
			return nil, fmt.Errorf("label %q: updated_at %s is in the future", entry.MedicationID, entry.UpdatedAt.Format(time.DateOnly))
		}
	}
	return labels, nil
}
