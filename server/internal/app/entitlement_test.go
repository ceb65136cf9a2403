package app

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/openapi"
	"pennant/server/internal/purchase"
)

const inactiveEntitlement = `{"active":false,"plan":"none","expires_at":null}`

// revokePurchase presents a later-signed receipt that ends purchaseID.
func (i *instance) revokePurchase(token, purchaseID string) response {
	i.advanceTime(time.Hour)
	i.addReceipt("revoked", purchase.Purchase{ID: purchaseID, Plan: purchase.PlanMonthly, ExpiresAt: i.getTime(), SignedAt: i.getTime()})
	return i.putReceipt(token, "revoked")
}

func TestValidReceiptReturnsItsPlanAndExpiry(t *testing.T) {
	server := startServer(t)
	server.addReceipt("trial", purchase.Purchase{ID: "1", Plan: purchase.PlanTrial, ExpiresAt: startTime.AddDate(0, 0, 7), SignedAt: startTime})

	received := server.putReceipt(server.registerDevice(), "trial")

	assert.JSONEq(t, `{"active":true,"plan":"trial","expires_at":"2027-03-08T18:00:00Z"}`, received.body)
}

func TestInsightRequiresAPurchase(t *testing.T) {
	server := startServer(t)

	requireError(t, server.postInsight(server.registerDevice()), http.StatusForbidden, openapi.ErrorCodeSubscriptionRequired)
}

func TestAccessEndsAtTheExpiry(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")

	server.advanceTime(subscriptionPeriod - time.Second)
	require.Equal(t, http.StatusOK, server.postInsight(token).status)
	server.advanceTime(time.Second)

	requireError(t, server.postInsight(token), http.StatusForbidden, openapi.ErrorCodeSubscriptionRequired)
	assert.JSONEq(t, inactiveEntitlement, server.putReceipt(token, "receipt-purchase").body)
}

func TestInvalidReceiptLeavesTheEntitlementUnchanged(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")

	requireError(t, server.putReceipt(token, "unknown"), http.StatusUnprocessableEntity, openapi.ErrorCodeInvalidReceipt)

	assert.Equal(t, http.StatusOK, server.postInsight(token).status)
}

func TestUnconfiguredStoreIsUnavailable(t *testing.T) {
	server := startServer(t)

	received := server.callAPI(http.MethodPut, "/entitlement", server.registerDevice(), `{"store":"google_play","receipt":"token"}`)

	requireError(t, received, http.StatusServiceUnavailable, openapi.ErrorCodeStoreUnavailable)
}

func TestRevokedReceiptEndsAccessOnEveryDevice(t *testing.T) {
	server := startServer(t)
	firstToken, secondToken := server.registerSubscriber("shared"), server.registerSubscriber("shared")

	assert.JSONEq(t, inactiveEntitlement, server.revokePurchase(firstToken, "shared").body)

	requireError(t, server.postInsight(firstToken), http.StatusForbidden, openapi.ErrorCodeSubscriptionRequired)
	requireError(t, server.postInsight(secondToken), http.StatusForbidden, openapi.ErrorCodeSubscriptionRequired)
}

func TestEarlierReceiptDoesNotUndoARevocation(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.revokePurchase(token, "purchase")

	assert.JSONEq(t, inactiveEntitlement, server.putReceipt(token, "receipt-purchase").body)
}

func TestEarlierReceiptDoesNotUndoARenewal(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.advanceTime(subscriptionPeriod)
	server.addReceipt("renewal", purchase.Purchase{
		ID: "purchase", Plan: purchase.PlanMonthly, ExpiresAt: server.getTime().Add(subscriptionPeriod), SignedAt: server.getTime(),
	})
	server.putReceipt(token, "renewal")

	server.putReceipt(server.registerDevice(), "receipt-purchase")

	assert.Equal(t, http.StatusOK, server.postInsight(token).status)
}

func TestUpgradeEndsTheReplacedPurchase(t *testing.T) {
	server := startServer(t)
	oldToken, newToken := server.registerSubscriber("old"), server.registerDevice()
	server.addReceipt("upgrade", purchase.Purchase{
		ID: "new", ReplacedID: "old", Plan: purchase.PlanYearly, ExpiresAt: startTime.AddDate(1, 0, 0), SignedAt: startTime,
	})

	server.putReceipt(newToken, "upgrade")

	assert.Equal(t, http.StatusOK, server.postInsight(newToken).status)
	assert.Equal(t, http.StatusForbidden, server.postInsight(oldToken).status)
}

func TestPurchaseCheckIsRateLimitedPerDevice(t *testing.T) {
	server := startServer(t)
	token := server.registerDevice()
	for range entitlementChecksPerHour {
		require.Equal(t, http.StatusUnprocessableEntity, server.putReceipt(token, "unknown").status)
	}

	requireError(t, server.putReceipt(token, "unknown"), http.StatusTooManyRequests, openapi.ErrorCodeRateLimited)
	assert.Equal(t, http.StatusUnprocessableEntity, server.putReceipt(server.registerDevice(), "unknown").status)
}
