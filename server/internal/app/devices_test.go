package app

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/device"
	"pennant/server/internal/openapi"
)

func parseClaims(t *testing.T, token string) jwt.MapClaims {
	t.Helper()
	claims := jwt.MapClaims{}
	_, _, err := jwt.NewParser().ParseUnverified(token, claims)
	require.NoError(t, err)
	return claims
}

func (i *instance) registerFrom(forwardedFor string) response {
	request := i.newRequest(http.MethodPost, "/devices", "", "")
	request.Header.Set("X-Forwarded-For", forwardedFor)
	return i.sendRequest(request)
}

func TestTokenHoldsOnlyARandomIDAndAnExpiry(t *testing.T) {
	server := startServer(t)

	first, second := parseClaims(t, server.registerDevice()), parseClaims(t, server.registerDevice())

	assert.Equal(t, jwt.MapClaims{"sub": first["sub"], "exp": float64(startTime.Add(device.TokenLifetime).Unix())}, first)
	assert.NotEqual(t, first["sub"], second["sub"])
}

func TestInvalidTokenIsUnauthorized(t *testing.T) {
	server := startServer(t)
	claims := parseClaims(t, server.registerSubscriber("purchase"))
	signToken := func(method jwt.SigningMethod, claims jwt.MapClaims, key any) string {
		token, err := jwt.NewWithClaims(method, claims).SignedString(key)
		require.NoError(t, err)
		return token
	}
	key := []byte(signingSecret)
	require.Equal(t, http.StatusOK, server.postInsight(signToken(jwt.SigningMethodHS256, claims, key)).status)

	tokens := map[string]string{
		"missing":         "",
		"not a JWT":       "not-a-jwt",
		"forged":          signToken(jwt.SigningMethodHS256, claims, []byte("another-secret-0123456789abcdefgh")),
		"unsigned":        signToken(jwt.SigningMethodNone, claims, jwt.UnsafeAllowNoneSignatureType),
		"other algorithm": signToken(jwt.SigningMethodHS512, claims, key),
		"no expiry":       signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": claims["sub"]}, key),
		"no subject":      signToken(jwt.SigningMethodHS256, jwt.MapClaims{"exp": claims["exp"]}, key),
		"unknown device":  signToken(jwt.SigningMethodHS256, jwt.MapClaims{"sub": "unknown", "exp": claims["exp"]}, key),
	}
	for name, token := range tokens {
		t.Run(name, func(t *testing.T) {
			requireError(t, server.postInsight(token), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
			requireError(t, server.putReceipt(token, "receipt-purchase"), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
			requireError(t, server.callAPI(http.MethodDelete, "/devices/me", token, ""), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
		})
	}
}

func TestExpiredTokenIsUnauthorized(t *testing.T) {
	server := startServer(t)
	token := server.registerDevice()

	server.advanceTime(device.TokenLifetime)

	requireError(t, server.postInsight(token), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
}

func TestDeleteDeviceRemovesOnlyThatDevice(t *testing.T) {
	server := startServer(t)
	deletedToken, otherToken := server.registerSubscriber("shared"), server.registerSubscriber("shared")

	require.Equal(t, http.StatusNoContent, server.callAPI(http.MethodDelete, "/devices/me", deletedToken, "").status)

	requireError(t, server.postInsight(deletedToken), http.StatusUnauthorized, openapi.ErrorCodeUnauthorized)
	assert.Equal(t, http.StatusOK, server.postInsight(otherToken).status)
	assert.Equal(t, 1, server.countRows("devices"))
}

func TestRegistrationIsRateLimited(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"REGISTRATIONS_PER_HOUR": "1"})
	server.registerDevice()
	server.advanceTime(10 * time.Minute)

	limited := server.callAPI(http.MethodPost, "/devices", "", "")

	requireError(t, limited, http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	assert.Equal(t, "3000", limited.header.Get("Retry-After"))
}

func TestForwardedForIsIgnoredFromAnUntrustedPeer(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"REGISTRATIONS_PER_HOUR": "1"})

	assert.Equal(t, http.StatusCreated, server.registerFrom("203.0.113.1").status)
	assert.Equal(t, http.StatusTooManyRequests, server.registerFrom("203.0.113.2").status)
}

func TestForwardedForIdentifiesTheClientBehindATrustedProxy(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"REGISTRATIONS_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})

	assert.Equal(t, http.StatusCreated, server.registerFrom("203.0.113.1").status)
	assert.Equal(t, http.StatusCreated, server.registerFrom("203.0.113.2").status)
	assert.Equal(t, http.StatusTooManyRequests, server.registerFrom("203.0.113.3, 203.0.113.1").status)
}

func TestIPv6ClientsShareTheLimitOfTheirSubnet(t *testing.T) {
	server := newFixture(t).startInstance(map[string]string{"REGISTRATIONS_PER_HOUR": "1", "TRUSTED_PROXIES": "127.0.0.1"})

	assert.Equal(t, http.StatusCreated, server.registerFrom("2001:db8:0:1::1").status)
	assert.Equal(t, http.StatusTooManyRequests, server.registerFrom("2001:db8:0:1::2").status)
	assert.Equal(t, http.StatusCreated, server.registerFrom("2001:db8:0:2::1").status)
}
