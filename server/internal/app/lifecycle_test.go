package app

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"pennant/server/internal/device"
	"pennant/server/internal/openapi"
	"pennant/server/internal/purchase"
)

func TestDatabaseOutageIsServiceUnavailable(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")

	server.database.StartOutage(t)

	for _, received := range []response{
		server.postInsight(token),
		server.putReceipt(token, "receipt-purchase"),
		server.callAPI(http.MethodDelete, "/devices/me", token, ""),
		server.callAPI(http.MethodPost, "/devices", "", ""),
		server.callAPI(http.MethodGet, "/healthz", "", ""),
	} {
		assert.Equal(t, http.StatusServiceUnavailable, received.status)
		assert.JSONEq(t, `{"code":"service_unavailable","message":"The service is temporarily unavailable."}`, received.body)
	}
}

func TestServerRecoversFromADatabaseOutage(t *testing.T) {
	server := startServer(t)
	token := server.registerSubscriber("purchase")
	server.database.StartOutage(t)
	// Each failure discards one dead connection of the pool.
	for range server.app.config.Database.PoolSize {
		requireError(t, server.postInsight(token), http.StatusServiceUnavailable, openapi.ErrorCodeServiceUnavailable)
	}

	server.database.EndOutage(t)

	assert.Equal(t, http.StatusOK, server.callAPI(http.MethodGet, "/healthz", "", "").status)
	requireRemaining(t, server.postInsight(token), "29")
}

func TestLabelsAreServedDuringADatabaseOutage(t *testing.T) {
	server := newFixture(t).startInstance(fastLabelRefresh)

	server.database.StartOutage(t)
	require.Eventually(t, func() bool { return strings.Contains(server.readLog(), "refresh labels") }, waitTimeout, pollInterval)

	assert.Equal(t, http.StatusOK, server.getLabel("ozempic", "").status)
}

func TestShutdownCompletesTheRequestInProgress(t *testing.T) {
	server := startServer(t)
	model := server.blockModel()
	responses := server.postInsightAsync(server.registerSubscriber("purchase"))
	receiveValue(t, model.started)

	stopped := make(chan error, 1)
	go func() { stopped <- server.stop() }()
	require.Eventually(t, func() bool {
		_, err := fetchResponse(server.newRequest(http.MethodGet, "/healthz", "", ""))
		return err != nil
	}, waitTimeout, pollInterval)
	require.Empty(t, stopped)
	close(model.release)

	assert.Equal(t, http.StatusOK, receiveValue(t, responses).status)
	assert.NoError(t, receiveValue(t, stopped))
}

func TestHTTPServerSetsAllFourTimeouts(t *testing.T) {
	app := startServer(t).app

	server := app.newHTTPServer()

	assert.Positive(t, server.ReadHeaderTimeout)
	assert.Positive(t, server.ReadTimeout)
	assert.Positive(t, server.IdleTimeout)
	assert.Greater(t, server.WriteTimeout, app.config.Model.Timeout)
}

func TestCleanupDeletesOnlyExpiredDevices(t *testing.T) {
	server := startServer(t)
	server.registerDevice()
	server.advanceTime(device.TokenLifetime + time.Second)
	currentToken := server.registerDevice()

	require.NoError(t, server.app.deleteExpiredRows(t.Context()))

	assert.Equal(t, 1, server.countRows("devices"))
	assert.Equal(t, http.StatusForbidden, server.postInsight(currentToken).status)
}

func TestCleanupDeletesAPurchaseAfterItsRetentionPeriod(t *testing.T) {
	server := startServer(t)
	server.registerSubscriber("purchase")

	server.advanceTime(subscriptionPeriod + purchase.RetentionPeriod)
	require.NoError(t, server.app.deleteExpiredRows(t.Context()))
	require.Equal(t, 1, server.countRows("purchases"))
	server.advanceTime(time.Second)
	require.NoError(t, server.app.deleteExpiredRows(t.Context()))

	assert.Zero(t, server.countRows("purchases"))
}
