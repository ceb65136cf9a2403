// Package appstore verifies App Store signed transactions offline.
package appstore

import (
	"context"
	"crypto/x509"
	"crypto/x509/pkix"
	"encoding/asn1"
	"encoding/base64"
	"errors"
	"fmt"
	"slices"
	"time"

	"github.com/golang-jwt/jwt/v5"

	"pennant/server/internal/purchase"
)

// chainLength counts the leaf, the intermediate and the root.
const chainLength = 3

// These extensions distinguish App Store signing certificates from others under the same root.
var (
	leafExtensionOID         = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 11, 1}
	intermediateExtensionOID = asn1.ObjectIdentifier{1, 2, 840, 113635, 100, 6, 2, 1}
)

// Options configures a Verifier.
type Options struct {
	BundleID string
	// RootCertificate is the trusted Apple root in DER, the format that Apple publishes.
	RootCertificate []byte
	Products        purchase.Products
	AcceptSandbox   bool
}

// Verifier implements purchase.Verifier for the App Store.
type Verifier struct {
	options Options
	roots   *x509.CertPool
}

// transaction is the subset of JWSTransactionDecodedPayload in use. Dates are Unix milliseconds.
type transaction struct {
	jwt.RegisteredClaims

	BundleID              string `json:"bundleId"`
	ProductID             string `json:"productId"`
	OriginalTransactionID string `json:"originalTransactionId"`
	Environment           string `json:"environment"`
	OfferDiscountType     string `json:"offerDiscountType"`
	SignedDate            int64  `json:"signedDate"`
	ExpiresDate           int64  `json:"expiresDate"`
	RevocationDate        int64  `json:"revocationDate"`
}

// NewVerifier returns a Verifier that trusts only options.RootCertificate.
func NewVerifier(options Options) (*Verifier, error) {
	root, err := x509.ParseCertificate(options.RootCertificate)
	if err != nil {
		return nil, fmt.Errorf("parse root certificate as DER: %w", err)
	}
	roots := x509.NewCertPool()
	roots.AddCert(root)
	return &Verifier{options: options, roots: roots}, nil
}

// Verify checks the signature, certificate chain, app, environment and product of receipt, a JWS.
func (v *Verifier) Verify(_ context.Context, receipt string) (purchase.Purchase, error) {
	var payload transaction
	getKey := func(token *jwt.Token) (any, error) {
		// A yearly transaction outlives its leaf certificate, so the chain is checked at signedDate.
		return v.verifyChain(token.Header["x5c"], time.UnixMilli(payload.SignedDate))
	}
	_, err := jwt.ParseWithClaims(receipt, &payload, getKey, jwt.WithValidMethods([]string{jwt.SigningMethodES256.Alg()}))
	if err != nil {
		// err can quote the receipt, so it is not wrapped.
		return purchase.Purchase{}, fmt.Errorf("%w: not a JWS signed under the trusted root", purchase.ErrInvalidReceipt)
	}
	if err := v.validatePayload(payload); err != nil {
		return purchase.Purchase{}, fmt.Errorf("%w: %w", purchase.ErrInvalidReceipt, err)
	}
	plan, err := v.options.Products.GetPlan(payload.ProductID, payload.OfferDiscountType == "FREE_TRIAL")
	if err != nil {
		return purchase.Purchase{}, err
	}

	expiresDate := payload.ExpiresDate
	if payload.RevocationDate != 0 {
		expiresDate = min(expiresDate, payload.RevocationDate)
	}
	return purchase.Purchase{
		ID:        payload.OriginalTransactionID,
		Plan:      plan,
		ExpiresAt: time.UnixMilli(expiresDate),
		SignedAt:  time.UnixMilli(payload.SignedDate),
	}, nil
}

func (v *Verifier) validatePayload(payload transaction) error {
	isAcceptedSandbox := payload.Environment == "Sandbox" && v.options.AcceptSandbox
	switch {
	case payload.BundleID != v.options.BundleID:
		return errors.New("bundleId is of another app")
	case payload.Environment != "Production" && !isAcceptedSandbox:
		return errors.New("environment is not accepted")
	case payload.OriginalTransactionID == "" || payload.ExpiresDate == 0:
		return errors.New("originalTransactionId or expiresDate is missing")
	}
	return nil
}

// verifyChain returns the leaf's public key. It ignores the root in x5c, which the sender controls.
func (v *Verifier) verifyChain(x5c any, signedAt time.Time) (any, error) {
	entries, _ := x5c.([]any)
	if len(entries) != chainLength {
		return nil, fmt.Errorf("x5c has %d certificates, expected %d", len(entries), chainLength)
	}
	leaf, err := parseCertificate(entries[0], leafExtensionOID)
	if err != nil {
		return nil, fmt.Errorf("parse leaf: %w", err)
	}
	intermediate, err := parseCertificate(entries[1], intermediateExtensionOID)
	if err != nil {
		return nil, fmt.Errorf("parse intermediate: %w", err)
	}

	intermediates := x509.NewCertPool()
	intermediates.AddCert(intermediate)
	chains, err := leaf.Verify(x509.VerifyOptions{
		Roots:         v.roots,
		Intermediates: intermediates,
		CurrentTime:   signedAt,
		KeyUsages:     []x509.ExtKeyUsage{x509.ExtKeyUsageAny},
	})
	if err != nil {
		return nil, fmt.Errorf("verify chain: %w", err)
	}
	if len(chains[0]) != chainLength {
		return nil, errors.New("leaf is not issued by the intermediate")
	}
	return leaf.PublicKey, nil
}

func parseCertificate(x5cEntry any, requiredOID asn1.ObjectIdentifier) (*x509.Certificate, error) {
	encoded, _ := x5cEntry.(string)
	der, err := base64.StdEncoding.DecodeString(encoded)
	if err != nil {
		return nil, err
	}
	certificate, err := x509.ParseCertificate(der)
	if err != nil {
		return nil, err
	}
	isRequired := func(extension pkix.Extension) bool { return extension.Id.Equal(requiredOID) }
	if !slices.ContainsFunc(certificate.Extensions, isRequired) {
		return nil, fmt.Errorf("extension %s is missing", requiredOID)
	}
	return certificate, nil
}
