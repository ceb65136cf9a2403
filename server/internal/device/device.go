// Package device registers anonymous devices and authenticates their tokens.
package device

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
)

// TokenLifetime is the validity of a token. The app registers again after it.
const TokenLifetime = 180 * 24 * time.Hour

// ErrUnauthorized reports a token that is missing, invalid, expired or of a deleted device.
var ErrUnauthorized = errors.New("device token is not valid")

// Repository persists device ids.
type Repository interface {
	CreateDevice(ctx context.Context, id string, expiresAt time.Time) error
	HasDevice(ctx context.Context, id string) (bool, error)
	DeleteDevice(ctx context.Context, id string) error
}

// Service issues and verifies HS256 tokens whose subject is a random device id.
type Service struct {
	repository    Repository
	signingSecret []byte
	parser        *jwt.Parser
	now           func() time.Time
}

// NewService returns a Service that signs with signingSecret.
func NewService(repository Repository, signingSecret []byte, now func() time.Time) *Service {
	parser := jwt.NewParser(
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(now),
	)
	return &Service{repository: repository, signingSecret: signingSecret, parser: parser, now: now}
}

// Register creates a device and returns its token.
func (s *Service) Register(ctx context.Context) (string, error) {
	id := rand.Text()
	expiresAt := s.now().Add(TokenLifetime)
	claims := jwt.RegisteredClaims{Subject: id, ExpiresAt: jwt.NewNumericDate(expiresAt)}
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, claims).SignedString(s.signingSecret)
	if err != nil {
		return "", fmt.Errorf("sign token: %w", err)
	}
	if err := s.repository.CreateDevice(ctx, id, expiresAt); err != nil {
		return "", fmt.Errorf("create device: %w", err)
	}
	return token, nil
}

// Authenticate returns the id of token's device. A repository failure is never reported as
// ErrUnauthorized, because the app discards its token on that error.
func (s *Service) Authenticate(ctx context.Context, token string) (string, error) {
	var claims jwt.RegisteredClaims
	getKey := func(*jwt.Token) (any, error) { return s.signingSecret, nil }
	if _, err := s.parser.ParseWithClaims(token, &claims, getKey); err != nil {
		return "", ErrUnauthorized
	}
	exists, err := s.repository.HasDevice(ctx, claims.Subject)
	if err != nil {
		return "", fmt.Errorf("find device: %w", err)
	}
	if !exists {
		return "", ErrUnauthorized
	}
	return claims.Subject, nil
}

// Delete removes the device, which invalidates its token.
func (s *Service) Delete(ctx context.Context, id string) error {
	if err := s.repository.DeleteDevice(ctx, id); err != nil {
		return fmt.Errorf("delete device: %w", err)
	}
	return nil
}
