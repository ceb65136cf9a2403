package purchase

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/hex"
	"fmt"
	"time"
)

// Record is the persisted part of a Purchase.
type Record struct {
	IDHash         string
	ReplacedIDHash string
	ExpiresAt      time.Time
	SignedAt       time.Time
}

// Repository persists purchases.
type Repository interface {
	// LinkPurchase saves record unless a later-signed one exists, links it to the device, and
	// returns the expiry now in effect.
	LinkPurchase(ctx context.Context, deviceID string, record Record) (time.Time, error)
}

// Entitlement is the access that a purchase grants. Its zero value is no access.
type Entitlement struct {
	Active    bool
	Plan      Plan
	ExpiresAt time.Time
}

// Service performs the purchase check.
type Service struct {
	repository Repository
	verifiers  map[Store]Verifier
	hashKey    []byte
	now        func() time.Time
}

// NewService returns a Service that accepts the stores in verifiers and hashes purchase ids with hashKey.
func NewService(repository Repository, verifiers map[Store]Verifier, hashKey []byte, now func() time.Time) *Service {
	return &Service{repository: repository, verifiers: verifiers, hashKey: hashKey, now: now}
}

// UpdateEntitlement verifies receipt and links its purchase to the device.
func (s *Service) UpdateEntitlement(ctx context.Context, deviceID string, store Store, receipt string) (Entitlement, error) {
	verifier, ok := s.verifiers[store]
	if !ok {
		return Entitlement{}, fmt.Errorf("%w: %s is not configured", ErrStoreUnavailable, store)
	}
	verified, err := verifier.Verify(ctx, receipt)
	if err != nil {
		return Entitlement{}, fmt.Errorf("verify %s receipt: %w", store, err)
	}

	record := Record{IDHash: s.hashID(store, verified.ID), ExpiresAt: verified.ExpiresAt, SignedAt: verified.SignedAt}
	if verified.ReplacedID != "" {
		record.ReplacedIDHash = s.hashID(store, verified.ReplacedID)
	}
	expiresAt, err := s.repository.LinkPurchase(ctx, deviceID, record)
	if err != nil {
		return Entitlement{}, fmt.Errorf("link purchase: %w", err)
	}
	if !expiresAt.After(s.now()) {
		return Entitlement{}, nil
	}
	return Entitlement{Active: true, Plan: verified.Plan, ExpiresAt: expiresAt.UTC()}, nil
}

// hashID is keyed because App Store ids are short decimal numbers, whose plain hashes can be enumerated.
func (s *Service) hashID(store Store, id string) string {
	mac := hmac.New(sha256.New, s.hashKey)
	mac.Write([]byte(string(store) + ":" + id))
	return hex.EncodeToString(mac.Sum(nil))
}
