package main

import (
	"context"
	"encoding/json"
	"slices"
	"time"

	"pennant/server/internal/purchase"
)

// fakeVerifier accepts the unsigned JSON receipts of the app's dev/fakeBilling.ts.
type fakeVerifier struct {
	now func() time.Time
}

func (v fakeVerifier) Verify(_ context.Context, receipt string) (purchase.Purchase, error) {
	var fields struct {
		PurchaseID string        `json:"purchase_id"`
		Plan       purchase.Plan `json:"plan"`
		ExpiresAt  time.Time     `json:"expires_at"`
	}
	err := json.Unmarshal([]byte(receipt), &fields)
	plans := []purchase.Plan{purchase.PlanMonthly, purchase.PlanYearly, purchase.PlanTrial}
	if err != nil || fields.PurchaseID == "" || fields.ExpiresAt.IsZero() || !slices.Contains(plans, fields.Plan) {
		return purchase.Purchase{}, purchase.ErrInvalidReceipt
	}
	return purchase.Purchase{ID: fields.PurchaseID, Plan: fields.Plan, ExpiresAt: fields.ExpiresAt, SignedAt: v.now()}, nil
}
