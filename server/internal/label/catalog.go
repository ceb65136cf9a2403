package label

import (
	"context"
	"errors"
	"fmt"
	"sync/atomic"
)

// ErrNotFound reports a medication id without a label.
var ErrNotFound = errors.New("label not found")

// Repository reads the persisted labels.
type Repository interface {
	ListLabels(ctx context.Context) ([]Label, error)
}

// Catalog is an in-memory copy of the repository, safe for concurrent use.
type Catalog struct {
	repository Repository
	labelsByID atomic.Pointer[map[string]*Label]
}

// LoadCatalog returns a Catalog with the current content of repository.
func LoadCatalog(ctx context.Context, repository Repository) (*Catalog, error) {
	catalog := &Catalog{repository: repository}
	if err := catalog.Refresh(ctx); err != nil {
		return nil, err
	}
	return catalog, nil
}

// Refresh reloads every label. On failure the previous copy stays in use.
func (c *Catalog) Refresh(ctx context.Context) error {
	labels, err := c.repository.ListLabels(ctx)
	if err != nil {
		return fmt.Errorf("list labels: %w", err)
	}
	labelsByID := make(map[string]*Label, len(labels))
	for index := range labels {
		labelsByID[labels[index].MedicationID] = &labels[index]
	}
	c.labelsByID.Store(&labelsByID)
	return nil
}

// GetLabel returns the label of medicationID, or ErrNotFound. The label is shared and immutable.
func (c *Catalog) GetLabel(medicationID string) (*Label, error) {
	found, ok := (*c.labelsByID.Load())[medicationID]
	if !ok {
		return nil, ErrNotFound
	}
	return found, nil
}
