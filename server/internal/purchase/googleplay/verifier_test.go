package googleplay_test

import (
	"crypto/rand"
	"crypto/rsa"
	"crypto/x509"
	"encoding/json"
	"encoding/pem"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/purchase"
	"pennant/server/internal/purchase/googleplay"
)

const (
	purchaseToken      = "private-purchase/token?"
	activeSubscription = `{"subscriptionState":"SUBSCRIPTION_STATE_ACTIVE",` +
		`"lineItems":[{"productId":"plus.monthly","expiryTime":"2027-04-01T00:00:00Z"}]}`
)

var (
	now       = time.Date(2027, time.March, 1, 0, 0, 0, 0, time.UTC)
	expiresAt = now.AddDate(0, 1, 0)
	getRSAKey = sync.OnceValues(func() (*rsa.PrivateKey, error) { return rsa.GenerateKey(rand.Reader, 2048) })
)

// startPlayServer serves the OAuth token and subscription endpoints on loopback.
func startPlayServer(t *testing.T, handleSubscription http.HandlerFunc) googleplay.Options {
	t.Helper()
	mux := http.NewServeMux()
	mux.HandleFunc("POST /token", respondWith(http.StatusOK, `{"access_token":"access","token_type":"Bearer","expires_in":3600}`))
	mux.HandleFunc("GET /androidpublisher/v3/applications/app.pennant/purchases/subscriptionsv2/tokens/{token}",
		func(writer http.ResponseWriter, request *http.Request) {
			assert.Equal(t, "Bearer access", request.Header.Get("Authorization"))
			assert.Equal(t, purchaseToken, request.PathValue("token"))
			handleSubscription(writer, request)
		})
	server := httptest.NewServer(mux)
	t.Cleanup(server.Close)

	key, err := getRSAKey()
	require.NoError(t, err)
	credentials, err := json.Marshal(map[string]string{
		"type":         "service_account",
		"client_email": "verifier@example.test",
		"private_key":  string(pem.EncodeToMemory(&pem.Block{Type: "RSA PRIVATE KEY", Bytes: x509.MarshalPKCS1PrivateKey(key)})),
		"token_uri":    server.URL + "/token",
	})
	require.NoError(t, err)
	return googleplay.Options{
		BaseURL:     server.URL,
		PackageName: "app.pennant",
		Credentials: credentials,
		Products:    purchase.Products{"plus.monthly": purchase.PlanMonthly, "plus.yearly": purchase.PlanYearly},
		Now:         func() time.Time { return now },
	}
}

func respondWith(status int, body string) http.HandlerFunc {
	return func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, body)
	}
}

// respondWithChange responds with activeSubscription after one replacement.
func respondWithChange(original, replacement string) http.HandlerFunc {
	return respondWith(http.StatusOK, strings.Replace(activeSubscription, original, replacement, 1))
}

func verifyToken(t *testing.T, options googleplay.Options) (purchase.Purchase, error) {
	t.Helper()
	verifier, err := googleplay.NewVerifier(t.Context(), options)
	require.NoError(t, err)
	return verifier.Verify(t.Context(), purchaseToken)
}

func TestStateDeterminesTheExpiry(t *testing.T) {
	expectedExpiries := map[string]time.Time{
		"ACTIVE": expiresAt, "IN_GRACE_PERIOD": expiresAt, "CANCELED": expiresAt,
		"PENDING": now, "PAUSED": now, "ON_HOLD": now, "EXPIRED": now, "UNSPECIFIED": now,
	}
	for state, expectedExpiry := range expectedExpiries {
		t.Run(state, func(t *testing.T) {
			actual, err := verifyToken(t, startPlayServer(t, respondWithChange("ACTIVE", state)))

			require.NoError(t, err)
			assert.Equal(t, purchase.Purchase{ID: purchaseToken, Plan: purchase.PlanMonthly, ExpiresAt: expectedExpiry, SignedAt: now}, actual)
		})
	}
}

func TestFreeTrialHasTheTrialPlan(t *testing.T) {
	actual, err := verifyToken(t, startPlayServer(t, respondWithChange(`"productId"`, `"offerPhase":{"freeTrial":{}},"productId"`)))

	require.NoError(t, err)
	assert.Equal(t, purchase.PlanTrial, actual.Plan)
}

func TestLineItemWithTheLatestExpiryIsUsed(t *testing.T) {
	actual, err := verifyToken(t, startPlayServer(t, respondWithChange(`[`, `[{"productId":"plus.yearly"},`)))

	require.NoError(t, err)
	assert.Equal(t, purchase.PlanMonthly, actual.Plan)
}

func TestLinkedPurchaseIsReplacedOnlyByAnEntitledOne(t *testing.T) {
	for state, expectedID := range map[string]string{"ACTIVE": "old-token", "PENDING": ""} {
		actual, err := verifyToken(t, startPlayServer(t, respondWithChange(`ACTIVE"`, state+`","linkedPurchaseToken":"old-token"`)))

		require.NoError(t, err)
		assert.Equal(t, expectedID, actual.ReplacedID)
	}
}

func TestTestPurchaseIsAcceptedWhenEnabled(t *testing.T) {
	options := startPlayServer(t, respondWithChange(`{`, `{"testPurchase":{},`))
	options.AcceptTestPurchases = true

	_, err := verifyToken(t, options)

	assert.NoError(t, err)
}

func TestFailureIsClassifiedWithoutQuotingTheToken(t *testing.T) {
	testCases := map[string]struct {
		handler  http.HandlerFunc
		expected error
	}{
		"other app":           {respondWith(http.StatusBadRequest, purchaseToken), purchase.ErrInvalidReceipt},
		"unknown token":       {respondWith(http.StatusNotFound, purchaseToken), purchase.ErrInvalidReceipt},
		"long expired":        {respondWith(http.StatusGone, purchaseToken), purchase.ErrInvalidReceipt},
		"other product":       {respondWithChange("plus.monthly", "coins"), purchase.ErrInvalidReceipt},
		"test purchase":       {respondWithChange(`{`, `{"testPurchase":{},`), purchase.ErrInvalidReceipt},
		"no line items":       {respondWith(http.StatusOK, `{}`), purchase.ErrInvalidReceipt},
		"missing permission":  {respondWith(http.StatusUnauthorized, purchaseToken), purchase.ErrStoreUnavailable},
		"server error":        {respondWith(http.StatusInternalServerError, purchaseToken), purchase.ErrStoreUnavailable},
		"malformed response":  {respondWith(http.StatusOK, "<html>"), purchase.ErrStoreUnavailable},
		"connection is reset": {func(http.ResponseWriter, *http.Request) { panic(http.ErrAbortHandler) }, purchase.ErrStoreUnavailable},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			_, err := verifyToken(t, startPlayServer(t, testCase.handler))

			require.ErrorIs(t, err, testCase.expected)
			assert.NotContains(t, err.Error(), "private-purchase")
		})
	}
}
