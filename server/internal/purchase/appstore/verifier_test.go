package appstore

import (
	"maps"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/purchase"
)

var expiresAt = signedAt.AddDate(1, 0, 0)

func buildPayload(overrides jwt.MapClaims) jwt.MapClaims {
	payload := jwt.MapClaims{
		"bundleId":              "app.pennant",
		"productId":             "plus.yearly",
		"originalTransactionId": "2000000000000001",
		"environment":           "Production",
		"signedDate":            signedAt.UnixMilli(),
		"expiresDate":           expiresAt.UnixMilli(),
	}
	maps.Copy(payload, overrides)
	return payload
}

func newTestVerifier(t *testing.T, trusted chain, acceptSandbox bool) *Verifier {
	t.Helper()
	verifier, err := NewVerifier(Options{
		BundleID:        "app.pennant",
		RootCertificate: trusted.root.certificate.Raw,
		Products:        purchase.Products{"plus.yearly": purchase.PlanYearly},
		AcceptSandbox:   acceptSandbox,
	})
	require.NoError(t, err)
	return verifier
}

func verifyPayload(t *testing.T, overrides jwt.MapClaims) (purchase.Purchase, error) {
	t.Helper()
	trusted := issueValidChain(t)
	return newTestVerifier(t, trusted, false).Verify(t.Context(), trusted.signPayload(t, buildPayload(overrides)))
}

func TestTransactionIsValidAfterItsCertificatesExpire(t *testing.T) {
	actual, err := verifyPayload(t, nil)

	require.NoError(t, err)
	assert.Equal(t, purchase.Purchase{
		ID: "2000000000000001", Plan: purchase.PlanYearly, ExpiresAt: expiresAt.Local(), SignedAt: signedAt.Local(),
	}, actual)
}

func TestFreeTrialHasTheTrialPlan(t *testing.T) {
	actual, err := verifyPayload(t, jwt.MapClaims{"offerDiscountType": "FREE_TRIAL"})

	require.NoError(t, err)
	assert.Equal(t, purchase.PlanTrial, actual.Plan)
}

func TestRevokedTransactionExpiresAtItsRevocation(t *testing.T) {
	revokedAt := signedAt.Add(-time.Hour)

	actual, err := verifyPayload(t, jwt.MapClaims{"revocationDate": revokedAt.UnixMilli()})

	require.NoError(t, err)
	assert.Equal(t, revokedAt, actual.ExpiresAt.UTC())
}

func TestSandboxIsAcceptedWhenEnabled(t *testing.T) {
	trusted := issueValidChain(t)
	receipt := trusted.signPayload(t, buildPayload(jwt.MapClaims{"environment": "Sandbox"}))

	_, err := newTestVerifier(t, trusted, true).Verify(t.Context(), receipt)

	assert.NoError(t, err)
}

func TestUnacceptablePayloadIsInvalid(t *testing.T) {
	testCases := map[string]jwt.MapClaims{
		"other app":                     {"bundleId": "com.example.other"},
		"other product":                 {"productId": "coins"},
		"sandbox":                       {"environment": "Sandbox"},
		"not a subscription":            {"expiresDate": nil},
		"no transaction id":             {"originalTransactionId": nil},
		"no signed date":                {"signedDate": nil},
		"signed after the leaf expired": {"signedDate": notAfter.Add(time.Hour).UnixMilli()},
	}
	for name, overrides := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := verifyPayload(t, overrides)

			assert.ErrorIs(t, err, purchase.ErrInvalidReceipt)
		})
	}
}

func TestUntrustedSignatureIsInvalid(t *testing.T) {
	trusted, untrusted := issueValidChain(t), issueValidChain(t)
	payload := buildPayload(nil)
	leafUnderRoot := issueCertificate(t, &trusted.root, "leaf", leafExtensionOID)
	receipts := map[string]string{
		"not a JWS":                   "private-receipt",
		"own root in x5c":             untrusted.signPayload(t, payload),
		"trusted root, own issuer":    chain{untrusted.leaf, untrusted.intermediate, trusted.root}.signPayload(t, payload),
		"intermediate is not in path": chain{leafUnderRoot, trusted.intermediate, trusted.root}.signPayload(t, payload),
		"no leaf extension":           issueChain(t, trusted.root, intermediateExtensionOID, nil).signPayload(t, payload),
		"no intermediate extension":   issueChain(t, trusted.root, nil, leafExtensionOID).signPayload(t, payload),
		"other key":                   signToken(t, trusted.newToken(jwt.SigningMethodES256, payload), untrusted.leaf.key),
		"unsigned":                    signToken(t, trusted.newToken(jwt.SigningMethodNone, payload), jwt.UnsafeAllowNoneSignatureType),
		"no x5c":                      signToken(t, jwt.NewWithClaims(jwt.SigningMethodES256, payload), trusted.leaf.key),
	}
	verifier := newTestVerifier(t, trusted, false)
	for name, receipt := range receipts {
		t.Run(name, func(t *testing.T) {
			_, err := verifier.Verify(t.Context(), receipt)

			require.ErrorIs(t, err, purchase.ErrInvalidReceipt)
			assert.NotContains(t, err.Error(), receipt)
		})
	}
}
