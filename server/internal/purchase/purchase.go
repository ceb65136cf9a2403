// Package purchase verifies store receipts and links their purchases to devices.
package purchase

import (
	"context"
	"errors"
	"fmt"
	"time"
)

// RetentionPeriod is how long a purchase is kept after its expiry. It exceeds the longest plan, so
// the original receipt of a refunded purchase has expired before the refund is forgotten.
const RetentionPeriod = 370 * 24 * time.Hour

var (
	// ErrInvalidReceipt reports a receipt that is forged, malformed, or for another app or product.
	ErrInvalidReceipt = errors.New("invalid receipt")
	// ErrStoreUnavailable reports a store that is not configured or did not answer.
	ErrStoreUnavailable = errors.New("store unavailable")
)

// Store identifies an app store.
type Store string

// The supported stores.
const (
	StoreAppStore   Store = "app_store"
	StoreGooglePlay Store = "google_play"
)

// Plan identifies a subscription plan.
type Plan string

// The subscription plans.
const (
	PlanMonthly Plan = "monthly"
	PlanYearly  Plan = "yearly"
	PlanTrial   Plan = "trial"
)

// Products maps the stores' product ids to plans.
type Products map[string]Plan

// GetPlan returns the plan of productID, or ErrInvalidReceipt for an unknown product.
func (p Products) GetPlan(productID string, isTrial bool) (Plan, error) {
	plan, ok := p[productID]
	if !ok {
		return "", fmt.Errorf("%w: unknown product id", ErrInvalidReceipt)
	}
	if isTrial {
		return PlanTrial, nil
	}
	return plan, nil
}

// Purchase is a store's verified statement about one subscription.
type Purchase struct {
	// ID is the same across renewals and devices.
	ID string
	// ReplacedID is the ID of the purchase that this one supersedes, if any.
	ReplacedID string
	Plan       Plan
	// ExpiresAt is the end of access. It is in the past for a revoked or suspended purchase.
	ExpiresAt time.Time
	// SignedAt is when the store made the statement.
	SignedAt time.Time
}

// Verifier checks the receipts of one store.
type Verifier interface {
	// Verify returns ErrInvalidReceipt or ErrStoreUnavailable on failure. Its errors are logged, so
	// they must not contain receipt.
	Verify(ctx context.Context, receipt string) (Purchase, error)
}
